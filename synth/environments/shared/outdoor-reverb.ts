import { DelayLine } from '../../dsp/delay-line';
import { convertDbToGain } from '../../dsp/math';
import { MidSideBus } from './mid-side-bus';

// Six delay lines lie end to end in one circular buffer. Each constant is where a line ends and the next one starts.
const DIFFUSER_1_END_SECONDS: number = 0.00713;
const DIFFUSER_2_END_SECONDS: number = 0.02621;
const LOOP_1_END_SECONDS: number = 0.07092;
const LOOP_2_END_SECONDS: number = 0.13588;
const LOOP_3_END_SECONDS: number = 0.22233;
const LOOP_4_END_SECONDS: number = 0.33571;
const MEAN_LOOP_SECONDS: number = (LOOP_4_END_SECONDS - DIFFUSER_2_END_SECONDS) / 4;
const DIFFUSER_GAIN: number = 0.62;
/** Makes the 4 x 4 Hadamard matrix orthonormal. */
const HADAMARD_GAIN: number = 0.5;
/** An inaudible offset that keeps a decaying tail above the denormal range. */
const DENORMAL_OFFSET: number = 1e-18;

/** Scattering by trunks and foliage: two allpass diffusers into a feedback delay network of four loops. */
export class OutdoorReverb {
  /** Sources add to this block, which has the bus's rate. */
  readonly input: Float64Array;
  private readonly bus: MidSideBus;
  private readonly delayLine: DelayLine;
  private readonly feedbackGain: number;

  /** The tail falls by 60 dB in `decaySeconds`. */
  constructor(bus: MidSideBus, decaySeconds: number) {
    this.input = new Float64Array(bus.frameCount);
    this.bus = bus;
    this.delayLine = new DelayLine(Math.ceil(LOOP_4_END_SECONDS * bus.sampleRate) as i32);
    this.feedbackGain = HADAMARD_GAIN * convertDbToGain((-60 * MEAN_LOOP_SECONDS) / decaySeconds);
  }

  /** Adds the reverberation of `input` to the bus, and clears `input`. */
  addBlock(): void {
    const input: Float64Array = this.input;
    const mid: Float64Array = this.bus.mid;
    const side: Float64Array = this.bus.side;
    const frameCount: i32 = this.bus.frameCount;
    const samples: Float64Array = this.delayLine.samples;
    const indexMask: i32 = this.delayLine.indexMask;
    const feedbackGain: number = this.feedbackGain;
    const diffuser1End: i32 = this.convertToFrames(DIFFUSER_1_END_SECONDS);
    const diffuser2End: i32 = this.convertToFrames(DIFFUSER_2_END_SECONDS);
    const loop1End: i32 = this.convertToFrames(LOOP_1_END_SECONDS);
    const loop2End: i32 = this.convertToFrames(LOOP_2_END_SECONDS);
    const loop3End: i32 = this.convertToFrames(LOOP_3_END_SECONDS);
    const loop4End: i32 = this.convertToFrames(LOOP_4_END_SECONDS);
    let writeIndex: i32 = this.delayLine.writeIndex;
    for (let index: i32 = 0; index < frameCount; index++) {
      // Each tap is read as one line's output, then overwritten with the next line's input.
      const diffuser1Tap: i32 = (writeIndex - diffuser1End) & indexMask;
      const diffuser2Tap: i32 = (writeIndex - diffuser2End) & indexMask;
      const loop1Tap: i32 = (writeIndex - loop1End) & indexMask;
      const loop2Tap: i32 = (writeIndex - loop2End) & indexMask;
      const loop3Tap: i32 = (writeIndex - loop3End) & indexMask;
      const diffuser1Delayed: number = samples[diffuser1Tap];
      const diffuser2Delayed: number = samples[diffuser2Tap];
      const loop1: number = samples[loop1Tap];
      const loop2: number = samples[loop2Tap];
      const loop3: number = samples[loop3Tap];
      const loop4: number = samples[(writeIndex - loop4End) & indexMask];

      const diffuser1Input: number = input[index] + DENORMAL_OFFSET + DIFFUSER_GAIN * diffuser1Delayed;
      const diffuser2Input: number = diffuser1Delayed + DIFFUSER_GAIN * (diffuser2Delayed - diffuser1Input);
      const diffused: number = HADAMARD_GAIN * (diffuser2Delayed - DIFFUSER_GAIN * diffuser2Input);
      const sum12: number = feedbackGain * (loop1 + loop2);
      const difference12: number = feedbackGain * (loop1 - loop2);
      const sum34: number = feedbackGain * (loop3 + loop4);
      const difference34: number = feedbackGain * (loop3 - loop4);

      input[index] = 0;
      samples[writeIndex] = diffuser1Input;
      samples[diffuser1Tap] = diffuser2Input;
      samples[diffuser2Tap] = diffused + sum12 + sum34;
      samples[loop1Tap] = diffused + difference12 + difference34;
      samples[loop2Tap] = diffused + sum12 - sum34;
      samples[loop3Tap] = diffused + difference12 - difference34;
      mid[index] += diffused + loop2 - loop3;
      side[index] += loop1 - loop4;
      writeIndex = (writeIndex + 1) & indexMask;
    }
    this.delayLine.writeIndex = writeIndex;
  }

  private convertToFrames(seconds: number): i32 {
    return Math.floor(seconds * this.bus.sampleRate) as i32;
  }
}
