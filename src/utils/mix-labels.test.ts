import { expect, test } from 'vitest';
import { createI18n } from '@/locales/create-i18n';
import { EMPTY_MIX } from '@/models/mix';
import streamFile from '../../test/fixtures/presets/stream.noisepreset.json';
import { describeMix, getSourceName } from './mix-labels';

const { t } = createI18n();

test('a description lists each kind of sound once', () => {
  const nodes = [...streamFile.nodes, ...streamFile.nodes];
  expect(describeMix({ ...EMPTY_MIX, nodes }, t)).toBe('Water, pink noise');
});

test('a description includes the music', () => {
  expect(describeMix({ ...EMPTY_MIX, music: { on: true, voice: 'bowl' } }, t)).toBe('Singing bowls');
});

test('an empty mix is described as silence', () => {
  expect(describeMix(EMPTY_MIX, t)).toBe('Silence');
});

test('a starter that was loaded in another language is named in the current one', () => {
  expect(getSourceName({ presetId: 'softRain', name: 'Sanfter Regen' }, t)).toBe('Soft rain');
});

test('a saved preset keeps its name', () => {
  expect(getSourceName({ presetId: 'preset-id', name: 'Sanfter Regen' }, t)).toBe('Sanfter Regen');
});
