import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { WaveFile } from 'wavefile';
import streamPreset from '../test/fixtures/presets/stream.noisepreset.json';
import { renderScene } from './audio/scene';
import { measureSlopeDbPerOctave } from './audio/spectrum';

const BROWN_NODE = {
  ...streamPreset.nodes[0],
  color: 0.33,
  tilt: 0,
  width: 1,
  noiseOn: true,
  env: 'none',
  motion: 'none',
  distance: 0.35,
};
const BROWN_PRESET = {
  ...streamPreset,
  nodes: [BROWN_NODE],
  music: { ...streamPreset.music, on: false },
  eq: { eqGainsDb: Array(7).fill(0), lowCutHz: 20, highCutHz: 20000 },
};

let presetPath = '';
let outputPath = '';

beforeEach(() => {
  const directory = mkdtempSync(path.join(tmpdir(), 'lullglass-render-'));
  presetPath = path.join(directory, 'preset.json');
  outputPath = path.join(directory, 'output.wav');
  writeFileSync(presetPath, JSON.stringify(BROWN_PRESET));
});

afterEach(() => rmSync(path.dirname(presetPath), { recursive: true }));

function runRender(...commandArguments) {
  return spawnSync(process.execPath, ['--import', 'tsx', 'scripts/render.ts', ...commandArguments], {
    encoding: 'utf8',
  });
}

test('writes 48 kHz float stereo of the requested length, with the slope of the preset', () => {
  runRender(presetPath, outputPath, '--seconds', '7.3');

  const file = new WaveFile(readFileSync(outputPath));
  expect(file.fmt).toMatchObject({ audioFormat: 3, numChannels: 2, sampleRate: 48000, bitsPerSample: 32 });
  const left = new Float32Array(Uint8Array.from(file.data.samples).buffer).filter((_, index) => index % 2 === 0);
  expect(left).toHaveLength(7.3 * 48000);
  expect(Math.abs(measureSlopeDbPerOctave(left) + 6)).toBeLessThan(0.3);
});

test('declares the length of the file in its RIFF header', () => {
  runRender(presetPath, outputPath, '--seconds', '1.5');

  const bytes = readFileSync(outputPath);
  expect(new WaveFile(bytes).chunkSize).toBe(bytes.length - 8);
});

test('applies the seed and the mode', () => {
  runRender(presetPath, outputPath, '--seconds', '0.08', '--seed', '9', '--mode', 'spatial');

  const expected = renderScene({ ...BROWN_PRESET, output: { mode: 'spatial' } }, 0.08, { seed: 9 });
  const [, right] = new WaveFile(readFileSync(outputPath)).getSamples();
  expect(right.subarray(1000)).toEqual(expected.right.subarray(1000).map(Math.fround));
});

test('exits with status 1 and the cause for an invalid preset', () => {
  writeFileSync(presetPath, JSON.stringify({ ...BROWN_PRESET, nodes: [{ ...BROWN_NODE, env: 'traffic' }] }));

  expect(runRender(presetPath, outputPath)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('nodes[0].env'),
  });
  expect(existsSync(outputPath)).toBe(false);
});

test.each([
  ['--seconds', '0'],
  ['--mode', 'surround'],
])('rejects %s %s', (option, value) => {
  expect(runRender(presetPath, outputPath, option, value)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(`${option}: `),
  });
});

test('refuses to overwrite the preset file', () => {
  expect(runRender(presetPath, presetPath).status).toBe(1);
  expect(JSON.parse(readFileSync(presetPath, 'utf8'))).toEqual(BROWN_PRESET);
});
