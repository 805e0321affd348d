import { execFileSync } from 'node:child_process';
import { PARAMETER_COUNT } from '@synth/parameter-layout';
import { STATUS_COUNT } from '@synth/status-layout';
import { encodeScene, type Scene } from '../audio/scene';

export const HOST_DRIVER_SOURCE_PATH = 'scripts/native/host_driver.c';

/** The commands of host_driver.c. Samples are 32-bit floats; every other result is a 64-bit float. */
export const hostCommands = {
  prepareOutput: (seed: number): string => `prepare_output ${seed}`,
  writeParameters: (values: Float64Array): string => `write_parameters ${values.length} ${values.join(' ')}`,
  setHeadYaw: (radians: number): string => `set_head_yaw ${radians}`,
  /** Outputs the left channel, then the right channel. */
  renderPlanar: (frameCount: number): string => `render_planar ${frameCount}`,
  renderInterleaved: (frameCount: number): string => `render_interleaved ${frameCount}`,
  /** Renders `callCount` times and outputs only the thread's CPU time for that, in ms. */
  timeRendering: (frameCount: number, callCount: number): string => `time_rendering ${frameCount} ${callCount}`,
  /** Outputs the thread's total CPU time in ms. */
  getCpuTime: (): string => 'get_cpu_time',
  /** Outputs a `HostState`. */
  getState: (): string => 'get_state',
  readStatus: (valueCount: number = STATUS_COUNT): string => `read_status ${valueCount}`,
  prepareInput: (sampleRate: number): string => `prepare_input ${sampleRate}`,
  writeSamples: (samples: Float32Array): string => `write_samples ${samples.length} ${samples.join(' ')}`,
  readAnalyzerStatus: (valueCount: number = STATUS_COUNT): string => `read_analyzer_status ${valueCount}`,
};

/** The `SYNTH_HOST_STATE_*` values of synth_host.h. */
export enum HostState {
  Rendering,
  Finished,
  Trapped,
}

export function createSceneParameters(scene: Scene): Float64Array {
  const parameters = new Float64Array(PARAMETER_COUNT);
  encodeScene(parameters, scene);
  return parameters;
}

export function createStartCommands(scene: Scene, seed: number): string[] {
  return [hostCommands.prepareOutput(seed), hostCommands.writeParameters(createSceneParameters(scene))];
}

/** Runs `commands` in a new driver process, under `emulator` if given, and returns their concatenated results. */
export function runHostCommands(driverPath: string, commands: string[], emulator?: string): ArrayBuffer {
  const options = { input: commands.join('\n'), maxBuffer: Infinity, stdio: 'pipe' } as const;
  const output = emulator ? execFileSync(emulator, [driverPath], options) : execFileSync(driverPath, options);
  return new Uint8Array(output).buffer;
}
