import { BLOCK_FRAME_COUNT } from '../../constants';
import { clampNumber, flushDenormal, getPrewarpedFrequency, interpolateExponential } from '../../dsp/math';
import { Random } from '../../dsp/random';
import { getAbsorptionGain } from './source-field';
import { getAudibleTimeConstantCount, Transient, TransientPool } from './transient-pool';

const INTEGER_TO_BIPOLAR: number = 1.0 / 2147483648.0;
const NOISE_RMS: number = Math.sqrt(1.0 / 3.0);

/** How a material sounds when it is struck or fractures. */
export class Material {
  gain: number = 1;
  /** The resonance of each impact lies between `minHz` and `maxHz`. */
  minHz: number = 0;
  maxHz: number = 0;
  qualityFactor: number = 1;
  /** Time constant of the initial burst. */
  burstSeconds: number = 0;
  /** Time constant of the splash, debris and reflections that follow the burst. */
  tailSeconds: number = 0;
  /** Amplitude of the tail relative to the burst. */
  tailGain: number = 0;
}

/** Noise under two exponential envelopes, through a band-pass filter. */
class Impact extends Transient {
  pan: number = 0;
  maxAmplitude: number = 0;
  noiseBits: i32 = 1;
  burstLevel: number = 0;
  burstDecay: number = 0;
  tailLevel: number = 0;
  tailDecay: number = 0;
  feedback1: number = 0;
  feedback2: number = 0;
  state1: number = 0;
  state2: number = 0;

  addFrames(mid: Float64Array, side: Float64Array, startIndex: i32, endIndex: i32): void {
    const pan: number = this.pan;
    const maxAmplitude: number = this.maxAmplitude;
    const burstDecay: number = this.burstDecay;
    const tailDecay: number = this.tailDecay;
    const feedback1: number = this.feedback1;
    const feedback2: number = this.feedback2;
    let noiseBits: i32 = this.noiseBits;
    let burstLevel: number = this.burstLevel;
    let tailLevel: number = this.tailLevel;
    let state1: number = this.state1;
    let state2: number = this.state2;
    for (let index: i32 = startIndex; index < endIndex; index++) {
      noiseBits ^= noiseBits << 13;
      noiseBits ^= noiseBits >>> 17;
      noiseBits ^= noiseBits << 5;
      const state0: number = (burstLevel + tailLevel) * (noiseBits as number) + feedback2 * state2 + feedback1 * state1;
      const sample: number = clampNumber(state0 - state2, -maxAmplitude, maxAmplitude);
      state2 = state1;
      state1 = state0;
      burstLevel *= burstDecay;
      tailLevel *= tailDecay;
      mid[index] += sample;
      side[index] += pan * sample;
    }
    this.noiseBits = noiseBits;
    this.burstLevel = flushDenormal(burstLevel);
    this.tailLevel = tailLevel;
    this.state1 = state1;
    this.state2 = state2;
  }
}

/** Clicks, taps and snaps at the output rate. Fresh noise excites each, so no two have the same spectrum. */
export class ImpactPool extends TransientPool<Impact> {
  private readonly sampleRate: number;
  private readonly maxPeak: number;

  /** `maxPeak` limits each impact in either ear. An impact is a burst of noise, which masks its own clipping. */
  constructor(sampleRate: number, voiceCount: i32, maxPeak: number, random: Random) {
    super(BLOCK_FRAME_COUNT, random);
    this.sampleRate = sampleRate;
    this.maxPeak = maxPeak;
    for (let index: i32 = 0; index < voiceCount; index++) this.addVoice(new Impact());
  }

  /** `pitch` in [0, 1] selects the resonance in the range of `material`. A full pool ignores the impact. */
  startImpact(material: Material, pitch: number, amplitude: number, pan: number): void {
    const frequencyHz: number = interpolateExponential(material.minHz, material.maxHz, pitch);
    const level: number = amplitude * material.gain * getAbsorptionGain(frequencyHz, this.position);
    const ringSeconds: number = material.burstSeconds + material.qualityFactor / (Math.PI * frequencyHz);
    const durationSeconds: number = Math.max(
      ringSeconds * getAudibleTimeConstantCount(level),
      material.tailSeconds * getAudibleTimeConstantCount(level * material.tailGain * NOISE_RMS),
    );
    if (durationSeconds === 0 || !this.hasIdleVoice()) return;

    const tangent: number = getPrewarpedFrequency(frequencyHz, this.sampleRate);
    const normalization: number = 1 / (1 + tangent / material.qualityFactor + tangent * tangent);
    const bandwidth: number = (normalization * tangent) / material.qualityFactor;
    const impact: Impact = this.activateVoice(durationSeconds * this.sampleRate);
    impact.pan = pan;
    impact.maxAmplitude = (this.gain * this.maxPeak) / (1 + Math.abs(pan));
    impact.noiseBits = this.random.nextInteger() | 1;
    // The square root makes the impact's energy independent of its bandwidth.
    impact.burstLevel = this.gain * level * Math.sqrt(bandwidth) * INTEGER_TO_BIPOLAR;
    impact.burstDecay = this.getDecayFactor(material.burstSeconds);
    impact.tailLevel = impact.burstLevel * material.tailGain;
    impact.tailDecay = this.getDecayFactor(material.tailSeconds);
    impact.feedback1 = 2 * (1 - tangent * tangent) * normalization;
    impact.feedback2 = 2 * bandwidth - 1;
    impact.state1 = 0;
    impact.state2 = 0;
  }

  private getDecayFactor(timeConstantSeconds: number): number {
    const frameCount: number = timeConstantSeconds * this.sampleRate;
    return frameCount / (1 + frameCount);
  }
}
