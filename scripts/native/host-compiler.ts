import { cp, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { SYNTH_WASM_PATH } from '../audio/synth-module';
import { HOST_DRIVER_SOURCE_PATH } from './host-commands';
import { C_HOST_DIRECTORY, runProgram, translateToC } from './synth-compiler';

/** Gives x86-64 what every ARM64 phone has: fused multiply-add, rounding instructions and 128-bit vectors. */
const LOCAL_TARGET_FLAGS = process.arch === 'x64' ? ['-mfma', '-mprefer-vector-width=128'] : [];

export interface HostBuildOptions {
  /** The C file that calls the host. The default is the command driver. */
  mainSourcePath?: string;
  wasmPath?: string;
  /** The default targets this machine. */
  targetFlags?: string[];
  extraFlags?: string[];
}

export function createTemporaryDirectory(): Promise<string> {
  return mkdtemp(path.join(tmpdir(), 'lullglass-'));
}

/** Compiles a private copy of the C host under `parentDirectory` with the phones' flags. Returns the binary's path. */
export async function compileHost(parentDirectory: string, options: HostBuildOptions = {}): Promise<string> {
  const directory = await mkdtemp(path.join(parentDirectory, 'host-'));
  await cp(C_HOST_DIRECTORY, directory, { recursive: true });
  await translateToC(options.wasmPath ?? SYNTH_WASM_PATH, path.join(directory, 'generated'));
  const phoneFlags = (await readFile(path.join(directory, 'compile_flags.txt'), 'utf8')).trim().split('\n');
  const sourceNames = (await readdir(directory, { recursive: true })).filter((name) => name.endsWith('.c'));
  const binaryPath = path.join(directory, 'host');
  await runProgram('clang', [
    ...phoneFlags,
    ...(options.targetFlags ?? LOCAL_TARGET_FLAGS),
    ...(options.extraFlags ?? []),
    `-I${directory}`,
    options.mainSourcePath ?? HOST_DRIVER_SOURCE_PATH,
    ...sourceNames.map((name) => path.join(directory, name)),
    ...['-lm', '-pthread', '-o', binaryPath],
  ]);
  return binaryPath;
}

/** Compiles the command driver into a temporary directory that exists while `runDriver` runs. */
export async function withHostDriver<Result>(
  runDriver: (driverPath: string) => Result | Promise<Result>,
): Promise<Result> {
  const directory = await createTemporaryDirectory();
  try {
    return await runDriver(await compileHost(directory));
  } finally {
    await rm(directory, { recursive: true });
  }
}
