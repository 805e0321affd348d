import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScreenHeader } from '@/components/layout/screen-header';
import { AppText } from '@/components/ui/app-text';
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
    <View className="z-10">
      <ScreenHeader
        title={source ? getSourceName(source, t) : unnamedTitle}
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
      {/* The mark appears during a drag, so it takes no room that would move the canvas. */}
      {source && isModified && (
        <View pointerEvents="none" className="absolute start-0 -bottom-4.5 h-4.5 flex-row items-center gap-1.5">
          <View className="rounded-pill bg-accent size-1.5" />
          <AppText variant="caption" tone="accent" maxFontSizeMultiplier={1.1}>
            {t('pad.edited')}
          </AppText>
        </View>
      )}
    </View>
  );
}
