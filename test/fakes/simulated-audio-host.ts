import { createStore } from 'zustand/vanilla';
import type { AudioHost, AudioHostEvents, AudioRoute, OutputStopReason } from '@/services/engine/audio-host';
import { EventEmitter } from '@/utils/event-emitter';
import { BUILT_IN_SPEAKER, TRACKING_EARBUDS } from './audio-routes';

type HostEventArguments = { [Name in keyof AudioHostEvents]: Parameters<AudioHostEvents[Name]> };

/** The reasons that only a running stream can have. */
const STREAM_FAILURES: OutputStopReason[] = ['configurationChanged', 'streamFailed', 'synthesizerTrapped'];

const INITIAL_DEVICE_STATE = {
  route: BUILT_IN_SPEAKER,
  isRunning: false,
  /** While true, a phone holds its foreground service and wake lock, and emits ticks. */
  isIntended: false,
  hasControls: false,
  isInCall: false,
  mixWithOthers: false,
  isHeadTrackingEnabled: false,
  nowPlaying: { title: '', subtitle: '' },
};

/** The native module's session behavior on a simulated phone. A subclass runs the synthesizer. */
export abstract class SimulatedAudioHost implements AudioHost {
  readonly device = createStore(() => INITIAL_DEVICE_STATE);
  private readonly events = new EventEmitter<HostEventArguments>();
  private lastCommand: Promise<unknown> = Promise.resolve();

  abstract writeParameters(parameters: Float64Array): void;
  abstract readStatus(status: Float64Array): void;
  abstract startMicrophone(): Promise<void>;
  abstract stopMicrophone(): Promise<void>;
  abstract readMicrophoneStatus(status: Float64Array): void;
  /** `radians` is positive leftward. */
  abstract setHeadYaw(radians: number): void;
  protected abstract openStream(): void;
  protected abstract closeStream(): void;
  /** Makes the next `openStream` use a new synthesizer instance. */
  protected abstract discardSynthesizer(): void;

  startOutput(mixWithOthers: boolean): Promise<void> {
    return this.enqueueCommand(() => {
      this.closeStream();
      this.device.setState({ isRunning: false });
      if (this.device.getState().isInCall) throw new Error('The audio session cannot be activated during a call.');
      this.openStream();
      this.device.setState({ isRunning: true, isIntended: true, hasControls: true, mixWithOthers });
    });
  }

  stopOutput(keepControls: boolean): Promise<void> {
    return this.enqueueCommand(() => {
      this.closeStream();
      const hasControls = keepControls && this.device.getState().hasControls;
      this.device.setState({ isRunning: false, isIntended: false, hasControls });
    });
  }

  async setNowPlaying(title: string, subtitle: string): Promise<void> {
    this.device.setState({ nowPlaying: { title, subtitle } });
  }

  getRoute(): Promise<AudioRoute> {
    return this.enqueueCommand(() => this.device.getState().route);
  }

  isHeadTrackingAvailable(): Promise<boolean> {
    return this.enqueueCommand(() => this.device.getState().route === TRACKING_EARBUDS);
  }

  async setHeadTrackingEnabled(isHeadTrackingEnabled: boolean): Promise<void> {
    this.device.setState({ isHeadTrackingEnabled });
  }

  addListener<Name extends keyof AudioHostEvents>(name: Name, listener: AudioHostEvents[Name]): { remove(): void } {
    return { remove: this.events.addListener(name, listener as (...args: HostEventArguments[Name]) => void) };
  }

  /** Stops output as the system or the synthesizer would. Does nothing while paused. */
  stopWithReason(reason: OutputStopReason): void {
    const { isRunning, isIntended } = this.device.getState();
    const isStreamFailure = STREAM_FAILURES.includes(reason);
    if (!isIntended || (!isRunning && (isStreamFailure || reason === 'finished'))) return;
    this.closeStream();
    if (reason === 'synthesizerTrapped') this.discardSynthesizer();
    this.device.setState({
      isRunning: false,
      isIntended: isStreamFailure || reason === 'interrupted',
      hasControls: reason !== 'remoteStop',
    });
    this.events.emitEvent('audioOutputStopped', { reason });
  }

  /** Changes the route without stopping output, as connecting a device or using the route picker does. */
  changeRoute(route: AudioRoute): void {
    this.device.setState({ route });
    this.events.emitEvent('audioRouteChanged', route);
    this.events.emitEvent('audioHeadTrackingChanged', { isAvailable: route === TRACKING_EARBUDS });
  }

  disconnectDevice(): void {
    if (this.device.getState().route === BUILT_IN_SPEAKER) return;
    this.stopWithReason('headphonesRemoved');
    this.changeRoute(BUILT_IN_SPEAKER);
  }

  beginInterruption(): void {
    this.device.setState({ isInCall: true });
    this.stopWithReason('interrupted');
  }

  endInterruption(shouldResume: boolean): void {
    if (!this.device.getState().isInCall) return;
    this.device.setState({ isInCall: false });
    this.events.emitEvent('audioInterruptionEnded', { shouldResume });
  }

  pressRemotePlay(): void {
    if (this.device.getState().hasControls) this.events.emitEvent('audioRemotePlay');
  }

  emitTick(): void {
    if (this.device.getState().isIntended) this.events.emitEvent('audioTick');
  }

  /** Runs commands asynchronously and in order, like the native main thread. */
  protected enqueueCommand<Value>(command: () => Value | Promise<Value>): Promise<Value> {
    const result = this.lastCommand.then(command, command);
    this.lastCommand = result;
    return result;
  }
}
