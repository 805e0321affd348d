import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { useRuntime } from '@/providers/runtime-context';
import { ExtendTimerChip } from './extend-timer-chip';
import { TimerCountdown } from './timer-countdown';

export function ActiveTimerCard(): ReactNode {
  const { t } = useTranslation();
  const { playback } = useRuntime();

  return (
    <Card>
      <TimerCountdown tone="accent" />
      <View className="flex-row flex-wrap justify-center gap-2">
        <ExtendTimerChip />
        <Chip label={t('sleepTimer.cancel')} icon="timer-off-outline" onPress={playback.cancelSleepTimer} />
      </View>
    </Card>
  );
}
