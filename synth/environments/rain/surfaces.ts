import { Material } from '../shared/impact-pool';

export const LEAF: Material = {
  gain: 1,
  minHz: 900,
  maxHz: 4000,
  qualityFactor: 1.8,
  burstSeconds: 0.0004,
  tailSeconds: 0.004,
  tailGain: 0.12,
};

/** Wet stone gives a sharp click, then a spray of secondary droplets. */
export const STONE: Material = {
  gain: 0.8,
  minHz: 2500,
  maxHz: 8000,
  qualityFactor: 1.2,
  burstSeconds: 0.0003,
  tailSeconds: 0.006,
  tailGain: 0.2,
};

export const WOOD: Material = {
  gain: 0.9,
  minHz: 220,
  maxHz: 900,
  qualityFactor: 2,
  burstSeconds: 0.0005,
  tailSeconds: 0.004,
  tailGain: 0.1,
};

export const PUDDLE: Material = {
  gain: 0.7,
  minHz: 1500,
  maxHz: 5000,
  qualityFactor: 1.2,
  burstSeconds: 0.0005,
  tailSeconds: 0.012,
  tailGain: 0.25,
};
