import { expect, test } from 'vitest';
import { getPresetFileName } from './preset-file-name';

test.each([
  ['Stream', 'Stream'],
  ['雨の夜 🌙', '雨の夜 🌙'],
  ['Rain/Wind: "soft"?', 'Rain Wind soft'],
  ['..\\../night', 'night'],
  ['100% #1', '100 1'],
  ['CON', 'CON_'],
  ['Concert', 'Concert'],
  ['rain\u202egnp', 'rain gnp'],
  ['///', 'Preset'],
])('the preset %j gets the file name stem %j', (presetName, expectedStem) => {
  expect(getPresetFileName(presetName)).toBe(`${expectedStem}.noisepreset.json`);
});
