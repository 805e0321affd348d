import { useTranslation } from 'react-i18next';
import { createPresetContent } from '@/models/preset';
import { serializePresetFile } from '@/models/preset-file';
import { getPresetFileName } from '@/models/preset-file-name';
import { useRuntime } from '@/providers/runtime-context';
import { describeImportFailure } from '@/services/files/describe-import-failure';
import { pickPresetFile } from '@/services/files/read-preset-file';
import type { PresetEntry } from '@/utils/preset-entries';
import { captureResult } from '@/utils/result';
import { usePresetActions } from './use-preset-actions';
import { useToastStore } from './use-stores';

/** Each action reports a failure in a toast and resolves to whether it succeeded. */
export interface PresetFileActions {
  sharePreset(entry: PresetEntry): Promise<boolean>;
  importPickedFile(): Promise<boolean>;
}

export function usePresetFiles(): PresetFileActions {
  const { t } = useTranslation();
  const { files } = useRuntime().services;
  const { addPreset } = usePresetActions();
  const showToast = useToastStore((state) => state.showToast);

  return {
    async sharePreset({ name, mix, savedPreset }) {
      const content = savedPreset ?? createPresetContent(name, mix);
      const result = await captureResult(() =>
        files.shareJsonFile(getPresetFileName(name), serializePresetFile(content)),
      );
      if (!result.ok) showToast({ message: t('presets.shareFailed'), tone: 'error' });
      return result.ok;
    },

    async importPickedFile() {
      const result = await pickPresetFile(files);
      if (result === null) return false;
      if (result.ok) return addPreset(result.value, 'presetImport.imported');
      showToast({ ...describeImportFailure(result.error, t), tone: 'error' });
      return false;
    },
  };
}
