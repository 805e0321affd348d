import { BALANCE_RANGE, VOLUME_RANGE } from '@synth/ranges';
import * as v from 'valibot';
import { createEnumSchema, createRangeSchema } from './field-schemas';

export const OUTPUT_MODES = ['stereo', 'spatial', 'headTracked'] as const;
export type OutputMode = (typeof OUTPUT_MODES)[number];

/** The output settings that belong to the device. The equalizer belongs to the mix, because presets store it. */
export const outputSettingsSchema = v.object({
  volume: createRangeSchema(VOLUME_RANGE),
  mode: createEnumSchema(OUTPUT_MODES),
  modeUserSet: v.boolean(),
  mixWithOthers: v.boolean(),
  balance: createRangeSchema(BALANCE_RANGE),
  mono: v.boolean(),
});
export type OutputSettings = v.InferOutput<typeof outputSettingsSchema>;

export const DEFAULT_OUTPUT_SETTINGS: OutputSettings = {
  volume: VOLUME_RANGE.defaultValue,
  mode: 'stereo',
  modeUserSet: false,
  mixWithOthers: false,
  balance: BALANCE_RANGE.defaultValue,
  mono: false,
};
