import * as v from 'valibot';
import { timestampSchema } from './field-schemas';
import { type Mix, mixSchema } from './mix';
import { presetNameSchema } from './preset-name';

export const MAX_PRESET_COUNT = 200;

/** The fields of a preset without its id. */
export const presetContentSchema = v.object({
  name: presetNameSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  ...mixSchema.entries,
});
export type PresetContent = v.InferOutput<typeof presetContentSchema>;

export interface Preset extends PresetContent {
  id: string;
}

export function createPresetContent(name: string, { nodes, music, space, eq }: Mix): PresetContent {
  const timestamp = new Date().toISOString();
  return { name, createdAt: timestamp, updatedAt: timestamp, nodes, music, space, eq };
}
