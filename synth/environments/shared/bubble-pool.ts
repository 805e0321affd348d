import { getAngularFrequency } from '../../dsp/math';
import { Random } from '../../dsp/random';
import { getAbsorptionGain } from './source-field';
import { getAudibleTimeConstantCount, Transient, TransientPool } from './transient-pool';

// A bubble's amplitude decays by `CLOUD_DAMPING + THERMAL_DAMPING * sqrt(frequencyHz)` nepers per cycle. The first
// term is fitted to streams, where a bubble also loses energy to its neighbors and to turbulence.
const CLOUD_DAMPING: number = 0.11;
const THERMAL_DAMPING: number = 0.0014;

/** A decaying sinusoid from a two-pole recursion whose first coefficient moves linearly. */
class Bubble extends Transient {
  pan: number = 0;
  feedback1: number = 0;
  feedback1Step: number = 0;
  feedback2: number = 0;
  state1: number = 0;
  state2: number = 0;

  addFrames(mid: Float64Array, side: Float64Array, startIndex: i32, endIndex: i32): void {
    const pan: number = this.pan;
    const feedback1Step: number = this.feedback1Step;
    const feedback2: number = this.feedback2;
    let feedback1: number = this.feedback1;
    let state1: number = this.state1;
    let state2: number = this.state2;
    for (let index: i32 = startIndex; index < endIndex; index++) {
      const sample: number = feedback1 * state1 + feedback2 * state2;
      state2 = state1;
      state1 = sample;
      feedback1 += feedback1Step;
      mid[index] += sample;
      side[index] += pan * sample;
    }
    this.feedback1 = feedback1;
    this.state1 = state1;
    this.state2 = state2;
  }
}

/** Air bubbles in water. Each rings at its resonance, which rises as the bubble nears the surface. */
export class BubblePool extends TransientPool<Bubble> {
  private readonly sampleRate: number;
  private polarity: number = 1;

  constructor(sampleRate: number, blockFrameCount: i32, voiceCount: i32, random: Random) {
    super(blockFrameCount, random);
    this.sampleRate = sampleRate;
    for (let index: i32 = 0; index < voiceCount; index++) this.addVoice(new Bubble());
  }

  /** `pitchRise` is the relative rise of `frequencyHz` per time constant. A full pool ignores the bubble. */
  startBubble(frequencyHz: number, pitchRise: number, amplitude: number, pan: number): void {
    const decayPerFrame: number =
      (frequencyHz * (CLOUD_DAMPING + THERMAL_DAMPING * Math.sqrt(frequencyHz))) / this.sampleRate;
    const level: number = amplitude * getAbsorptionGain(frequencyHz, this.position);
    const timeConstantCount: number = getAudibleTimeConstantCount(level);
    const frameCount: number = timeConstantCount / decayPerFrame;
    if (frameCount < 1 || !this.hasIdleVoice()) return;

    const endFrequencyHz: number = frequencyHz * (1 + pitchRise * timeConstantCount);
    const startCosine: number = Math.cos(getAngularFrequency(frequencyHz, this.sampleRate));
    const endCosine: number = Math.cos(getAngularFrequency(endFrequencyHz, this.sampleRate));
    const poleRadius: number = 1 / (1 + decayPerFrame);
    const bubble: Bubble = this.activateVoice(frameCount);
    bubble.pan = pan;
    bubble.feedback1 = 2 * poleRadius * startCosine;
    bubble.feedback1Step = (2 * poleRadius * (endCosine - startCosine)) / frameCount;
    bubble.feedback2 = -poleRadius * poleRadius;
    bubble.state1 = 0;
    bubble.state2 = this.polarity * this.gain * level * Math.sqrt(1 - startCosine * startCosine);
    // A decaying sine has a positive mean, so bubbles of one polarity would sum to a DC offset.
    this.polarity = -this.polarity;
  }
}
