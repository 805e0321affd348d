import { beforeAll, describe, expect, test } from 'vitest';
import { measureLoudnessLufs } from '../../scripts/audio/loudness';
import { getMean, measureCorrelation, measureRmsDb } from '../../scripts/audio/statistics';
import { SAMPLE_RATE, sliceSeconds } from '../../scripts/audio/stereo-audio';
import { type MidSideAudio, renderEnvironment } from '../../test/support/render-environment';
import { BLOCK_FRAME_COUNT } from '../constants';
import { Random } from '../dsp/random';
import { Birds } from './birds/birds';
import { Crickets } from './crickets/crickets';
import { EnvironmentControls } from './environment';
import { Fan } from './fan/fan';
import { Fire } from './fire/fire';
import { Ocean } from './ocean/ocean';
import { Rain } from './rain/rain';
import { Water } from './water/water';
import { Wind } from './wind/wind';

const GENERATORS = Object.entries({ Rain, Water, Wind, Crickets, Birds, Ocean, Fire, Fan });

describe.each(GENERATORS)('%s as an Environment', (_name, Generator) => {
  let audio: MidSideAudio;

  beforeAll(() => {
    audio = renderEnvironment(Generator, { seconds: 60 });
  });

  test('measures -23 LUFS in mid at the default controls', () => {
    expect(Math.abs(measureLoudnessLufs([audio.mid]) + 23)).toBeLessThan(1.5);
  });

  test('has a side that is uncorrelated with mid', () => {
    expect(Math.abs(measureCorrelation(audio.mid, audio.side))).toBeLessThan(0.25);
  });

  test('has a side within 6 dB of mid', () => {
    expect(Math.abs(measureRmsDb(audio.side) - measureRmsDb(audio.mid))).toBeLessThan(6);
  });

  test('has no DC offset', () => {
    expect(Math.abs(getMean(audio.mid))).toBeLessThan(1e-4);
  });

  test('overwrites the previous contents of mid and side', () => {
    const mid = new Float64Array(BLOCK_FRAME_COUNT).fill(NaN);
    const side = new Float64Array(BLOCK_FRAME_COUNT).fill(NaN);
    new Generator(SAMPLE_RATE, new Random(1)).renderBlock(new EnvironmentControls(), mid, side);
    expect([...mid, ...side].every(Number.isFinite)).toBe(true);
  });

  test.each([16000, 44100, 96000])('keeps its level within 3 dB at a sample rate of %i Hz', (sampleRate) => {
    const { mid } = renderEnvironment(Generator, { seconds: 15, sampleRate });
    expect(Math.abs(measureRmsDb(mid) - measureRmsDb(sliceSeconds(audio.mid, 0, 15)))).toBeLessThan(3);
  });
});
