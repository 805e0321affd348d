import { differenceInHours } from 'date-fns/differenceInHours';
import { secondsToHours } from 'date-fns/secondsToHours';
import { secondsToMinutes } from 'date-fns/secondsToMinutes';
import type { TFunction } from 'i18next';
import type { PlaybackStop } from '@/models/playback-stop';
import type { SleepTimer } from '@/models/sleep-timer';
import type { Formatter } from './formatter';

/** Returns when playback stopped as `message`, and why as `detail`. */
export function describeStop(
  stop: PlaybackStop,
  t: TFunction,
  formatter: Formatter,
): { message: string; detail: string } {
  const date = new Date(stop.stoppedAt);
  const time = formatter.formatClockTime(date);
  const message =
    differenceInHours(Date.now(), date) < 24
      ? t('playback.stoppedAt', { time })
      : t('playback.stoppedOnDay', { time, day: formatter.formatDay(date) });
  return { message, detail: t(`playback.stopCauses.${stop.cause}`) };
}

/** "44:38", or "7 h 5 min" from one hour up, where a colon would suggest a time of day. */
export function formatCountdown(totalSeconds: number, { formatDuration, formatNumber }: Formatter): string {
  if (secondsToHours(totalSeconds) > 0) return formatDuration(Math.ceil(totalSeconds / 60) * 60);
  const seconds = formatNumber(totalSeconds % 60).padStart(2, formatNumber(0));
  return `${formatNumber(secondsToMinutes(totalSeconds))}:${seconds}`;
}

/** Says what `timer` does next. */
export function describeTimer(timer: SleepTimer, remainingSeconds: number, t: TFunction, formatter: Formatter): string {
  if (timer.heldAtMs !== null) return t('sleepTimer.held');
  const time = formatter.formatClockTime(timer.endsAtMs);
  return t(remainingSeconds <= timer.fadeSeconds ? 'sleepTimer.fading' : 'sleepTimer.endsAt', { time });
}
