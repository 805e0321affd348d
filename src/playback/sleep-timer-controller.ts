import { TIMER_SECONDS_RANGE } from '@synth/ranges';
import {
  getChoiceEndMs,
  getRemainingSeconds,
  type SleepTimer,
  TIMER_EXTENSION_SECONDS,
  type TimerChoice,
  type TimerKind,
} from '@/models/sleep-timer';
import type { PlaybackContext } from './playback-context';

/** The largest tolerated difference between the displayed countdown and the synthesizer's. */
const MAX_DRIFT_SECONDS = 0.5;
/** The fade that remains when the device's clock jumps past the end of a timer. */
const OVERDUE_FADE_SECONDS = 10;

export interface SleepTimerControls {
  /** Starts a timer from the last choice with `changes` applied, and remembers the result. */
  startSleepTimer(changes?: Partial<TimerChoice>): void;
  /** Remembers the fade length, and applies it to the current timer. */
  setSleepTimerFade(fadeMinutes: number): void;
  /** Adds `TIMER_EXTENSION_SECONDS`. */
  extendSleepTimer(): void;
  cancelSleepTimer(): void;
}

export interface SleepTimerController extends SleepTimerControls {
  hasTimerExpired(): boolean;
}

/** The synthesizer runs the countdown and the fade. This controller keeps it and the display in agreement. */
export function createSleepTimerController({ engine, stores }: PlaybackContext): SleepTimerController {
  const store = stores.playback;

  function measureRemainingSeconds(timer: SleepTimer): number {
    return timer.kind === 'duration' ? engine.getSleepTimerSeconds() : getRemainingSeconds(timer, Date.now());
  }

  function measureEndMs(timer: SleepTimer): number {
    return timer.kind === 'duration' ? Date.now() + engine.getSleepTimerSeconds() * 1000 : timer.endsAtMs;
  }

  function publishTimer(kind: TimerKind, endsAtMs: number, fadeSeconds: number): void {
    const isHeld = kind === 'duration' && !store.getState().isPlaying;
    store.setState({ timer: { kind, endsAtMs, fadeSeconds, heldAtMs: isHeld ? Date.now() : null } });
  }

  function loadTimer(kind: TimerKind, endsAtMs: number, requestedFadeSeconds: number): void {
    const remainingSeconds = (endsAtMs - Date.now()) / 1000;
    // A fade longer than the remaining time would begin with a drop in level.
    const fadeSeconds = Math.min(requestedFadeSeconds, remainingSeconds);
    engine.setSleepTimer(remainingSeconds, fadeSeconds);
    publishTimer(kind, endsAtMs, fadeSeconds);
  }

  function getUnexpiredTimer(): SleepTimer | null {
    const { timer } = store.getState();
    return timer && measureRemainingSeconds(timer) > 0 ? timer : null;
  }

  /** The audio clock is authoritative for a duration, and the device's clock for a clock time. */
  function correctDrift(): void {
    const { timer, isPlaying } = store.getState();
    if (!timer || !isPlaying) return;
    const engineSeconds = engine.getSleepTimerSeconds();
    const displayedSeconds = getRemainingSeconds(timer, Date.now());
    if (Math.abs(engineSeconds - displayedSeconds) <= MAX_DRIFT_SECONDS) return;

    if (timer.kind === 'duration') publishTimer(timer.kind, measureEndMs(timer), timer.fadeSeconds);
    else if (displayedSeconds > 0) engine.setSleepTimer(displayedSeconds, timer.fadeSeconds);
    else if (engineSeconds > OVERDUE_FADE_SECONDS) {
      // Scaling the fade with the remaining time keeps the current level.
      const fadeScale = Math.max(1, timer.fadeSeconds / engineSeconds);
      engine.setSleepTimer(OVERDUE_FADE_SECONDS, OVERDUE_FADE_SECONDS * fadeScale);
    }
  }

  engine.addListener('tick', correctDrift);
  store.subscribe(({ timer, status }, previous) => {
    if (!timer || status === previous.status) return;
    if (timer.kind === 'duration') publishTimer(timer.kind, measureEndMs(timer), timer.fadeSeconds);
    else correctDrift();
  });

  return {
    startSleepTimer(changes) {
      const timerChoice = { ...store.getState().timerChoice, ...changes };
      store.setState({ timerChoice });
      loadTimer(timerChoice.kind, getChoiceEndMs(timerChoice, Date.now()), timerChoice.fadeMinutes * 60);
    },

    setSleepTimerFade(fadeMinutes) {
      store.setState({ timerChoice: { ...store.getState().timerChoice, fadeMinutes } });
      const timer = getUnexpiredTimer();
      if (timer) loadTimer(timer.kind, measureEndMs(timer), fadeMinutes * 60);
    },

    extendSleepTimer() {
      const timer = getUnexpiredTimer();
      if (!timer) return;
      const latestEndMs = Date.now() + TIMER_SECONDS_RANGE.maximum * 1000;
      loadTimer(
        timer.kind,
        Math.min(measureEndMs(timer) + TIMER_EXTENSION_SECONDS * 1000, latestEndMs),
        timer.fadeSeconds,
      );
    },

    cancelSleepTimer() {
      engine.clearSleepTimer();
      store.setState({ timer: null });
    },

    hasTimerExpired: () => store.getState().timer !== null && getUnexpiredTimer() === null,
  };
}
