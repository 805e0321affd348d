import { expect, test } from 'vitest';
import { createI18n } from '@/locales/create-i18n';
import { DEFAULT_NODE_SETTINGS } from '@/models/sound-node';
import { createFormatter } from './formatter';
import { describeDirection, describeTilt, getNodeDetail, getNodeName, getSpokenNodeValue } from './node-labels';

const { t } = createI18n();
const formatter = createFormatter('en', t, null);
const rain = { ...DEFAULT_NODE_SETTINGS, env: 'rain', color: 0.33, level: 0.4, azimuthDeg: 315 };

test.each([
  ['Rain, brown, 40%, front left', rain],
  ['Rain, 40%, front left', { ...rain, noiseOn: false }],
  ['Brown noise, 40%, front left', { ...rain, env: 'none' }],
  ['Silent, 40%, front left', { ...rain, env: 'none', noiseOn: false }],
])('a node is spoken as "%s"', (expected, node) => {
  expect(`${getNodeName(node, t)}, ${getSpokenNodeValue(node, t, formatter)}`).toBe(expected);
});

test('the detail line names the color and the motion', () => {
  expect(getNodeDetail({ ...rain, motion: 'drift' }, t)).toBe('Brown · Drift');
});

test.each([
  [0, 'in front'],
  [90, 'on the right'],
  [200, 'behind'],
  [350, 'in front'],
  [-90, 'on the left'],
])('azimuth %d is "%s"', (azimuthDeg, expected) => {
  expect(describeDirection(azimuthDeg, t)).toBe(expected);
});

test.each([
  [-0.4, 'Darker · 40%'],
  [0.01, 'Neutral'],
  [1, 'Brighter · 100%'],
])('tilt %d is "%s"', (tilt, expected) => {
  expect(describeTilt(tilt, t, formatter)).toBe(expected);
});
