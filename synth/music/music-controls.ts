import { ChordKind, FeelKind, IntervalsKind, MusicVoiceKind } from '../kinds';
import { Parameter } from '../parameter-layout';
import { decodeEnum, decodeFlag } from '../parameter-values';
import {
  ALIVE_RANGE,
  CYCLE_SECONDS_RANGE,
  KEY_RANGE,
  MUSIC_WIDTH_RANGE,
  TUNING_HZ_RANGE,
  VIBRATO_RANGE,
} from '../ranges';

/** The music's part of the parameter buffer, clamped. */
export class MusicControls {
  isOn: boolean = false;
  key: i32 = 0;
  feel: FeelKind = FeelKind.Warm;
  chord: ChordKind = ChordKind.Triad;
  voice: MusicVoiceKind = MusicVoiceKind.Pad;
  intervals: IntervalsKind = IntervalsKind.Pure;
  /** Set when any value above changes. The sequencer clears it when it restarts on the tonic. */
  needsRestart: boolean = false;

  alive: number = ALIVE_RANGE.defaultValue;
  tuningHz: number = TUNING_HZ_RANGE.defaultValue;
  cycleSeconds: number = CYCLE_SECONDS_RANGE.defaultValue;
  vibrato: number = VIBRATO_RANGE.defaultValue;
  width: number = MUSIC_WIDTH_RANGE.defaultValue;

  applyParameters(parameters: Float64Array): void {
    const isOn: boolean = decodeFlag(parameters[Parameter.MusicOn]);
    const key: i32 = Math.round(KEY_RANGE.clampValue(parameters[Parameter.MusicKey])) as i32;
    const feel: FeelKind = decodeEnum(parameters[Parameter.MusicFeel], FeelKind.Bowl);
    const chord: ChordKind = decodeEnum(parameters[Parameter.MusicChord], ChordKind.MinorNinth);
    const voice: MusicVoiceKind = decodeEnum(parameters[Parameter.MusicVoice], MusicVoiceKind.Bowl);
    const intervals: IntervalsKind = decodeEnum(parameters[Parameter.MusicIntervals], IntervalsKind.Equal);
    const hasSameHarmony: boolean = key === this.key && chord === this.chord && intervals === this.intervals;
    const hasSameTimbre: boolean = feel === this.feel && voice === this.voice;
    if (isOn !== this.isOn || !hasSameHarmony || !hasSameTimbre) this.needsRestart = true;
    this.isOn = isOn;
    this.key = key;
    this.feel = feel;
    this.chord = chord;
    this.voice = voice;
    this.intervals = intervals;

    this.alive = ALIVE_RANGE.clampValue(parameters[Parameter.MusicAlive]);
    this.tuningHz = TUNING_HZ_RANGE.clampValue(parameters[Parameter.MusicTuningHz]);
    this.cycleSeconds = CYCLE_SECONDS_RANGE.clampValue(parameters[Parameter.MusicCycleSeconds]);
    this.vibrato = VIBRATO_RANGE.clampValue(parameters[Parameter.MusicVibrato]);
    this.width = MUSIC_WIDTH_RANGE.clampValue(parameters[Parameter.MusicWidth]);
  }
}
