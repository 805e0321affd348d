import { BubblePopulation } from '../shared/bubble-scatter';

/** Single bubbles from the whole surface of the stream. */
export const RIPPLES: BubblePopulation = {
  rateHz: 330,
  amplitude: 0.27,
  distanceRatio: 9.2,
  medianHz: 2100,
  logDeviation: 0.62,
};
