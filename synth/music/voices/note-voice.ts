import { TWO_PI } from '../../dsp/math';
import { Random } from '../../dsp/random';
import { MusicVoiceKind } from '../../kinds';
import { Chord } from '../harmony/chord';
import { convertSemitonesToRatio } from '../harmony/intervals';
import { Note, NoteRole } from '../sequencing/note';
import { BowlVoice } from './bowl-voice';
import { Modulation } from './modulation';
import { PadVoice } from './pad-voice';
import { PartialMixer } from './partial-mixer';

/** A4, which sounds at `tuningHz`. */
const REFERENCE_PITCH: number = 69;
const MAX_VIBRATO_SEMITONES: number = 0.18;
const MIN_VIBRATO_HZ: number = 3.6;
const MAX_VIBRATO_HZ: number = 5;

/** Plays one slot of the note pool: computes its fundamental, with vibrato, and passes it to the pad or the bowl. */
export class NoteVoice {
  private readonly note: Note;
  private readonly pad: PadVoice;
  private readonly bowl: BowlVoice;
  private readonly vibratoHz: number;
  private vibratoPhase: number;

  constructor(note: Note, random: Random) {
    this.note = note;
    this.pad = new PadVoice(random);
    this.bowl = new BowlVoice(random);
    this.vibratoHz = random.nextInRange(MIN_VIBRATO_HZ, MAX_VIBRATO_HZ);
    this.vibratoPhase = random.nextUnit();
  }

  addPartials(chord: Chord, modulation: Modulation, mixer: PartialMixer): void {
    const note: Note = this.note;
    if (!note.isSounding()) return;
    const centerHz: number = modulation.tuningHz * convertSemitonesToRatio(note.tunedPitch - REFERENCE_PITCH);
    const fundamentalHz: number = centerHz * convertSemitonesToRatio(this.advanceVibrato(modulation));
    if (note.role === NoteRole.Chime || (note.isChordNote() && note.voice === MusicVoiceKind.Bowl)) {
      if (note.isStarting) this.bowl.startNote(note, centerHz, chord, modulation);
      this.bowl.addPartials(note, fundamentalHz, modulation, mixer);
    } else {
      if (note.isStarting) this.pad.startNote(note, centerHz, modulation);
      this.pad.addPartials(note, fundamentalHz, modulation, mixer);
    }
  }

  /** Returns the pitch offset in semitones. */
  private advanceVibrato(modulation: Modulation): number {
    this.vibratoPhase += this.vibratoHz * modulation.tickSeconds;
    this.vibratoPhase -= Math.floor(this.vibratoPhase);
    return MAX_VIBRATO_SEMITONES * modulation.vibrato * Math.sin(TWO_PI * this.vibratoPhase);
  }
}
