import { EQUALIZER_BAND_COUNT, SPECTRUM_BAND_COUNT, SPECTRUM_MAX_HZ, SPECTRUM_MIN_HZ } from '@synth/constants';
import { interpolateExponential, interpolateLinear } from '@synth/dsp/math';
import { EQUALIZER_BAND_FREQUENCIES_HZ, getEqualizerResponseDb } from '@synth/output/equalizer-design';
import { HIGH_CUT_HZ_RANGE, LOW_CUT_HZ_RANGE } from '@synth/ranges';
import type { EqualizerSettings } from '@/models/equalizer-settings';
import { HOST_SAMPLE_RATE } from '@/services/engine/audio-host';
import type { Point } from '@/utils/geometry';

export const GRAPH_HEIGHT = 168;
export const POINTS_PER_DB = 5.5;
const RESPONSE_POINT_COUNT = 96;

// The axis is logarithmic between neighboring bands, which stand at the centers of equal columns.
const AXIS_START = { frequencyHz: LOW_CUT_HZ_RANGE.minimum, fraction: 0 };
const AXIS_END = { frequencyHz: HIGH_CUT_HZ_RANGE.maximum, fraction: 1 };
const AXIS_BANDS = EQUALIZER_BAND_FREQUENCIES_HZ.map((frequencyHz, index) => ({
  frequencyHz,
  fraction: (index + 0.5) / EQUALIZER_BAND_COUNT,
}));

function getAxisFraction(frequencyHz: number): number {
  const lower = AXIS_BANDS.findLast((band) => band.frequencyHz <= frequencyHz) ?? AXIS_START;
  const upper = AXIS_BANDS.find((band) => band.frequencyHz > frequencyHz) ?? AXIS_END;
  const progress = Math.log(frequencyHz / lower.frequencyHz) / Math.log(upper.frequencyHz / lower.frequencyHz);
  return interpolateLinear(lower.fraction, upper.fraction, progress);
}

function createLogarithmicSeries(first: number, last: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) => interpolateExponential(first, last, index / (count - 1)));
}

const RESPONSE_FREQUENCIES_HZ = createLogarithmicSeries(
  LOW_CUT_HZ_RANGE.minimum,
  HIGH_CUT_HZ_RANGE.maximum,
  RESPONSE_POINT_COUNT,
);

/** The position from 0 to 1 of each spectrum band on the frequency axis. */
export const SPECTRUM_AXIS_FRACTIONS = createLogarithmicSeries(
  SPECTRUM_MIN_HZ,
  SPECTRUM_MAX_HZ,
  SPECTRUM_BAND_COUNT,
).map(getAxisFraction);

export function getGainY(gainDb: number): number {
  return GRAPH_HEIGHT / 2 - gainDb * POINTS_PER_DB;
}

/** Returns the response of the synthesizer's own filters, cuts included, in graph coordinates. */
export function getResponsePoints({ eqGainsDb, lowCutHz, highCutHz }: EqualizerSettings, width: number): Point[] {
  const responseDb = getEqualizerResponseDb(eqGainsDb, lowCutHz, highCutHz, RESPONSE_FREQUENCIES_HZ, HOST_SAMPLE_RATE);
  return RESPONSE_FREQUENCIES_HZ.map((frequencyHz, index) => ({
    x: getAxisFraction(frequencyHz) * width,
    y: getGainY(responseDb[index] ?? 0),
  }));
}
