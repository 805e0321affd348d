import { describe, expect, test } from 'vitest';
import { getSpectralCentroidHz, measurePowerSpectrum } from '../../../scripts/audio/spectrum';
import { measureRmsDb } from '../../../scripts/audio/statistics';
import { SAMPLE_RATE, sliceSeconds } from '../../../scripts/audio/stereo-audio';
import { renderEnvironment } from '../../../test/support/render-environment';
import {
  createOutdoorField,
  findSoundEvents,
  measurePeakFrequencyHz,
  renderLayer,
} from '../../../test/support/render-layer';
import { measureBandEnvelopeDb } from '../../../test/support/texture-statistics';
import { Random } from '../../dsp/random';
import { Cricket } from './cricket';
import { FIELD_CRICKET, TREE_CRICKET, TRILLING_CRICKET } from './cricket-species';
import { Crickets } from './crickets';
import { FarChorus } from './far-chorus';
import { Meadow } from './meadow';

const MIN_PULSE_GAP_SECONDS = 0.001;
const MIN_CHIRP_GAP_SECONDS = 0.1;
const MIN_REST_SECONDS = 1;

function renderCricket(species, { seed = 1, seconds = 5, restlessness = 0 } = {}) {
  const field = createOutdoorField();
  const meadow = Object.assign(new Meadow(SAMPLE_RATE, new Random(1)), { restlessness });
  const cricket = new Cricket(field, new Random(seed), { species, distanceMeters: 10, pan: 0 });
  return renderLayer(field.bus, seconds, () => cricket.addBlock(meadow, 1)).mid;
}

describe.each(Object.entries({ FIELD_CRICKET, TREE_CRICKET, TRILLING_CRICKET }))('%s', (_name, species) => {
  test('sings near the carrier of its species', () => {
    expect(Math.abs(measurePeakFrequencyHz(renderCricket(species)) / species.carrierHz - 1)).toBeLessThan(0.08);
  });

  test('makes a chirp of separate pulses', () => {
    const samples = renderCricket(species);
    const [chirp] = findSoundEvents(samples, MIN_CHIRP_GAP_SECONDS);
    const pulses = findSoundEvents(sliceSeconds(samples, 0, chirp.endSeconds), MIN_PULSE_GAP_SECONDS);
    expect(pulses.length).toBeGreaterThanOrEqual(species.minPulseCount);
    expect(pulses.length).toBeLessThanOrEqual(species.maxPulseCount);
  });
});

describe('Crickets', () => {
  test('gives each individual its own carrier', () => {
    const carriersHz = [1, 2, 3, 4].map((seed) => measurePeakFrequencyHz(renderCricket(FIELD_CRICKET, { seed })));
    expect(new Set(carriersHz).size).toBe(4);
  });

  test('rests an individual more often when restless', () => {
    const [calmBoutCount, restlessBoutCount] = [0, 1].map(
      (restlessness) =>
        findSoundEvents(renderCricket(FIELD_CRICKET, { seconds: 120, restlessness }), MIN_REST_SECONDS).length,
    );
    expect(calmBoutCount).toBeGreaterThan(1);
    expect(restlessBoutCount).toBeGreaterThan(2 * calmBoutCount);
  });

  test('centers a far chorus on the carrier of its species', () => {
    const field = createOutdoorField();
    const meadow = new Meadow(SAMPLE_RATE, new Random(1));
    const chorus = new FarChorus(field, new Random(2), TREE_CRICKET);
    const { mid } = renderLayer(field.bus, 3, () => {
      chorus.addBlock(meadow, 1);
      field.reverb.addBlock();
    });
    expect(getSpectralCentroidHz(measurePowerSpectrum(mid)) / TREE_CRICKET.carrierHz).toBeCloseTo(1, 1);
  });

  test('fills the gaps between chirps with the far chorus', () => {
    const samples = sliceSeconds(renderEnvironment(Crickets).mid, 1);
    const levelsDb = measureBandEnvelopeDb(samples, FIELD_CRICKET.carrierHz, 0.05);
    expect(Math.min(...levelsDb) - measureRmsDb(samples)).toBeGreaterThan(-18);
  });
});
