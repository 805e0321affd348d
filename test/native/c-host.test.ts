import { beforeAll, describe, expect, test } from 'vitest';
import { HostState, hostCommands, runHostCommands } from '../../scripts/native/host-commands';
import { compileHost } from '../../scripts/native/host-compiler';
import { runProgram } from '../../scripts/native/synth-compiler';
import { PROBE_RAMP_STEP, ProbeFault, ProbeParameter, ProbeStatus } from './fixtures/probe-layout';
import {
  ARM64_EMULATOR,
  ARM64_TARGET_FLAGS,
  compileProbeSynth,
  createTestDirectory,
  SANITIZER_FLAGS,
} from './support/builds';

const directory = await createTestDirectory();
const wasmPath = await compileProbeSynth(directory);

const FIRST_SEED = 11;
const SECOND_SEED = 22;
const SMALLEST_NORMAL_NUMBER = 2 ** -1022;
const RENDER_BLOCK = hostCommands.renderInterleaved(128);

function createParameterCommand(parameter: ProbeParameter, value: number) {
  const parameters = new Float64Array(ProbeParameter.Count);
  parameters[parameter] = value;
  return hostCommands.writeParameters(parameters);
}

function createRamp(firstFrameIndex: number, frameCount: number) {
  return Array.from({ length: frameCount }, (_, index) => (firstFrameIndex + index) * PROBE_RAMP_STEP);
}

function createInterleavedRamp(firstFrameIndex: number, frameCount: number) {
  return createRamp(firstFrameIndex, frameCount).flatMap((sample) => [sample, -sample]);
}

describe.each([
  { name: 'with the address and undefined-behavior sanitizers', extraFlags: SANITIZER_FLAGS },
  { name: 'on ARM64', targetFlags: ARM64_TARGET_FLAGS, emulator: ARM64_EMULATOR },
])('$name', ({ extraFlags, targetFlags, emulator }) => {
  let driverPath: string;
  beforeAll(async () => {
    driverPath = await compileHost(directory, { wasmPath, extraFlags, targetFlags });
  });

  function runPreparedHost(commands: string[]) {
    return runHostCommands(driverPath, [hostCommands.prepareOutput(FIRST_SEED), ...commands], emulator);
  }

  function renderSamples(commands: string[]) {
    return [...new Float32Array(runPreparedHost(commands))];
  }

  function getFinalState(commands: string[]) {
    return new Float64Array(runPreparedHost([...commands, hostCommands.getState()])).at(-1);
  }

  function getFinalStatus(commands: string[], createReadCommand = hostCommands.readStatus) {
    const results = runPreparedHost([...commands, createReadCommand(ProbeStatus.Count)]);
    return new Float64Array(results).slice(-ProbeStatus.Count);
  }

  test('outputs every frame once across callbacks of any size', () => {
    const frameCounts = [1, 127, 0, 128, 129, 441, 8192, 3];
    const totalFrameCount = frameCounts.reduce((sum, frameCount) => sum + frameCount);
    expect(renderSamples(frameCounts.map(hostCommands.renderInterleaved))).toEqual(
      createInterleavedRamp(0, totalFrameCount),
    );
  });

  test('outputs planar channels at stride 1', () => {
    const left = createRamp(0, 300);
    expect(renderSamples([hostCommands.renderPlanar(300)])).toEqual([...left, ...left.map((sample) => -sample)]);
  });

  test('outputs silence before it is prepared', () => {
    const samples = new Float32Array(runHostCommands(driverPath, [RENDER_BLOCK], emulator));
    expect(samples).toEqual(new Float32Array(256));
  });

  test('discards the rest of the current block on a restart', () => {
    const commands = [hostCommands.renderInterleaved(1), hostCommands.prepareOutput(SECOND_SEED), RENDER_BLOCK];
    expect(renderSamples(commands).slice(2)).toEqual(createInterleavedRamp(128, 128));
  });

  test('applies the latest of several parameter writes', () => {
    const writes = [1, 2, 3, 4, 5].map((value) => createParameterCommand(ProbeParameter.Value, value));
    expect(getFinalStatus([...writes, RENDER_BLOCK])[ProbeStatus.Value]).toBe(5);
  });

  test('rejects a parameter array of the wrong length', () => {
    const command = hostCommands.writeParameters(new Float64Array(ProbeParameter.Count + 1));
    expect(() => runPreparedHost([command])).toThrow('synth_host_write_parameters failed');
  });

  test('rejects a status array of the wrong length', () => {
    const command = hostCommands.readStatus(ProbeStatus.Count - 1);
    expect(() => runPreparedHost([command])).toThrow('synth_host_read_status failed');
  });

  test('passes the head yaw to the synthesizer', () => {
    expect(getFinalStatus([hostCommands.setHeadYaw(-0.75), RENDER_BLOCK])[ProbeStatus.HeadYaw]).toBe(-0.75);
  });

  test('flushes denormal results to zero', () => {
    const commands = [createParameterCommand(ProbeParameter.Value, SMALLEST_NORMAL_NUMBER), RENDER_BLOCK];
    expect(getFinalStatus(commands)[ProbeStatus.HalvedValue]).toBe(0);
  });

  const finishCommands = [createParameterCommand(ProbeParameter.Finished, 1), RENDER_BLOCK];

  test('reports that the synthesizer has finished', () => {
    expect(getFinalState(finishCommands)).toBe(HostState.Finished);
  });

  test('clears the finished state on a restart', () => {
    expect(getFinalState([...finishCommands, hostCommands.prepareOutput(SECOND_SEED)])).toBe(HostState.Rendering);
  });

  describe.each(['Throw', 'DivideByZero', 'OutputNaN', 'OutputOverload', 'ExhaustMemory'] as const)(
    'after the fault %s',
    (faultName) => {
      const faultCommands = [createParameterCommand(ProbeParameter.Fault, ProbeFault[faultName]), RENDER_BLOCK];
      const clearFault = createParameterCommand(ProbeParameter.Fault, ProbeFault.None);
      const recoveryCommands = [...faultCommands, clearFault, hostCommands.prepareOutput(SECOND_SEED)];

      test('reports a trap', () => {
        expect(getFinalState(faultCommands)).toBe(HostState.Trapped);
      });

      test('stays silent until a restart', () => {
        expect(renderSamples([...faultCommands, clearFault, RENDER_BLOCK])).toEqual(new Array(512).fill(0));
      });

      test('restarts on a reinitialized synthesizer', () => {
        expect(renderSamples([...recoveryCommands, RENDER_BLOCK]).slice(256)).toEqual(createInterleavedRamp(0, 128));
      });

      test('restarts with the new seed', () => {
        expect(getFinalStatus(recoveryCommands)[ProbeStatus.Seed]).toBe(SECOND_SEED);
      });
    },
  );

  test('confines a store beyond the linear memory to that memory', () => {
    const commands = [createParameterCommand(ProbeParameter.Fault, ProbeFault.WriteOutsideMemory), RENDER_BLOCK];
    expect(getFinalState(commands)).toBe(HostState.Rendering);
  });

  const captureCommands = [
    hostCommands.prepareInput(44100),
    ...[100, 1, 200].map((sampleCount) => hostCommands.writeSamples(new Float32Array(sampleCount).fill(1))),
  ];

  test('analyzes captured samples in whole blocks', () => {
    expect(getFinalStatus(captureCommands, hostCommands.readAnalyzerStatus)[ProbeStatus.InputSum]).toBe(256);
  });

  test('reinitializes the analyzer for each capture', () => {
    const status = getFinalStatus(
      [...captureCommands, hostCommands.prepareInput(16000)],
      hostCommands.readAnalyzerStatus,
    );
    expect([status[ProbeStatus.Value], status[ProbeStatus.InputSum]]).toEqual([16000, 0]);
  });
});

async function runFixtureProgram(sourceName: string, extraFlags: string[]) {
  const mainSourcePath = `test/native/fixtures/${sourceName}`;
  const { stdout } = await runProgram(await compileHost(directory, { wasmPath, mainSourcePath, extraFlags }));
  return JSON.parse(stdout);
}

test('passes consistent snapshots between threads without a data race', async () => {
  expect(await runFixtureProgram('concurrent_access.c', ['-fsanitize=thread'])).toBe(0);
});

test('allocates once per instance and never while rendering', async () => {
  expect(await runFixtureProgram('count_allocations.c', ['-fsanitize=address'])).toEqual({ creation: 2, rendering: 0 });
});
