import { HOST_SAMPLE_RATE } from '@/services/engine/audio-host';
import {
  ANALYZER_PROCESSOR_NAME,
  type ProcessorOptions,
  SYNTH_PROCESSOR_NAME,
  WASM_PATH,
  WORKLET_PATH,
} from './worklet-messages';

/** The largest window that an AnalyserNode keeps: 0.68 s. */
export const CAPTURE_FRAME_COUNT = 32768;

export interface AudioGraph {
  context: AudioContext;
  synthNode: AudioWorkletNode;
  analyzerNode: AudioWorkletNode;
  /** Each holds the latest output samples of one channel. */
  taps: { left: AnalyserNode; right: AnalyserNode };
}

export async function createAudioGraph(): Promise<AudioGraph> {
  const context = new AudioContext({ sampleRate: HOST_SAMPLE_RATE, latencyHint: 'balanced' });
  const [module] = await Promise.all([
    WebAssembly.compileStreaming(fetch(`/${WASM_PATH}`)),
    context.audioWorklet.addModule(`/${WORKLET_PATH}`),
  ]);
  const processorOptions: ProcessorOptions = { module };
  const synthNode = new AudioWorkletNode(context, SYNTH_PROCESSOR_NAME, {
    numberOfInputs: 0,
    outputChannelCount: [2],
    processorOptions,
  });
  const analyzerNode = new AudioWorkletNode(context, ANALYZER_PROCESSOR_NAME, { numberOfOutputs: 0, processorOptions });
  const splitter = new ChannelSplitterNode(context, { numberOfOutputs: 2 });
  synthNode.connect(context.destination);
  synthNode.connect(splitter);

  function createTap(channelIndex: number): AnalyserNode {
    const tap = new AnalyserNode(context, { fftSize: CAPTURE_FRAME_COUNT });
    splitter.connect(tap, channelIndex);
    return tap;
  }

  return { context, synthNode, analyzerNode, taps: { left: createTap(0), right: createTap(1) } };
}
