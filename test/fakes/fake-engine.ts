import { SPECTRUM_BAND_COUNT } from '@synth/constants';
import type { EqualizerSettings } from '@/models/equalizer-settings';
import { EMPTY_MIX } from '@/models/mix';
import type { MusicSettings } from '@/models/music-settings';
import { DEFAULT_OUTPUT_SETTINGS, type OutputSettings } from '@/models/output-settings';
import type { NodeSettings } from '@/models/sound-node';
import type { SpaceSettings } from '@/models/space-settings';
import type { AudioRoute } from '@/services/engine/audio-host';
import type { Engine, EngineEvents, EngineStopReason, SpectrumListener } from '@/services/engine/engine';
import type { EngineActivity } from '@/services/engine/engine-activity';
import type { MonitorEvents } from '@/services/engine/engine-monitor';
import { EventEmitter } from '@/utils/event-emitter';
import { BUILT_IN_SPEAKER } from './audio-routes';

const FIXED_SPECTRUM = Array.from({ length: SPECTRUM_BAND_COUNT }, (_, bandIndex) => -20 - bandIndex / 2);
const FIXED_MICROPHONE_SPECTRUM: number[] = new Array(SPECTRUM_BAND_COUNT).fill(-55);

/** An `Engine` without sound. Time passes only in `advanceSeconds`. */
export class FakeEngine extends EventEmitter<EngineEvents> implements Engine {
  /** Emits to the listeners of `onActivity`, `onSpectrum` and `onMicrophoneSpectrum`. */
  readonly monitor = new EventEmitter<MonitorEvents>();
  readonly nodes = new Map<string, NodeSettings>();
  music = EMPTY_MIX.music;
  space = EMPTY_MIX.space;
  equalizer = EMPTY_MIX.eq;
  output = DEFAULT_OUTPUT_SETTINGS;
  nowPlaying = { title: '', subtitle: '' };
  isRunning = false;
  hasControls = false;
  recenterCount = 0;
  /** The remaining time of the current fade-out. */
  fadeOutSeconds: number | null = null;
  /** When set, `onMicrophoneSpectrum` reports it instead of a spectrum. */
  microphoneError: Error | null = null;
  private timerSeconds: number | null = null;
  private route = BUILT_IN_SPEAKER;
  private isHeadTrackingAvailable = false;

  async start(): Promise<void> {
    this.isRunning = true;
    this.hasControls = true;
    this.fadeOutSeconds = null;
  }

  stop({ keepControls }: { keepControls: boolean }): void {
    this.isRunning = false;
    this.hasControls &&= keepControls;
  }

  startFadeOut(fadeSeconds: number): void {
    this.fadeOutSeconds = fadeSeconds;
  }

  setNode(nodeId: string, settings: NodeSettings | null): void {
    if (settings) this.nodes.set(nodeId, settings);
    else this.nodes.delete(nodeId);
  }

  setMusic(music: MusicSettings): void {
    this.music = music;
  }

  setSpace(space: SpaceSettings): void {
    this.space = space;
  }

  setEqualizer(equalizer: EqualizerSettings): void {
    this.equalizer = equalizer;
  }

  setOutput(output: OutputSettings): void {
    this.output = output;
  }

  batchChanges(applyChanges: () => void): void {
    applyChanges();
  }

  recenterHead(): void {
    this.recenterCount += 1;
  }

  setSleepTimer(remainingSeconds: number): void {
    this.timerSeconds = remainingSeconds;
  }

  clearSleepTimer(): void {
    this.timerSeconds = null;
  }

  getSleepTimerSeconds(): number {
    return this.timerSeconds ?? 0;
  }

  setNowPlaying(title: string, subtitle: string): void {
    this.nowPlaying = { title, subtitle };
  }

  async refreshDeviceState(): Promise<void> {
    this.changeRoute(this.route);
    this.setHeadTrackingAvailable(this.isHeadTrackingAvailable);
  }

  setMonitoringEnabled(): void {}

  onActivity(listener: (activity: EngineActivity) => void): () => void {
    return this.monitor.addListener('activity', listener);
  }

  onSpectrum(listener: SpectrumListener): () => void {
    listener(FIXED_SPECTRUM);
    return this.monitor.addListener('spectrum', listener);
  }

  onMicrophoneSpectrum(listener: SpectrumListener, onError: (error: unknown) => void): () => void {
    if (this.microphoneError) onError(this.microphoneError);
    else listener(FIXED_MICROPHONE_SPECTRUM);
    return this.monitor.addListener('microphoneSpectrum', listener);
  }

  changeRoute(route: AudioRoute): void {
    this.route = route;
    this.emitEvent('routeChanged', route);
  }

  setHeadTrackingAvailable(isAvailable: boolean): void {
    this.isHeadTrackingAvailable = isAvailable;
    this.emitEvent('headTrackingAvailable', isAvailable);
  }

  beginInterruption(): void {
    this.isRunning = false;
    this.emitEvent('interrupted');
  }

  endInterruption(shouldResume: boolean): void {
    this.emitEvent('interruptionEnded', shouldResume);
  }

  /** Stops output as the system or the synthesizer would. */
  stopWithReason(reason: EngineStopReason): void {
    this.isRunning = false;
    this.emitEvent('stopped', reason);
  }

  /** Outputs `seconds`, one tick per second, or less if output stops. */
  advanceSeconds(seconds: number): void {
    for (let tickIndex = 0; tickIndex < seconds && this.isRunning; tickIndex++) this.advanceOneSecond();
  }

  private advanceOneSecond(): void {
    const renderedSeconds = Math.min(1, this.fadeOutSeconds ?? 1, this.timerSeconds ?? 1);
    if (this.fadeOutSeconds !== null) this.fadeOutSeconds -= renderedSeconds;
    if (this.timerSeconds !== null) this.timerSeconds -= renderedSeconds;
    const isAudible = (this.nodes.size > 0 || this.music.on) && this.output.volume > 0;
    this.emitEvent('outputCounted', isAudible ? renderedSeconds : 0);
    if (this.fadeOutSeconds === 0 || this.timerSeconds === 0) this.stopWithReason('finished');
    else this.emitEvent('tick', true);
  }
}
