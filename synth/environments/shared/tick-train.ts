import { BLOCK_FRAME_COUNT } from '../../constants';
import { interpolateLinear } from '../../dsp/math';
import { Random } from '../../dsp/random';
import { drawDistanceGain, drawPan } from './source-field';

/** Scales the pulse `x * (1 - x²)²` to a peak of 1. */
const PULSE_NORMALIZATION: number = 3.5;
/** The pulse's spectrum peaks at this many cycles per unit of `x`. */
const PULSE_PEAK_FREQUENCY: number = 0.47;
/** Keeps at least three frames in a pulse. */
const MAX_PHASE_STEP: number = 0.6;
const FAR_FREQUENCY_FACTOR: number = 0.35;
const FAR_GAIN: number = 0.35;

export class TickTexture {
  /** The spectral peak of each pulse lies between `minHz` and `maxHz` at position 0. */
  minHz: number = 0;
  maxHz: number = 0;
  /** The distance of the farthest source over that of the nearest. */
  distanceRatio: number = 1;
}

/**
 * Thousands of tiny impacts per second, at the output rate. Each is one dipole pressure pulse, so short that the next
 * can wait for its end, which spares the cost of voices.
 */
export class TickTrain {
  private readonly sampleRate: number;
  private readonly random: Random;
  private readonly texture: TickTexture;
  private phaseStepPerHz: number = 0;
  private positionGain: number = 1;
  /** The frame, from the start of the next block, at which the current pulse starts or continues. */
  private frameIndex: i32 = 0;
  /** Runs from -1 to 1 during a pulse. */
  private phase: number = 1;
  private phaseStep: number = 0;
  private level: number = 0;
  private pan: number = 0;

  constructor(sampleRate: number, texture: TickTexture, random: Random) {
    this.sampleRate = sampleRate;
    this.texture = texture;
    this.random = random;
    this.setPosition(0);
  }

  /** Distance widens and attenuates the pulses. */
  setPosition(position: number): void {
    const frequencyFactor: number = interpolateLinear(1, FAR_FREQUENCY_FACTOR, position * position);
    this.phaseStepPerHz = frequencyFactor / (PULSE_PEAK_FREQUENCY * this.sampleRate);
    this.positionGain = interpolateLinear(1, FAR_GAIN, position);
  }

  /** `rateHz` is the reciprocal of the mean gap and must be positive. `amplitude` is the nearest source's peak. */
  addBlock(rateHz: number, amplitude: number, mid: Float64Array, side: Float64Array): void {
    const meanGapFrameCount: number = this.sampleRate / rateHz;
    this.addPulse(mid, side);
    while (this.phase >= 1) {
      this.schedulePulse(meanGapFrameCount, amplitude * this.positionGain);
      this.addPulse(mid, side);
    }
    this.frameIndex -= BLOCK_FRAME_COUNT;
  }

  private schedulePulse(meanGapFrameCount: number, amplitude: number): void {
    const random: Random = this.random;
    const brightness: number = random.nextUnit();
    const frequencyHz: number = interpolateLinear(this.texture.minHz, this.texture.maxHz, brightness * brightness);
    this.frameIndex += Math.floor(meanGapFrameCount * random.nextExponential()) as i32;
    this.phaseStep = Math.min(frequencyHz * this.phaseStepPerHz, MAX_PHASE_STEP);
    this.phase = 0.5 * this.phaseStep - 1;
    this.level = PULSE_NORMALIZATION * amplitude * drawDistanceGain(random, this.texture.distanceRatio);
    this.pan = drawPan(random);
  }

  /** Adds the current pulse up to its end or the block's. */
  private addPulse(mid: Float64Array, side: Float64Array): void {
    const phaseStep: number = this.phaseStep;
    const level: number = this.level;
    const pan: number = this.pan;
    let phase: number = this.phase;
    let index: i32 = this.frameIndex;
    for (; phase < 1 && index < BLOCK_FRAME_COUNT; index++) {
      const window: number = 1 - phase * phase;
      const sample: number = level * phase * window * window;
      mid[index] += sample;
      side[index] += pan * sample;
      phase += phaseStep;
    }
    this.phase = phase;
    this.frameIndex = index;
  }
}
