import { expect, test } from 'vitest';
import { createI18n } from '@/locales/create-i18n';
import { createFormatter } from './formatter';

function getFormatter(language, uses24HourClock = null) {
  return createFormatter(language, createI18n().getFixedT(language), uses24HourClock);
}

test.each([
  [45, '45 s'],
  [90, '1 min 30 s'],
  [120, '2 min'],
  [76_320, '21 h 12 min'],
  [86_400, '24 h'],
])('formats %d seconds as %s', (seconds, expected) => {
  expect(getFormatter('en').formatDuration(seconds)).toBe(expected);
});

test.each([
  [432, '432 Hz'],
  [2400, '2.4 kHz'],
  [14_000, '14 kHz'],
])('formats %d Hz as %s', (frequencyHz, expected) => {
  expect(getFormatter('en').formatFrequency(frequencyHz)).toBe(expected);
});

test.each([
  [4, '+4'],
  [-6, '−6'],
  [-0.2, '0'],
])('formats the signed number %d as %s', (value, expected) => {
  expect(getFormatter('en').formatSignedNumber(value)).toBe(expected);
});

test('the decimal separator follows the language', () => {
  expect(getFormatter('de').formatNumber(2.5, 1)).toBe('2,5');
});

test('dates follow the language', () => {
  expect(getFormatter('ja').formatDay(new Date(2020, 0, 3))).toBe('2020年1月3日');
});

test('clock times follow the 24-hour setting of the device', () => {
  expect(getFormatter('en', true).formatClockTime(new Date(2020, 0, 3, 23, 55))).toBe('23:55');
});
