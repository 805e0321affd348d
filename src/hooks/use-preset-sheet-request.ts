import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isMixEmpty } from '@/models/mix';
import type { Preset } from '@/models/preset';
import { createUniqueName, truncateName } from '@/models/preset-name';
import { useRuntime } from '@/providers/runtime-context';
import { getWorkingMixName } from '@/utils/mix-labels';
import type { PresetEntry } from '@/utils/preset-entries';

/** What the preset sheet shows. It is a snapshot, so the content does not change while the sheet closes. */
export interface PresetSheetRequest {
  /** Increases with each request. */
  serial: number;
  /** The preset whose options are shown, or `null` to save the working mix. */
  entry: PresetEntry | null;
  initialName: string;
  takenNames: string[];
  /** The saved preset that the sheet offers to update with the working mix. */
  updatablePreset: Preset | undefined;
}

/** Returns the latest request, and a function that opens the sheet for `entry` or, given `null`, the working mix. */
export function usePresetSheetRequest(): [PresetSheetRequest | null, (entry: PresetEntry | null) => void] {
  const { t } = useTranslation();
  const { stores } = useRuntime();
  const [request, setRequest] = useState<PresetSheetRequest | null>(null);

  function openSheet(entry: PresetEntry | null): void {
    const { mix, source, isModified } = stores.mix.getState();
    if (entry === null && isMixEmpty(mix)) {
      stores.toast.getState().showToast({
        message: t('presets.nothingToSave'),
        detail: t('presets.nothingToSaveHint'),
        action: { label: t('presets.openPad'), onPress: () => router.navigate('/') },
      });
      return;
    }
    // A toast's Undo would replace the working mix behind the sheet.
    stores.toast.getState().dismissToast();

    const { presets } = stores.presets.getState();
    const takenNames = presets.filter(({ id }) => id !== entry?.id).map(({ name }) => name);
    const workingMixName = getWorkingMixName(mix, source, t);
    const initialName = createUniqueName(truncateName(entry?.name ?? workingMixName), takenNames);
    const canUpdate = isModified && (entry === null || entry.id === source?.presetId);
    const updatablePreset = canUpdate ? presets.find(({ id }) => id === source?.presetId) : undefined;
    setRequest((previous) => ({
      serial: (previous?.serial ?? 0) + 1,
      entry,
      initialName,
      takenNames,
      updatablePreset,
    }));
  }

  return [request, openSheet];
}
