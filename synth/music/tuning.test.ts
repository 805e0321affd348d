import { describe, expect, test } from 'vitest';
import { FEELS, MUSIC_VOICES } from '@/models/music-settings';
import { PITCH_CLASSES } from '@/utils/music-labels';
import { applyScene, renderSeconds, startScene } from '../../scripts/audio/scene';
import { getBandPowerDb, measurePowerSpectrum } from '../../scripts/audio/spectrum';
import { Status } from '../status-layout';
import { getLowestPitch } from './feels';

const FFT_SIZE = 2 ** 18;
const ANALYSIS_SECONDS = 5.5;
const QUARTER_TONE_RATIO = 2 ** (1 / 24);

function createScene(music) {
  return { music: { on: true, vibrato: 0, alive: 0, width: 0, ...music }, space: { echo: 0 } };
}

function measureSpectrumAfter(synth, delaySeconds) {
  renderSeconds(synth, delaySeconds);
  return measurePowerSpectrum(renderSeconds(synth, ANALYSIS_SECONDS).left, FFT_SIZE);
}

function measureFirstChord(music) {
  return measureSpectrumAfter(startScene(createScene(music)), 2);
}

function getEqualBassHz({ key, feel = 'warm', voice = 'pad', tuningHz = 440 }) {
  const lowestPitch = getLowestPitch(FEELS.indexOf(feel), MUSIC_VOICES.indexOf(voice));
  const bassPitch = key + 12 * Math.ceil((lowestPitch - key) / 12);
  return tuningHz * 2 ** ((bassPitch - 69) / 12);
}

/** Returns the strongest peak within a quarter tone of `targetHz`, by parabolic interpolation. */
function findPeak({ densities, binWidthHz }, targetHz) {
  const firstBin = Math.ceil(targetHz / QUARTER_TONE_RATIO / binWidthHz);
  const density = Math.max(...densities.subarray(firstBin, Math.ceil((targetHz * QUARTER_TONE_RATIO) / binWidthHz)));
  const bin = densities.indexOf(density, firstBin);
  const [below, center, above] = densities.slice(bin - 1, bin + 2).map(Math.log);
  const frequencyHz = (bin + (below - above) / (2 * (below - 2 * center + above))) * binWidthHz;
  return { density, errorCents: Math.abs(1200 * Math.log2(frequencyHz / targetHz)) };
}

/** Covers the bass note and the note at each of `ratios`, which lies in one of the three octaves from the bass. */
function getMaxErrorCents(spectrum, bassHz, ratios) {
  const upperPeaks = ratios.map((ratio) => {
    const peaks = [1, 2, 4].map((octaveRatio) => findPeak(spectrum, bassHz * ratio * octaveRatio));
    return peaks.reduce((strongest, peak) => (peak.density > strongest.density ? peak : strongest));
  });
  return Math.max(...[findPeak(spectrum, bassHz), ...upperPeaks].map((peak) => peak.errorCents));
}

describe.each(MUSIC_VOICES)('voice %s', (voice) => {
  const equalTriadRatios = [2 ** (4 / 12), 2 ** (7 / 12)];

  test.each(PITCH_CLASSES.map((key) => ({ key, tuningHz: [400, 432, 440, 480][key % 4] })))(
    'is within 2 cents of equal temperament in key $key at $tuningHz Hz',
    ({ key, tuningHz }) => {
      const music = { key, tuningHz, voice, intervals: 'equal' };

      expect(getMaxErrorCents(measureFirstChord(music), getEqualBassHz(music), equalTriadRatios)).toBeLessThan(2);
    },
  );

  test.each([
    ['triad', [5 / 4, 3 / 2]],
    ['ninth', [9 / 8, 5 / 4, 3 / 2, 15 / 8]],
    ['minorNinth', [9 / 8, 6 / 5, 3 / 2, 9 / 5]],
  ])('is within 0.5 cents of the pure ratios of a %s chord', (chord, ratios) => {
    const music = { key: 9, chord, voice, intervals: 'pure' };

    expect(getMaxErrorCents(measureFirstChord(music), getEqualBassHz(music), ratios)).toBeLessThan(0.5);
  });

  test.each([{ key: 3 }, { tuningHz: 480 }])('is in tune 2 s after the change %j', (change) => {
    const music = { key: 2, voice, intervals: 'equal' };
    const synth = startScene(createScene(music));
    renderSeconds(synth, 3);

    applyScene(synth, createScene({ ...music, ...change }));

    expect(
      getMaxErrorCents(measureSpectrumAfter(synth, 2), getEqualBassHz({ ...music, ...change }), equalTriadRatios),
    ).toBeLessThan(2);
  });

  test('sounds the root that it reports after a chord change', () => {
    const synth = startScene(createScene({ key: 2, voice, intervals: 'equal', chord: 'fifth', cycleSec: 30 }));

    const spectrum = measureSpectrumAfter(synth, 43);

    const root = synth.status[Status.ChordRoot];
    expect(root).not.toBe(2);
    expect(getMaxErrorCents(spectrum, getEqualBassHz({ key: root, voice }), [2 ** (7 / 12)])).toBeLessThan(2);
  });

  test.each(FEELS)('keeps upsampling images below -80 dB with feel %s', (feel) => {
    const spectrum = measureFirstChord({ feel, voice, key: 10, chord: 'ninth', tuningHz: 480, alive: 1 });

    expect(getBandPowerDb(spectrum, 4300, 24_000) - getBandPowerDb(spectrum, 0, 4300)).toBeLessThan(-80);
  });
});

test('keeps the spectrum between the harmonics of a pure fifth below -80 dB', () => {
  const music = { key: 9, feel: 'bright', chord: 'fifth', intervals: 'pure' };
  const spectrum = measureFirstChord(music);
  // A 3:2 fifth and its root are harmonics of the octave below the root.
  const spacingHz = getEqualBassHz(music) / 2;

  const gapPowersDb = Array.from({ length: 40 }, (_, index) =>
    getBandPowerDb(spectrum, (index + 0.4) * spacingHz, (index + 0.6) * spacingHz),
  );

  expect(Math.max(...gapPowersDb) - getBandPowerDb(spectrum, 0, 24_000)).toBeLessThan(-80);
});
