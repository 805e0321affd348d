import { convertDbToGain } from '@synth/dsp/math';
import { PARAMETER_COUNT, Parameter } from '@synth/parameter-layout';
import { STATUS_COUNT } from '@synth/status-layout';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { renderScene } from '../../scripts/audio/scene';
import { measurePeak, measureRmsDb } from '../../scripts/audio/statistics';
import { SAMPLE_RATE } from '../../scripts/audio/stereo-audio';
import { CHECKED_SYNTH_WASM_PATH, SYNTH_WASM_PATH } from '../../scripts/audio/synth-module';
import { createRandomScene } from '../../scripts/benchmark/scenes';
import { createSceneParameters, HostState, hostCommands, runHostCommands } from '../../scripts/native/host-commands';
import { compileHost } from '../../scripts/native/host-compiler';
import { createTestDirectory, SANITIZER_FLAGS } from './support/builds';

const directory = await createTestDirectory();

const SESSION_COUNT = 20;
const MAX_PEAK = Math.fround(convertDbToGain(-1));
const RECOVERY_SCENE = { nodes: [{ color: 0.66, width: 1 }], space: { echo: 0 } };
const RECOVERY_SERIAL = 123_456;
const RECOVERY_SECONDS = 4;

const valueArbitrary = fc.oneof(
  fc.constantFrom(NaN, Infinity, -Infinity, Number.MAX_VALUE, -Number.MAX_VALUE, Number.MIN_VALUE, 2 ** 31, -1),
  fc.double(),
  fc.integer({ min: -2, max: 12 }),
  fc.nat(100).map((percent) => percent / 100),
);

const stepArbitrary = fc.record({
  changes: fc.array(fc.tuple(fc.noBias(fc.nat(PARAMETER_COUNT - 1)), valueArbitrary), {
    maxLength: PARAMETER_COUNT / 2,
    size: 'max',
  }),
  // Most random transport values stop playback, which would leave the generators idle.
  resumesPlayback: fc.nat(9).map((digit) => digit < 8),
  headYaw: valueArbitrary,
  frameCount: fc.oneof(fc.constant(128), fc.integer({ min: 1, max: 8192 })),
});

/** Commands that start from a valid scene and corrupt its parameters before every callback. */
const sessionArbitrary = fc
  .record({ seed: fc.integer(), steps: fc.array(stepArbitrary, { minLength: 20, maxLength: 80, size: 'max' }) })
  .map(({ seed, steps }) => {
    const parameters = createSceneParameters(createRandomScene(seed));
    const stepCommands = steps.flatMap(({ changes, resumesPlayback, headYaw, frameCount }) => {
      for (const [index, value] of changes) parameters[index] = value;
      if (resumesPlayback) parameters[Parameter.Playing] = 1;
      return [
        hostCommands.writeParameters(parameters),
        hostCommands.setHeadYaw(headYaw),
        hostCommands.renderInterleaved(frameCount),
      ];
    });
    return [hostCommands.prepareOutput(seed), ...stepCommands];
  });

function createRecoveryCommands() {
  const parameters = createSceneParameters(RECOVERY_SCENE);
  parameters[Parameter.StartSerial] = RECOVERY_SERIAL;
  parameters[Parameter.TimerSerial] = RECOVERY_SERIAL;
  return [hostCommands.writeParameters(parameters), hostCommands.renderPlanar(RECOVERY_SECONDS * SAMPLE_RATE)];
}

/** Runs a session, reads the state and status that it leaves, and then plays `RECOVERY_SCENE`. */
function runSession(driverPath: string, commands: string[]) {
  const queries = [hostCommands.getState(), hostCommands.readStatus()];
  const output = runHostCommands(driverPath, [...commands, ...queries, ...createRecoveryCommands()]);
  const recoveryOffset = -2 * RECOVERY_SECONDS * SAMPLE_RATE * Float32Array.BYTES_PER_ELEMENT;
  const queryOffset = recoveryOffset - (1 + STATUS_COUNT) * Float64Array.BYTES_PER_ELEMENT;
  const [state, ...status] = new Float64Array(output.slice(queryOffset, recoveryOffset));
  return {
    peak: measurePeak(new Float32Array(output.slice(0, queryOffset))),
    state,
    status,
    recoveredRmsDb: measureRmsDb(new Float32Array(output).subarray(-SAMPLE_RATE)),
  };
}

describe.each([
  { name: 'unchecked', wasmPath: SYNTH_WASM_PATH, seed: 1 },
  { name: 'bounds-checked', wasmPath: CHECKED_SYNTH_WASM_PATH, seed: 2 },
])('the $name build with arbitrary parameters', ({ wasmPath, seed }) => {
  let results: ReturnType<typeof runSession>[];
  beforeAll(async () => {
    // Optimizing the instrumented synthesizer takes longer than running it unoptimized.
    const driverPath = await compileHost(directory, { wasmPath, extraFlags: [...SANITIZER_FLAGS, '-O0'] });
    const sessions = fc.sample(sessionArbitrary, { seed, numRuns: SESSION_COUNT });
    results = sessions.map((commands) => runSession(driverPath, commands));
  });

  test('keeps producing sound in most sessions', () => {
    expect(results.filter(({ peak }) => peak > 1e-4).length).toBeGreaterThan(SESSION_COUNT / 2);
  });

  test('keeps its output finite and at or below -1 dBFS', () => {
    expect(Math.max(...results.map(({ peak }) => peak))).toBeLessThanOrEqual(MAX_PEAK);
  });

  test('never traps', () => {
    expect(results.map(({ state }) => state)).not.toContain(HostState.Trapped);
  });

  test('keeps its status finite', () => {
    expect(results.flatMap(({ status }) => status).filter((value) => !Number.isFinite(value))).toEqual([]);
  });

  test('plays a valid scene at its normal level afterwards', () => {
    const expectedRmsDb = measureRmsDb(renderScene(RECOVERY_SCENE, RECOVERY_SECONDS).right.subarray(-SAMPLE_RATE));
    for (const { recoveredRmsDb } of results) expect(recoveredRmsDb).toBeCloseTo(expectedRmsDb, 0);
  });
});
