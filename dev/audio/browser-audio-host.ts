import { STATUS_COUNT } from '@synth/status-layout';
import { SimulatedAudioHost } from '../../test/fakes/simulated-audio-host';
import { CAPTURE_FRAME_COUNT, createAudioGraph } from './audio-graph';
import type { SynthCommand, SynthReport } from './worklet-messages';

const TICK_INTERVAL_MS = 1000;
const UNPROCESSED_AUDIO = { echoCancellation: false, noiseSuppression: false, autoGainControl: false };

function readSamples(tap: AnalyserNode): number[] {
  const samples = new Float32Array(CAPTURE_FRAME_COUNT);
  tap.getFloatTimeDomainData(samples);
  return Array.from(samples);
}

/** An `AudioHost` that runs the compiled synthesizer in an AudioWorklet. */
export class BrowserAudioHost extends SimulatedAudioHost {
  private readonly graph = createAudioGraph();
  private status: Float64Array = new Float64Array(STATUS_COUNT);
  private microphoneStatus: Float64Array = new Float64Array(STATUS_COUNT);
  private microphone: MediaStreamAudioSourceNode | null = null;
  private streamId = 0;

  constructor() {
    super();
    setInterval(() => this.emitTick(), TICK_INTERVAL_MS);
    void this.enqueueCommand(async () => {
      const { synthNode, analyzerNode } = await this.graph;
      synthNode.port.onmessage = (event: MessageEvent<SynthReport>) => this.handleReport(event.data);
      analyzerNode.port.onmessage = (event: MessageEvent<Float64Array>) => {
        this.microphoneStatus = event.data;
      };
    });
  }

  writeParameters(parameters: Float64Array): void {
    void this.postCommand({ type: 'parameters', parameters: parameters.slice() });
  }

  readStatus(status: Float64Array): void {
    status.set(this.status);
  }

  startMicrophone(): Promise<void> {
    return this.enqueueCommand(async () => {
      if (this.microphone) return;
      const { context, analyzerNode } = await this.graph;
      const mediaStream = await navigator.mediaDevices.getUserMedia({ audio: UNPROCESSED_AUDIO });
      this.microphone = new MediaStreamAudioSourceNode(context, { mediaStream });
      this.microphone.connect(analyzerNode);
      void context.resume();
    });
  }

  stopMicrophone(): Promise<void> {
    return this.enqueueCommand(() => {
      for (const track of this.microphone?.mediaStream.getTracks() ?? []) track.stop();
      this.microphone?.disconnect();
      this.microphone = null;
    });
  }

  readMicrophoneStatus(status: Float64Array): void {
    status.set(this.microphoneStatus);
  }

  setHeadYaw(radians: number): void {
    void this.postCommand({ type: 'headYaw', radians });
  }

  /** Returns the latest `CAPTURE_FRAME_COUNT` frames sent to the speakers. Browser tests call it. */
  async captureOutput(): Promise<{ left: number[]; right: number[] }> {
    const { taps } = await this.graph;
    return { left: readSamples(taps.left), right: readSamples(taps.right) };
  }

  protected openStream(): void {
    this.streamId += 1;
    void this.postCommand({ type: 'open', streamId: this.streamId });
    // The browser's autoplay policy suspends the context until the first user gesture.
    void this.graph.then(({ context }) => context.resume());
  }

  protected closeStream(): void {
    void this.postCommand({ type: 'close' });
  }

  protected discardSynthesizer(): void {
    void this.postCommand({ type: 'discard' });
  }

  private async postCommand(command: SynthCommand): Promise<void> {
    (await this.graph).synthNode.port.postMessage(command);
  }

  private handleReport(report: SynthReport): void {
    if (report.type === 'status') this.status = report.status;
    else if (report.streamId === this.streamId) this.stopWithReason(report.reason);
  }
}
