import { describe, expect, test } from 'vitest';
import { getBandPowerDb, getSpectralCentroidHz, measurePowerSpectrum } from '../../../scripts/audio/spectrum';
import { getMean, measureRmsDb } from '../../../scripts/audio/statistics';
import { SAMPLE_RATE, sliceSeconds } from '../../../scripts/audio/stereo-audio';
import { renderEnvironment } from '../../../test/support/render-environment';
import {
  createControls,
  createOutdoorField,
  findSoundEvents,
  measurePeakFrequencyHz,
  renderLayer,
} from '../../../test/support/render-layer';
import { getStandardDeviation, measureBandEnvelopeDb } from '../../../test/support/texture-statistics';
import { Random } from '../../dsp/random';
import { Bird } from './bird';
import { Birds } from './birds';
import { Phrase, SongSection, Syllable } from './song-grammar';
import { TERRITORIES } from './territories';
import { Woodland } from './woodland';

const ALL_SPECIES = [...new Set(TERRITORIES.flatMap((territory) => territory.species))];
const MIN_SYLLABLE_GAP_SECONDS = 0.005;

/** Renders the direct sound of a bird that is asked for a reply at time 0. */
function renderBird(species, { seconds = 3, restSeconds = 1000, activity = 1 } = {}) {
  const field = createOutdoorField();
  const woodland = Object.assign(new Woodland(SAMPLE_RATE, new Random(1)), { activity });
  const bird = new Bird(field, new Random(1), { species: [species], distanceMeters: 10, restSeconds, rivalIndex: 0 });
  bird.scheduleReply();
  return renderLayer(field.bus, seconds, () => bird.addBlock(woodland)).mid;
}

function createSpecies(syllable) {
  return { sections: [new SongSection(1, 1, [new Phrase([syllable])])], improvisation: 0, harmonicGain: 0, gain: 1 };
}

function measureCentroidHz(samples) {
  return getSpectralCentroidHz(measurePowerSpectrum(samples, 2048));
}

/** Returns the pitch, the syllable duration, the syllable count and the spread of durations of continuous song. */
function measureSongFeatures(species) {
  const samples = renderBird(species, { seconds: 20, restSeconds: 0.1 });
  const durations = findSoundEvents(samples, MIN_SYLLABLE_GAP_SECONDS).map(
    (event) => event.endSeconds - event.startSeconds,
  );
  return [measureCentroidHz(samples), getMean(durations), durations.length, getStandardDeviation(durations)];
}

function measureSongBandDb(amount) {
  return measureBandEnvelopeDb(renderEnvironment(Birds, { amount, seconds: 60 }).mid, 3500, 0.5);
}

describe('Bird', () => {
  const whistler = createSpecies(new Syllable(200, 0, [3000, 3000]));

  test('sweeps along the contour of a syllable', () => {
    const samples = renderBird(createSpecies(new Syllable(1000, 0, [2000, 4000])));
    const [{ startSeconds, endSeconds }] = findSoundEvents(samples, MIN_SYLLABLE_GAP_SECONDS);
    const startHz = measureCentroidHz(sliceSeconds(samples, startSeconds, startSeconds + 0.05));
    const endHz = measureCentroidHz(sliceSeconds(samples, endSeconds - 0.05, endSeconds));
    expect(Math.abs(endHz / startHz - 2)).toBeLessThan(0.15);
  });

  test('trills with sidebands at the trill rate', () => {
    const samples = renderBird(createSpecies(new Syllable(1000, 0, [1000, 1000]).setTrill(80, 0.05)));
    const sidebandHz = measurePeakFrequencyHz(samples) - 80;
    const sidebandDb = getBandPowerDb(measurePowerSpectrum(samples), sidebandHz - 15, sidebandHz + 15);
    expect(sidebandDb - measureRmsDb(samples)).toBeGreaterThan(-12);
  });

  test('replies within a second, even in an inactive woodland', () => {
    const [reply] = findSoundEvents(renderBird(whistler, { activity: 0.01 }), MIN_SYLLABLE_GAP_SECONDS);
    expect(reply.startSeconds).toBeLessThan(1);
  });

  test('sings more often in an active woodland', () => {
    const [inactiveCount, activeCount] = [0.5, 2].map(
      (activity) =>
        findSoundEvents(renderBird(whistler, { seconds: 30, restSeconds: 3, activity }), MIN_SYLLABLE_GAP_SECONDS)
          .length,
    );
    expect(activeCount).toBeGreaterThan(2 * inactiveCount);
  });
});

describe('Woodland', () => {
  function getActivity(restlessness, singerCount) {
    const woodland = new Woodland(SAMPLE_RATE, new Random(1));
    woodland.advanceBlock(createControls({ restlessness }), singerCount);
    return woodland.activity;
  }

  test('makes calm birds take turns', () => {
    expect(getActivity(0, 0)).toBeGreaterThan(10 * getActivity(0, 2));
  });

  test('lets restless birds overlap', () => {
    expect(getActivity(1, 2)).toBe(getActivity(1, 0));
  });
});

describe('Birds', () => {
  test('has at least five species', () => {
    expect(ALL_SPECIES.length).toBeGreaterThanOrEqual(5);
  });

  test('separates every two species by at least 30% in pitch or rhythm', () => {
    const speciesFeatures = ALL_SPECIES.map(measureSongFeatures);
    for (const [speciesIndex, first] of speciesFeatures.entries()) {
      for (const second of speciesFeatures.slice(speciesIndex + 1)) {
        const ratios = first.map((value, index) => Math.max(value / second[index], second[index] / value));
        expect(Math.max(...ratios)).toBeGreaterThan(1.3);
      }
    }
  });

  test('leaves silences between songs at amount 0', () => {
    const levelsDb = measureSongBandDb(0);
    const silentLevelsDb = levelsDb.filter((levelDb) => levelDb < Math.max(...levelsDb) - 25);
    expect(silentLevelsDb.length / levelsDb.length).toBeGreaterThan(0.25);
  });

  test('keeps the air audible in those silences', () => {
    expect(Math.min(...measureSongBandDb(0))).toBeGreaterThan(-70);
  });
});
