import { EQUALIZER_BAND_COUNT } from '../constants';
import { getEqualizerGainIndex, Parameter } from '../parameter-layout';
import { EQUALIZER_GAIN_DB_RANGE, HIGH_CUT_HZ_RANGE, LOW_CUT_HZ_RANGE } from '../ranges';
import { EQUALIZER_SECTION_COUNT, HIGH_CUT_SECTION_INDEX, LOW_CUT_SECTION_INDEX } from './equalizer-design';
import { EqualizerSection } from './equalizer-section';
import { StereoBiquad } from './stereo-biquad';

/** Seven bands, a low cut and a high cut in series. */
export class Equalizer {
  private readonly sections: EqualizerSection[] = [];

  constructor(sampleRate: number) {
    for (let index: i32 = 0; index < EQUALIZER_SECTION_COUNT; index++) {
      this.sections.push(new EqualizerSection(index, sampleRate, new StereoBiquad(sampleRate)));
    }
  }

  applyParameters(parameters: Float64Array): void {
    for (let index: i32 = 0; index < EQUALIZER_BAND_COUNT; index++) {
      this.sections[index].setTarget(EQUALIZER_GAIN_DB_RANGE.clampValue(parameters[getEqualizerGainIndex(index)]));
    }
    this.sections[LOW_CUT_SECTION_INDEX].setTarget(LOW_CUT_HZ_RANGE.clampValue(parameters[Parameter.LowCutHz]));
    this.sections[HIGH_CUT_SECTION_INDEX].setTarget(HIGH_CUT_HZ_RANGE.clampValue(parameters[Parameter.HighCutHz]));
  }

  jumpToTargets(): void {
    for (let index: i32 = 0; index < EQUALIZER_SECTION_COUNT; index++) this.sections[index].jumpToTargets();
  }

  /** Filters one block in place. */
  processBlock(left: Float64Array, right: Float64Array): void {
    for (let index: i32 = 0; index < EQUALIZER_SECTION_COUNT; index++) this.sections[index].processBlock(left, right);
  }
}
