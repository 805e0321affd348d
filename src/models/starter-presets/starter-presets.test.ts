import * as v from 'valibot';
import { beforeAll, describe, expect, test } from 'vitest';
import { measureLoudnessLufs, measureMomentaryLoudnessLufs } from '../../../scripts/audio/loudness';
import { renderScene } from '../../../scripts/audio/scene';
import { getBandPowerDb, measurePowerSpectrum } from '../../../scripts/audio/spectrum';
import { convertPowerToDb, measurePeak } from '../../../scripts/audio/statistics';
import { sliceSeconds } from '../../../scripts/audio/stereo-audio';
import { mixSchema } from '../mix';
import { FEELS } from '../music-settings';
import { ENVIRONMENTS, MOTIONS } from '../sound-node';
import { STARTER_PRESETS } from '.';

const RENDER_SECONDS = 60;
/** Covers the fade-in and the attack of the first chord. */
const ONSET_SECONDS = 3;
const TARGET_LOUDNESS_LUFS = -24.5;
const LIMITER_CEILING_DB = -1;
/** Momentary loudness has one value per 100 ms. */
const RISE_HOP_COUNT = 4;

const ALL_NODES = STARTER_PRESETS.flatMap(({ mix }) => mix.nodes);

function measureMix(mix) {
  const { left, right } = renderScene(mix, RENDER_SECONDS);
  const channels = [left, right].map((samples) => sliceSeconds(samples, ONSET_SECONDS));
  const momentaryLufs = measureMomentaryLoudnessLufs(channels);
  const risesLu = momentaryLufs.slice(RISE_HOP_COUNT).map((lufs, index) => lufs - momentaryLufs[index]);
  const mono = sliceSeconds(left, 0, RENDER_SECONDS / 3).map((sample, index) => (sample + right[index]) / 2);
  return {
    loudnessLufs: measureLoudnessLufs(channels),
    maxMomentaryLufs: Math.max(...momentaryLufs),
    maxRiseLu: Math.max(...risesLu),
    peakDb: convertPowerToDb(Math.max(measurePeak(left), measurePeak(right)) ** 2),
    speakerBandDb: getBandPowerDb(measurePowerSpectrum(mono), 500, 8000),
  };
}

test('the library uses every environment', () => {
  expect(new Set(ALL_NODES.map((node) => node.env))).toEqual(new Set(ENVIRONMENTS));
});

test('the library uses every motion', () => {
  expect(new Set(ALL_NODES.map((node) => node.motion))).toEqual(new Set(MOTIONS));
});

test('the library uses every feel', () => {
  const feels = STARTER_PRESETS.filter(({ mix }) => mix.music.on).map(({ mix }) => mix.music.feel);
  expect(new Set(feels)).toEqual(new Set(FEELS));
});

describe.each(STARTER_PRESETS)('$id', ({ category, mix }) => {
  let measurements: ReturnType<typeof measureMix>;

  beforeAll(() => {
    measurements = measureMix(mix);
  });

  test('has every value in range', () => {
    expect(v.parse(mixSchema, mix)).toEqual(mix);
  });

  test('is within 1 LU of the target, and so within 2 LU of every other starter', () => {
    expect(Math.abs(measurements.loudnessLufs - TARGET_LOUDNESS_LUFS)).toBeLessThan(1);
  });

  test("is audible in mono within a phone speaker's band", () => {
    expect(measurements.speakerBandDb).toBeGreaterThan(-38);
  });

  test('stays 1 dB below the limiter at full volume', () => {
    expect(measurements.peakDb).toBeLessThan(LIMITER_CEILING_DB - 1);
  });

  if (category === 'sleep' || category === 'babies') {
    test('never exceeds its mean loudness by 6 LU', () => {
      expect(measurements.maxMomentaryLufs - measurements.loudnessLufs).toBeLessThan(6);
    });

    test('has no drop or crackle that peaks 21 dB above its loudness', () => {
      expect(measurements.peakDb - measurements.loudnessLufs).toBeLessThan(21);
    });

    test('never rises by 5 LU within 400 ms', () => {
      expect(measurements.maxRiseLu).toBeLessThan(5);
    });
  }
});
