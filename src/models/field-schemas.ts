import type { ParameterRange } from '@synth/ranges';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';

const NUMBER_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

/** A number, or a decimal number in quotes. */
export const numberSchema = v.pipe(
  v.union([v.number(), v.pipe(v.string(), v.trim())]),
  v.transform((value) => (typeof value === 'string' && NUMBER_PATTERN.test(value) ? Number(value) : value)),
  v.number(),
);

/** An ISO 8601 date in any spelling, normalized to UTC with milliseconds. A time without an offset is local. */
export const timestampSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toUpperCase(),
  v.check(
    (text) => isValid(parseISO(text)),
    (issue) => `Expected an ISO 8601 date but received ${issue.received}`,
  ),
  v.transform((text) => parseISO(text).toISOString()),
);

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
