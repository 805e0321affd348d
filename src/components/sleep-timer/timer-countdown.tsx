import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TimeDisplay } from '@/components/playback/time-display';
import type { TextTone } from '@/components/ui/app-text';
import { useFormatter } from '@/hooks/use-formatter';
import { usePlaybackStore } from '@/hooks/use-stores';
import { useTimerSeconds } from '@/hooks/use-timer-seconds';
import { describeTimer, formatCountdown } from '@/utils/playback-labels';

interface TimerCountdownProps {
  tone: TextTone;
}

export function TimerCountdown({ tone }: TimerCountdownProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const timer = usePlaybackStore((state) => state.timer);
  const remainingSeconds = useTimerSeconds(1);

  if (!timer) return null;
  return (
    <TimeDisplay
      time={formatCountdown(remainingSeconds, formatter)}
      spokenTime={t('sleepTimer.timeLeft', { duration: formatter.formatDuration(remainingSeconds) })}
      caption={describeTimer(timer, remainingSeconds, t, formatter)}
      tone={tone}
      hasTabularDigits
    />
  );
}
