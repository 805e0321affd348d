import { createPlaybackStop, type PlaybackStop } from '@/models/playback-stop';
import { isPlaybackIntended } from '@/stores/playback-store';
import { createFormatter } from '@/utils/formatter';
import { describeStop } from '@/utils/playback-labels';
import type { PlaybackContext } from './playback-context';

const HEARTBEAT_INTERVAL_TICKS = 60;

/** Tells the user when and why playback stopped, also when the process ended before they saw the message. */
export function reportStops({ engine, system, stores, i18n }: PlaybackContext): void {
  const store = stores.playback;
  let dismissReport: (() => void) | undefined;
  let tickCount = 0;

  /** A toast's timeout runs only in the foreground, so one shown at night is still there in the morning. */
  function showReport(stop: PlaybackStop): void {
    const formatter = createFormatter(i18n.language, i18n.t, system.uses24HourClock());
    dismissReport = stores.toast.getState().showToast(describeStop(stop, i18n.t, formatter));
  }

  function getUnreportedStop(): PlaybackStop | null {
    const { status, lastStop } = store.getState();
    if (lastStop) return system.isForeground() ? null : lastStop;
    // A killed process cannot record its end, so the record is written in advance.
    return isPlaybackIntended(status) ? createPlaybackStop('appClosed') : null;
  }

  function saveUnreportedStop(): void {
    store.setState({ unreportedStop: getUnreportedStop() });
  }

  store.subscribe((state, previous) => {
    const hasStopChanged = state.lastStop !== previous.lastStop;
    if (!state.lastStop) dismissReport?.();
    else if (hasStopChanged) showReport(state.lastStop);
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
