import { describe, expect, test } from 'vitest';
import { applyScene, renderScene, renderSeconds, startScene } from '../../scripts/audio/scene';
import { getBandPowerDb, measurePowerSpectrum } from '../../scripts/audio/spectrum';
import { convertPowerToDb, measurePeak } from '../../scripts/audio/statistics';
import { SAMPLE_RATE, sliceSeconds } from '../../scripts/audio/stereo-audio';
import { BLOCK_FRAME_COUNT } from '../constants';
import { BiquadCoefficients } from '../dsp/biquad-coefficients';
import { EQUALIZER_BAND_FREQUENCIES_HZ, getEqualizerResponseDb } from './equalizer-design';
import { EqualizerSection } from './equalizer-section';
import { StereoBiquad } from './stereo-biquad';

const FLAT_GAINS_DB = [0, 0, 0, 0, 0, 0, 0];

function createScene(eq, color = 0.66) {
  return { nodes: [{ color, width: 1, level: 0.3 }], space: { echo: 0 }, eq };
}

describe('analytic response', () => {
  test.each([1, 2, 3, 4, 5])('gives peaking band %i its gain at its center', (band) => {
    const [gainDb] = getEqualizerResponseDb(
      FLAT_GAINS_DB.with(band, -9),
      20,
      20000,
      [EQUALIZER_BAND_FREQUENCIES_HZ[band]],
      SAMPLE_RATE,
    );

    expect(gainDb).toBeCloseTo(-9, 6);
  });

  test.each([
    ['low', 0, [5, 60, 2000]],
    ['high', 6, [23000, 12000, 500]],
  ])('gives the %s shelf its full gain, half of it and none', (_, band, frequenciesHz) => {
    const gainsDb = getEqualizerResponseDb(FLAT_GAINS_DB.with(band, 12), 20, 20000, frequenciesHz, SAMPLE_RATE);

    expect(gainsDb).toEqual([12, 6, 0].map((gainDb) => expect.closeTo(gainDb, 2)));
  });

  test('is 3 dB down at each cut', () => {
    const gainsDb = getEqualizerResponseDb(FLAT_GAINS_DB, 100, 8000, [100, 8000], SAMPLE_RATE);

    expect(gainsDb).toEqual([expect.closeTo(-3.01, 2), expect.closeTo(-3.01, 2)]);
  });
});

describe('rendered response', () => {
  function measureSpectrum(eq) {
    return measurePowerSpectrum(sliceSeconds(renderScene(createScene(eq), 30).right, 1), 65536);
  }

  const flatSpectrum = measureSpectrum({});

  test.each([
    { eqGainsDb: [12, 12, 12, 12, 12, 12, 12], lowCutHz: 20, highCutHz: 20000 },
    { eqGainsDb: [-12, 12, -12, 12, -12, 12, -12], lowCutHz: 200, highCutHz: 4000 },
    { eqGainsDb: [4, 0, -1.5, 0, 7, 0, -6], lowCutHz: 35, highCutHz: 16000 },
  ])('is within 0.1 dB of the analytic response for $eqGainsDb', (eq) => {
    const { densities, binWidthHz } = measureSpectrum(eq);

    const bins = Array.from({ length: 56 }, (_, index) => Math.round((30 * 2 ** (index / 6)) / binWidthHz));
    const expectedDb = getEqualizerResponseDb(
      eq.eqGainsDb,
      eq.lowCutHz,
      eq.highCutHz,
      bins.map((bin) => bin * binWidthHz),
      SAMPLE_RATE,
    );
    const errorsDb = bins.map(
      (bin, index) => convertPowerToDb(densities[bin] / flatSpectrum.densities[bin]) - expectedDb[index],
    );
    expect(Math.max(...errorsDb.map(Math.abs))).toBeLessThan(0.1);
  });

  test('is exactly transparent again after a reset', () => {
    const synth = startScene(createScene({ eqGainsDb: [12, -6, 3, 0, 5, -12, 9], lowCutHz: 90, highCutHz: 5000 }));
    renderSeconds(synth, 1);

    applyScene(synth, createScene({}));

    const expected = sliceSeconds(renderScene(createScene({}), 2).left, 1.99);
    expect(sliceSeconds(renderSeconds(synth, 1).left, 0.99)).toEqual(expected);
  });
});

describe('sweeps', () => {
  function renderSweep(color, blocksPerJump) {
    const synth = startScene(createScene({}, color));
    let blockIndex = 0;
    return renderSeconds(synth, 3, () => {
      const isHigh = Math.floor(blockIndex++ / blocksPerJump) % 2 === 0;
      const eq = {
        eqGainsDb: FLAT_GAINS_DB.map(() => (isHigh ? 12 : -12)),
        lowCutHz: isHigh ? 20 : 200,
        highCutHz: isHigh ? 20000 : 4000,
      };
      applyScene(synth, createScene(eq, color));
    }).left;
  }

  test.each([1, 3, 20])('stay stable when every control jumps between its limits every %i blocks', (blocksPerJump) => {
    expect(measurePeak(renderSweep(0.495, blocksPerJump))).toBeLessThan(0.3);
  });

  test('add no low-frequency thump to a sound without bass', () => {
    const spectrum = measurePowerSpectrum(renderSweep(1, 40));

    expect(getBandPowerDb(spectrum, 0, 300) - getBandPowerDb(spectrum, 0, 24000)).toBeLessThan(-50);
  });
});

describe('coefficient smoothing', () => {
  class RecordingBiquad extends StereoBiquad {
    recordedCoefficients = [];

    glideBlock(target) {
      const copy = new BiquadCoefficients(SAMPLE_RATE);
      copy.copyCoefficients(target);
      this.recordedCoefficients.push(copy);
    }
  }

  /** Returns the gain at 1 kHz of each set of coefficients that the 1 kHz band receives in one second. */
  function recordGainsDb(targetGainDb) {
    const filter = new RecordingBiquad(SAMPLE_RATE);
    const section = new EqualizerSection(3, SAMPLE_RATE, filter);
    const block = new Float64Array(BLOCK_FRAME_COUNT);
    section.setTarget(0);
    section.jumpToTargets();
    section.setTarget(targetGainDb);
    for (let offset = 0; offset < SAMPLE_RATE; offset += BLOCK_FRAME_COUNT) section.processBlock(block, block);
    return filter.recordedCoefficients.map((coefficients) => convertPowerToDb(coefficients.getPowerGain(1000)));
  }

  test('completes 95% of a change in about 50 ms', () => {
    const blockCount = recordGainsDb(12).findIndex((gainDb) => gainDb >= 0.95 * 12) + 1;

    expect((blockCount * BLOCK_FRAME_COUNT) / SAMPLE_RATE).toBeCloseTo(0.05, 2);
  });

  test('stops updating at the exact target', () => {
    const gainsDb = recordGainsDb(12);

    expect(gainsDb.at(-1)).toBeCloseTo(12, 9);
    expect(gainsDb.length).toBeLessThan(100);
  });

  test('never updates a flat band', () => {
    expect(recordGainsDb(0)).toEqual([]);
  });
});
