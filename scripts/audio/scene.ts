import { MAX_NODE_COUNT } from '@synth/constants';
import { Parameter } from '@synth/parameter-layout';
import { TRANSPORT_FADE_SECONDS_RANGE } from '@synth/ranges';
import { DEFAULT_EQUALIZER_SETTINGS, type EqualizerSettings } from '@/models/equalizer-settings';
import { DEFAULT_MUSIC_SETTINGS, type MusicSettings } from '@/models/music-settings';
import { DEFAULT_OUTPUT_SETTINGS } from '@/models/output-settings';
import { DEFAULT_NODE_SETTINGS, type NodeSettings } from '@/models/sound-node';
import { DEFAULT_SPACE_SETTINGS, type SpaceSettings } from '@/models/space-settings';
import {
  encodeEqualizer,
  encodeMusic,
  encodeNode,
  encodeOutput,
  encodeSpace,
  type SynthOutputSettings,
} from '@/services/engine/parameter-encoding';
import { SAMPLE_RATE, type StereoAudio } from './stereo-audio';
import { type CompiledSynthInstance, createSynthInstance, type SynthInstance } from './synth-instance';
import { loadSynthModule } from './synth-module';

/** A mix and its output settings. An omitted value takes the app's default, except `volume` and `serial`: 1. */
export interface Scene {
  nodes?: readonly (Partial<NodeSettings> & { serial?: number })[];
  music?: Partial<MusicSettings>;
  space?: Partial<SpaceSettings>;
  eq?: Partial<EqualizerSettings>;
  output?: Partial<SynthOutputSettings>;
}

export interface SceneOptions {
  seed?: number;
  module?: WebAssembly.Module;
}

/** Writes `scene` as playing, with the shortest fade-in. */
export function encodeScene(parameters: Float64Array, scene: Scene): void {
  parameters[Parameter.Playing] = 1;
  parameters[Parameter.StartSerial] = 1;
  parameters[Parameter.TransportFadeSeconds] = TRANSPORT_FADE_SECONDS_RANGE.minimum;
  for (let slotIndex = 0; slotIndex < MAX_NODE_COUNT; slotIndex++) {
    const node = scene.nodes?.[slotIndex];
    encodeNode(parameters, slotIndex, node ? (node.serial ?? 1) : 0, { ...DEFAULT_NODE_SETTINGS, ...node });
  }
  encodeMusic(parameters, { ...DEFAULT_MUSIC_SETTINGS, ...scene.music });
  encodeSpace(parameters, { ...DEFAULT_SPACE_SETTINGS, ...scene.space });
  encodeEqualizer(parameters, { ...DEFAULT_EQUALIZER_SETTINGS, ...scene.eq });
  encodeOutput(parameters, { ...DEFAULT_OUTPUT_SETTINGS, volume: 1, ...scene.output });
}

export function applyScene(synth: SynthInstance, scene: Scene): void {
  encodeScene(synth.parameters, scene);
  synth.exports.applyParameters();
}

/** Creates a compiled synthesizer at `SAMPLE_RATE` that is about to play `scene`. */
export function startScene(scene: Scene, options: SceneOptions = {}): CompiledSynthInstance {
  const synth = createSynthInstance(options.module ?? loadSynthModule(), SAMPLE_RATE, options.seed ?? 1);
  applyScene(synth, scene);
  return synth;
}

/** Renders `seconds`, rounded up to whole blocks. `prepareBlock` runs before each block, with the elapsed time. */
export function renderSeconds(
  synth: SynthInstance,
  seconds: number,
  prepareBlock?: (elapsedSeconds: number) => void,
): StereoAudio {
  const blockFrameCount = synth.left.length;
  const frameCount = Math.ceil((seconds * SAMPLE_RATE) / blockFrameCount) * blockFrameCount;
  const audio = { left: new Float64Array(frameCount), right: new Float64Array(frameCount) };
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex += blockFrameCount) {
    prepareBlock?.(frameIndex / SAMPLE_RATE);
    synth.exports.renderBlock();
    audio.left.set(synth.left, frameIndex);
    audio.right.set(synth.right, frameIndex);
  }
  return audio;
}

export function renderScene(scene: Scene, seconds: number, options: SceneOptions = {}): StereoAudio {
  return renderSeconds(startScene(scene, options), seconds);
}
