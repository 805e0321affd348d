import { BLOCK_FRAME_COUNT } from '@synth/constants';
import { Transport } from '@synth/output/transport';
import { PARAMETER_COUNT } from '@synth/parameter-layout';
import { STATUS_COUNT, Status } from '@synth/status-layout';
import { HOST_SAMPLE_RATE } from '@/services/engine/audio-host';
import { type OutputSynth, WasmAudioHost } from './wasm-audio-host';

/** Outputs the gain of the synthesizer's transport instead of sound, for tests that need thousands of instances. */
export class TransportAudioHost extends WasmAudioHost {
  protected override createSynth(): OutputSynth {
    const transport = new Transport(HOST_SAMPLE_RATE);
    const parameters = new Float64Array(PARAMETER_COUNT);
    const status = new Float64Array(STATUS_COUNT);
    const samples = new Float64Array(BLOCK_FRAME_COUNT);
    let renderedFrameCount = 0;

    return {
      parameters,
      status,
      left: samples,
      right: samples,
      exports: {
        applyParameters: () => transport.applyParameters(parameters),
        setHeadYaw() {},
        renderBlock() {
          samples.fill(transport.nextGain());
          renderedFrameCount += BLOCK_FRAME_COUNT;
          status[Status.RenderedFrameCount] = renderedFrameCount;
        },
        isFinished: () => transport.isFinished,
      },
    };
  }
}
