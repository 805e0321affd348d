import { BLUE_COLOR, BROWN_COLOR, PINK_COLOR, VIOLET_COLOR, WHITE_COLOR } from '@synth/noise/noise-color';
import { composeMix } from './compose-mix';

export const BABY_MIXES = {
  // A muffled pulse and the rush of water.
  heldClose: composeMix({
    nodes: [
      {
        pad: { color: BROWN_COLOR, tilt: 0.15, level: 0.61, width: 0.8 },
        motion: { kind: 'pulse', periodSec: 5 },
      },
      {
        pad: { color: PINK_COLOR, tilt: -0.7, level: 0.44, width: 0.6 },
        environment: { kind: 'water', amount: 0.7, position: 0.95, restlessness: 0.1 },
      },
    ],
  }),

  // A long, repeated "shh" over brown noise.
  gentleHush: composeMix({
    nodes: [
      {
        pad: { color: WHITE_COLOR, tilt: -0.4, level: 0.58, width: 0.5 },
        motion: { kind: 'breathe', periodSec: 5 },
      },
      {
        pad: { color: BROWN_COLOR, tilt: 0.35, level: 0.5, width: 0.9 },
      },
    ],
  }),

  // An engine's hum and tires on a changing road.
  carRide: composeMix({
    nodes: [
      {
        pad: { color: VIOLET_COLOR, tilt: -0.5, level: 0.65, width: 0.75 },
        environment: { kind: 'fan', amount: 0.25, position: 0.7, restlessness: 0.1 },
      },
      {
        pad: { color: BROWN_COLOR, tilt: 0.35, level: 0.54, width: 0.95 },
        motion: { kind: 'drift', periodSec: 45 },
        azimuthDeg: 180,
      },
    ],
  }),

  // Major chords, rocked by slow waves of pink noise.
  lullaby: composeMix({
    nodes: [
      {
        pad: { color: PINK_COLOR, tilt: -0.55, level: 0.52, width: 0.85 },
        motion: { kind: 'waves', periodSec: 14 },
        azimuthDeg: 345,
      },
      {
        pad: { color: BLUE_COLOR, tilt: 0.3, level: 0.61, width: 0.7 },
        environment: { kind: 'rain', amount: 0.35, position: 0.7, restlessness: 0.1 },
        azimuthDeg: 25,
      },
    ],
    music: { key: 0, feel: 'warm', chord: 'triad', alive: 0.15, cycleSec: 60 },
  }),
};
