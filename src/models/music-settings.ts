import * as ranges from '@synth/ranges';
import * as v from 'valibot';
import { createEnumSchema, createRangeSchema } from './field-schemas';

export const FEELS = ['warm', 'bright', 'dark', 'open', 'bowl'] as const;
export type Feel = (typeof FEELS)[number];

export const INTERVAL_SYSTEMS = ['pure', 'equal'] as const;
export const CHORDS = ['fifth', 'triad', 'sus', 'seventh', 'ninth', 'minorNinth'] as const;
export const MUSIC_VOICES = ['pad', 'bowl'] as const;

export const musicSettingsSchema = v.object({
  on: v.boolean(),
  key: v.pipe(createRangeSchema(ranges.KEY_RANGE), v.transform(Math.round)),
  feel: createEnumSchema(FEELS),
  alive: createRangeSchema(ranges.ALIVE_RANGE),
  tuningHz: createRangeSchema(ranges.TUNING_HZ_RANGE),
  intervals: createEnumSchema(INTERVAL_SYSTEMS),
  chord: createEnumSchema(CHORDS),
  voice: createEnumSchema(MUSIC_VOICES),
  cycleSec: createRangeSchema(ranges.CYCLE_SECONDS_RANGE),
  vibrato: createRangeSchema(ranges.VIBRATO_RANGE),
  width: createRangeSchema(ranges.MUSIC_WIDTH_RANGE),
});
export type MusicSettings = v.InferOutput<typeof musicSettingsSchema>;

export const DEFAULT_MUSIC_SETTINGS: MusicSettings = {
  on: false,
  key: ranges.KEY_RANGE.defaultValue,
  feel: 'warm',
  alive: ranges.ALIVE_RANGE.defaultValue,
  tuningHz: ranges.TUNING_HZ_RANGE.defaultValue,
  intervals: 'pure',
  chord: 'triad',
  voice: 'pad',
  cycleSec: ranges.CYCLE_SECONDS_RANGE.defaultValue,
  vibrato: ranges.VIBRATO_RANGE.defaultValue,
  width: ranges.MUSIC_WIDTH_RANGE.defaultValue,
};

const FEEL_DEFAULTS: Record<Feel, Pick<MusicSettings, 'chord' | 'voice'>> = {
  warm: { chord: 'triad', voice: 'pad' },
  bright: { chord: 'ninth', voice: 'pad' },
  dark: { chord: 'minorNinth', voice: 'pad' },
  open: { chord: 'sus', voice: 'pad' },
  bowl: { chord: 'fifth', voice: 'bowl' },
};

/** Returns the changes that choosing `feel` makes: the feel with its default chord and voice. */
export function getFeelSettings(feel: Feel): Pick<MusicSettings, 'feel' | 'chord' | 'voice'> {
  return { feel, ...FEEL_DEFAULTS[feel] };
}
