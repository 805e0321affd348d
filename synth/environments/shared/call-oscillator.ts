import { getAngularFrequency } from '../../dsp/math';
import { OutdoorField } from './outdoor-field';

/** The distance at which the direct sound has gain 1. */
const REFERENCE_DISTANCE_METERS: number = 10;
/** The gain of the scattered sound at the reference distance. It falls 3 dB per doubling; the direct sound, 6 dB. */
const SCATTER_GAIN: number = 0.3;
/** Absorption by air and foliage, in nepers per meter per hertz squared: 0.07 dB per meter at 5 kHz. */
const ABSORPTION_COEFFICIENT: number = 3.2e-10;
/** The second harmonic fades out over this fraction of the sample rate, below the Nyquist frequency. */
const HARMONIC_FADE_BANDWIDTH: number = 0.12;

/** An animal's voice at a point in an `OutdoorField`: a swept sinusoid and its second harmonic. */
export class CallOscillator {
  distanceMeters: number = REFERENCE_DISTANCE_METERS;
  /** 1 is left and -1 is right. */
  pan: number = 0;
  /** The amplitude of the second harmonic relative to the fundamental, at the source. */
  harmonicGain: number = 0;
  private readonly field: OutdoorField;
  private cosine: number = 1;
  private sine: number = 0;
  private angularFrequency: number = 0;
  private amplitude: number = 0;
  private receivedHarmonicGain: number = 0;
  private sendGain: number = 0;

  constructor(field: OutdoorField) {
    this.field = field;
  }

  /** Adds one block that glides linearly to `frequencyHz` and `sourceAmplitude`. A silent block costs nothing. */
  addBlock(frequencyHz: number, sourceAmplitude: number): void {
    if (sourceAmplitude === 0 && this.amplitude === 0) return;
    const sampleRate: number = this.field.bus.sampleRate;
    const angularFrequency: number = getAngularFrequency(frequencyHz, sampleRate);
    if (this.amplitude === 0) this.angularFrequency = angularFrequency;

    const absorption: number = Math.exp(-ABSORPTION_COEFFICIENT * frequencyHz * frequencyHz * this.distanceMeters);
    const spreadingGain: number = REFERENCE_DISTANCE_METERS / this.distanceMeters;
    const nyquistMargin: number = Math.max(0, 0.5 - (2 * frequencyHz) / sampleRate);
    const harmonicFade: number = Math.min(1, nyquistMargin / HARMONIC_FADE_BANDWIDTH);
    // Twice the frequency has four times the absorption, one of which the amplitude already contains.
    this.receivedHarmonicGain = this.harmonicGain * harmonicFade * absorption * absorption * absorption;
    this.sendGain = SCATTER_GAIN / Math.sqrt(spreadingGain);
    this.addSweep(angularFrequency, sourceAmplitude * absorption * spreadingGain);
  }

  /** Fades out over one block if the previous block sounded. */
  addSilentBlock(): void {
    if (this.amplitude !== 0) this.addSweep(this.angularFrequency, 0);
  }

  private addSweep(endAngularFrequency: number, endAmplitude: number): void {
    const mid: Float64Array = this.field.bus.mid;
    const side: Float64Array = this.field.bus.side;
    const send: Float64Array = this.field.reverb.input;
    const frameCount: i32 = this.field.bus.frameCount;
    const sweepAngle: number = (endAngularFrequency - this.angularFrequency) / (frameCount as number);
    const sweepCosine: number = 1 - 0.5 * sweepAngle * sweepAngle;
    const amplitudeStep: number = (endAmplitude - this.amplitude) / (frameCount as number);
    const pan: number = this.pan;
    // The quadrature component gives `side` the power of `mid` at every pan.
    const quadratureGain: number = Math.sqrt(1 - pan * pan);
    // sin(2x) is 2 sin(x) cos(x).
    const productGain: number = 2 * this.receivedHarmonicGain;
    const sendGain: number = this.sendGain;
    let stepCosine: number = Math.cos(this.angularFrequency);
    let stepSine: number = Math.sqrt(1 - stepCosine * stepCosine);
    let cosine: number = this.cosine;
    let sine: number = this.sine;
    let amplitude: number = this.amplitude;
    for (let index: i32 = 0; index < frameCount; index++) {
      const nextCosine: number = cosine * stepCosine - sine * stepSine;
      sine = sine * stepCosine + cosine * stepSine;
      cosine = nextCosine;
      const nextStepCosine: number = stepCosine * sweepCosine - stepSine * sweepAngle;
      stepSine = stepSine * sweepCosine + stepCosine * sweepAngle;
      stepCosine = nextStepCosine;
      amplitude += amplitudeStep;
      const sample: number = amplitude * sine * (1 + productGain * cosine);
      mid[index] += sample;
      side[index] += pan * sample + quadratureGain * amplitude * cosine;
      send[index] += sendGain * sample;
    }
    // One Newton step returns the phasor to magnitude 1, so rounding errors do not accumulate.
    const normalization: number = 1.5 - 0.5 * (cosine * cosine + sine * sine);
    this.cosine = cosine * normalization;
    this.sine = sine * normalization;
    this.angularFrequency = endAngularFrequency;
    this.amplitude = endAmplitude;
  }
}
