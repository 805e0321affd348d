import { BLOCK_FRAME_COUNT } from '../../constants';
import { BlockRamp } from '../../dsp/block-ramp';
import { convertDbToGain, getAngularFrequency } from '../../dsp/math';
import { DelayBank } from './delay-bank';

/** The delays in the largest room. No two are near a simple ratio, and their sum gives about one mode per hertz. */
const DELAYS_SECONDS: number[] = [0.0673, 0.1483, 0.1307, 0.0797, 0.1153, 0.0893, 0.1021, 0.1697];
/** The decay at this frequency is twice as fast as at low frequencies. */
const DAMPING_FREQUENCY_HZ: number = 6000;
const DECAY_RANGE_DB: number = 60;
/** The late reverberation's share of the room's power. */
const OUTPUT_POWER: number = 0.7;

/** The late reverberation: eight damped delay lines that feed each other through a Hadamard matrix. */
export class FeedbackNetwork {
  private readonly delays: DelayBank;
  private readonly dampingCosine: number;
  private readonly dampingGains: Float64Array = new Float64Array(DELAYS_SECONDS.length);
  private readonly dampingPoles: Float64Array = new Float64Array(DELAYS_SECONDS.length);
  private readonly dampingStates: Float64Array = new Float64Array(DELAYS_SECONDS.length);
  private readonly inputRamp: BlockRamp = new BlockRamp();
  private scale: number = 1;
  private inputGain: number = 0;

  constructor(sampleRate: number) {
    this.delays = new DelayBank(DELAYS_SECONDS, sampleRate);
    this.dampingCosine = Math.cos(getAngularFrequency(DAMPING_FREQUENCY_HZ, sampleRate));
  }

  /** `scale` multiplies the delays. The steady-state output power depends on neither argument. */
  setDecay(scale: number, decaySeconds: number): void {
    const lineCount: number = DELAYS_SECONDS.length as number;
    let loopPowerGain: number = 0;
    for (let line: i32 = 0; line < DELAYS_SECONDS.length; line++) {
      const gain: number = convertDbToGain((-DECAY_RANGE_DB * scale * DELAYS_SECONDS[line]) / decaySeconds);
      // This pole makes a one-pole low-pass attenuate the damping frequency by `gain` once more.
      const halfSumOfRoots: number = (1 - gain * gain * this.dampingCosine) / (1 - gain * gain);
      const pole: number = halfSumOfRoots - Math.sqrt(halfSumOfRoots * halfSumOfRoots - 1);
      this.dampingPoles[line] = pole;
      this.dampingGains[line] = (gain * (1 - pole)) / Math.sqrt(lineCount);
      loopPowerGain += (gain * gain) / lineCount;
    }
    this.scale = scale;
    this.inputGain = Math.sqrt((OUTPUT_POWER * (1 - loopPowerGain)) / loopPowerGain);
  }

  /** Adds one block of reverberation to `left` and `right`. */
  addBlock(input: Float64Array, left: Float64Array, right: Float64Array): void {
    this.delays.prepareBlock(this.scale);
    this.inputRamp.setEnd(this.inputGain);
    const samples: Float64Array = this.delays.samples;
    const writeOffset: i32 = this.delays.writeOffsets[0];
    const lineStride: i32 = this.delays.writeOffsets[1] - writeOffset;
    const inputGainStep: number = this.inputRamp.step;
    const readOffset0: i32 = this.delays.readOffsets[0];
    const readOffset1: i32 = this.delays.readOffsets[1];
    const readOffset2: i32 = this.delays.readOffsets[2];
    const readOffset3: i32 = this.delays.readOffsets[3];
    const readOffset4: i32 = this.delays.readOffsets[4];
    const readOffset5: i32 = this.delays.readOffsets[5];
    const readOffset6: i32 = this.delays.readOffsets[6];
    const readOffset7: i32 = this.delays.readOffsets[7];
    const gain0: number = this.dampingGains[0];
    const gain1: number = this.dampingGains[1];
    const gain2: number = this.dampingGains[2];
    const gain3: number = this.dampingGains[3];
    const gain4: number = this.dampingGains[4];
    const gain5: number = this.dampingGains[5];
    const gain6: number = this.dampingGains[6];
    const gain7: number = this.dampingGains[7];
    const pole0: number = this.dampingPoles[0];
    const pole1: number = this.dampingPoles[1];
    const pole2: number = this.dampingPoles[2];
    const pole3: number = this.dampingPoles[3];
    const pole4: number = this.dampingPoles[4];
    const pole5: number = this.dampingPoles[5];
    const pole6: number = this.dampingPoles[6];
    const pole7: number = this.dampingPoles[7];
    let line0: number = this.dampingStates[0];
    let line1: number = this.dampingStates[1];
    let line2: number = this.dampingStates[2];
    let line3: number = this.dampingStates[3];
    let line4: number = this.dampingStates[4];
    let line5: number = this.dampingStates[5];
    let line6: number = this.dampingStates[6];
    let line7: number = this.dampingStates[7];
    let inputGain: number = this.inputRamp.start;
    for (let index: i32 = 0; index < BLOCK_FRAME_COUNT; index++) {
      line0 = gain0 * samples[readOffset0 + index] + pole0 * line0;
      line1 = gain1 * samples[readOffset1 + index] + pole1 * line1;
      line2 = gain2 * samples[readOffset2 + index] + pole2 * line2;
      line3 = gain3 * samples[readOffset3 + index] + pole3 * line3;
      line4 = gain4 * samples[readOffset4 + index] + pole4 * line4;
      line5 = gain5 * samples[readOffset5 + index] + pole5 * line5;
      line6 = gain6 * samples[readOffset6 + index] + pole6 * line6;
      line7 = gain7 * samples[readOffset7 + index] + pole7 * line7;
      // The matrix's first column is all ones, so adding the input to line 0 feeds every line.
      const excitation: number = inputGain * input[index];
      inputGain += inputGainStep;

      // The fast Hadamard transform: three stages of sums and differences.
      const pair0: number = line0 + excitation + line1;
      const pair1: number = line0 + excitation - line1;
      const pair2: number = line2 + line3;
      const pair3: number = line2 - line3;
      const pair4: number = line4 + line5;
      const pair5: number = line4 - line5;
      const pair6: number = line6 + line7;
      const pair7: number = line6 - line7;
      const quad0: number = pair0 + pair2;
      const quad1: number = pair1 + pair3;
      const quad2: number = pair0 - pair2;
      const quad3: number = pair1 - pair3;
      const quad4: number = pair4 + pair6;
      const quad5: number = pair5 + pair7;
      const quad6: number = pair4 - pair6;
      const quad7: number = pair5 - pair7;
      const writeIndex: i32 = writeOffset + index;
      samples[writeIndex] = quad0 + quad4;
      samples[writeIndex + lineStride] = quad1 + quad5;
      samples[writeIndex + 2 * lineStride] = quad2 + quad6;
      samples[writeIndex + 3 * lineStride] = quad3 + quad7;
      samples[writeIndex + 4 * lineStride] = quad0 - quad4;
      samples[writeIndex + 5 * lineStride] = quad1 - quad5;
      samples[writeIndex + 6 * lineStride] = quad2 - quad6;
      samples[writeIndex + 7 * lineStride] = quad3 - quad7;

      // Two orthogonal rows of the matrix give uncorrelated channels.
      left[index] += quad1 + quad5 - excitation;
      right[index] += quad1 - quad5 - excitation;
    }
    this.dampingStates[0] = line0;
    this.dampingStates[1] = line1;
    this.dampingStates[2] = line2;
    this.dampingStates[3] = line3;
    this.dampingStates[4] = line4;
    this.dampingStates[5] = line5;
    this.dampingStates[6] = line6;
    this.dampingStates[7] = line7;
  }

  resetState(): void {
    this.delays.resetState(this.scale);
    this.dampingStates.fill(0);
  }
}
