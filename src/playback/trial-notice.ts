import { getTrialRemainingSeconds, NIGHT_SECONDS } from '@/models/entitlement';
import { getRemainingSeconds } from '@/models/sleep-timer';
import { isPlaybackIntended, type PlaybackState } from '@/stores/playback-store';
import { createFormatter } from '@/utils/formatter';
import type { PlaybackContext } from './playback-context';

/** Says when the sound will stop, whenever Play or a change of the sleep timer makes playback outlast the trial. */
export function announceTrialEnd({ system, stores, i18n }: PlaybackContext): void {
  let dismissNotice: (() => void) | undefined;

  function outlastsTrial({ status, timer }: PlaybackState): boolean {
    const entitlement = stores.entitlement.getState();
    if (entitlement.state !== 'trial' || !isPlaybackIntended(status)) return false;
    const plannedSeconds = timer ? getRemainingSeconds(timer, Date.now()) : NIGHT_SECONDS;
    return plannedSeconds > getTrialRemainingSeconds(entitlement);
  }

  function showNotice(): void {
    const entitlement = stores.entitlement.getState();
    const { formatClockTime } = createFormatter(i18n.language, i18n.t, system.uses24HourClock());
    const time = formatClockTime(Date.now() + getTrialRemainingSeconds(entitlement) * 1000);
    dismissNotice = stores.toast.getState().showToast({
      message: i18n.t('trial.stopsAt', { time }),
      detail: i18n.t('trial.stopsAtDetail'),
      action: { label: i18n.t('trial.unlockAction'), onPress: entitlement.requestUnlock },
    });
  }

  stores.playback.subscribe((state, previous) => {
    if (!outlastsTrial(state)) dismissNotice?.();
    else if (!outlastsTrial(previous)) showNotice();
  });
}
