import { INTERNAL_BLOCK_FRAME_COUNT, TICK_BLOCK_COUNT } from '../rates';

const RAMP_FRACTION_PER_FRAME: number = 1 / ((TICK_BLOCK_COUNT * INTERNAL_BLOCK_FRAME_COUNT) as number);

/** The state of the recurrence y[n] = 2 cos(w) y[n-1] - y[n-2] at unit amplitude, and a gain ramp. `OscillatorBank` runs it. */
export class SineOscillator {
  coefficient: number = 0;
  latestSample: number = 0;
  previousSample: number = -1;
  gain: number = 0;
  gainStep: number = 0;
  private angularFrequency: number = Math.PI / 2;
  private frequencySine: number = 1;
  private targetGain: number = 0;

  storeState(previousSample: number, latestSample: number, gain: number): void {
    this.previousSample = previousSample;
    this.latestSample = latestSample;
    this.gain = gain;
  }

  /** Sets the phase and makes the next gain ramp start from silence. */
  resetState(phaseRadians: number): void {
    this.targetGain = 0;
    this.latestSample = Math.sin(phaseRadians);
    this.previousSample = Math.sin(phaseRadians - this.angularFrequency);
  }

  /** Keeps phase and amplitude. `angularFrequency` is in radians per frame, above 0 and below pi. */
  setFrequency(angularFrequency: number): void {
    if (angularFrequency === this.angularFrequency) return;
    const quadrature: number = (0.5 * this.coefficient * this.latestSample - this.previousSample) / this.frequencySine;
    const frequencyCosine: number = Math.cos(angularFrequency);
    this.angularFrequency = angularFrequency;
    this.frequencySine = Math.sqrt(1 - frequencyCosine * frequencyCosine);
    this.coefficient = 2 * frequencyCosine;
    this.previousSample = this.latestSample * frequencyCosine - quadrature * this.frequencySine;
  }

  /** Ramps to `targetGain` over the next tick. Returns false when the whole ramp is silent. */
  startGainRamp(targetGain: number): boolean {
    const startGain: number = this.targetGain;
    this.gain = startGain;
    this.gainStep = (targetGain - startGain) * RAMP_FRACTION_PER_FRAME;
    this.targetGain = targetGain;
    return startGain > 0 || targetGain > 0;
  }
}
