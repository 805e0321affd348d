import { BLUE_COLOR, BROWN_COLOR, PINK_COLOR, VIOLET_COLOR, WHITE_COLOR } from '@synth/noise/noise-color';
import { composeMix } from './compose-mix';

export const FOCUS_MIXES = {
  // Unchanging noise, strongest in the band of speech.
  quietMind: composeMix({
    nodes: [
      {
        pad: { color: PINK_COLOR, tilt: -0.3, level: 0.6, width: 0.8 },
        azimuthDeg: 340,
      },
      {
        pad: { color: BROWN_COLOR, tilt: 0.4, level: 0.49, width: 0.9 },
        azimuthDeg: 25,
      },
    ],
  }),

  // A brook on the left, a deeper pool on the right, and a few birds.
  forestStream: composeMix({
    nodes: [
      {
        pad: { color: BLUE_COLOR, tilt: -0.05, level: 0.6, width: 0.95 },
        environment: { kind: 'water', amount: 0.45, position: 0.25, restlessness: 0.35 },
        azimuthDeg: 340,
      },
      {
        pad: { color: WHITE_COLOR, tilt: -0.65, level: 0.39, width: 0.7 },
        environment: { kind: 'water', amount: 0.75, position: 0.65, restlessness: 0.2 },
        azimuthDeg: 60,
      },
      {
        pad: { color: VIOLET_COLOR, tilt: 0.7, level: 0.55, width: 0.6 },
        environment: { kind: 'birds', amount: 0.35, position: 0.4, restlessness: 0.25 },
        azimuthDeg: 150,
      },
    ],
  }),

  // A downpour heard from indoors, drops on the sill, and slow seventh chords.
  rainyWindow: composeMix({
    nodes: [
      {
        pad: { color: BLUE_COLOR, tilt: -0.35, level: 0.61, width: 1 },
        environment: { kind: 'rain', amount: 0.7, position: 0.85, restlessness: 0.3 },
        azimuthDeg: 340,
      },
      {
        pad: { color: WHITE_COLOR, tilt: 0.3, level: 0.41, width: 0.65 },
        environment: { kind: 'rain', amount: 0.2, position: 0.25, restlessness: 0.3 },
        azimuthDeg: 35,
      },
    ],
    music: { key: 3, feel: 'warm', chord: 'seventh', alive: 0.1, cycleSec: 180 },
  }),

  // Wind on a ridge above a far torrent, with suspended chords.
  mountainAir: composeMix({
    nodes: [
      {
        pad: { color: WHITE_COLOR, tilt: 0.45, level: 0.52, width: 0.95 },
        environment: { kind: 'wind', amount: 0.55, position: 0.15, restlessness: 0.35 },
        azimuthDeg: 20,
      },
      {
        pad: { color: BLUE_COLOR, tilt: -0.35, level: 0.33, width: 0.8 },
        environment: { kind: 'water', amount: 0.85, position: 0.6, restlessness: 0.2 },
        motion: { kind: 'drift', periodSec: 60 },
        azimuthDeg: 310,
      },
    ],
    music: { key: 2, feel: 'open', chord: 'sus', alive: 0.2, cycleSec: 240 },
  }),
};
