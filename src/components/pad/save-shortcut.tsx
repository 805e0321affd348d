import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PresetSheet } from '@/components/presets/preset-sheet';
import { usePresetSheetRequest } from '@/hooks/use-preset-sheet-request';
import { useMixStore, usePresetsStore } from '@/hooks/use-stores';
import { isMixEmpty } from '@/models/mix';
import { PadShortcut } from './pad-shortcut';

interface SaveShortcutProps {
  hasIcon: boolean;
}

/** Offers to save the mix while it has unsaved changes. */
export function SaveShortcut({ hasIcon }: SaveShortcutProps): ReactNode {
  const { t } = useTranslation();
  const hasUnsavedChanges = useMixStore((state) => state.isModified && !isMixEmpty(state.mix));
  const loadPresets = usePresetsStore((state) => state.loadPresets);
  const [sheetRequest, openSheet] = usePresetSheetRequest();

  async function handlePress(): Promise<void> {
    await loadPresets();
    openSheet(null);
  }

  return (
    <>
      {hasUnsavedChanges && (
        <PadShortcut
          icon="bookmark-plus-outline"
          hasIcon={hasIcon}
          label={t('common.save')}
          spokenLabel={t('presets.saveTitle')}
          onPress={handlePress}
        />
      )}
      {sheetRequest && <PresetSheet key={sheetRequest.serial} request={sheetRequest} />}
    </>
  );
}
