import { beforeAll, describe, expect, test } from 'vitest';
import { ENVIRONMENTS } from '@/models/sound-node';
import { measureRepetition } from '../../scripts/audio/defects';
import { measureLoudnessLufs, measureMomentaryLoudnessLufs } from '../../scripts/audio/loudness';
import { renderScene, renderSeconds, startScene } from '../../scripts/audio/scene';
import { getBandPowerDb, getSpectralCentroidHz, measurePowerSpectrum } from '../../scripts/audio/spectrum';
import { convertPowerToDb, getMean, measureCorrelation, measureRmsDb } from '../../scripts/audio/statistics';
import { SAMPLE_RATE, sliceSeconds } from '../../scripts/audio/stereo-audio';
import { getRange, getStandardDeviation } from '../../test/support/texture-statistics';

const GENERATED_ENVIRONMENTS = ENVIRONMENTS.filter((env) => env !== 'none');
const SEGMENT_SECONDS = 30;
const TEN_MINUTE_SEGMENT_COUNT = 20;
/** Divides the block length, so that decimation preserves a repetition of whole blocks. */
const DECIMATION_FACTOR = 64;

function createScene(env, controls = {}, nodeCount = 1) {
  const node = { env, noiseOn: false, envAmount: 0.5, envPosition: 0.5, envRestless: 0.5, ...controls };
  return { nodes: Array(nodeCount).fill(node), space: { echo: 0 } };
}

/** Returns the left channel after its fade-in. */
function renderChannel(env, controls = {}) {
  return sliceSeconds(renderScene(createScene(env, controls), SEGMENT_SECONDS + 1).left, 1);
}

function analyzeTenMinutes(env) {
  const synth = startScene(createScene(env));
  const segmentLufs = [];
  const momentaryLufs = [];
  const decimatedSamples = [];
  for (let segmentIndex = 0; segmentIndex < TEN_MINUTE_SEGMENT_COUNT; segmentIndex++) {
    const { left } = renderSeconds(synth, SEGMENT_SECONDS);
    segmentLufs.push(measureLoudnessLufs([left]));
    momentaryLufs.push(...measureMomentaryLoudnessLufs([left]));
    for (let index = 0; index < left.length; index += DECIMATION_FACTOR) decimatedSamples.push(left[index]);
  }
  return {
    segmentLufs,
    averageLufs: convertPowerToDb(getMean(segmentLufs.map((lufs) => 10 ** (lufs / 10)))),
    maxMomentaryLufs: Math.max(...momentaryLufs),
    repetition: measureRepetition(Float64Array.from(decimatedSamples), (5 * SAMPLE_RATE) / DECIMATION_FACTOR),
  };
}

describe('ten minutes at middle settings', () => {
  const analyses = {};

  beforeAll(() => {
    for (const env of GENERATED_ENVIRONMENTS) analyses[env] = analyzeTenMinutes(env);
  });

  test('keeps all environments within 3 LU of each other', () => {
    expect(getRange(GENERATED_ENVIRONMENTS.map((env) => analyses[env].averageLufs))).toBeLessThan(3);
  });

  test.each(['rain', 'water', 'wind', 'fan'])('keeps every 400 ms of %s within 6 LU above its average', (env) => {
    expect(analyses[env].maxMomentaryLufs - analyses[env].averageLufs).toBeLessThan(6);
  });

  test.each(GENERATED_ENVIRONMENTS)('repeats no segment of %s', (env) => {
    expect(analyses[env].repetition).toBeLessThan(0.05);
  });

  test.each(GENERATED_ENVIRONMENTS.filter((env) => env !== 'fan'))('varies the loudness of %s over minutes', (env) => {
    expect(getRange(analyses[env].segmentLufs)).toBeGreaterThan(1);
  });
});

describe.each(GENERATED_ENVIRONMENTS)('%s', (env) => {
  let middleSamples: Float64Array;

  beforeAll(() => {
    middleSamples = renderChannel(env);
  });

  /** Returns the measurements with the control at 0, 0.5 and 1. */
  function measureControlSweep(controlName, measureSamples) {
    const [lowSamples, highSamples] = [0, 1].map((value) => renderChannel(env, { [controlName]: value }));
    return [lowSamples, middleSamples, highSamples].map(measureSamples);
  }

  test('grows louder with amount', () => {
    const [low, middle, high] = measureControlSweep('envAmount', (samples) => measureLoudnessLufs([samples]));
    expect(middle - low).toBeGreaterThan(1.5);
    expect(high - middle).toBeGreaterThan(1.5);
  });

  test('grows darker with position', () => {
    const [near, middle, far] = measureControlSweep('envPosition', (samples) =>
      getSpectralCentroidHz(measurePowerSpectrum(samples)),
    );
    expect(middle / near).toBeLessThan(0.95);
    expect(far / middle).toBeLessThan(0.95);
  });

  test('fluctuates more with restlessness', () => {
    const [calm, middle, restless] = measureControlSweep('envRestless', (samples) =>
      getStandardDeviation(measureMomentaryLoudnessLufs([samples])),
    );
    expect(middle / calm).toBeGreaterThan(1.1);
    expect(restless / middle).toBeGreaterThan(1.1);
  });

  test('has under a tenth of its power above 8 kHz, even at the nearest position', () => {
    const samples = renderChannel(env, { envPosition: 0 });
    expect(getBandPowerDb(measurePowerSpectrum(samples), 8000, 24000) - measureRmsDb(samples)).toBeLessThan(-10);
  });

  test('does not correlate between two identical nodes', () => {
    const first = renderScene(createScene(env), 15).left;
    const second = renderScene(createScene(env, {}, 2), 15).left.map((sum, index) => sum - first[index]);
    expect(Math.abs(measureCorrelation(first, second))).toBeLessThan(0.1);
  });
});
