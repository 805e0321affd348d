import { EQUALIZER_BAND_COUNT } from '@synth/constants';
import { EQUALIZER_GAIN_DB_RANGE, HIGH_CUT_HZ_RANGE, LOW_CUT_HZ_RANGE } from '@synth/ranges';
import * as v from 'valibot';
import { createRangeSchema } from './field-schemas';

export const equalizerSettingsSchema = v.object({
  eqGainsDb: v.pipe(v.array(createRangeSchema(EQUALIZER_GAIN_DB_RANGE)), v.length(EQUALIZER_BAND_COUNT)),
  lowCutHz: createRangeSchema(LOW_CUT_HZ_RANGE),
  highCutHz: createRangeSchema(HIGH_CUT_HZ_RANGE),
});
export type EqualizerSettings = v.InferOutput<typeof equalizerSettingsSchema>;

export const DEFAULT_EQUALIZER_SETTINGS: EqualizerSettings = {
  eqGainsDb: new Array<number>(EQUALIZER_BAND_COUNT).fill(EQUALIZER_GAIN_DB_RANGE.defaultValue),
  lowCutHz: LOW_CUT_HZ_RANGE.defaultValue,
  highCutHz: HIGH_CUT_HZ_RANGE.defaultValue,
};
