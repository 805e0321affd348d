import { BLOCK_FRAME_COUNT } from '@synth/constants';
import { Random } from '@synth/dsp/random';
import { type Environment, EnvironmentControls } from '@synth/environments/environment';
import { SAMPLE_RATE } from '../../scripts/audio/stereo-audio';

export type EnvironmentClass = new (sampleRate: number, random: Random) => Environment;

export interface RenderOptions extends Partial<EnvironmentControls> {
  seconds?: number;
  seed?: number;
  sampleRate?: number;
}

export interface MidSideAudio {
  mid: Float64Array;
  side: Float64Array;
}

/** Calls `renderBlock` on consecutive zeroed blocks until they cover `frameCount` frames. */
export function renderMidSide(
  frameCount: number,
  renderBlock: (mid: Float64Array, side: Float64Array) => void,
): MidSideAudio {
  const length = Math.ceil(frameCount / BLOCK_FRAME_COUNT) * BLOCK_FRAME_COUNT;
  const audio = { mid: new Float64Array(length), side: new Float64Array(length) };
  for (let startIndex = 0; startIndex < length; startIndex += BLOCK_FRAME_COUNT) {
    const endIndex = startIndex + BLOCK_FRAME_COUNT;
    renderBlock(audio.mid.subarray(startIndex, endIndex), audio.side.subarray(startIndex, endIndex));
  }
  return audio;
}

/** Renders one generator as TypeScript. An omitted control takes its default. */
export function renderEnvironment(Generator: EnvironmentClass, options: RenderOptions = {}): MidSideAudio {
  const { seconds = 10, seed = 1, sampleRate = SAMPLE_RATE, ...controlValues } = options;
  const controls = Object.assign(new EnvironmentControls(), controlValues);
  const generator = new Generator(sampleRate, new Random(seed));
  return renderMidSide(seconds * sampleRate, (mid, side) => generator.renderBlock(controls, mid, side));
}
