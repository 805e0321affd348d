import * as v from 'valibot';
import { mixSchema } from './mix';

/** The saved or starter preset that the working mix was loaded from or saved to. */
const mixSourceSchema = v.object({ presetId: v.string(), name: v.string() });
export type MixSource = v.InferOutput<typeof mixSourceSchema>;

/** The mix that is being played and edited. */
export const workingMixSchema = v.object({
  mix: mixSchema,
  source: v.nullable(mixSourceSchema),
  /** Whether `mix` was edited since it was loaded or saved. */
  isModified: v.boolean(),
});
export type WorkingMix = v.InferOutput<typeof workingMixSchema>;
