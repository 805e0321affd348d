import { BubblePopulation } from '../shared/bubble-scatter';

/** The trickle of water that drains back through sand and pebbles. */
export const BACKWASH: BubblePopulation = {
  rateHz: 140,
  amplitude: 0.058,
  distanceRatio: 5,
  medianHz: 2100,
  logDeviation: 0.55,
};
