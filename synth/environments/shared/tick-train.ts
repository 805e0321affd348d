import { interpolateLinear } from '../../dsp/math';
import { Random } from '../../dsp/random';
import { MidSideBus } from './mid-side-bus';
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
 * Thousands of tiny impacts per second. Each is one dipole pressure pulse, so short that the next
 * can wait for its end, which spares the cost of voices.
 */
export class TickTrain {
  private readonly bus: MidSideBus;
  private readonly random: Random;
  private readonly texture: TickTexture;
  /** The frame, from the start of the next block, at which the current pulse starts or continues. */
  private frameIndex: i32 = 0;
  /** Runs from -1 to 1 during a pulse. */
  private phase: number = 1;
  private phaseStep: number = 0;
  private level: number = 0;
  private pan: number = 0;

  constructor(bus: MidSideBus, texture: TickTexture, random: Random) {
    this.bus = bus;
    this.texture = texture;
    this.random = random;
  }

  /**
   * Adds one block to the bus. `rateHz` is the reciprocal of the mean gap and must be positive. `amplitude` is the
   * nearest source's peak at `position` 0; a greater position widens and attenuates the pulses.
   */
  addBlock(rateHz: number, amplitude: number, position: number): void {
    const meanGapFrameCount: number = this.bus.sampleRate / rateHz;
    const frequencyFactor: number = interpolateLinear(1, FAR_FREQUENCY_FACTOR, position * position);
    const phaseStepPerHz: number = frequencyFactor / (PULSE_PEAK_FREQUENCY * this.bus.sampleRate);
    const nearestAmplitude: number = amplitude * interpolateLinear(1, FAR_GAIN, position);
    this.addPulse();
    while (this.phase >= 1) {
      this.schedulePulse(meanGapFrameCount, phaseStepPerHz, nearestAmplitude);
      this.addPulse();
    }
    this.frameIndex -= this.bus.frameCount;
  }

  private schedulePulse(meanGapFrameCount: number, phaseStepPerHz: number, amplitude: number): void {
    const random: Random = this.random;
    const brightness: number = random.nextUnit();
    const frequencyHz: number = interpolateLinear(this.texture.minHz, this.texture.maxHz, brightness * brightness);
    this.frameIndex += Math.floor(meanGapFrameCount * random.nextExponential()) as i32;
    this.phaseStep = Math.min(frequencyHz * phaseStepPerHz, MAX_PHASE_STEP);
    this.phase = 0.5 * this.phaseStep - 1;
    this.level = PULSE_NORMALIZATION * amplitude * drawDistanceGain(random, this.texture.distanceRatio);
    this.pan = drawPan(random);
  }

  /** Adds the current pulse up to its end or the block's. */
  private addPulse(): void {
    const mid: Float64Array = this.bus.mid;
    const side: Float64Array = this.bus.side;
    const frameCount: i32 = this.bus.frameCount;
    const phaseStep: number = this.phaseStep;
    const level: number = this.level;
    const pan: number = this.pan;
    let phase: number = this.phase;
    let index: i32 = this.frameIndex;
    for (; phase < 1 && index < frameCount; index++) {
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
