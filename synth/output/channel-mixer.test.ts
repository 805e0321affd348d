import { expect, test } from 'vitest';
import { renderScene } from '../../scripts/audio/scene';
import { measurePeak, measureRmsDb } from '../../scripts/audio/statistics';
import { sliceSeconds } from '../../scripts/audio/stereo-audio';

function renderOutput(output) {
  const { left, right } = renderScene({ nodes: [{ azimuthDeg: 60 }], output }, 1);
  return { left: sliceSeconds(left, 0.1), right: sliceSeconds(right, 0.1) };
}

const neutral = renderOutput({});

test.each(['left', 'right'])('plays the average of both channels on the %s in mono', (channel) => {
  const mono = renderOutput({ mono: true })[channel];

  const errors = mono.map((sample, index) => sample - (neutral.left[index] + neutral.right[index]) / 2);
  expect(measurePeak(errors)).toBeLessThan(1e-12);
});

test.each([
  [0.5, 'left', 'right'],
  [-0.5, 'right', 'left'],
])('attenuates only the opposite channel at balance %f', (balance, oppositeChannel, nearChannel) => {
  const audio = renderOutput({ balance });

  expect(measureRmsDb(audio[oppositeChannel]) - measureRmsDb(neutral[oppositeChannel])).toBeCloseTo(-6.02, 2);
  expect(measureRmsDb(audio[nearChannel])).toBeCloseTo(measureRmsDb(neutral[nearChannel]), 6);
});

test('sends the whole mix to one earbud with mono and full balance', () => {
  const { left, right } = renderOutput({ mono: true, balance: -1 });

  expect(measurePeak(right)).toBe(0);
  expect(measureRmsDb(left)).toBeCloseTo(measureRmsDb(renderOutput({ mono: true }).left), 6);
});

test.each([
  [0.9, -6],
  [0.5, -30],
  [0.01, -59.4],
  [0, -Infinity],
])('plays volume %f at %f dB', (volume, expectedDb) => {
  expect(measureRmsDb(renderOutput({ volume }).left) - measureRmsDb(neutral.left)).toBeCloseTo(expectedDb, 6);
});
