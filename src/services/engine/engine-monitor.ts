import { Parameter } from '@synth/parameter-layout';
import { STATUS_COUNT, Status } from '@synth/status-layout';
import { EventEmitter } from '@/utils/event-emitter';
import { captureResult } from '@/utils/result';
import type { AudioHost } from './audio-host';
import { type EngineActivity, IDLE_ACTIVITY, SILENT_SPECTRUM } from './engine-activity';
import type { ParameterWriter } from './parameter-writer';
import { decodeActivity, decodeSpectrum, getStatusValue } from './status-decoding';

export const POLL_INTERVAL_MS = 33;

export type MonitorEvents = {
  activity: [activity: EngineActivity];
  spectrum: [bandsDb: number[]];
  microphoneSpectrum: [bandsDb: number[]];
  microphoneFailed: [error: unknown];
};

/** Polls the host for the displays. Polling, the spectrum and the microphone run only while they have a listener. */
export class EngineMonitor {
  private readonly host: AudioHost;
  private readonly writer: ParameterWriter;
  private readonly events = new EventEmitter<MonitorEvents>();
  private readonly status = new Float64Array(STATUS_COUNT);
  private readonly spectrumSerials = { spectrum: 0, microphoneSpectrum: 0 };
  private isEnabled = true;
  private isOutputRunning = false;
  private isSpectrumOn = false;
  private isMicrophoneOn = false;
  private pollTimer: ReturnType<typeof setInterval> | undefined;

  constructor(host: AudioHost, writer: ParameterWriter) {
    this.host = host;
    this.writer = writer;
  }

  addListener<Name extends keyof MonitorEvents>(
    name: Name,
    listener: (...args: MonitorEvents[Name]) => void,
  ): () => void {
    const removeListener = this.events.addListener(name, listener);
    this.applyDemand();
    return () => {
      removeListener();
      this.applyDemand();
    };
  }

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    this.applyDemand();
  }

  setOutputRunning(isRunning: boolean): void {
    if (isRunning === this.isOutputRunning) return;
    this.isOutputRunning = isRunning;
    this.applyDemand();
    if (isRunning) return;
    this.events.emitEvent('activity', IDLE_ACTIVITY);
    this.events.emitEvent('spectrum', SILENT_SPECTRUM);
  }

  private isRequested(name: keyof MonitorEvents): boolean {
    return this.isEnabled && this.events.hasListeners(name);
  }

  private isOutputMonitored(): boolean {
    return this.isOutputRunning && (this.isRequested('activity') || this.isRequested('spectrum'));
  }

  private applyDemand(): void {
    this.switchSpectrum(this.isRequested('spectrum'));
    void this.switchMicrophone(this.isRequested('microphoneSpectrum'));
    clearInterval(this.pollTimer);
    if (this.isOutputMonitored() || this.isMicrophoneOn) {
      this.pollTimer = setInterval(() => this.pollHost(), POLL_INTERVAL_MS);
    }
  }

  private switchSpectrum(isOn: boolean): void {
    if (isOn === this.isSpectrumOn) return;
    this.isSpectrumOn = isOn;
    this.writer.updateParameters((parameters) => {
      parameters[Parameter.SpectrumEnabled] = Number(isOn);
    });
  }

  private async switchMicrophone(isOn: boolean): Promise<void> {
    if (isOn === this.isMicrophoneOn) return;
    this.isMicrophoneOn = isOn;
    const result = await captureResult(() => (isOn ? this.host.startMicrophone() : this.host.stopMicrophone()));
    if (!result.ok) this.events.emitEvent('microphoneFailed', result.error);
  }

  private pollHost(): void {
    if (this.isOutputMonitored()) {
      this.host.readStatus(this.status);
      if (this.isRequested('activity')) {
        this.events.emitEvent('activity', decodeActivity(this.status, this.writer.slotNodeIds));
      }
      if (this.isSpectrumOn) this.emitNewSpectrum('spectrum');
    }
    if (this.isMicrophoneOn) {
      this.host.readMicrophoneStatus(this.status);
      this.emitNewSpectrum('microphoneSpectrum');
    }
  }

  private emitNewSpectrum(name: 'spectrum' | 'microphoneSpectrum'): void {
    const serial = getStatusValue(this.status, Status.SpectrumSerial);
    if (serial === this.spectrumSerials[name]) return;
    this.spectrumSerials[name] = serial;
    // Serial 0 belongs to a reinitialized instance that has no spectrum yet.
    if (serial !== 0) this.events.emitEvent(name, decodeSpectrum(this.status));
  }
}
