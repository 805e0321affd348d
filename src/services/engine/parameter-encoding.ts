import { getEqualizerGainIndex, getNodeParameterIndex, NodeParameter, Parameter } from '@synth/parameter-layout';
import type { EqualizerSettings } from '@/models/equalizer-settings';
import { CHORDS, FEELS, INTERVAL_SYSTEMS, MUSIC_VOICES, type MusicSettings } from '@/models/music-settings';
import { OUTPUT_MODES, type OutputSettings } from '@/models/output-settings';
import { ENVIRONMENTS, MOTIONS, type NodeSettings } from '@/models/sound-node';
import type { SpaceSettings } from '@/models/space-settings';

/** The output settings that the synthesizer applies. */
export type SynthOutputSettings = Pick<OutputSettings, 'volume' | 'mode' | 'balance' | 'mono'>;

/** Writes `node` into a slot. A new `serial` crossfades to the node, the same one glides, and 0 empties the slot. */
export function encodeNode(parameters: Float64Array, slotIndex: number, serial: number, node: NodeSettings): void {
  const slot = parameters.subarray(getNodeParameterIndex(slotIndex, NodeParameter.Serial));
  slot[NodeParameter.Serial] = serial;
  slot[NodeParameter.Tilt] = node.tilt;
  slot[NodeParameter.Level] = node.level;
  slot[NodeParameter.Width] = node.width;
  slot[NodeParameter.Color] = node.color;
  slot[NodeParameter.NoiseOn] = Number(node.noiseOn);
  slot[NodeParameter.Environment] = ENVIRONMENTS.indexOf(node.env);
  slot[NodeParameter.EnvironmentAmount] = node.envAmount;
  slot[NodeParameter.EnvironmentPosition] = node.envPosition;
  slot[NodeParameter.EnvironmentRestlessness] = node.envRestless;
  slot[NodeParameter.EnvironmentMix] = node.envMix;
  slot[NodeParameter.Motion] = MOTIONS.indexOf(node.motion);
  slot[NodeParameter.MotionPeriodSeconds] = node.motionPeriodSec;
  slot[NodeParameter.AzimuthDegrees] = node.azimuthDeg;
  slot[NodeParameter.Distance] = node.distance;
}

export function encodeMusic(parameters: Float64Array, music: MusicSettings): void {
  parameters[Parameter.MusicOn] = Number(music.on);
  parameters[Parameter.MusicKey] = music.key;
  parameters[Parameter.MusicFeel] = FEELS.indexOf(music.feel);
  parameters[Parameter.MusicAlive] = music.alive;
  parameters[Parameter.MusicTuningHz] = music.tuningHz;
  parameters[Parameter.MusicIntervals] = INTERVAL_SYSTEMS.indexOf(music.intervals);
  parameters[Parameter.MusicChord] = CHORDS.indexOf(music.chord);
  parameters[Parameter.MusicVoice] = MUSIC_VOICES.indexOf(music.voice);
  parameters[Parameter.MusicCycleSeconds] = music.cycleSec;
  parameters[Parameter.MusicVibrato] = music.vibrato;
  parameters[Parameter.MusicWidth] = music.width;
}

export function encodeSpace(parameters: Float64Array, space: SpaceSettings): void {
  parameters[Parameter.RoomSize] = space.roomSize;
  parameters[Parameter.Echo] = space.echo;
}

export function encodeOutput(parameters: Float64Array, output: SynthOutputSettings): void {
  parameters[Parameter.Volume] = output.volume;
  parameters[Parameter.OutputMode] = OUTPUT_MODES.indexOf(output.mode);
  parameters[Parameter.Balance] = output.balance;
  parameters[Parameter.Mono] = Number(output.mono);
}

export function encodeEqualizer(parameters: Float64Array, equalizer: EqualizerSettings): void {
  parameters.set(equalizer.eqGainsDb, getEqualizerGainIndex(0));
  parameters[Parameter.LowCutHz] = equalizer.lowCutHz;
  parameters[Parameter.HighCutHz] = equalizer.highCutHz;
}
