import { BLUE_COLOR, BROWN_COLOR, PINK_COLOR, VIOLET_COLOR, WHITE_COLOR } from '@synth/noise/noise-color';
import { composeMix } from './compose-mix';

export const UNWIND_MIXES = {
  // A dawn chorus, a breeze in the leaves and bright ninth chords.
  firstLight: composeMix({
    nodes: [
      {
        pad: { color: PINK_COLOR, tilt: 0.25, level: 0.54, width: 0.9 },
        environment: { kind: 'birds', amount: 0.65, position: 0.4, restlessness: 0.45 },
        azimuthDeg: 20,
      },
      {
        pad: { color: BLUE_COLOR, tilt: -0.45, level: 0.44, width: 0.8 },
        environment: { kind: 'wind', amount: 0.25, position: 0.2, restlessness: 0.3 },
        azimuthDeg: 310,
      },
    ],
    music: { key: 7, feel: 'bright', chord: 'ninth', alive: 0.45 },
  }),

  // A lively fire in front, crickets behind and a creek to one side.
  campfire: composeMix({
    nodes: [
      {
        pad: { color: BROWN_COLOR, tilt: -0.3, level: 0.55, width: 1 },
        environment: { kind: 'fire', amount: 0.7, position: 0.3, restlessness: 0.3 },
      },
      {
        pad: { color: VIOLET_COLOR, tilt: 0.65, level: 0.48, width: 0.6 },
        environment: { kind: 'crickets', amount: 0.5, position: 0.55, restlessness: 0.4 },
        azimuthDeg: 145,
      },
      {
        pad: { color: BLUE_COLOR, tilt: -0.75, level: 0.34, width: 0.6 },
        environment: { kind: 'water', amount: 0.6, position: 0.35, restlessness: 0.3 },
        azimuthDeg: 285,
      },
    ],
  }),

  // Singing bowls and a small fountain in a stone courtyard.
  templeGarden: composeMix({
    nodes: [
      {
        pad: { color: BLUE_COLOR, tilt: 0.55, level: 0.57, width: 0.85 },
        environment: { kind: 'water', amount: 0.05, position: 0.15, restlessness: 0.3 },
        azimuthDeg: 340,
      },
      {
        pad: { color: PINK_COLOR, tilt: -0.3, level: 0.52, width: 0.75 },
        environment: { kind: 'birds', amount: 0.3, position: 0.45, restlessness: 0.2 },
        azimuthDeg: 35,
      },
    ],
    music: { key: 2, feel: 'bowl', voice: 'bowl', chord: 'fifth', alive: 0.5, tuningHz: 432 },
    room: { roomSize: 0.65, echo: 0.35 },
  }),

  // Breakers close by, in an onshore wind.
  openSea: composeMix({
    nodes: [
      {
        pad: { color: BLUE_COLOR, tilt: -0.15, level: 0.55, width: 1 },
        environment: { kind: 'ocean', amount: 0.7, position: 0.2, restlessness: 0.5 },
        azimuthDeg: 350,
      },
      {
        pad: { color: WHITE_COLOR, tilt: 0.55, level: 0.38, width: 0.7 },
        environment: { kind: 'wind', amount: 0.45, position: 0.3, restlessness: 0.45 },
        motion: { kind: 'drift', periodSec: 50 },
        azimuthDeg: 60,
      },
    ],
  }),

  // Two bands of noise that circle at different speeds through a minor ninth.
  slowOrbit: composeMix({
    nodes: [
      {
        pad: { color: BROWN_COLOR, tilt: 0.35, level: 0.51, width: 0.6 },
        motion: { kind: 'orbit', periodSec: 60 },
      },
      {
        pad: { color: WHITE_COLOR, tilt: -0.5, level: 0.38, width: 0.4 },
        motion: { kind: 'orbit', periodSec: 97 },
        azimuthDeg: 180,
      },
    ],
    music: { key: 4, feel: 'dark', chord: 'minorNinth', alive: 0.4, width: 1 },
    room: { roomSize: 0.85, echo: 0.45 },
  }),
};
