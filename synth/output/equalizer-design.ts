import { EQUALIZER_BAND_COUNT } from '../constants';
import { BiquadCoefficients, BUTTERWORTH_Q } from '../dsp/biquad-coefficients';
import { HIGH_CUT_HZ_RANGE, LOW_CUT_HZ_RANGE } from '../ranges';

/** The first band is a low shelf, the last a high shelf, and the others are peaking filters. */
export const EQUALIZER_BAND_FREQUENCIES_HZ: number[] = [60, 150, 400, 1000, 2400, 6000, 12000];
/** A bandwidth of 1.4 octaves, about the spacing of the bands. */
const PEAKING_Q: number = 1;

// The sections are the bands in order, then the two cuts.
export const LOW_CUT_SECTION_INDEX: i32 = EQUALIZER_BAND_COUNT;
export const HIGH_CUT_SECTION_INDEX: i32 = EQUALIZER_BAND_COUNT + 1;
export const EQUALIZER_SECTION_COUNT: i32 = EQUALIZER_BAND_COUNT + 2;

/** `setting` is a band's gain in dB or a cut's frequency in Hz. */
export function isSectionBypassed(sectionIndex: i32, setting: number): boolean {
  if (sectionIndex === LOW_CUT_SECTION_INDEX) return setting <= LOW_CUT_HZ_RANGE.minimum;
  if (sectionIndex === HIGH_CUT_SECTION_INDEX) return setting >= HIGH_CUT_HZ_RANGE.maximum;
  return setting === 0;
}

/** Writes one section's filter into `coefficients`. `setting` is a band's gain in dB or a cut's frequency in Hz. */
export function designSection(sectionIndex: i32, setting: number, coefficients: BiquadCoefficients): void {
  if (sectionIndex === LOW_CUT_SECTION_INDEX) {
    coefficients.setHighPass(setting, BUTTERWORTH_Q);
  } else if (sectionIndex === HIGH_CUT_SECTION_INDEX) {
    coefficients.setLowPass(setting, BUTTERWORTH_Q);
  } else if (sectionIndex === 0) {
    coefficients.setLowShelf(EQUALIZER_BAND_FREQUENCIES_HZ[sectionIndex], BUTTERWORTH_Q, setting);
  } else if (sectionIndex === EQUALIZER_BAND_COUNT - 1) {
    coefficients.setHighShelf(EQUALIZER_BAND_FREQUENCIES_HZ[sectionIndex], BUTTERWORTH_Q, setting);
  } else {
    coefficients.setPeaking(EQUALIZER_BAND_FREQUENCIES_HZ[sectionIndex], PEAKING_Q, setting);
  }
}

/** Returns the equalizer's gain at each of `frequenciesHz`. It allocates, so the synthesizer never calls it. */
export function getEqualizerResponseDb(
  gainsDb: number[],
  lowCutHz: number,
  highCutHz: number,
  frequenciesHz: number[],
  sampleRate: number,
): number[] {
  const settings: number[] = gainsDb.concat([lowCutHz, highCutHz]);
  const coefficients = new BiquadCoefficients(sampleRate);
  const responseDb: number[] = new Array<number>(frequenciesHz.length).fill(0);
  for (let sectionIndex: i32 = 0; sectionIndex < EQUALIZER_SECTION_COUNT; sectionIndex++) {
    if (isSectionBypassed(sectionIndex, settings[sectionIndex])) continue;
    designSection(sectionIndex, settings[sectionIndex], coefficients);
    for (let index: i32 = 0; index < frequenciesHz.length; index++) {
      responseDb[index] += 10 * Math.log10(coefficients.getPowerGain(frequenciesHz[index]));
    }
  }
  return responseDb;
}
