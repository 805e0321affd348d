import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { usePresetActions } from '@/hooks/use-preset-actions';
import { usePresetsStore } from '@/hooks/use-stores';
import { Confirmation } from './confirmation';

/** Reports stored presets that could not be read, and lets the user read them again or delete them. */
export function UnreadablePresetsNotice(): ReactNode {
  const { t } = useTranslation();
  const unreadableIds = usePresetsStore((state) => state.unreadableIds);
  const reloadPresets = usePresetsStore((state) => state.reloadPresets);
  const { deletePreset } = usePresetActions();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function handleRetry(): void {
    setIsSheetVisible(false);
    void reloadPresets();
  }

  function handleDelete(): void {
    setIsSheetVisible(false);
    for (const presetId of unreadableIds) void deletePreset(presetId);
  }

  return (
    <>
      {unreadableIds.length > 0 && (
        <Notice
          tone="error"
          message={t('presets.unreadable', { count: unreadableIds.length })}
          action={{ label: t('presets.review'), onPress: () => setIsSheetVisible(true) }}
        />
      )}
      <Sheet isVisible={isSheetVisible} title={t('presets.unreadableTitle')} onClose={() => setIsSheetVisible(false)}>
        <Confirmation
          warning={t('presets.unreadableWarning')}
          confirmLabel={t('presets.deleteUnreadable')}
          cancelLabel={t('common.retry')}
          onConfirm={handleDelete}
          onCancel={handleRetry}
        />
      </Sheet>
    </>
  );
}
