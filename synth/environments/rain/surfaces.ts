import { Material } from '../shared/impact-pool';

export const LEAF: Material = {
  gain: 1,
  minHz: 980,
  maxHz: 3300,
  qualityFactor: 2.4,
  burstSeconds: 0.00046,
  tailSeconds: 0.0035,
  tailGain: 0.093,
};

/** Wet stone gives a sharp click, then a spray of secondary droplets. */
export const STONE: Material = {
  gain: 1.1,
  minHz: 2500,
  maxHz: 8000,
  qualityFactor: 1.1,
  burstSeconds: 0.00036,
  tailSeconds: 0.0074,
  tailGain: 0.11,
};

export const WOOD: Material = {
  gain: 1.1,
  minHz: 220,
  maxHz: 900,
  qualityFactor: 1.5,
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
