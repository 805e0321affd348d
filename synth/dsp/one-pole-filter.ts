import { TWO_PI } from './math';

/** Returns `coefficient` for the low-pass recursion `state += coefficient * (input - state)`. */
export function getOnePoleCoefficient(cutoffHz: number, sampleRate: number): number {
  return 1 - Math.exp((-TWO_PI * cutoffHz) / sampleRate);
}
