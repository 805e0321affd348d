// Bundles the AudioWorklet and copies the compiled synthesizer to the directory that the dev server publishes.
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildSync } from 'esbuild';
import { SYNTH_WASM_PATH } from '../scripts/audio/synth-module';
import { WASM_PATH, WORKLET_PATH } from './audio/worklet-messages';

const PUBLIC_DIRECTORY = 'dev/public';

buildSync({
  entryPoints: ['dev/audio/worklet.ts'],
  outfile: join(PUBLIC_DIRECTORY, WORKLET_PATH),
  bundle: true,
  format: 'esm',
});
copyFileSync(SYNTH_WASM_PATH, join(PUBLIC_DIRECTORY, WASM_PATH));
