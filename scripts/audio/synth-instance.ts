// This module uses no Node API, so that it also runs in an AudioWorklet.
import type * as synthSource from '@synth/index';

type SynthSource = typeof synthSource;
type BufferGetterName = Extract<keyof SynthSource, `get${string}Buffer`>;

/** The synthesizer's functions, as source or compiled. WebAssembly returns a boolean as 0 or 1. */
export type SynthExports = Omit<SynthSource, BufferGetterName | 'isFinished'> & { isFinished(): boolean | number };

export interface SynthInstance {
  exports: SynthExports;
  parameters: Float64Array;
  status: Float64Array;
  left: Float64Array;
  right: Float64Array;
  input: Float64Array;
}

export interface CompiledSynthInstance extends SynthInstance {
  memory: WebAssembly.Memory;
}

type CompiledExports = SynthExports & Record<BufferGetterName, () => number> & { memory: WebAssembly.Memory };

function createViews(
  exports: SynthExports,
  createView: (getterName: BufferGetterName, length: number) => Float64Array,
): SynthInstance {
  return {
    exports,
    parameters: createView('getParameterBuffer', exports.getParameterCount()),
    status: createView('getStatusBuffer', exports.getStatusCount()),
    left: createView('getLeftBuffer', exports.getBlockFrameCount()),
    right: createView('getRightBuffer', exports.getBlockFrameCount()),
    input: createView('getInputBuffer', exports.getBlockFrameCount()),
  };
}

function instantiateModule(
  module: WebAssembly.Module,
  initializeExports: (exports: SynthExports) => void,
): CompiledSynthInstance {
  const exports = new WebAssembly.Instance(module).exports as unknown as CompiledExports;
  initializeExports(exports);
  const { memory } = exports;
  return {
    ...createViews(exports, (name, length) => new Float64Array(memory.buffer, exports[name](), length)),
    memory,
  };
}

export function createSynthInstance(
  module: WebAssembly.Module,
  sampleRate: number,
  seed: number,
): CompiledSynthInstance {
  return instantiateModule(module, (exports) => exports.initializeSynth(sampleRate, seed));
}

export function createAnalyzerInstance(module: WebAssembly.Module, sampleRate: number): CompiledSynthInstance {
  return instantiateModule(module, (exports) => exports.initializeAnalyzer(sampleRate));
}

/** Runs the uncompiled synthesizer. Its state is global, so a new instance invalidates the previous one. */
export function createSourceInstance(source: SynthSource, sampleRate: number, seed: number): SynthInstance {
  source.initializeSynth(sampleRate, seed);
  return createViews(source, (name) => new Float64Array(source[name]()));
}
