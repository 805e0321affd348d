import { BubblePopulation } from '../shared/bubble-scatter';

/** The trickle of water that drains back through sand and pebbles. */
export const BACKWASH: BubblePopulation = {
  rateHz: 200,
  amplitude: 0.055,
  distanceRatio: 5,
  medianHz: 2000,
  logDeviation: 0.55,
};
