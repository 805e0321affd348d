import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/chip';
import { useFormatter } from '@/hooks/use-formatter';
import { TIMER_EXTENSION_SECONDS } from '@/models/sleep-timer';
import { useRuntime } from '@/providers/runtime-context';

export function ExtendTimerChip(): ReactNode {
  const { t } = useTranslation();
  const { playback } = useRuntime();
  const duration = useFormatter().formatDuration(TIMER_EXTENSION_SECONDS);

  return (
    <Chip
      label={t('units.positive', { value: duration })}
      aria-label={t('sleepTimer.extend', { duration })}
      onPress={playback.extendSleepTimer}
    />
  );
}
