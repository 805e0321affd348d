import { useTranslation } from 'react-i18next';
import { isMixEmpty } from '@/models/mix';
import { describeMix, getSourceName } from '@/utils/mix-labels';
import { describeStop } from '@/utils/playback-labels';
import { useFormatter } from './use-formatter';
import { useMixStore, usePlaybackStore } from './use-stores';

/** Returns the name of the mix, or the reason why it is not sounding. */
export function usePlayerMessage(): { message: string; detail?: string } {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const mix = useMixStore((state) => state.mix);
  const source = useMixStore((state) => state.source);
  const lastStop = usePlaybackStore((state) => state.lastStop);
  const isRecovering = usePlaybackStore((state) => state.status === 'recovering');

  if (lastStop) return describeStop(lastStop, t, formatter);
  if (isRecovering) return { message: t('player.recovering') };
  if (isMixEmpty(mix)) return { message: t('playback.emptyMix'), detail: t('playback.emptyMixHint') };
  return { message: source ? getSourceName(source, t) : describeMix(mix, t) };
}
