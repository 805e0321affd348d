import { useTranslation } from 'react-i18next';
import { isMixEmpty } from '@/models/mix';
import { useRuntime } from '@/providers/runtime-context';
import type { PresetEntry } from '@/utils/preset-entries';

/** Returns a function that loads a preset and plays it, and offers to restore the mix that it replaced. */
export function usePlayPreset(): (entry: PresetEntry) => void {
  const { t } = useTranslation();
  const { stores, playback } = useRuntime();

  function loadPreset({ id, name, mix }: PresetEntry): void {
    const replacedMix = stores.mix.getState().mix;
    const wasHeadTracked = stores.output.getState().mode === 'headTracked';
    stores.mix.getState().loadMix(mix, { presetId: id, name });
    const undoEntry = stores.mix.getState().undoStack.at(-1);

    // Edits made while the toast is visible lie above the load on the undo stack.
    function undoLoad(): void {
      while (stores.mix.getState().undoStack.some((entry) => entry === undoEntry)) stores.mix.getState().undoChange();
      playback.applyPresetHeadTracking(wasHeadTracked);
    }

    if (!isMixEmpty(replacedMix)) {
      const action = { label: t('common.undo'), onPress: undoLoad };
      stores.toast.getState().showToast({ message: t('presets.loaded', { name }), tone: 'success', action });
    }
  }

  return (entry) => {
    const { source, isModified } = stores.mix.getState();
    if (source?.presetId !== entry.id || isModified) loadPreset(entry);
    // A starter states no preference, so it keeps the user's head tracking.
    if (entry.savedPreset) playback.applyPresetHeadTracking(entry.mix.space.headTracking);
    void playback.startPlayback();
  };
}
