import { createPlaybackStop, type PlaybackStop } from '@/models/playback-stop';
import type { Toast } from '@/stores/toast-store';
import { createFormatter } from '@/utils/formatter';
import { describeStop } from '@/utils/playback-labels';
import type { PlaybackContext } from './playback-context';

const HEARTBEAT_INTERVAL_TICKS = 60;

/** Tells the user when and why playback stopped, also when the process ended before they saw the message. */
export function reportStops({ engine, system, stores, i18n }: PlaybackContext): void {
  const store = stores.playback;
  let stopToast: Toast | null = null;
  let tickCount = 0;

  /** A toast's timeout runs only in the foreground, so one shown at night is still there in the morning. */
  function showStop(stop: PlaybackStop | null): void {
    const { toast, showToast, dismissToast } = stores.toast.getState();
    if (stop) {
      stopToast = describeStop(stop, i18n.t, createFormatter(i18n.language, i18n.t, system.uses24HourClock()));
      showToast(stopToast);
    } else if (toast === stopToast) dismissToast();
  }

  function getUnreportedStop(): PlaybackStop | null {
    const { status, lastStop } = store.getState();
    if (lastStop) return system.isForeground() ? null : lastStop;
    // A killed process cannot record its end, so the record is written in advance.
    return status === 'paused' || status === 'stopping' ? null : createPlaybackStop('appClosed');
  }

  function saveUnreportedStop(): void {
    store.setState({ unreportedStop: getUnreportedStop() });
  }

  store.subscribe((state, previous) => {
    const hasStopChanged = state.lastStop !== previous.lastStop;
    if (hasStopChanged) showStop(state.lastStop);
    if (hasStopChanged || state.status !== previous.status) saveUnreportedStop();
  });
  system.onForegroundChange((isForeground) => {
    if (isForeground) saveUnreportedStop();
  });
  engine.addListener('tick', () => {
    tickCount += 1;
    if (tickCount % HEARTBEAT_INTERVAL_TICKS === 0) saveUnreportedStop();
  });
  store.setState({ lastStop: store.getState().unreportedStop });
}
