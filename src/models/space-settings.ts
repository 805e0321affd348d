import { ECHO_RANGE, ROOM_SIZE_RANGE } from '@synth/ranges';
import * as v from 'valibot';
import { createRangeSchema } from './field-schemas';

export const spaceSettingsSchema = v.object({
  roomSize: createRangeSchema(ROOM_SIZE_RANGE),
  echo: createRangeSchema(ECHO_RANGE),
  headTracking: v.boolean(),
});
export type SpaceSettings = v.InferOutput<typeof spaceSettingsSchema>;

export const DEFAULT_SPACE_SETTINGS: SpaceSettings = {
  roomSize: ROOM_SIZE_RANGE.defaultValue,
  echo: ECHO_RANGE.defaultValue,
  headTracking: false,
};
