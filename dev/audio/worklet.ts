// Runs in the AudioWorklet scope, in the role that the C host has on a phone.
import { createAnalyzerInstance, createSynthInstance, type SynthInstance } from '../../scripts/audio/synth-instance';
import {
  ANALYZER_PROCESSOR_NAME,
  type ProcessorOptions,
  SYNTH_PROCESSOR_NAME,
  type SynthCommand,
  type SynthReport,
} from './worklet-messages';

type NodeOptions = { processorOptions: ProcessorOptions };

declare const sampleRate: number;
declare class AudioWorkletProcessor {
  readonly port: MessagePort;
}
declare function registerProcessor(name: string, processor: new (options: NodeOptions) => AudioWorkletProcessor): void;

/** A Web Audio render quantum and a synthesizer block both have 128 frames, so this is about 16 ms. */
const STATUS_INTERVAL_BLOCKS = 6;
const MAX_SEED = 2 ** 31;

class SynthProcessor extends AudioWorkletProcessor {
  private readonly module: WebAssembly.Module;
  private synth: SynthInstance | null = null;
  private unreadParameters: Float64Array | null = null;
  private streamId: number | null = null;
  private blockCount = 0;

  constructor({ processorOptions }: NodeOptions) {
    super();
    this.module = processorOptions.module;
    this.port.onmessage = (event: MessageEvent<SynthCommand>) => this.handleCommand(event.data);
  }

  process(_inputs: Float32Array[][], [output]: Float32Array[][]): boolean {
    const { synth, streamId } = this;
    if (!synth || streamId === null) return true;
    try {
      this.renderBlock(synth);
    } catch (error) {
      console.error('The synthesizer trapped.', error);
      this.streamId = null;
      this.postReport({ type: 'stopped', streamId, reason: 'synthesizerTrapped' });
      return true;
    }
    output?.[0]?.set(synth.left);
    output?.[1]?.set(synth.right);

    const isFinished = synth.exports.isFinished();
    this.blockCount += 1;
    if (isFinished || this.blockCount % STATUS_INTERVAL_BLOCKS === 0) {
      this.postReport({ type: 'status', status: synth.status.slice() });
    }
    if (isFinished) {
      this.streamId = null;
      this.postReport({ type: 'stopped', streamId, reason: 'finished' });
    }
    return true;
  }

  private handleCommand(command: SynthCommand): void {
    switch (command.type) {
      case 'open':
        this.synth ??= createSynthInstance(this.module, sampleRate, Math.floor(Math.random() * MAX_SEED));
        this.streamId = command.streamId;
        break;
      case 'close':
        this.streamId = null;
        break;
      case 'discard':
        this.synth = null;
        break;
      case 'parameters':
        this.unreadParameters = command.parameters;
        break;
      case 'headYaw':
        this.synth?.exports.setHeadYaw(command.radians);
        break;
    }
  }

  private renderBlock(synth: SynthInstance): void {
    if (this.unreadParameters) {
      synth.parameters.set(this.unreadParameters);
      this.unreadParameters = null;
      synth.exports.applyParameters();
    }
    synth.exports.renderBlock();
  }

  private postReport(report: SynthReport): void {
    this.port.postMessage(report);
  }
}

class AnalyzerProcessor extends AudioWorkletProcessor {
  private readonly analyzer: SynthInstance;
  private blockCount = 0;

  constructor({ processorOptions }: NodeOptions) {
    super();
    this.analyzer = createAnalyzerInstance(processorOptions.module, sampleRate);
  }

  process([input]: Float32Array[][]): boolean {
    const samples = input?.[0];
    if (!samples) return true;
    this.analyzer.input.set(samples);
    this.analyzer.exports.analyzeBlock();
    this.blockCount += 1;
    if (this.blockCount % STATUS_INTERVAL_BLOCKS === 0) this.port.postMessage(this.analyzer.status.slice());
    return true;
  }
}

registerProcessor(SYNTH_PROCESSOR_NAME, SynthProcessor);
registerProcessor(ANALYZER_PROCESSOR_NAME, AnalyzerProcessor);
