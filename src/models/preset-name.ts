import { splitGraphemes } from 'unicode-segmenter/grapheme';
import * as v from 'valibot';
import type { Result } from '@/utils/result';

export const MAX_PRESET_NAME_LENGTH = 40;

/** Counts Unicode code points, so that a character outside the Basic Multilingual Plane counts once. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** Trims `text` and replaces each run of control characters, such as line breaks, with a space. */
function normalizePresetName(text: string): string {
  return text.replace(/\p{Cc}+/gu, ' ').trim();
}

export const presetNameSchema = v.pipe(
  v.string(),
  v.transform(normalizePresetName),
  v.check(
    (name) => name !== '' && countCharacters(name) <= MAX_PRESET_NAME_LENGTH,
    (issue) => `Expected 1 to ${MAX_PRESET_NAME_LENGTH} characters but received ${countCharacters(issue.input)}`,
  ),
);

/** Shortens `text` to at most `maxLength` characters without splitting an emoji or a letter from its marks. */
export function truncateName(text: string, maxLength = MAX_PRESET_NAME_LENGTH): string {
  let prefix = '';
  for (const grapheme of splitGraphemes(text)) {
    if (countCharacters(prefix + grapheme) > maxLength) break;
    prefix += grapheme;
  }
  return prefix.trimEnd();
}

function getComparisonKey(name: string): string {
  return name.normalize('NFC').toLowerCase();
}

/** Returns `name` or, if it is taken in any letter case, "name (2)", "name (3)" and so on. */
export function createUniqueName(name: string, takenNames: readonly string[]): string {
  const takenKeys = new Set(takenNames.map(getComparisonKey));
  // "Rain (2)" continues with "Rain (3)". A longer number, such as a year, belongs to the name.
  const [, baseName = name, initialNumber = '1'] = /^(.+) \((\d{1,3})\)$/.exec(name) ?? [];
  let candidate = name;
  for (let copyNumber = Number(initialNumber) + 1; takenKeys.has(getComparisonKey(candidate)); copyNumber++) {
    const suffix = ` (${copyNumber})`;
    candidate = (truncateName(baseName, MAX_PRESET_NAME_LENGTH - suffix.length) + suffix).trimStart();
  }
  return candidate;
}

export type PresetNameError = 'nameEmpty' | 'nameTooLong' | 'nameTaken';

/** Validates a typed name and returns it normalized. */
export function parsePresetName(text: string, takenNames: readonly string[]): Result<string, PresetNameError> {
  const result = v.safeParse(presetNameSchema, text);
  if (!result.success) return { ok: false, error: normalizePresetName(text) === '' ? 'nameEmpty' : 'nameTooLong' };
  const isTaken = takenNames.map(getComparisonKey).includes(getComparisonKey(result.output));
  return isTaken ? { ok: false, error: 'nameTaken' } : { ok: true, value: result.output };
}
