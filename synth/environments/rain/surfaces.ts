import { Material } from '../shared/impact-pool';

export const LEAF: Material = {
  gain: 1,
  minHz: 960,
  maxHz: 3500,
  qualityFactor: 2.8,
  burstSeconds: 0.00034,
  tailSeconds: 0.003,
  tailGain: 0.11,
};

/** Wet stone gives a sharp click, then a spray of secondary droplets. */
export const STONE: Material = {
  gain: 1,
  minHz: 2500,
  maxHz: 8000,
  qualityFactor: 1.1,
  burstSeconds: 0.00044,
  tailSeconds: 0.0037,
  tailGain: 0.15,
};

export const WOOD: Material = {
  gain: 0.82,
  minHz: 220,
  maxHz: 900,
  qualityFactor: 1.9,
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
