import { BLOCK_FRAME_COUNT } from './constants';
import { Random } from './dsp/random';
import { getVolumeGain } from './output/volume-taper';
import { getNodeParameterIndex, NodeParameter, Parameter } from './parameter-layout';
import { VOLUME_RANGE } from './ranges';
import { Status } from './status-layout';

export class Synthesizer {
  private readonly random: Random;
  private amplitude: number = 0;
  private isStopped: boolean = false;

  constructor(_sampleRate: number, seed: i32) {
    this.random = new Random(seed);
  }

  applyParameters(parameters: Float64Array): void {
    this.isStopped = parameters[Parameter.Playing] !== 1;
    const isSilent = this.isStopped || parameters[getNodeParameterIndex(0, NodeParameter.Serial)] === 0;
    this.amplitude = isSilent ? 0 : 0.06 * getVolumeGain(VOLUME_RANGE.clampValue(parameters[Parameter.Volume]));
  }

  renderBlock(left: Float64Array, right: Float64Array, status: Float64Array): void {
    this.random.fillNoise(left, this.amplitude);
    this.random.fillNoise(right, this.amplitude);
    status[Status.RenderedFrameCount] += BLOCK_FRAME_COUNT as number;
    if (this.amplitude > 0) status[Status.AudibleFrameCount] += BLOCK_FRAME_COUNT as number;
  }

  isFinished(): boolean {
    return this.isStopped;
  }
}
