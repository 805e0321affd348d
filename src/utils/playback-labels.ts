import { differenceInHours } from 'date-fns/differenceInHours';
import type { TFunction } from 'i18next';
import type { PlaybackStop } from '@/models/playback-stop';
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
