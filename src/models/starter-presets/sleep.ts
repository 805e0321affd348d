import { BLACK_COLOR, BLUE_COLOR, BROWN_COLOR, PINK_COLOR, VIOLET_COLOR, WHITE_COLOR } from '@synth/noise/noise-color';
import { composeMix } from './compose-mix';

export const SLEEP_MIXES = {
  // Brown noise that rises and falls five times a minute.
  deepSleep: composeMix({
    nodes: [
      {
        pad: { color: BROWN_COLOR, tilt: 0.1, level: 0.65, width: 1 },
        motion: { kind: 'breathe', periodSec: 12 },
      },
    ],
  }),

  // Even rain over a floor of darkened pink noise.
  softRain: composeMix({
    nodes: [
      {
        pad: { color: BLUE_COLOR, tilt: -0.05, level: 0.66, width: 0.9 },
        environment: { kind: 'rain', amount: 0.6, position: 0.45, restlessness: 0.15 },
        azimuthDeg: 5,
      },
      {
        pad: { color: PINK_COLOR, tilt: -0.65, level: 0.4, width: 0.8 },
        motion: { kind: 'drift', periodSec: 90 },
        azimuthDeg: 345,
      },
    ],
  }),

  // Distant crickets and a low breeze around a warm drone.
  nightField: composeMix({
    nodes: [
      {
        pad: { color: VIOLET_COLOR, tilt: 0.65, level: 0.52, width: 0.6 },
        environment: { kind: 'crickets', amount: 0.45, position: 0.65, restlessness: 0.2 },
        azimuthDeg: 35,
      },
      {
        pad: { color: BLUE_COLOR, tilt: -0.1, level: 0.58, width: 0.85 },
        environment: { kind: 'wind', amount: 0.3, position: 0.45, restlessness: 0.2 },
        azimuthDeg: 325,
      },
      {
        pad: { color: BROWN_COLOR, tilt: -0.7, level: 0.35, width: 0.75 },
        motion: { kind: 'drift', periodSec: 120 },
        azimuthDeg: 180,
      },
    ],
    music: { key: 5, feel: 'warm', chord: 'fifth', alive: 0, cycleSec: 300 },
  }),

  // Small waves far down the beach. Brown noise fills the troughs between them.
  lowTide: composeMix({
    nodes: [
      {
        pad: { color: BLUE_COLOR, tilt: -0.25, level: 0.65, width: 1 },
        environment: { kind: 'ocean', amount: 0.35, position: 0.65, restlessness: 0.1 },
      },
      {
        pad: { color: BROWN_COLOR, tilt: 0.45, level: 0.41, width: 0.7 },
        azimuthDeg: 180,
      },
    ],
  }),

  // Embers in the stove, and wind around the eaves.
  winterCabin: composeMix({
    nodes: [
      {
        pad: { color: BROWN_COLOR, tilt: -0.4, level: 0.48, width: 0.9 },
        environment: { kind: 'fire', amount: 0.5, position: 0.65, restlessness: 0 },
        azimuthDeg: 355,
      },
      {
        pad: { color: WHITE_COLOR, tilt: 0.35, level: 0.59, width: 0.85 },
        environment: { kind: 'wind', amount: 0.6, position: 0.5, restlessness: 0.15 },
        azimuthDeg: 160,
      },
    ],
  }),

  // A steady fan at the foot of the bed.
  bedroomFan: composeMix({
    nodes: [
      {
        pad: { color: WHITE_COLOR, tilt: 0.2, level: 0.64, width: 0.95 },
        environment: { kind: 'fan', amount: 0.45, position: 0.35, restlessness: 0.05 },
        azimuthDeg: 10,
      },
      {
        pad: { color: BROWN_COLOR, tilt: -0.45, level: 0.42, width: 0.75 },
        azimuthDeg: 200,
      },
    ],
  }),

  // Engine rumble, cabin air and a dark fifth.
  nightFlight: composeMix({
    nodes: [
      {
        pad: { color: BLACK_COLOR, tilt: -0.3, level: 0.45, width: 0.95 },
        azimuthDeg: 200,
      },
      {
        pad: { color: BROWN_COLOR, tilt: 0.55, level: 0.5, width: 0.8 },
        motion: { kind: 'drift', periodSec: 120 },
      },
      {
        pad: { color: WHITE_COLOR, tilt: -0.7, level: 0.22, width: 0.55 },
        motion: { kind: 'drift', periodSec: 75 },
        azimuthDeg: 40,
      },
    ],
    music: { key: 9, feel: 'dark', chord: 'fifth', alive: 0, cycleSec: 600 },
  }),
};
