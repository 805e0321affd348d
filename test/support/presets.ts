import { createPresetContent } from '@/models/preset';
import streamFile from '../fixtures/presets/stream.noisepreset.json';

/** Saves the mix of the Stream fixture as `name`, and returns the store's result. */
export function addPreset(runtime, name) {
  return runtime.stores.presets.getState().addPreset(createPresetContent(name, streamFile));
}

/** Saves "Mix 1" to "Mix `presetCount`". */
export function addNumberedPresets(runtime, presetCount) {
  return Promise.all(Array.from({ length: presetCount }, (_, index) => addPreset(runtime, `Mix ${index + 1}`)));
}

export function getPresets(runtime) {
  return runtime.stores.presets.getState().presets;
}

export function getPresetNames(runtime) {
  return getPresets(runtime).map((preset) => preset.name);
}
