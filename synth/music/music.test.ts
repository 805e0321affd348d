import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { FEELS, getFeelSettings, MUSIC_VOICES } from '@/models/music-settings';
import { MAX_CLICK_FREE_RATIO, measureClickRatio } from '../../scripts/audio/defects';
import { applyScene, renderScene, renderSeconds, startScene } from '../../scripts/audio/scene';
import { getBandPowerDb, getSpectralCentroidHz, measurePowerSpectrum } from '../../scripts/audio/spectrum';
import { measureCorrelation, measurePeak } from '../../scripts/audio/statistics';
import { CHECKED_SYNTH_WASM_PATH, loadSynthModule } from '../../scripts/audio/synth-module';
import { measureSceneLoudnessLufs } from '../../test/support/synth-controls';
import { Random } from '../dsp/random';
import { PARAMETER_COUNT, Parameter } from '../parameter-layout';
import { FIRST_PITCH_LEVEL_INDEX, Status } from '../status-layout';
import { Music } from './music';

function createScene(music) {
  return { music: { on: true, ...music }, space: { echo: 0 } };
}

function getSoundingPitchClasses({ status }) {
  const levels = [...status.subarray(FIRST_PITCH_LEVEL_INDEX, FIRST_PITCH_LEVEL_INDEX + 12)];
  return levels.flatMap((level, pitchClass) => (level > 0 ? [pitchClass] : []));
}

describe.each(MUSIC_VOICES)('voice %s', (voice) => {
  test.each(FEELS)('is 4 to 8 LU below a new node with feel %s', (feel) => {
    const musicLufs = measureSceneLoudnessLufs({ music: { on: true, ...getFeelSettings(feel), voice } }, 60);

    const differenceLu = measureSceneLoudnessLufs({ nodes: [{}] }, 5) - musicLufs;

    expect(differenceLu).toBeGreaterThan(4);
    expect(differenceLu).toBeLessThan(8);
  });

  test.each([
    { key: 3 },
    { feel: 'dark' },
    { chord: 'minorNinth' },
    { voice: voice === 'pad' ? 'bowl' : 'pad' },
    { intervals: 'equal' },
    { tuningHz: 400 },
    { vibrato: 1 },
    { width: 0 },
    { alive: 1 },
    { on: false },
  ])('does not click on the change %j', (change) => {
    const synth = startScene(createScene({ voice }));
    renderSeconds(synth, 2);

    const { left } = renderSeconds(synth, 3, (seconds) =>
      applyScene(synth, createScene({ voice, ...(seconds > 0.5 && change) })),
    );

    expect(measureClickRatio(left)).toBeLessThan(MAX_CLICK_FREE_RATIO);
  });

  test('decorrelates the channels as width rises from mono', () => {
    const [mono, medium, wide] = [0, 0.5, 1].map((width) => {
      const { left, right } = renderScene(createScene({ voice, width }), 10);
      return measureCorrelation(left, right);
    });

    expect(mono).toBeCloseTo(1, 6);
    expect(medium).toBeLessThan(0.9);
    expect(wide).toBeLessThan(medium - 0.2);
  });

  test('moves power from the bass note into sidebands as vibrato rises', () => {
    const bassHz = 110;
    const [steadyDb, modulatedDb] = [0, 1].map((vibrato) => {
      const synth = startScene(createScene({ voice, vibrato, key: 9 }));
      renderSeconds(synth, 2);
      return getBandPowerDb(measurePowerSpectrum(renderSeconds(synth, 3).left, 2 ** 17), bassHz + 3.2, bassHz + 6);
    });

    expect(modulatedDb - steadyDb).toBeGreaterThan(20);
  });
});

test('orders the feels dark, warm, open, bright by spectral centroid', () => {
  const centroidsHz = ['dark', 'warm', 'open', 'bright'].map((feel) =>
    getSpectralCentroidHz(measurePowerSpectrum(renderScene(createScene({ feel, cycleSec: 30 }), 90).left)),
  );

  expect(centroidsHz).toEqual(centroidsHz.toSorted((first, second) => first - second));
});

describe('status', () => {
  test('reports the root, intervals and pitch classes of A major', () => {
    const synth = startScene(createScene({ key: 9, alive: 0 }));

    renderSeconds(synth, 2);

    expect(synth.status[Status.ChordRoot]).toBe(9);
    expect(synth.status[Status.ChordIntervalMask]).toBe(0b1001_0001);
    expect(getSoundingPitchClasses(synth)).toEqual([1, 4, 9]);
  });

  test('reports no chord 1 s after the music is turned off', () => {
    const synth = startScene(createScene({}));
    renderSeconds(synth, 2);

    applyScene(synth, createScene({ on: false }));
    renderSeconds(synth, 1);

    expect(synth.status[Status.ChordRoot]).toBe(-1);
    expect(getSoundingPitchClasses(synth)).toEqual([]);
  });

  test('reports no note of a key that was replaced during a pause', () => {
    const synth = startScene(createScene({ key: 9, alive: 0 }));
    renderSeconds(synth, 2);
    synth.parameters[Parameter.Playing] = 0;
    synth.exports.applyParameters();
    renderSeconds(synth, 0.5);

    synth.parameters[Parameter.MusicKey] = 10;
    synth.parameters[Parameter.Playing] = 1;
    synth.parameters[Parameter.StartSerial]++;
    synth.exports.applyParameters();
    renderSeconds(synth, 0.1);

    expect(getSoundingPitchClasses(synth)).toEqual([2, 5, 10]);
  });
});

test('leaves the buffers unchanged while off', () => {
  const music = new Music(48_000, new Random(1));
  const samples = new Float64Array(128).fill(0.5);
  music.applyParameters(new Float64Array(PARAMETER_COUNT));

  expect(music.renderBlock(samples, samples)).toBe(false);
  expect(new Set(samples)).toEqual(new Set([0.5]));
});

test('stays finite and below -6 dBFS when an invalid parameter arrives on every block', () => {
  const indexArbitrary = fc.integer({ min: Parameter.MusicKey, max: Parameter.MusicWidth });
  const valueArbitrary = fc.oneof(
    fc.constantFrom(Number.NaN, Infinity, -Infinity),
    fc.double(),
    fc.integer({ min: -2, max: 13 }),
  );

  fc.assert(
    fc.property(fc.array(fc.tuple(indexArbitrary, valueArbitrary), { minLength: 1 }), (writes) => {
      const synth = startScene(createScene({}), { module: loadSynthModule(CHECKED_SYNTH_WASM_PATH) });
      let blockIndex = 0;

      const { left } = renderSeconds(synth, 2, () => {
        const [parameterIndex, value] = writes[blockIndex++ % writes.length];
        synth.parameters[parameterIndex] = value;
        synth.exports.applyParameters();
      });

      expect(measurePeak(left)).toBeLessThan(0.5);
    }),
    { numRuns: 30 },
  );
});
