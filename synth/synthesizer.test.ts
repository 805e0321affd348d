import { describe, expect, test } from 'vitest';
import { applyScene, renderScene, renderSeconds, startScene } from '../scripts/audio/scene';
import { measurePeak, measureRmsDb } from '../scripts/audio/statistics';
import { SAMPLE_RATE } from '../scripts/audio/stereo-audio';
import { createSourceInstance, createSynthInstance } from '../scripts/audio/synth-instance';
import { CHECKED_SYNTH_WASM_PATH, loadSynthModule } from '../scripts/audio/synth-module';
import { PARITY_SCENES } from '../test/support/parity-scenes';
import { applyParameterValues } from '../test/support/synth-controls';
import { Random } from './dsp/random';
import * as synthSource from './index';
import { Parameter } from './parameter-layout';
import { Status } from './status-layout';

const checkedModule = loadSynthModule(CHECKED_SYNTH_WASM_PATH);

function renderWithSpectrum(synth, scene, seconds) {
  applyScene(synth, scene);
  applyParameterValues(synth, { SpectrumEnabled: 1 });
  return { ...renderSeconds(synth, seconds), status: synth.status };
}

describe('parity', () => {
  test.each(PARITY_SCENES)('renders scene %# identically as TypeScript and as both WebAssembly builds', (scene) => {
    const expected = renderWithSpectrum(createSourceInstance(synthSource, SAMPLE_RATE, 7), scene, 1.5);

    for (const module of [loadSynthModule(), checkedModule]) {
      const actual = renderWithSpectrum(createSynthInstance(module, SAMPLE_RATE, 7), scene, 1.5);
      for (const name of ['left', 'right', 'status']) {
        expect(measurePeak(actual[name].map((value, index) => value - expected[name][index]))).toBeLessThan(1e-9);
      }
    }
    expect(measurePeak(expected.left)).toBeGreaterThan(1e-3);
  });
});

describe('memory', () => {
  /** Allocates an analyzer at the end of the heap, and returns the index of its last nonzero word. */
  function probeHeapEnd(synth) {
    synth.exports.initializeAnalyzer(SAMPLE_RATE);
    return new Int32Array(synth.memory.buffer).findLastIndex((word) => word !== 0);
  }

  test('allocates nothing while rendering', () => {
    const synth = startScene({});

    for (const scene of PARITY_SCENES) renderWithSpectrum(synth, scene, 5);

    expect(probeHeapEnd(synth)).toBe(probeHeapEnd(createSynthInstance(loadSynthModule(), SAMPLE_RATE, 1)));
  });
});

describe('sample rates', () => {
  const referenceDb = measureRmsDb(renderScene({ nodes: [{}] }, 4).left);

  describe.each([8000, 16000, 44100])('%i Hz', (sampleRate) => {
    test('plays noise at the usual level', () => {
      const { left } = renderWithSpectrum(createSynthInstance(checkedModule, sampleRate, 1), { nodes: [{}] }, 4);

      expect(Math.abs(measureRmsDb(left) - referenceDb)).toBeLessThan(1.5);
    });

    test('keeps every generator finite and in bounds', () => {
      const synth = createSynthInstance(checkedModule, sampleRate, 1);

      const peaks = PARITY_SCENES.map((scene) => measurePeak(renderWithSpectrum(synth, scene, 1).left));

      expect(Math.max(...peaks)).toBeLessThan(0.9);
    });
  });
});

describe('invalid parameters', () => {
  const INVALID_VALUES = [NaN, Infinity, -Infinity, 1e308, -1e308, 5e-324, -1, 2.5, 99, 2 ** 31];

  function renderInvalidParameters(seed) {
    const random = new Random(seed);
    const synth = startScene(PARITY_SCENES[1], { module: checkedModule });
    const { left } = renderSeconds(synth, 2, () => {
      for (let count = 0; count < 10; count++) {
        const value =
          random.nextUnit() < 0.7 ? INVALID_VALUES[random.nextIndex(INVALID_VALUES.length)] : random.nextUnit();
        synth.parameters[random.nextIndex(synth.parameters.length)] = value;
        synth.exports.setHeadYaw(value);
      }
      applyParameterValues(synth, { Playing: 1 });
    });
    return { synth, left };
  }

  describe.each([1, 2, 3])('seed %i', (seed) => {
    const { synth, left } = renderInvalidParameters(seed);
    const status = synth.status.slice();

    test('keeps the output finite and limited', () => {
      expect(measurePeak(left)).toBeLessThan(0.9);
    });

    test('keeps the status finite', () => {
      expect(status.every(Number.isFinite)).toBe(true);
    });

    test('recovers with valid parameters', () => {
      synth.parameters.fill(0);
      synth.parameters[Parameter.TimerSerial] = 1234;
      applyScene(synth, { nodes: [{}] });
      renderSeconds(synth, 3);

      expect(measureRmsDb(renderSeconds(synth, 2).left)).toBeCloseTo(-27, 0);
    });
  });
});

describe('frame counters', () => {
  test.each([
    ['a node', { nodes: [{}] }, SAMPLE_RATE],
    ['music', { music: { on: true } }, SAMPLE_RATE],
    ['an empty mix', {}, 0],
    ['volume 0', { nodes: [{}], output: { volume: 0 } }, 0],
    ['a node at level 0', { nodes: [{ level: 0 }] }, 0],
    ['a node without a source', { nodes: [{ noiseOn: false }] }, 0],
  ])('count the audible frames in one second of %s', (_, scene, expectedFrameCount) => {
    const synth = startScene(scene);

    renderSeconds(synth, 1);

    expect(synth.status[Status.RenderedFrameCount]).toBe(SAMPLE_RATE);
    expect(synth.status[Status.AudibleFrameCount]).toBe(expectedFrameCount);
  });

  test('count no audible frame while paused', () => {
    const synth = startScene({ nodes: [{}] });

    applyParameterValues(synth, { Playing: 0 });
    renderSeconds(synth, 1);

    expect(synth.status[Status.AudibleFrameCount]).toBe(0);
  });
});
