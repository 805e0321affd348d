import { readFileSync } from 'node:fs';

/** Outputs of `npm run build:synth`, relative to the project root. */
export const SYNTH_WASM_PATH = 'build/synth/synth.wasm';
export const CHECKED_SYNTH_WASM_PATH = 'build/synth/synth-checked.wasm';

const modulesByPath = new Map<string, WebAssembly.Module>();

export function loadSynthModule(path: string = SYNTH_WASM_PATH): WebAssembly.Module {
  const module = modulesByPath.get(path) ?? new WebAssembly.Module(readFileSync(path));
  modulesByPath.set(path, module);
  return module;
}
