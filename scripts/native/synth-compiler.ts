import { execFile } from 'node:child_process';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

export const C_HOST_DIRECTORY = 'modules/audio-engine/c';

/** Size of the linear memory in 64 KiB pages. It must equal `WASM_RT_PAGE_COUNT` in wasm_rt_memory.h. */
const MEMORY_PAGE_COUNT = 64;

const COMMON_FLAGS = [
  '-O3',
  // Keeps function names for profiles and crash reports; it does not reduce optimization.
  '--debug',
  ...['--runtime', 'stub'],
  ...['--use', 'abort='],
  ...['--initialMemory', `${MEMORY_PAGE_COUNT}`],
  ...['--maximumMemory', `${MEMORY_PAGE_COUNT}`],
];
const UNCHECKED_FLAGS = ['--uncheckedBehavior', 'always', '--noAssert'];

export const runProgram = promisify(execFile);

async function runPackageScript(scriptPath: string, scriptArguments: string[]): Promise<void> {
  await runProgram(process.execPath, [path.join('node_modules', scriptPath), ...scriptArguments]);
}

/** Compiles AssemblyScript. In a `checked` module, an array index out of bounds traps. */
export function compileToWasm(entryPath: string, wasmPath: string, bounds: 'checked' | 'unchecked'): Promise<void> {
  const flags = bounds === 'checked' ? COMMON_FLAGS : [...COMMON_FLAGS, ...UNCHECKED_FLAGS];
  return runPackageScript('assemblyscript/bin/asc.js', [entryPath, ...flags, '--outFile', wasmPath]);
}

/** Writes synth.c and synth.h to `outputDirectory`. */
export async function translateToC(wasmPath: string, outputDirectory: string): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  const sourcePath = path.join(outputDirectory, 'synth.c');
  await runPackageScript('wabt/bin/wasm2c', [wasmPath, '--module-name=synth', `--output=${sourcePath}`]);
}
