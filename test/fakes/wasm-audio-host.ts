import { HOST_SAMPLE_RATE } from '@/services/engine/audio-host';
import type { StereoAudio } from '../../scripts/audio/stereo-audio';
import { createAnalyzerInstance, createSynthInstance, type SynthInstance } from '../../scripts/audio/synth-instance';
import { loadSynthModule } from '../../scripts/audio/synth-module';
import { SimulatedAudioHost } from './simulated-audio-host';

const SEED = 1;

/** The part of a synthesizer instance that output uses. */
export interface OutputSynth extends Pick<SynthInstance, 'parameters' | 'status' | 'left' | 'right'> {
  exports: Pick<SynthInstance['exports'], 'applyParameters' | 'setHeadYaw' | 'renderBlock' | 'isFinished'>;
}

/** An `AudioHost` over the compiled synthesizer. Audio time passes only in `renderSeconds`. */
export class WasmAudioHost extends SimulatedAudioHost {
  /** Makes `startOutput` reject. */
  isOutputBroken = false;
  /** Makes the current stream render nothing, without an event. */
  isStalled = false;
  /** The microphone's instance, while the microphone is on. */
  analyzer: SynthInstance | null = null;
  private synth: OutputSynth | null = null;
  private isSynthDiscarded = false;
  private unreadParameters: Float64Array | null = null;

  writeParameters(parameters: Float64Array): void {
    this.unreadParameters = parameters.slice();
  }

  readStatus(status: Float64Array): void {
    if (this.synth) status.set(this.synth.status);
  }

  async startMicrophone(): Promise<void> {
    this.analyzer = createAnalyzerInstance(loadSynthModule(), HOST_SAMPLE_RATE);
  }

  async stopMicrophone(): Promise<void> {
    this.analyzer = null;
  }

  readMicrophoneStatus(status: Float64Array): void {
    if (this.analyzer) status.set(this.analyzer.status);
    else status.fill(0);
  }

  setHeadYaw(radians: number): void {
    this.synth?.exports.setHeadYaw(radians);
  }

  /** Returns the next `seconds` of output, rounded up to whole blocks by the synthesizer. Emits no ticks. */
  renderSeconds(seconds: number): StereoAudio {
    const frameCount = Math.round(seconds * HOST_SAMPLE_RATE);
    const audio = { left: new Float64Array(frameCount), right: new Float64Array(frameCount) };
    const { synth } = this;
    if (!synth || this.isStalled) return audio;
    for (let index = 0; index < frameCount && this.device.getState().isRunning; index += synth.left.length) {
      this.renderBlock(synth);
      audio.left.set(synth.left.subarray(0, frameCount - index), index);
      audio.right.set(synth.right.subarray(0, frameCount - index), index);
    }
    return audio;
  }

  protected createSynth(): OutputSynth {
    return createSynthInstance(loadSynthModule(), HOST_SAMPLE_RATE, SEED);
  }

  protected openStream(): void {
    if (this.isOutputBroken) throw new Error('The output stream could not be opened.');
    if (!this.synth || this.isSynthDiscarded) this.synth = this.createSynth();
    this.isSynthDiscarded = false;
  }

  protected closeStream(): void {
    this.isStalled = false;
  }

  protected discardSynthesizer(): void {
    this.isSynthDiscarded = true;
    this.unreadParameters = null;
  }

  private renderBlock(synth: OutputSynth): void {
    if (this.unreadParameters) {
      synth.parameters.set(this.unreadParameters);
      synth.exports.applyParameters();
      this.unreadParameters = null;
    }
    synth.exports.renderBlock();
    if (synth.exports.isFinished()) this.stopWithReason('finished');
  }
}
