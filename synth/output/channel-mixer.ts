import { BLOCK_FRAME_COUNT } from '../constants';
import { BlockRamp } from '../dsp/block-ramp';
import { SmoothedParameter } from '../dsp/smoothed-parameter';
import { Parameter } from '../parameter-layout';
import { decodeFlag } from '../parameter-values';
import { BALANCE_RANGE } from '../ranges';

const SMOOTHING_SECONDS: number = 0.03;

/** Mono and balance. Balance only attenuates the opposite channel. */
export class ChannelMixer {
  private readonly balance: SmoothedParameter;
  private readonly monoMix: SmoothedParameter;
  private readonly crossfeedRamp: BlockRamp = new BlockRamp();
  private readonly leftAttenuationRamp: BlockRamp = new BlockRamp();
  private readonly rightAttenuationRamp: BlockRamp = new BlockRamp();

  constructor(sampleRate: number) {
    this.balance = new SmoothedParameter(SMOOTHING_SECONDS, sampleRate);
    this.monoMix = new SmoothedParameter(SMOOTHING_SECONDS, sampleRate);
  }

  applyParameters(parameters: Float64Array): void {
    this.balance.target = BALANCE_RANGE.clampValue(parameters[Parameter.Balance]);
    this.monoMix.target = decodeFlag(parameters[Parameter.Mono]) ? 1 : 0;
  }

  jumpToTargets(): void {
    this.balance.jumpToTarget();
    this.monoMix.jumpToTarget();
  }

  /** Mixes one block in place. */
  processBlock(left: Float64Array, right: Float64Array): void {
    const balance: number = this.balance.nextValue();
    this.crossfeedRamp.setEnd(0.5 * this.monoMix.nextValue());
    this.leftAttenuationRamp.setEnd(Math.max(balance, 0));
    this.rightAttenuationRamp.setEnd(Math.max(-balance, 0));
    if (this.crossfeedRamp.isZero() && this.leftAttenuationRamp.isZero() && this.rightAttenuationRamp.isZero()) return;

    const crossfeedStep: number = this.crossfeedRamp.step;
    const leftGainStep: number = -this.leftAttenuationRamp.step;
    const rightGainStep: number = -this.rightAttenuationRamp.step;
    let crossfeed: number = this.crossfeedRamp.start;
    let leftGain: number = 1 - this.leftAttenuationRamp.start;
    let rightGain: number = 1 - this.rightAttenuationRamp.start;
    for (let index: i32 = 0; index < BLOCK_FRAME_COUNT; index++) {
      const leftSample: number = left[index];
      const rightSample: number = right[index];
      left[index] = leftGain * ((1 - crossfeed) * leftSample + crossfeed * rightSample);
      right[index] = rightGain * ((1 - crossfeed) * rightSample + crossfeed * leftSample);
      crossfeed += crossfeedStep;
      leftGain += leftGainStep;
      rightGain += rightGainStep;
    }
  }
}
