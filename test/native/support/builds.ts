import { rm } from 'node:fs/promises';
import path from 'node:path';
import { afterAll } from 'vitest';
import { createTemporaryDirectory } from '../../../scripts/native/host-compiler';
import { compileToWasm } from '../../../scripts/native/synth-compiler';

export const SANITIZER_FLAGS = ['-fsanitize=address,undefined', '-fno-sanitize-recover=all'];
export const ARM64_TARGET_FLAGS = ['--target=aarch64-linux-gnu', '-static'];
export const ARM64_EMULATOR = 'qemu-aarch64';

/** Creates a directory that is removed after the calling file's tests. */
export async function createTestDirectory() {
  const directory = await createTemporaryDirectory();
  afterAll(() => rm(directory, { recursive: true }));
  return directory;
}

export async function compileProbeSynth(directory: string) {
  const wasmPath = path.join(directory, 'probe-synth.wasm');
  await compileToWasm('test/native/fixtures/probe-synth.ts', wasmPath, 'unchecked');
  return wasmPath;
}
