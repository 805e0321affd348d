import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { isMixEmpty } from '@/models/mix';
import { getWorkingMixName } from '@/utils/mix-labels';
import { describeStop } from '@/utils/playback-labels';
import { useFormatter } from './use-formatter';
import { useIsScreenVisible } from './use-is-screen-visible';
import { useMixStore, usePlaybackStore, useToastStore } from './use-stores';

/** Returns the name of the mix, or the reason why it is not sounding. */
export function usePlayerMessage(): { message: string; detail?: string } {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const mix = useMixStore((state) => state.mix);
  const source = useMixStore((state) => state.source);
  const lastStop = usePlaybackStore((state) => state.lastStop);
  const isRecovering = usePlaybackStore((state) => state.status === 'recovering');
  const isVisible = useIsScreenVisible();
  const stopReport = lastStop && describeStop(lastStop, t, formatter);
  const hasDuplicateToast = useToastStore(({ toast }) => toast !== null && toast.message === stopReport?.message);
  const dismissToast = useToastStore((state) => state.dismissToast);

  // A toast uses the app's theme, which may be light, and would brighten the room when the timer ends.
  useEffect(() => {
    if (isVisible && hasDuplicateToast) dismissToast();
  }, [isVisible, hasDuplicateToast, dismissToast]);

  if (stopReport) return stopReport;
  if (isRecovering) return { message: t('player.recovering') };
  if (isMixEmpty(mix)) return { message: t('playback.emptyMix'), detail: t('playback.emptyMixHint') };
  return { message: getWorkingMixName(mix, source, t) };
}
