import { getAccess, isPlaybackAllowed, TRIAL_SECONDS } from '@/models/entitlement';
import { getRemainingSeconds } from '@/models/sleep-timer';
import { createFormatter } from '@/utils/formatter';
import type { PlaybackContext } from './playback-context';
import type { Transport } from './transport';

/** The most listening time that a killed process can leave uncounted. */
const SAVE_INTERVAL_SECONDS = 10;
const NIGHT_SECONDS = 10 * 3600;

/** Counts audible output against the trial, ends playback when the trial ends, and blocks it without an entitlement. */
export function startTrialMeter({ engine, system, stores, i18n }: PlaybackContext, transport: Transport): void {
  const { entitlement } = stores;
  let unsavedSeconds = 0;

  function getTrialRemainingSeconds(): number {
    return TRIAL_SECONDS - entitlement.getState().trialUsedSec;
  }

  function requestUnlock(): void {
    entitlement.setState({ isUnlockRequested: true });
  }

  function saveSeconds(): void {
    const wholeSeconds = Math.floor(unsavedSeconds);
    unsavedSeconds -= wholeSeconds;
    entitlement.getState().addTrialSeconds(wholeSeconds);
  }

  function announceTrialEnd(): void {
    const remainingSeconds = getTrialRemainingSeconds();
    const { timer } = stores.playback.getState();
    const plannedSeconds = timer ? getRemainingSeconds(timer, Date.now()) : NIGHT_SECONDS;
    if (entitlement.getState().state !== 'trial' || remainingSeconds >= plannedSeconds) return;
    const { formatClockTime } = createFormatter(i18n.language, i18n.t, system.uses24HourClock());
    stores.toast.getState().showToast({
      message: i18n.t('trial.stopsAt', { time: formatClockTime(Date.now() + remainingSeconds * 1000) }),
      detail: i18n.t('trial.stopsAtDetail'),
      action: { label: i18n.t('trial.unlockAction'), onPress: requestUnlock },
    });
  }

  transport.setGate({ canPlay: () => isPlaybackAllowed(getAccess(entitlement.getState())), onBlocked: requestUnlock });

  engine.addListener('outputCounted', (addedSeconds) => {
    if (entitlement.getState().state !== 'trial') return;
    unsavedSeconds += addedSeconds;
    if (unsavedSeconds >= Math.min(SAVE_INTERVAL_SECONDS, getTrialRemainingSeconds())) saveSeconds();
  });

  stores.playback.subscribe(({ status }, previous) => {
    if (status === previous.status) return;
    saveSeconds();
    if (status === 'starting' && previous.status === 'paused') announceTrialEnd();
  });

  entitlement.subscribe(({ state }, previous) => {
    if (state !== 'expired' || previous.state === 'expired' || !stores.playback.getState().isPlaying) return;
    transport.fadeOutPlayback();
    requestUnlock();
  });
}
