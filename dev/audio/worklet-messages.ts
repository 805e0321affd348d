/** Paths under dev/public/, written by dev/build-worklet.ts. */
export const WORKLET_PATH = 'generated/worklet.js';
export const WASM_PATH = 'generated/synth.wasm';

export const SYNTH_PROCESSOR_NAME = 'synth';
export const ANALYZER_PROCESSOR_NAME = 'analyzer';

export interface ProcessorOptions {
  module: WebAssembly.Module;
}

export type SynthCommand =
  | { type: 'open'; streamId: number }
  | { type: 'close' }
  | { type: 'discard' }
  | { type: 'parameters'; parameters: Float64Array }
  | { type: 'headYaw'; radians: number };

export type SynthReport =
  | { type: 'status'; status: Float64Array }
  | { type: 'stopped'; streamId: number; reason: 'finished' | 'synthesizerTrapped' };
