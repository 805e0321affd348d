import { BiquadCoefficients } from '../dsp/biquad-coefficients';
import { SmoothedParameter } from '../dsp/smoothed-parameter';
import { designSection, isSectionBypassed, LOW_CUT_SECTION_INDEX } from './equalizer-design';
import { StereoBiquad } from './stereo-biquad';

/** A change is 95% complete after three time constants: 50 ms. */
const SMOOTHING_SECONDS: number = 0.05 / 3;

/** One band or cut of the equalizer. It costs nothing while it is flat. */
export class EqualizerSection {
  private readonly sectionIndex: i32;
  private readonly filter: StereoBiquad;
  private readonly setting: SmoothedParameter;
  /** A cut is not flat at its limit, so it crossfades from the filter at 1 to the bypass at 0. */
  private readonly wetMix: SmoothedParameter;
  private readonly coefficients: BiquadCoefficients;
  /** An identity filter with the poles of `coefficients`. */
  private readonly flatCoefficients: BiquadCoefficients;
  private isRunning: boolean = false;
  private needsUpdate: boolean = false;

  constructor(sectionIndex: i32, sampleRate: number, filter: StereoBiquad) {
    this.sectionIndex = sectionIndex;
    this.filter = filter;
    this.setting = new SmoothedParameter(SMOOTHING_SECONDS, sampleRate);
    this.wetMix = new SmoothedParameter(SMOOTHING_SECONDS, sampleRate);
    this.coefficients = new BiquadCoefficients(sampleRate);
    this.flatCoefficients = new BiquadCoefficients(sampleRate);
  }

  /** `setting` is a band's gain in dB or a cut's frequency in Hz. */
  setTarget(setting: number): void {
    const isCut: boolean = this.sectionIndex >= LOW_CUT_SECTION_INDEX;
    this.setting.target = setting;
    this.wetMix.target = isCut && isSectionBypassed(this.sectionIndex, setting) ? 0 : 1;
  }

  jumpToTargets(): void {
    this.setting.jumpToTarget();
    this.wetMix.jumpToTarget();
    this.isRunning = false;
  }

  /** Filters one block in place. */
  processBlock(left: Float64Array, right: Float64Array): void {
    const isBypassed: boolean = isSectionBypassed(this.sectionIndex, this.setting.target);
    if (!this.isRunning) {
      if (isBypassed) return;
      this.updateCoefficients(this.setting.value, this.wetMix.value);
      this.filter.initializeState(this.flatCoefficients, left, right);
      this.isRunning = this.needsUpdate = true;
    } else if (this.needsUpdate || !this.setting.isSettled() || !this.wetMix.isSettled()) {
      this.updateCoefficients(this.setting.nextValue(), this.wetMix.nextValue());
      this.filter.glideBlock(this.coefficients, left, right);
      this.needsUpdate = false;
    } else {
      this.filter.processBlock(left, right);
      this.isRunning = !(isBypassed && this.filter.isTransparent());
    }
  }

  private updateCoefficients(setting: number, wetMix: number): void {
    const coefficients: BiquadCoefficients = this.coefficients;
    designSection(this.sectionIndex, setting, coefficients);
    this.flatCoefficients.setCoefficients(1, coefficients.a1, coefficients.a2, 1, coefficients.a1, coefficients.a2);
    coefficients.interpolateCoefficients(this.flatCoefficients, coefficients, wetMix);
  }
}
