import { describe, expect, test } from 'vitest';
import { measureRepetition } from '../../scripts/audio/defects';
import { renderScene } from '../../scripts/audio/scene';
import { getSpectralCentroidHz, measurePowerSpectrum, measureSlopeDbPerOctave } from '../../scripts/audio/spectrum';
import { measureCorrelation } from '../../scripts/audio/statistics';
import { measureSceneLoudnessLufs } from '../../test/support/synth-controls';
import { BLUE_COLOR, getColorSlopeDbPerOctave, getNoiseSlopeDbPerOctave, PINK_COLOR } from './noise-color';

const TONES = [0, 0.25, 0.55, 0.8, 1].flatMap((color) => [-1, 0, 1].map((tilt) => ({ color, tilt })));

function measureNarrowSpectrum(node) {
  return measurePowerSpectrum(renderScene({ nodes: [{ ...node, width: 0 }], space: { echo: 0 } }, 20).left, 2048);
}

describe('color', () => {
  test.each([
    [0, -9],
    [0.33, -6],
    [PINK_COLOR, -3],
    [0.66, 0],
    [BLUE_COLOR, 3],
    [1, 9],
  ])('maps %f to %i dB per octave', (color, expectedSlope) => {
    expect(getColorSlopeDbPerOctave(color)).toBeCloseTo(expectedSlope, 9);
  });

  test('renders every color and tilt within 0.3 dB per octave of its slope', () => {
    const errors = TONES.map(({ color, tilt }) => {
      const { left } = renderScene({ nodes: [{ color, tilt, width: 1 }] }, 8);
      return Math.abs(measureSlopeDbPerOctave(left) - getNoiseSlopeDbPerOctave(color, tilt));
    });

    expect(Math.max(...errors)).toBeLessThan(0.3);
  });
});

describe('loudness', () => {
  test('stays within 1 LU of -23 LUFS across color, tilt and width', () => {
    const nodes = TONES.flatMap((tone) => [0, 0.4, 1].map((width) => ({ ...tone, width })));

    const errors = nodes.map((node) => Math.abs(measureSceneLoudnessLufs({ nodes: [node] }) + 23));

    expect(Math.max(...errors)).toBeLessThan(1);
  });
});

describe('width 0', () => {
  test('is two thirds of an octave wide', () => {
    const { densities } = measureNarrowSpectrum({ color: 0.66 });

    const halfPower = Math.max(...densities) / 2;
    const lowEdge = densities.findIndex((density) => density > halfPower) - 0.5;
    const highEdge = densities.findLastIndex((density) => density > halfPower) + 0.5;
    expect(Math.log2(highEdge / lowEdge)).toBeCloseTo(2 / 3, 1);
  });

  test.each([
    ['color', { color: 0.33 }, { color: 0.66 }],
    ['tilt', { tilt: -1 }, { tilt: 1 }],
  ])('moves its center with %s', (_, darkNode, brightNode) => {
    const darkCenterHz = getSpectralCentroidHz(measureNarrowSpectrum(darkNode));

    expect(getSpectralCentroidHz(measureNarrowSpectrum(brightNode))).toBeGreaterThan(2 * darkCenterHz);
  });
});

describe('stereo image', () => {
  test('is wide when centered', () => {
    const { left, right } = renderScene({ nodes: [{}] }, 5);

    expect(Math.abs(measureCorrelation(left, right))).toBeLessThan(0.5);
  });

  test('sums to mono without comb filtering', () => {
    const { left, right } = renderScene({ nodes: [{ color: 0.66, width: 1 }], space: { echo: 0 } }, 20);

    const spectrum = measurePowerSpectrum(
      left.map((sample, index) => sample + right[index]),
      1024,
    );
    const densities = spectrum.densities.subarray(3, Math.round(8000 / spectrum.binWidthHz));
    expect(10 * Math.log10(Math.max(...densities) / Math.min(...densities))).toBeLessThan(1);
  });
});

describe('random streams', () => {
  const node = { color: 0.66, width: 1 };

  test('differ between seeds', () => {
    const [first, second] = [1, 2].map((seed) => renderScene({ nodes: [node] }, 2, { seed }).left);

    expect(Math.abs(measureCorrelation(first, second))).toBeLessThan(0.02);
  });

  test('are independent, so six identical nodes add in power', () => {
    const gainDb =
      measureSceneLoudnessLufs({ nodes: Array(6).fill(node) }) - measureSceneLoudnessLufs({ nodes: [node] });

    expect(gainDb).toBeCloseTo(10 * Math.log10(6), 1);
  });

  test('do not repeat', () => {
    expect(measureRepetition(renderScene({ nodes: [node] }, 10).left)).toBeLessThan(0.02);
  });
});
