import { expect, test } from 'vitest';
import { createI18n } from '@/locales/create-i18n';
import streamFile from '../../test/fixtures/presets/stream.noisepreset.json';
import { createPresetSections, filterPresetSections } from './preset-entries';

const { t } = createI18n();
const PRESETS = ['Rivière', 'Irmak', 'Nap (2)'].map((name) => ({ ...streamFile, id: name, name }));

test.each([
  ['RIVIERE', ['Rivière']],
  ['ırmak', ['Irmak']],
  ['(2', ['Nap (2)']],
  ['water nap', ['Nap (2)']],
  ['crickets', ['Night field', 'Campfire']],
  ['thunder', []],
])('searching for %j finds %j', (query, expectedNames) => {
  const sections = filterPresetSections(createPresetSections(PRESETS, t), query, t);
  expect(sections.flatMap(({ entries }) => entries.map(({ name }) => name))).toEqual(expectedNames);
});
