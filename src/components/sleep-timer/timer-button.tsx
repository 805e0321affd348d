import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/chip';
import { useFormatter } from '@/hooks/use-formatter';
import { useTimerSeconds } from '@/hooks/use-timer-seconds';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { TimerSheet } from './timer-sheet';

/** Shows the sleep timer's remaining minutes, and opens its sheet. */
export function TimerButton(): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useWindowLayout();
  const remainingSeconds = useTimerSeconds(60);
  const duration = useFormatter().formatDuration(remainingSeconds);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // A line may break after a unit, but not between a number and its unit.
  const durationLabel = duration.replace(/(\d) /g, '$1\u00a0');
  const hasTimer = remainingSeconds > 0;

  return (
    <>
      <Chip
        label={hasTimer ? durationLabel : t('sleepTimer.button')}
        aria-label={hasTimer ? t('sleepTimer.buttonWithTime', { duration }) : t('sleepTimer.title')}
        icon={hasTimer && isCompact ? undefined : 'timer-sand'}
        isSelected={hasTimer}
        onPress={() => setIsSheetVisible(true)}
      />
      <TimerSheet isVisible={isSheetVisible} hasTimer={hasTimer} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
