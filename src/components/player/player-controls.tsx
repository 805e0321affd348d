import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PlayButton } from '@/components/playback/play-button';
import { ExtendTimerChip } from '@/components/sleep-timer/extend-timer-chip';
import { TimerSheet } from '@/components/sleep-timer/timer-sheet';
import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Slider } from '@/components/ui/slider';
import { useFormatter } from '@/hooks/use-formatter';
import { useOutputStore } from '@/hooks/use-stores';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { useRuntime } from '@/providers/runtime-context';

interface PlayerControlsProps {
  hasTimer: boolean;
}

export function PlayerControls({ hasTimer }: PlayerControlsProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { playback } = useRuntime();
  const { isCompact } = useWindowLayout();
  const volume = useOutputStore((state) => state.volume);
  const updateOutput = useOutputStore((state) => state.updateOutput);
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
      <View className="w-full max-w-80 flex-row items-center gap-2 opacity-60">
        <Icon name="volume-low" tone="muted" />
        <View className="flex-1">
          <Slider
            label={t('common.volume')}
            value={volume}
            valueText={formatter.formatPercent(volume)}
            onChange={(nextVolume) => updateOutput({ volume: nextVolume })}
          />
        </View>
        <Icon name="volume-high" tone="muted" />
      </View>
      <PlayButton size={isCompact ? 72 : 96} variant="secondary" />
      <TimerSheet isVisible={isSheetVisible} hasTimer={hasTimer} onClose={() => setIsSheetVisible(false)} />
    </View>
  );
}
