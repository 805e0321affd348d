import { getAccess, getTrialRemainingSeconds, isPlaybackAllowed } from '@/models/entitlement';
import type { PlaybackContext } from './playback-context';
import type { Transport } from './transport';

/** The most listening time that a killed process can leave uncounted. */
const SAVE_INTERVAL_SECONDS = 10;

/** Counts audible output against the trial, ends playback when the trial ends, and blocks it without an entitlement. */
export function startTrialMeter({ engine, stores }: PlaybackContext, transport: Transport): void {
  const { entitlement } = stores;
  const { addTrialSeconds, requestUnlock } = entitlement.getState();
  let unsavedSeconds = 0;

  function saveSeconds(): void {
    const wholeSeconds = Math.floor(unsavedSeconds);
    unsavedSeconds -= wholeSeconds;
    addTrialSeconds(wholeSeconds);
  }

  transport.setGate({ canPlay: () => isPlaybackAllowed(getAccess(entitlement.getState())), onBlocked: requestUnlock });

  engine.addListener('outputCounted', (addedSeconds) => {
    if (entitlement.getState().state !== 'trial') return;
    unsavedSeconds += addedSeconds;
    const remainingSeconds = getTrialRemainingSeconds(entitlement.getState());
    if (unsavedSeconds >= Math.min(SAVE_INTERVAL_SECONDS, remainingSeconds)) saveSeconds();
  });

  stores.playback.subscribe(({ status }, previous) => {
    if (status !== previous.status) saveSeconds();
  });

  entitlement.subscribe(({ state }, previous) => {
    if (state !== 'expired' || previous.state === 'expired' || !stores.playback.getState().isPlaying) return;
    transport.fadeOutPlayback('trialEnded');
    requestUnlock();
  });
}
