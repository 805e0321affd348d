import { clampNumber, getPrewarpedFrequency } from '../dsp/math';

const SLOPE_SECTION_COUNT: i32 = 4;
/** The slope flattens outside these corners. */
const LOW_CORNER_HZ: number = 50;
const HIGH_CORNER_HZ: number = 13000;
const FIRST_ORDER_DB_PER_OCTAVE: number = 6.0206;

/**
 * First-order sections (1 - zero/z) / (1 - pole/z) that approximate a slope of up to ±12 dB per octave.
 * The sections are evenly spaced in log frequency. Each one's pole and zero move apart in proportion to the slope,
 * so that stretches of 6 dB per octave alternate with flat ones, or overlap.
 */
export class SlopeDesign {
  /** Highest section first, so that the lowest pole smooths every coefficient step. */
  readonly poles: Float64Array = new Float64Array(SLOPE_SECTION_COUNT);
  readonly zeros: Float64Array = new Float64Array(SLOPE_SECTION_COUNT);
  private readonly lowCorner: number;
  private readonly logSpan: number;

  constructor(sampleRate: number) {
    this.lowCorner = getPrewarpedFrequency(LOW_CORNER_HZ, sampleRate);
    this.logSpan = Math.log(getPrewarpedFrequency(HIGH_CORNER_HZ, sampleRate) / this.lowCorner);
  }

  setSlope(slopeDbPerOctave: number): void {
    const spacing: number = 1 / ((SLOPE_SECTION_COUNT - 1) as number);
    const offset: number = (0.5 * spacing * slopeDbPerOctave) / FIRST_ORDER_DB_PER_OCTAVE;
    for (let index: i32 = 0; index < SLOPE_SECTION_COUNT; index++) {
      const center: number = 1 - (index as number) * spacing;
      this.poles[index] = this.getRoot(center + offset);
      this.zeros[index] = this.getRoot(center - offset);
    }
  }

  /** Returns the squared magnitude at the angular frequency whose cosine is `cosine`. */
  getPowerGain(cosine: number): number {
    let powerGain: number = 1;
    for (let index: i32 = 0; index < SLOPE_SECTION_COUNT; index++) {
      const zero: number = this.zeros[index];
      const pole: number = this.poles[index];
      powerGain *= (1 + zero * (zero - 2 * cosine)) / (1 + pole * (pole - 2 * cosine));
    }
    return powerGain;
  }

  /** `logPosition` is 0 at the low corner and 1 at the high corner. */
  private getRoot(logPosition: number): number {
    const frequency: number = this.lowCorner * Math.exp(this.logSpan * clampNumber(logPosition, 0, 1));
    return (1 - frequency) / (1 + frequency);
  }
}
