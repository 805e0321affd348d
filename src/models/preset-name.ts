import * as v from 'valibot';

export const MAX_PRESET_NAME_LENGTH = 40;

/** Counts Unicode code points, so that a character outside the Basic Multilingual Plane counts once. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** Trims `text` and replaces each run of control characters, such as line breaks, with a space. */
export function normalizePresetName(text: string): string {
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
