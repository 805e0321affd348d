import * as v from 'valibot';
import { isMixEmpty, mixSchema } from './mix';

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

export const undoEntrySchema = v.object({
  ...workingMixSchema.entries,
  /** Whether another mix replaced this state as a whole, as opposed to an edit of it. */
  wasReplaced: v.boolean(),
});
export type UndoEntry = v.InferOutput<typeof undoEntrySchema>;

/** Whether the mix has sounds that no preset stores. */
export function isMixUnsaved({ mix, source, isModified }: WorkingMix): boolean {
  return !isMixEmpty(mix) && (isModified || source === null);
}
