/** Compiles synth/ to WebAssembly and C. Concurrent runs are safe, and a run with unchanged inputs does nothing. */
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { CHECKED_SYNTH_WASM_PATH, SYNTH_WASM_PATH } from './audio/synth-module';
import { C_HOST_DIRECTORY, compileToWasm, translateToC } from './native/synth-compiler';
import { runMain } from './run-main';

const ENTRY_PATH = 'synth/index.ts';
const BUILD_DIRECTORY = path.dirname(SYNTH_WASM_PATH);
const INPUT_HASH_PATH = path.join(BUILD_DIRECTORY, 'inputs.sha256');
/** The hash comes last, so that an interrupted run leaves the build out of date. */
const OUTPUT_PATHS = [
  SYNTH_WASM_PATH,
  CHECKED_SYNTH_WASM_PATH,
  path.join(C_HOST_DIRECTORY, 'generated/synth.c'),
  path.join(C_HOST_DIRECTORY, 'generated/synth.h'),
  INPUT_HASH_PATH,
];

function hashInputs(): string {
  const sourcePaths = readdirSync('synth', { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.ts') && !fileName.endsWith('.test.ts'))
    .map((fileName) => path.join('synth', fileName))
    .sort();
  const hash = createHash('sha256');
  for (const inputPath of [...sourcePaths, 'scripts/native/synth-compiler.ts', 'package-lock.json']) {
    hash.update(inputPath).update(readFileSync(inputPath));
  }
  return hash.digest('hex');
}

async function buildSynth(): Promise<void> {
  const inputHash = hashInputs();
  if (OUTPUT_PATHS.every(existsSync) && readFileSync(INPUT_HASH_PATH, 'utf8') === inputHash) return;

  for (const outputPath of OUTPUT_PATHS) mkdirSync(path.dirname(outputPath), { recursive: true });
  // The staging directory shares a file system with the outputs, which makes each rename atomic.
  const stagingDirectory = mkdtempSync(path.join(BUILD_DIRECTORY, 'staging-'));
  const getStagedPath = (outputPath: string): string => path.join(stagingDirectory, path.basename(outputPath));
  try {
    await Promise.all([
      compileToWasm(ENTRY_PATH, getStagedPath(SYNTH_WASM_PATH), 'unchecked'),
      compileToWasm(ENTRY_PATH, getStagedPath(CHECKED_SYNTH_WASM_PATH), 'checked'),
    ]);
    await translateToC(getStagedPath(SYNTH_WASM_PATH), stagingDirectory);
    writeFileSync(getStagedPath(INPUT_HASH_PATH), inputHash);
    for (const outputPath of OUTPUT_PATHS) renameSync(getStagedPath(outputPath), outputPath);
  } finally {
    rmSync(stagingDirectory, { recursive: true, force: true });
  }
}

runMain(buildSynth);
