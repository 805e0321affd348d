import { BlockRamp } from '../dsp/block-ramp';
import { EarFilter } from './ear-filter';
import { EarColumn, EarResponse, EarResponseTable } from './ear-response';
import { InterauralDelay } from './interaural-delay';

/** Renders one source for the right ear. The left ear is an instance that receives the negated azimuth. */
export class Ear {
  /** Holds the ear's input block. */
  readonly delay: InterauralDelay;
  private readonly response: EarResponse;
  private readonly filter: EarFilter;
  private readonly gainRamp: BlockRamp = new BlockRamp();

  constructor(table: EarResponseTable) {
    this.delay = new InterauralDelay(table.maxDelayFrames);
    this.response = new EarResponse(table);
    this.filter = new EarFilter(table);
  }

  /** Adds one block to `output`. `azimuthDegrees` and `gain` are the values at the block's end. */
  addBlock(azimuthDegrees: number, gain: number, output: Float64Array): void {
    const wasSilent: boolean = this.gainRamp.end === 0;
    if (wasSilent && gain === 0) return;
    this.response.setAzimuth(azimuthDegrees);
    const delayFrames: number = this.response.getValue(EarColumn.DelayFrames);
    if (wasSilent) {
      this.delay.resetState(delayFrames);
      this.filter.resetState(azimuthDegrees);
    }
    this.gainRamp.setEnd(gain * this.response.getValue(EarColumn.Gain));
    const delayedOffset: i32 = this.delay.delayBlock(delayFrames);
    this.filter.addBlock(azimuthDegrees, this.gainRamp, this.delay.samples, delayedOffset, output);
    this.delay.finishBlock();
  }

  resetState(): void {
    this.gainRamp.end = 0;
  }
}
