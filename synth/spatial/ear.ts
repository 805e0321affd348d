import { BLOCK_FRAME_COUNT } from '../constants';
import { BlockRamp } from '../dsp/block-ramp';
import { wrapSignedDegrees } from '../dsp/smoothed-angle';
import { EarFilter } from './ear-filter';
import { EarResponse, EarResponseTable } from './ear-response';
import { InterauralDelay } from './interaural-delay';

/** The largest turn between two coefficient updates. The fastest orbit needs one update per block. */
const MAX_SEGMENT_DEGREES: number = 0.25;
const MIN_SEGMENT_FRAME_COUNT: i32 = 8;

/** Renders one source for the right ear. The left ear is an instance that receives the negated azimuth. */
export class Ear {
  /** Holds the ear's input block. */
  readonly delay: InterauralDelay;
  private readonly table: EarResponseTable;
  private readonly response: EarResponse;
  private readonly filter: EarFilter = new EarFilter();
  private readonly gainRamp: BlockRamp = new BlockRamp();
  private azimuthDegrees: number = 0;

  constructor(sampleRate: number, table: EarResponseTable) {
    this.delay = new InterauralDelay(table.maxDelayFrames);
    this.table = table;
    this.response = new EarResponse(sampleRate);
    table.interpolateResponse(0, this.response);
  }

  /** Adds one block to `output`. `azimuthDegrees` and `gain` are the values at the block's end. */
  addBlock(azimuthDegrees: number, gain: number, output: Float64Array): void {
    if (this.gainRamp.end === 0) {
      if (gain === 0) return;
      this.delay.resetState();
      this.filter.resetState();
    }
    const response: EarResponse = this.response;
    const turnDegrees: number = wrapSignedDegrees(azimuthDegrees - this.azimuthDegrees);
    const degreesPerFrame: number = turnDegrees / (BLOCK_FRAME_COUNT as number);
    this.azimuthDegrees = azimuthDegrees;
    if (turnDegrees !== 0) this.table.interpolateResponse(azimuthDegrees, response);
    this.gainRamp.setEnd(gain * response.gain);
    const offset: i32 = this.delay.delayBlock(response.delayFrames);

    const segmentFrameCount: i32 = getSegmentFrameCount(Math.abs(degreesPerFrame));
    for (let startIndex: i32 = 0; startIndex < BLOCK_FRAME_COUNT; startIndex += segmentFrameCount) {
      const endIndex: i32 = startIndex + segmentFrameCount;
      if (segmentFrameCount < BLOCK_FRAME_COUNT) {
        const remainingDegrees: number = degreesPerFrame * ((BLOCK_FRAME_COUNT - endIndex) as number);
        this.table.interpolateResponse(azimuthDegrees - remainingDegrees, response);
      }
      this.filter.addFrames(response.filters, this.gainRamp, this.delay.samples, offset, output, startIndex, endIndex);
    }
    this.delay.finishBlock();
  }

  resetState(): void {
    this.gainRamp.end = 0;
  }
}

function getSegmentFrameCount(degreesPerFrame: number): i32 {
  let frameCount: i32 = BLOCK_FRAME_COUNT;
  while (frameCount > MIN_SEGMENT_FRAME_COUNT && degreesPerFrame * (frameCount as number) > MAX_SEGMENT_DEGREES) {
    frameCount >>= 1;
  }
  return frameCount;
}
