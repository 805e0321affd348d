import { ChordKind, FeelKind, IntervalsKind, MusicVoiceKind } from '../kinds';
import { Parameter } from '../parameter-layout';
import {
  ALIVE_RANGE,
  CYCLE_SECONDS_RANGE,
  KEY_RANGE,
  MUSIC_WIDTH_RANGE,
  TUNING_HZ_RANGE,
  VIBRATO_RANGE,
} from '../ranges';

/** Returns the first member for NaN and for a `value` outside the enum. */
function decodeKind(value: number, lastKind: i32): i32 {
  return value >= 0 && value <= (lastKind as number) ? (Math.floor(value) as i32) : 0;
}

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
    const isOn: boolean = parameters[Parameter.MusicOn] === 1;
    const key: i32 = Math.round(KEY_RANGE.clampValue(parameters[Parameter.MusicKey])) as i32;
    const feel: FeelKind = decodeKind(parameters[Parameter.MusicFeel], FeelKind.Bowl);
    const chord: ChordKind = decodeKind(parameters[Parameter.MusicChord], ChordKind.MinorNinth);
    const voice: MusicVoiceKind = decodeKind(parameters[Parameter.MusicVoice], MusicVoiceKind.Bowl);
    const intervals: IntervalsKind = decodeKind(parameters[Parameter.MusicIntervals], IntervalsKind.Equal);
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
