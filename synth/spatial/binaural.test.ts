import { describe, expect, test } from 'vitest';
import { renderScene } from '../../scripts/audio/scene';
import { getThirdOctaveDensityDb, measurePowerSpectrum } from '../../scripts/audio/spectrum';
import { measureCorrelation, measurePower } from '../../scripts/audio/statistics';
import { SAMPLE_RATE, sliceSeconds } from '../../scripts/audio/stereo-audio';
import kemar from '../../test/fixtures/kemar-horizontal.json';
import { measureSceneLoudnessLufs } from '../../test/support/synth-controls';
import { Biquad } from '../dsp/biquad';

const BAND_CENTERS_HZ = kemar.bandCentersHz.map((_, index) => 1000 * 2 ** ((index - 7) / 3));
const MAX_LAG_FRAMES = 40;
/** A fourth-order Butterworth filter, applied twice as in the measurements. */
const LOW_PASS_Q_VALUES = [0.5412, 1.3066, 0.5412, 1.3066];

function renderWhiteNoise(azimuthDeg) {
  const node = { color: 0.66, width: 1, azimuthDeg };
  return renderScene({ nodes: [node], space: { echo: 0 }, output: { mode: 'spatial' } }, 4);
}

function measureBandLevelsDb(samples) {
  const spectrum = measurePowerSpectrum(samples, 4096);
  return BAND_CENTERS_HZ.map((centerHz) => getThirdOctaveDensityDb(spectrum, centerHz));
}

function applyLowPass(samples) {
  const filtered = sliceSeconds(samples, 0, 1).slice();
  for (const q of LOW_PASS_Q_VALUES) {
    const filter = new Biquad(SAMPLE_RATE);
    filter.setLowPass(1500, q);
    filter.processBlock(filtered);
  }
  return filtered;
}

/** The cross-correlation peak below 1.5 kHz, with parabolic interpolation. It is positive when the right ear leads. */
function measureTimeDifferenceMicroseconds(audio) {
  const left = applyLowPass(audio.left);
  const right = applyLowPass(audio.right).subarray(MAX_LAG_FRAMES, -MAX_LAG_FRAMES);
  const correlations = Array.from({ length: 2 * MAX_LAG_FRAMES + 1 }, (_, offset) =>
    measureCorrelation(left.subarray(offset, offset + right.length), right),
  );
  const peakIndex = correlations.indexOf(Math.max(...correlations));
  const [before, peak, after] = correlations.slice(peakIndex - 1, peakIndex + 2);
  const lagFrames = peakIndex - MAX_LAG_FRAMES + (before - after) / (2 * (before - 2 * peak + after));
  return (1e6 * lagFrames) / SAMPLE_RATE;
}

describe('against KEMAR over 72 azimuths', () => {
  const errors = kemar.directions.map((direction) => {
    const audio = renderWhiteNoise(direction.azimuthDeg);
    const [leftDb, rightDb] = [audio.left, audio.right].map(measureBandLevelsDb);
    return {
      levelsDb: rightDb.map(
        (_, band) => rightDb[band] - leftDb[band] - (direction.rightDb[band] - direction.leftDb[band]),
      ),
      timeMicroseconds: measureTimeDifferenceMicroseconds(audio) - direction.itdMicroseconds,
    };
  });

  test('has an RMS interaural level error of at most 2 dB', () => {
    expect(Math.sqrt(measurePower(errors.flatMap((error) => error.levelsDb)))).toBeLessThan(2);
  });

  test('has an RMS interaural time error of at most 25 µs', () => {
    expect(Math.sqrt(measurePower(errors.map((error) => error.timeMicroseconds)))).toBeLessThan(25);
  });
});

test('gives front and back different spectra', () => {
  const [frontDb, backDb] = [0, 180].map((azimuthDeg) => measureBandLevelsDb(renderWhiteNoise(azimuthDeg).left));

  expect(Math.sqrt(measurePower(frontDb.map((levelDb, band) => levelDb - backDb[band])))).toBeGreaterThan(2);
});

test.each([0, 0.25])('keeps frontal pink noise within 1 LU of stereo at echo %f', (echo) => {
  const [stereoLufs, spatialLufs] = ['stereo', 'spatial'].map((mode) =>
    measureSceneLoudnessLufs({ nodes: [{ width: 1 }], space: { echo }, output: { mode } }),
  );

  expect(Math.abs(spatialLufs - stereoLufs)).toBeLessThan(1);
});

test('is bypassed in mono, where the time difference would cause comb filtering', () => {
  const [stereo, spatial] = ['stereo', 'spatial'].map(
    (mode) => renderScene({ nodes: [{ azimuthDeg: 40 }], output: { mode, mono: true } }, 0.1).left,
  );

  expect(spatial).toEqual(stereo);
});
