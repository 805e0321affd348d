import { BLOCK_FRAME_COUNT } from '../constants';
import { BlockRamp } from '../dsp/block-ramp';
import { flushDenormal } from '../dsp/math';
import { wrapSignedDegrees } from '../dsp/smoothed-angle';
import { EarColumn, EarResponse, EarResponseTable } from './ear-response';

/** The largest turn between two coefficient updates, which bounds the zipper noise. */
const MAX_SEGMENT_DEGREES: number = 0.1;
const MIN_SEGMENT_FRAME_COUNT: i32 = 2;

function getSegmentFrameCount(degreesPerFrame: number): i32 {
  let frameCount: i32 = BLOCK_FRAME_COUNT;
  while (frameCount > MIN_SEGMENT_FRAME_COUNT && degreesPerFrame * (frameCount as number) > MAX_SEGMENT_DEGREES) {
    frameCount >>= 1;
  }
  return frameCount;
}

/**
 * A high shelf and the upper, middle and lower peaking filters, which follow the azimuth. Each is a biquad with the
 * denominator A in state-variable form: band = (1 - 1/z²) / A, and low is the running sum of tuning·band. Far from the
 * poles, this state is independent of the coefficients, so a coefficient step excites less than in a direct form.
 */
export class EarFilter {
  private readonly response: EarResponse;
  private azimuthDegrees: number = 0;
  private shelfFeedback: number = 0;
  private shelfLow: number = 0;
  private upperFeedback: number = 0;
  private upperLow: number = 0;
  private middleFeedback: number = 0;
  private middleLow: number = 0;
  private lowerFeedback: number = 0;
  private lowerLow: number = 0;

  constructor(table: EarResponseTable) {
    this.response = new EarResponse(table);
  }

  /** Filters the block at `sourceOffset` while turning to `endDegrees`, and adds it to `destination`. */
  addBlock(
    endDegrees: number,
    gainRamp: BlockRamp,
    source: Float64Array,
    sourceOffset: i32,
    destination: Float64Array,
  ): void {
    const response: EarResponse = this.response;
    const degreesPerFrame: number = wrapSignedDegrees(endDegrees - this.azimuthDegrees) / (BLOCK_FRAME_COUNT as number);
    const segmentFrameCount: i32 = getSegmentFrameCount(Math.abs(degreesPerFrame));
    const gainStep: number = gainRamp.step;
    let gain: number = gainRamp.start;
    let shelfFeedback: number = this.shelfFeedback;
    let shelfLow: number = this.shelfLow;
    let upperFeedback: number = this.upperFeedback;
    let upperLow: number = this.upperLow;
    let middleFeedback: number = this.middleFeedback;
    let middleLow: number = this.middleLow;
    let lowerFeedback: number = this.lowerFeedback;
    let lowerLow: number = this.lowerLow;
    for (let startIndex: i32 = 0; startIndex < BLOCK_FRAME_COUNT; startIndex += segmentFrameCount) {
      const endIndex: i32 = startIndex + segmentFrameCount;
      response.setAzimuth(this.azimuthDegrees + degreesPerFrame * 0.5 * ((startIndex + endIndex) as number));
      const shelfInputGain: number = response.getValue(EarColumn.ShelfInputGain);
      const shelfLowGain: number = response.getValue(EarColumn.ShelfLowGain);
      const shelfBandGain: number = response.getValue(EarColumn.ShelfBandGain);
      const shelfA1: number = response.getValue(EarColumn.ShelfA1);
      const shelfTuning: number = response.getValue(EarColumn.ShelfTuning);
      const upperBandGain: number = response.getValue(EarColumn.UpperBandGain);
      const upperA1: number = response.getValue(EarColumn.UpperA1);
      const upperTuning: number = response.getValue(EarColumn.UpperTuning);
      const middleBandGain: number = response.getValue(EarColumn.MiddleBandGain);
      const middleA1: number = response.getValue(EarColumn.MiddleA1);
      const middleTuning: number = response.getValue(EarColumn.MiddleTuning);
      const lowerBandGain: number = response.getValue(EarColumn.LowerBandGain);
      const lowerA1: number = response.getValue(EarColumn.LowerA1);
      const lowerTuning: number = response.getValue(EarColumn.LowerTuning);
      for (let index: i32 = startIndex; index < endIndex; index++) {
        let sample: number = source[sourceOffset + index];
        const shelfBand: number = sample + shelfFeedback;
        sample = shelfInputGain * sample + shelfLowGain * shelfLow + shelfBandGain * shelfBand;
        shelfFeedback = -(shelfFeedback + shelfLow) - shelfA1 * shelfBand;
        shelfLow += shelfTuning * shelfBand;

        const upperBand: number = sample + upperFeedback;
        sample += upperBandGain * upperBand;
        upperFeedback = -(upperFeedback + upperLow) - upperA1 * upperBand;
        upperLow += upperTuning * upperBand;

        const middleBand: number = sample + middleFeedback;
        sample += middleBandGain * middleBand;
        middleFeedback = -(middleFeedback + middleLow) - middleA1 * middleBand;
        middleLow += middleTuning * middleBand;

        const lowerBand: number = sample + lowerFeedback;
        sample += lowerBandGain * lowerBand;
        lowerFeedback = -(lowerFeedback + lowerLow) - lowerA1 * lowerBand;
        lowerLow += lowerTuning * lowerBand;

        destination[index] += gain * sample;
        gain += gainStep;
      }
    }
    this.azimuthDegrees = endDegrees;
    this.shelfFeedback = flushDenormal(shelfFeedback);
    this.shelfLow = flushDenormal(shelfLow);
    this.upperFeedback = flushDenormal(upperFeedback);
    this.upperLow = flushDenormal(upperLow);
    this.middleFeedback = flushDenormal(middleFeedback);
    this.middleLow = flushDenormal(middleLow);
    this.lowerFeedback = flushDenormal(lowerFeedback);
    this.lowerLow = flushDenormal(lowerLow);
  }

  resetState(azimuthDegrees: number): void {
    this.azimuthDegrees = azimuthDegrees;
    this.shelfFeedback = this.upperFeedback = this.middleFeedback = this.lowerFeedback = 0;
    this.shelfLow = this.upperLow = this.middleLow = this.lowerLow = 0;
  }
}
