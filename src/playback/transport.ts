import { isMixEmpty } from '@/models/mix';
import { createPlaybackStop, type PlaybackStop, type StopCause } from '@/models/playback-stop';
import type { OutputStopReason } from '@/services/engine/audio-host';
import type { EngineStopReason } from '@/services/engine/engine';
import type { PlaybackStatus } from '@/stores/playback-store';
import { captureResult } from '@/utils/result';
import { isChangeToLoudspeaker } from './audio-routes';
import { OutputHealth } from './output-health';
import type { PlaybackContext } from './playback-context';
import type { SleepTimerController } from './sleep-timer-controller';

const PAUSE_FADE_SECONDS = 0.3;
const FINAL_FADE_SECONDS = 3;

/** Decides whether sound may start: on Play, on remote Play and on every automatic resume. */
export interface PlaybackGate {
  canPlay(): boolean;
  onBlocked(): void;
}

export interface Transport {
  startPlayback(): void;
  pausePlayback(): void;
  togglePlayback(): void;
  /** Fades out over `FINAL_FADE_SECONDS`, then removes the system controls and reports `cause`. */
  fadeOutPlayback(cause: StopCause): void;
  setGate(gate: PlaybackGate): void;
}

/** What happens when a fade-out ends. */
interface FadeOutOptions {
  keepControls: boolean;
  /** Absent when the stop needs no report. */
  cause?: StopCause;
}

/** The state machine that decides every start and stop. docs/playback.md lists its behavior. */
export function createTransport(context: PlaybackContext, sleepTimer: SleepTimerController): Transport {
  const { engine, system, stores, i18n } = context;
  const { showToast } = stores.toast.getState();
  const health = new OutputHealth();
  let gate: PlaybackGate | null = null;
  /** Incremented by each status change, so that an asynchronous start detects that it was superseded. */
  let statusSerial = 0;
  let isInterruptionActive = false;
  /** A stop that arrived during the pending start. It may describe the previous stream or the new one. */
  let concurrentStop: OutputStopReason | null = null;
  let fadeOutOptions: FadeOutOptions = { keepControls: true };

  function hasStatus(...statuses: PlaybackStatus[]): boolean {
    return statuses.includes(stores.playback.getState().status);
  }

  function setStatus(status: PlaybackStatus, lastStop: PlaybackStop | null = null): number {
    const serial = ++statusSerial;
    concurrentStop = null;
    stores.playback.setState({ status, isPlaying: status === 'starting' || status === 'playing', lastStop });
    return serial;
  }

  function stopOutput(lastStop: PlaybackStop | null, { keepControls } = { keepControls: true }): void {
    isInterruptionActive = false;
    engine.stop({ keepControls });
    setStatus('paused', lastStop);
  }

  function stopWithCause(cause: StopCause): void {
    if (cause === 'timerEnded') sleepTimer.cancelSleepTimer();
    stopOutput(createPlaybackStop(cause), { keepControls: cause !== 'timerEnded' });
  }

  function startFadeOut(fadeSeconds: number, options: FadeOutOptions): void {
    fadeOutOptions = options;
    if (hasStatus('playing')) {
      engine.startFadeOut(fadeSeconds);
      setStatus('stopping');
    } else if (!hasStatus('stopping')) finishFadeOut();
  }

  function finishFadeOut(): void {
    const { keepControls, cause } = fadeOutOptions;
    stopOutput(cause ? createPlaybackStop(cause) : null, { keepControls });
  }

  function blockPlayback(): void {
    startFadeOut(FINAL_FADE_SECONDS, { keepControls: false });
    gate?.onBlocked();
  }

  function enterInterruptedStatus(): void {
    setStatus('interrupted', createPlaybackStop('interrupted'));
  }

  async function startOutput(onRefused: () => void): Promise<void> {
    const serial = setStatus('starting');
    const { mixWithOthers } = stores.output.getState();
    const result = await captureResult(() => engine.start());
    if (serial !== statusSerial) return;
    if (!result.ok) return onRefused();
    if (concurrentStop === 'interrupted') return startOutput(onRefused);
    isInterruptionActive = false;
    if (concurrentStop) return handleFailure();
    if (mixWithOthers !== stores.output.getState().mixWithOthers) return resumeOutput();
    health.recordStart();
    setStatus('playing');
  }

  /** Starts output without a request from the user. */
  async function resumeOutput(): Promise<void> {
    if (gate && !gate.canPlay()) return blockPlayback();
    if (sleepTimer.hasTimerExpired()) return stopWithCause('timerEnded');
    const serial = setStatus('starting');
    // A failure can precede the route change that caused it. A change to the loudspeaker supersedes this start.
    const refresh = await captureResult(() => engine.refreshDeviceState());
    if (serial !== statusSerial) return;
    if (refresh.ok && !isInterruptionActive) await startOutput(handleFailure);
    else handleFailure();
  }

  function handleFailure({ isRoutine } = { isRoutine: false }): void {
    health.recordFailure(isRoutine);
    if (isInterruptionActive) enterInterruptedStatus();
    else continueRecovery();
  }

  function continueRecovery(): void {
    const action = health.getRecoveryAction();
    if (action === 'retry') void resumeOutput();
    else if (action === 'abort') stopOutput(createPlaybackStop('audioFailed', health.failedAtMs));
    else if (!hasStatus('recovering')) setStatus('recovering');
  }

  function handleRefusedPlay(): void {
    if (isInterruptionActive) enterInterruptedStatus();
    else stopOutput(null);
    showToast({ message: i18n.t('playback.startRefused'), detail: i18n.t('playback.startRefusedHint'), tone: 'error' });
  }

  function startPlayback(): void {
    if (hasStatus('starting', 'playing')) return;
    if (gate && !gate.canPlay()) {
      blockPlayback();
    } else if (isMixEmpty(stores.mix.getState().mix)) {
      // After a remote Play, the system controls display as playing until they are told otherwise.
      stopOutput(null, { keepControls: false });
      showToast({ message: i18n.t('playback.emptyMix'), detail: i18n.t('playback.emptyMixHint') });
    } else {
      if (sleepTimer.hasTimerExpired()) sleepTimer.cancelSleepTimer();
      health.resetFailures();
      void startOutput(handleRefusedPlay);
    }
  }

  function pausePlayback(): void {
    if (!hasStatus('paused', 'stopping')) startFadeOut(PAUSE_FADE_SECONDS, { keepControls: true });
  }

  function handleUnrequestedStop(reason: EngineStopReason): void {
    if (reason === 'remotePause') stopOutput(null);
    else if (reason === 'remoteStop') stopOutput(null, { keepControls: false });
    else if (reason === 'headphonesRemoved') stopWithCause('deviceDisconnected');
    else if (reason === 'focusLost') stopWithCause('otherApp');
    else if (reason === 'mediaServicesReset') stopWithCause('audioFailed');
    else if (!hasStatus('playing')) concurrentStop ??= reason;
    else if (reason === 'finished') stopWithCause('timerEnded');
    else handleFailure({ isRoutine: reason === 'configurationChanged' });
  }

  engine.addListener('stopped', (reason) => {
    if (hasStatus('stopping')) finishFadeOut();
    else if (!hasStatus('paused')) handleUnrequestedStop(reason);
  });

  engine.addListener('interrupted', () => {
    if (hasStatus('stopping')) finishFadeOut();
    if (hasStatus('paused')) return;
    isInterruptionActive = true;
    if (hasStatus('starting')) concurrentStop = 'interrupted';
    else enterInterruptedStatus();
  });

  engine.addListener('interruptionEnded', (shouldResume) => {
    isInterruptionActive = false;
    if (!hasStatus('interrupted')) return;
    health.resetFailures();
    if (shouldResume) void resumeOutput();
    else stopOutput(stores.playback.getState().lastStop);
  });

  engine.addListener('tick', (hasRendered) => {
    health.recordTick(hasRendered);
    if (hasStatus('recovering')) continueRecovery();
    else if (hasStatus('playing') && health.isStalled()) handleFailure();
    else if (hasStatus('stopping') && health.isStalled()) finishFadeOut();
  });

  engine.addListener('remotePlay', startPlayback);

  stores.playback.subscribe(({ route }, previous) => {
    if (!isChangeToLoudspeaker(previous.route, route) || hasStatus('paused', 'stopping')) return;
    // The host stops output when a device disconnects. A change that it plays through comes from the route picker.
    const isUserChoice = hasStatus('playing') && system.isForeground();
    if (!isUserChoice) stopWithCause('deviceDisconnected');
  });

  stores.output.subscribe(({ mixWithOthers }, previous) => {
    if (mixWithOthers !== previous.mixWithOthers && hasStatus('playing')) void resumeOutput();
  });

  return {
    startPlayback,
    pausePlayback,
    togglePlayback: () => (hasStatus('starting', 'playing') ? pausePlayback() : startPlayback()),
    fadeOutPlayback: (cause) => startFadeOut(FINAL_FADE_SECONDS, { keepControls: false, cause }),
    setGate(nextGate) {
      gate = nextGate;
    },
  };
}
