import { FEELS, MUSIC_VOICES } from '@/models/music-settings';
import { ENVIRONMENTS, MOTIONS } from '@/models/sound-node';
import type { Scene } from '../../scripts/audio/scene';

/** Together, these scenes run every generator and every processing stage. New enum members join automatically. */
export const PARITY_SCENES: Scene[] = [
  { nodes: [0, 0.33, 0.66, 1].map((color) => ({ color, tilt: color - 0.5, width: 1 - color, distance: color })) },
  { nodes: MOTIONS.map((motion) => ({ motion, motionPeriodSec: 5, azimuthDeg: 300 })), output: { mode: 'spatial' } },
  ...ENVIRONMENTS.filter((env) => env !== 'none').map((env) => ({
    nodes: [{ env, noiseOn: false, envAmount: 1, envRestless: 1, tilt: 0.3, width: 0.6, azimuthDeg: 40 }],
  })),
  ...FEELS.map((feel, index) => ({
    music: { on: true, feel, voice: MUSIC_VOICES[index % MUSIC_VOICES.length], alive: 1, vibrato: 1 },
  })),
  {
    nodes: [{ level: 1, distance: 0 }],
    space: { roomSize: 1, echo: 1 },
    eq: { eqGainsDb: [12, 9, -6, 12, 3, -12, 6], lowCutHz: 45, highCutHz: 9000 },
    output: { mono: true, balance: 0.4 },
  },
];
