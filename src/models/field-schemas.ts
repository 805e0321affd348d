import type { ParameterRange } from '@synth/ranges';
import * as v from 'valibot';

/** A number, or a decimal number in quotes. */
export const numberSchema = v.union([v.number(), v.pipe(v.string(), v.trim(), v.decimal(), v.transform(Number))]);

/** A number that is clamped to `range`. */
export function createRangeSchema(range: ParameterRange): v.GenericSchema<number | string, number> {
  return v.pipe(
    numberSchema,
    v.transform((value) => range.clampValue(value)),
  );
}

/** One of `names`, in any letter case. */
export function createEnumSchema<Name extends string>(names: readonly Name[]): v.GenericSchema<string, Name> {
  return v.pipe(
    v.string(),
    v.transform((text): string => names.find((name) => name.toLowerCase() === text.trim().toLowerCase()) ?? text),
    v.picklist(names),
  );
}
