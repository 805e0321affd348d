import { MAX_NODE_COUNT } from '@synth/constants';
import * as v from 'valibot';
import { DEFAULT_EQUALIZER_SETTINGS, equalizerSettingsSchema } from './equalizer-settings';
import { DEFAULT_MUSIC_SETTINGS, musicSettingsSchema } from './music-settings';
import { soundNodeSchema } from './sound-node';
import { DEFAULT_SPACE_SETTINGS, spaceSettingsSchema } from './space-settings';

/** Everything that a preset stores about the sound. */
export const mixSchema = v.object({
  nodes: v.pipe(v.array(soundNodeSchema), v.maxLength(MAX_NODE_COUNT)),
  music: musicSettingsSchema,
  space: spaceSettingsSchema,
  eq: equalizerSettingsSchema,
});
export type Mix = v.InferOutput<typeof mixSchema>;

export const EMPTY_MIX: Mix = {
  nodes: [],
  music: DEFAULT_MUSIC_SETTINGS,
  space: DEFAULT_SPACE_SETTINGS,
  eq: DEFAULT_EQUALIZER_SETTINGS,
};

export function isMixEmpty(mix: Mix): boolean {
  return mix.nodes.length === 0 && !mix.music.on;
}
