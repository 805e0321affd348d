import { useTranslation } from 'react-i18next';
import type { Mix } from '@/models/mix';
import { createPresetContent, MAX_PRESET_COUNT, type PresetContent } from '@/models/preset';
import { useRuntime } from '@/providers/runtime-context';
import type { PresetFailure, PresetResult } from '@/stores/presets-store';

/** Each action reports its outcome in a toast and resolves to whether it succeeded. */
export interface PresetActions {
  saveWorkingMix(name: string): Promise<boolean>;
  /** Stores the working mix in the preset `presetId`. */
  updatePreset(presetId: string): Promise<boolean>;
  addPreset(content: PresetContent, successKey: SuccessKey): Promise<boolean>;
  renamePreset(presetId: string, name: string): Promise<boolean>;
  deletePreset(presetId: string): Promise<boolean>;
}

type SuccessKey = 'presets.saved' | 'presets.updated' | 'presets.renamed' | 'presetImport.imported';

export function usePresetActions(): PresetActions {
  const { t } = useTranslation();
  const { stores } = useRuntime();

  function getWorkingMix(): Mix {
    const { mix } = stores.mix.getState();
    const headTracking = stores.output.getState().mode === 'headTracked';
    // The output mode holds the live value, except that it cannot be head-tracked without suitable headphones.
    if (!headTracking && !stores.playback.getState().isHeadTrackingAvailable) return mix;
    return { ...mix, space: { ...mix.space, headTracking } };
  }

  function reportFailure(failure: PresetFailure): void {
    const message = t(`presets.${failure}`, { maximum: MAX_PRESET_COUNT });
    stores.toast.getState().showToast({ message, detail: t(`presets.${failure}Hint`), tone: 'error' });
  }

  function reportResult(result: PresetResult, successKey: SuccessKey): boolean {
    if (!result.ok) reportFailure(result.error);
    else stores.toast.getState().showToast({ message: t(successKey, { name: result.value.name }), tone: 'success' });
    return result.ok;
  }

  return {
    async saveWorkingMix(name) {
      const result = await stores.presets.getState().addPreset(createPresetContent(name, getWorkingMix()));
      if (result.ok) stores.mix.getState().markSaved({ presetId: result.value.id, name: result.value.name });
      return reportResult(result, 'presets.saved');
    },

    async updatePreset(presetId) {
      const result = await stores.presets.getState().updatePreset(presetId, getWorkingMix());
      if (result.ok) stores.mix.getState().markSaved({ presetId, name: result.value.name });
      return reportResult(result, 'presets.updated');
    },

    async addPreset(content, successKey) {
      return reportResult(await stores.presets.getState().addPreset(content), successKey);
    },

    async renamePreset(presetId, name) {
      const result = await stores.presets.getState().updatePreset(presetId, { name });
      if (result.ok) stores.mix.getState().replaceSource(presetId, { presetId, name });
      return reportResult(result, 'presets.renamed');
    },

    async deletePreset(presetId) {
      const result = await stores.presets.getState().deletePreset(presetId);
      if (result.ok) stores.mix.getState().replaceSource(presetId, null);
      else reportFailure(result.error);
      return result.ok;
    },
  };
}
