import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScreenHeader } from '@/components/layout/screen-header';
import { IconButton } from '@/components/ui/icon-button';
import { TrialMeter } from '@/components/unlock/trial-meter';
import { useMixStore } from '@/hooks/use-stores';
import { isMixEmpty } from '@/models/mix';
import { getSourceName } from '@/utils/mix-labels';

interface PadHeaderProps {
  isListVisible: boolean;
  onToggleList(): void;
}

export function PadHeader({ isListVisible, onToggleList }: PadHeaderProps): ReactNode {
  const { t } = useTranslation();
  const source = useMixStore((state) => state.source);
  const isEmpty = useMixStore((state) => isMixEmpty(state.mix));
  const isModified = useMixStore((state) => state.isModified);
  const canUndo = useMixStore((state) => state.undoStack.length > 0);
  const undoChange = useMixStore((state) => state.undoChange);
  const unnamedTitle = t(isEmpty ? 'pad.appName' : 'pad.untitled');

  return (
    <ScreenHeader
      title={source ? getSourceName(source, t) : unnamedTitle}
      titleAccessory={
        source &&
        isModified && (
          <View accessible role="img" aria-label={t('pad.edited')} className="rounded-pill bg-accent mt-1 size-2" />
        )
      }
      subtitle={<TrialMeter />}
      actions={
        <>
          {canUndo && <IconButton icon="undo" label={t('common.undo')} onPress={undoChange} />}
          <IconButton
            icon={isListVisible ? 'chart-bubble' : 'format-list-bulleted'}
            label={t(isListVisible ? 'pad.showPad' : 'pad.showList')}
            onPress={onToggleList}
          />
        </>
      }
    />
  );
}
