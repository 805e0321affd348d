import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TimeDisplay } from '@/components/playback/time-display';
import { useCurrentMinute } from '@/hooks/use-current-minute';
import { useFormatter } from '@/hooks/use-formatter';
import { usePlaybackStore } from '@/hooks/use-stores';

export function PlayerClock(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useCurrentMinute();
  const isPlaying = usePlaybackStore((state) => state.isPlaying);

  return (
    <TimeDisplay
      time={formatter.formatClockTime(nowMs)}
      caption={t(isPlaying ? 'player.playing' : 'player.paused')}
      tone="muted"
    />
  );
}
