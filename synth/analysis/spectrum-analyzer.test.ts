import { describe, expect, test } from 'vitest';
import { renderSeconds, startScene } from '../../scripts/audio/scene';
import { convertPowerToDb, getMean } from '../../scripts/audio/statistics';
import { createAnalyzerInstance } from '../../scripts/audio/synth-instance';
import { CHECKED_SYNTH_WASM_PATH, loadSynthModule } from '../../scripts/audio/synth-module';
import { applyParameterValues } from '../../test/support/synth-controls';
import { SPECTRUM_BAND_COUNT, SPECTRUM_FLOOR_DB, SPECTRUM_MAX_HZ, SPECTRUM_MIN_HZ } from '../constants';
import { Random } from '../dsp/random';
import { FIRST_SPECTRUM_INDEX, Status } from '../status-layout';

function readSpectrumDb({ status }) {
  return Array.from(status.subarray(FIRST_SPECTRUM_INDEX));
}

/** Returns the spectrum after each block. `getSample` maps a time in seconds to an input sample. */
function analyzeSignal(sampleRate, seconds, getSample) {
  const analyzer = createAnalyzerInstance(loadSynthModule(CHECKED_SYNTH_WASM_PATH), sampleRate);
  const spectraDb = [];
  for (let offset = 0; offset < seconds * sampleRate; offset += analyzer.input.length) {
    analyzer.input.set(analyzer.input.map((_, index) => getSample((offset + index) / sampleRate)));
    analyzer.exports.analyzeBlock();
    spectraDb.push(readSpectrumDb(analyzer));
  }
  return spectraDb;
}

describe('microphone analyzer', () => {
  test('reads the RMS level of white noise in every band', () => {
    const random = new Random(1);

    const spectraDb = analyzeSignal(48000, 20, () => 0.1 * random.nextNormal());

    const levelsDb = spectraDb[0].map((_, band) =>
      convertPowerToDb(getMean(spectraDb.map((spectrumDb) => 10 ** (spectrumDb[band] / 10)))),
    );
    expect(Math.max(...levelsDb.map((levelDb) => Math.abs(levelDb + 20)))).toBeLessThan(1);
  });

  test.each([
    [48000, 150],
    [48000, 15000],
    [44100, 1100],
    [16000, 5500],
  ])('at %i Hz, peaks in the band of a %i Hz tone', (sampleRate, frequencyHz) => {
    const spectrumDb = analyzeSignal(sampleRate, 1, (seconds) => Math.sin(2 * Math.PI * frequencyHz * seconds)).at(-1);

    const position = Math.log(frequencyHz / SPECTRUM_MIN_HZ) / Math.log(SPECTRUM_MAX_HZ / SPECTRUM_MIN_HZ);
    expect(spectrumDb.indexOf(Math.max(...spectrumDb))).toBe(Math.floor(position * SPECTRUM_BAND_COUNT));
  });

  test('reads the floor for silence', () => {
    expect(new Set(analyzeSignal(48000, 0.5, () => 0).flat())).toEqual(new Set([SPECTRUM_FLOOR_DB]));
  });

  test('recovers from NaN input', () => {
    const spectrumDb = analyzeSignal(48000, 1, (seconds) => (seconds < 0.2 ? NaN : Math.sin(6000 * seconds))).at(-1);

    expect(Math.max(...spectrumDb)).toBeGreaterThan(0);
  });
});

describe('engine spectrum', () => {
  test('is not computed until it is enabled', () => {
    const synth = startScene({ nodes: [{}] });

    renderSeconds(synth, 1);

    expect(synth.status[Status.SpectrumSerial]).toBe(0);
  });

  test('updates 28 times per second while enabled', () => {
    const synth = startScene({ nodes: [{}] });

    applyParameterValues(synth, { SpectrumEnabled: 1 });
    renderSeconds(synth, 1);

    expect(synth.status[Status.SpectrumSerial]).toBe(28);
  });

  test('does not depend on the volume', () => {
    const [loudDb, quietDb] = [1, 0.2].map((volume) => {
      const synth = startScene({ nodes: [{}], output: { volume } });
      applyParameterValues(synth, { SpectrumEnabled: 1 });
      renderSeconds(synth, 1);
      return readSpectrumDb(synth);
    });

    expect(quietDb).toEqual(loudDb);
  });
});
