import { BubblePopulation } from '../shared/bubble-scatter';

/** Single bubbles from the whole surface of the stream. */
export const RIPPLES: BubblePopulation = {
  rateHz: 330,
  amplitude: 0.25,
  distanceRatio: 6,
  medianHz: 1900,
  logDeviation: 0.5,
};
