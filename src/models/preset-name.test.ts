import { describe, expect, test } from 'vitest';
import { createUniqueName, parsePresetName } from './preset-name';

describe('createUniqueName', () => {
  test.each([
    ['Rain', ['Wind'], 'Rain'],
    ['Rain', ['Rain'], 'Rain (2)'],
    ['Rain', ['Rain', 'Rain (2)'], 'Rain (3)'],
    ['Rain', ['RAIN'], 'Rain (2)'],
    ['Caf\u00e9', ['Cafe\u0301'], 'Caf\u00e9 (2)'],
    ['Rain (2)', ['Rain (2)'], 'Rain (3)'],
    ['Rain (2026)', ['Rain (2026)'], 'Rain (2026) (2)'],
  ])('%s among %j becomes %s', (name, takenNames, expectedName) => {
    expect(createUniqueName(name, takenNames)).toBe(expectedName);
  });

  test('shortens a name so that its suffix fits in 40 characters', () => {
    const name = 'a'.repeat(40);
    expect(createUniqueName(name, [name])).toBe(`${'a'.repeat(36)} (2)`);
  });

  test.each(['👩‍👩‍👧', '🇸🇪', '👍🏽', 'कि'])('does not split %s', (grapheme) => {
    const name = 'a'.repeat(35) + grapheme;
    expect(createUniqueName(name, [name])).toBe(`${'a'.repeat(35)} (2)`);
  });
});

describe('parsePresetName', () => {
  test('trims a name and joins its lines', () => {
    expect(parsePresetName(' Soft\r\nrain ', []).value).toBe('Soft rain');
  });

  test.each([
    [' ', 'nameEmpty'],
    ['a'.repeat(41), 'nameTooLong'],
    ['rain ', 'nameTaken'],
  ])('refuses %j as %s', (text, expectedError) => {
    expect(parsePresetName(text, ['Rain']).error).toBe(expectedError);
  });
});
