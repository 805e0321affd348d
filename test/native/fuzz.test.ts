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

function checkSessions(seed: number, checkSession: (commands: string[]) => void) {
  fc.assert(fc.property(sessionArbitrary, checkSession), { seed, numRuns: 25, endOnFailure: true });
}

describe.each([
  { name: 'unchecked', wasmPath: SYNTH_WASM_PATH },
  { name: 'bounds-checked', wasmPath: CHECKED_SYNTH_WASM_PATH },
])('the $name build with arbitrary parameters', ({ wasmPath }) => {
  let driverPath: string;
  beforeAll(async () => {
    driverPath = await compileHost(directory, { wasmPath, extraFlags: [...SANITIZER_FLAGS, '-O1', '-fno-inline'] });
  });

  test('keeps its output at or below -1 dBFS', () => {
    checkSessions(1, (commands) => {
      expect(measurePeak(new Float32Array(runHostCommands(driverPath, commands)))).toBeLessThanOrEqual(MAX_PEAK);
    });
  });

  test('never traps', () => {
    checkSessions(2, (commands) => {
      const results = new Float64Array(runHostCommands(driverPath, [...commands, hostCommands.getState()]));
      expect(results.at(-1)).not.toBe(HostState.Trapped);
    });
  });

  test('keeps its status finite', () => {
    checkSessions(3, (commands) => {
      const results = new Float64Array(runHostCommands(driverPath, [...commands, hostCommands.readStatus()]));
      expect(results.slice(-STATUS_COUNT).findIndex((value) => !Number.isFinite(value))).toBe(-1);
    });
  });

  test('plays a valid scene at its normal level afterwards', () => {
    const expectedRmsDb = measureRmsDb(renderScene(RECOVERY_SCENE, RECOVERY_SECONDS).right.subarray(-SAMPLE_RATE));
    const parameters = createSceneParameters(RECOVERY_SCENE);
    parameters[Parameter.StartSerial] = RECOVERY_SERIAL;
    parameters[Parameter.TimerSerial] = RECOVERY_SERIAL;
    const recoveryCommands = [
      hostCommands.writeParameters(parameters),
      hostCommands.timeRendering(SAMPLE_RATE, RECOVERY_SECONDS - 1),
      hostCommands.renderPlanar(SAMPLE_RATE),
    ];
    checkSessions(4, (commands) => {
      const samples = new Float32Array(runHostCommands(driverPath, [...commands, ...recoveryCommands]));
      expect(measureRmsDb(samples.subarray(-SAMPLE_RATE))).toBeCloseTo(expectedRmsDb, 0);
    });
  });
});
