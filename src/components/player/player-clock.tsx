import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TimeDisplay } from '@/components/playback/time-display';
import { useAccessSummary } from '@/hooks/use-access-summary';
import { useCurrentMinute } from '@/hooks/use-current-minute';
import { useFormatter } from '@/hooks/use-formatter';
import { usePlaybackStore } from '@/hooks/use-stores';
import { NIGHT_SECONDS } from '@/models/entitlement';

export function PlayerClock(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useCurrentMinute();
  const isPlaying = usePlaybackStore((state) => state.isPlaying);
  const { access, remainingSeconds } = useAccessSummary();

  function getCaption(): string {
    if (!isPlaying) return t('player.paused');
    if (access !== 'trial' || remainingSeconds >= NIGHT_SECONDS) return t('player.playing');
    return t('trial.stopsAt', { time: formatter.formatClockTime(nowMs + remainingSeconds * 1000) });
  }

  return <TimeDisplay time={formatter.formatClockTime(nowMs)} caption={getCaption()} tone="muted" />;
}
