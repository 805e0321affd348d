import { Parameter } from '@synth/parameter-layout';
import { TIMER_FADE_SECONDS_RANGE } from '@synth/ranges';
import { STATUS_COUNT, Status } from '@synth/status-layout';
import { DEFAULT_OUTPUT_SETTINGS } from '@/models/output-settings';
import { EventEmitter } from '@/utils/event-emitter';
import { captureResult } from '@/utils/result';
import { type AudioHost, HOST_SAMPLE_RATE } from './audio-host';
import type { Engine, EngineEvents } from './engine';
import { EngineMonitor } from './engine-monitor';
import { encodeEqualizer, encodeMusic, encodeOutput, encodeSpace } from './parameter-encoding';
import { ParameterWriter } from './parameter-writer';
import { getStatusValue } from './status-decoding';

const FADE_IN_SECONDS = 1;

type FrameCounter = Status.RenderedFrameCount | Status.AudibleFrameCount;

/** Implements `Engine` over the native module, or over a stand-in for it. */
export function createHostEngine(host: AudioHost): Engine {
  const events = new EventEmitter<EngineEvents>();
  const writer = new ParameterWriter(host);
  const monitor = new EngineMonitor(host, writer);
  const status = new Float64Array(STATUS_COUNT);
  const frameCounts = {
    [Status.RenderedFrameCount]: readStatusValue(Status.RenderedFrameCount),
    [Status.AudibleFrameCount]: readStatusValue(Status.AudibleFrameCount),
  };
  let timer = { serial: -1, remainingSeconds: 0, fadeSeconds: TIMER_FADE_SECONDS_RANGE.defaultValue };
  let output = DEFAULT_OUTPUT_SETTINGS;

  function readStatusValue(index: Status): number {
    host.readStatus(status);
    return getStatusValue(status, index);
  }

  /** Returns the increase of `counter` since the previous call. A reinitialized synthesizer counts from 0 again. */
  function takeFrameCount(counter: FrameCounter): number {
    const previousCount = frameCounts[counter];
    const count = readStatusValue(counter);
    frameCounts[counter] = count;
    return count >= previousCount ? count - previousCount : count;
  }

  function countOutput(): void {
    events.emitEvent('outputCounted', takeFrameCount(Status.AudibleFrameCount) / HOST_SAMPLE_RATE);
  }

  function getSleepTimerSeconds(): number {
    // The status describes an earlier timer until the audio thread has applied the current one.
    if (readStatusValue(Status.TimerSerial) === timer.serial) {
      timer.remainingSeconds = getStatusValue(status, Status.TimerRemainingSeconds);
    }
    return timer.remainingSeconds;
  }

  function setSleepTimer(remainingSeconds: number, fadeSeconds: number): void {
    timer = { serial: writer.createSerial(), remainingSeconds, fadeSeconds };
    writer.updateParameters((parameters) => {
      parameters[Parameter.TimerSerial] = timer.serial;
      parameters[Parameter.TimerSeconds] = remainingSeconds;
      parameters[Parameter.TimerFadeSeconds] = fadeSeconds;
    });
  }

  async function stopOutput(keepControls: boolean): Promise<void> {
    await host.stopOutput(keepControls);
    monitor.setOutputRunning(false);
    countOutput();
  }

  host.addListener('audioOutputStopped', ({ reason }) => {
    monitor.setOutputRunning(false);
    countOutput();
    if (reason === 'interrupted') events.emitEvent('interrupted');
    else events.emitEvent('stopped', reason);
  });
  host.addListener('audioTick', () => {
    countOutput();
    events.emitEvent('tick', takeFrameCount(Status.RenderedFrameCount) > 0);
  });
  host.addListener('audioInterruptionEnded', (event) => events.emitEvent('interruptionEnded', event.shouldResume));
  host.addListener('audioRemotePlay', () => events.emitEvent('remotePlay'));
  host.addListener('audioRouteChanged', (route) => events.emitEvent('routeChanged', route));
  host.addListener('audioHeadTrackingChanged', (event) => events.emitEvent('headTrackingAvailable', event.isAvailable));

  return {
    async start() {
      writer.updateParameters((parameters) => {
        parameters[Parameter.Playing] = 1;
        parameters[Parameter.TransportFadeSeconds] = FADE_IN_SECONDS;
        parameters[Parameter.StartSerial] = writer.createSerial();
        // A reinitialized synthesizer would otherwise restart the timer from its full duration.
        setSleepTimer(getSleepTimerSeconds(), timer.fadeSeconds);
      });
      await host.startOutput(output.mixWithOthers);
      monitor.setOutputRunning(true);
    },

    stop: ({ keepControls }) => void captureResult(() => stopOutput(keepControls)),

    startFadeOut(fadeSeconds) {
      writer.updateParameters((parameters) => {
        parameters[Parameter.Playing] = 0;
        parameters[Parameter.TransportFadeSeconds] = fadeSeconds;
      });
    },

    setNode: (nodeId, settings) => (settings ? writer.setNode(nodeId, settings) : writer.removeNode(nodeId)),
    setMusic: (music) => writer.updateParameters((parameters) => encodeMusic(parameters, music)),
    setSpace: (space) => writer.updateParameters((parameters) => encodeSpace(parameters, space)),
    setEqualizer: (equalizer) => writer.updateParameters((parameters) => encodeEqualizer(parameters, equalizer)),

    setOutput(nextOutput) {
      if (nextOutput.mode !== output.mode) {
        void captureResult(() => host.setHeadTrackingEnabled(nextOutput.mode === 'headTracked'));
      }
      output = nextOutput;
      writer.updateParameters((parameters) => encodeOutput(parameters, output));
    },

    batchChanges: (applyChanges) => writer.updateParameters(applyChanges),

    recenterHead() {
      writer.updateParameters((parameters) => {
        parameters[Parameter.RecenterSerial] = writer.createSerial();
      });
    },

    setSleepTimer,
    clearSleepTimer: () => setSleepTimer(0, timer.fadeSeconds),
    getSleepTimerSeconds,

    setNowPlaying: (title, subtitle) => void captureResult(() => host.setNowPlaying(title, subtitle)),

    async refreshDeviceState() {
      events.emitEvent('routeChanged', await host.getRoute());
      events.emitEvent('headTrackingAvailable', await host.isHeadTrackingAvailable());
    },

    setMonitoringEnabled: (isEnabled) => monitor.setEnabled(isEnabled),
    onActivity: (listener) => monitor.addListener('activity', listener),
    onSpectrum: (listener) => monitor.addListener('spectrum', listener),

    onMicrophoneSpectrum(listener, onError) {
      const removeErrorListener = monitor.addListener('microphoneFailed', onError);
      const removeListener = monitor.addListener('microphoneSpectrum', listener);
      return () => {
        removeErrorListener();
        removeListener();
      };
    },

    addListener: (name, listener) => events.addListener(name, listener),
  };
}
