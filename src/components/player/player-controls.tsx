import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { VolumeControl } from '@/components/pad/volume-control';
import { PlayButton } from '@/components/playback/play-button';
import { ExtendTimerChip } from '@/components/sleep-timer/extend-timer-chip';
import { TimerSheet } from '@/components/sleep-timer/timer-sheet';
import { Chip } from '@/components/ui/chip';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { useRuntime } from '@/providers/runtime-context';

interface PlayerControlsProps {
  hasTimer: boolean;
}

export function PlayerControls({ hasTimer }: PlayerControlsProps): ReactNode {
  const { t } = useTranslation();
  const { playback } = useRuntime();
  const { isCompact } = useWindowLayout();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <View className="items-center gap-3">
      {hasTimer && (
        <View className="flex-row flex-wrap justify-center gap-2">
          <ExtendTimerChip />
          <Chip label={t('player.changeTimer')} onPress={() => setIsSheetVisible(true)} />
          <Chip label={t('player.allNight')} onPress={playback.cancelSleepTimer} />
        </View>
      )}
      {!hasTimer && <Chip label={t('player.setTimer')} icon="timer-sand" onPress={() => setIsSheetVisible(true)} />}
      <View className="w-full max-w-72 flex-row opacity-60">
        <VolumeControl />
      </View>
      <PlayButton size={isCompact ? 72 : 96} isDim />
      <TimerSheet isVisible={isSheetVisible} hasTimer={hasTimer} onClose={() => setIsSheetVisible(false)} />
    </View>
  );
}
