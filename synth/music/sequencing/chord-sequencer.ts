import { Random } from '../../dsp/random';
import { MusicVoiceKind } from '../../kinds';
import { getLowestPitch } from '../feels';
import { Chord } from '../harmony/chord';
import { CHORD_NOTE_COUNT, Voicing } from '../harmony/voicing';
import { MusicControls } from '../music-controls';
import { Note, NoteRole } from './note';
import { MAX_NOTE_COUNT, NotePool } from './note-pool';

const RESTART_ATTACK_SECONDS: number = 1;
const RESTART_RELEASE_SECONDS: number = 0.8;
const OVERLAP_ATTACK_SECONDS: number = 6;
const OVERLAP_RELEASE_SECONDS: number = 11;
/** The release of a note for which a new chord note has to wait. */
const DISSONANT_RELEASE_SECONDS: number = 4;
const UNISON_TOLERANCE_SEMITONES: number = 0.001;

/** Moves the held notes from one chord to the next. Common tones stay; the other notes crossfade. */
export class ChordSequencer {
  private readonly controls: MusicControls;
  private readonly chord: Chord;
  private readonly pool: NotePool;
  private readonly voicing: Voicing;
  /** Bit n is set until note n of the voicing sounds. */
  private pendingMask: i32 = 0;
  private attackSeconds: number = RESTART_ATTACK_SECONDS;

  constructor(controls: MusicControls, chord: Chord, pool: NotePool, random: Random) {
    this.controls = controls;
    this.chord = chord;
    this.pool = pool;
    this.voicing = new Voicing(random);
  }

  /** Starts the crossfade to the current chord, or to silence when the music is off. A restart is fast. */
  startTransition(isRestart: boolean): void {
    this.voicing.computeVoicing(this.chord, getLowestPitch(this.controls.feel, this.controls.voice), !isRestart);
    this.pendingMask = this.controls.isOn ? (1 << CHORD_NOTE_COUNT) - 1 : 0;
    this.attackSeconds = isRestart ? RESTART_ATTACK_SECONDS : OVERLAP_ATTACK_SECONDS;
    for (let index: i32 = 0; index < MAX_NOTE_COUNT; index++) {
      const note: Note = this.pool.notes[index];
      const voicingIndex: i32 = this.voicing.pitches.indexOf(note.pitch);
      if (voicingIndex >= 0 && this.canRetainNote(note)) this.pendingMask &= ~(1 << voicingIndex);
      else note.startRelease(isRestart ? RESTART_RELEASE_SECONDS : OVERLAP_RELEASE_SECONDS);
    }
  }

  hasPendingNotes(): boolean {
    return this.pendingMask !== 0;
  }

  /** Starts each pending note once the notes dissonant with it have ended. */
  startPendingNotes(): void {
    for (let index: i32 = 0; index < CHORD_NOTE_COUNT; index++) {
      if ((this.pendingMask & (1 << index)) === 0) continue;
      const pitch: i32 = this.voicing.pitches[index];
      const role: NoteRole = index === 0 ? NoteRole.Bass : NoteRole.Upper;
      if (this.pool.startNote(role, pitch, this.attackSeconds, Infinity)) this.pendingMask &= ~(1 << index);
      else this.pool.releaseDissonantNotes(pitch, DISSONANT_RELEASE_SECONDS);
    }
  }

  /** A bowl is never retained, because its upper modes are tuned to the previous chord. */
  private canRetainNote(note: Note): boolean {
    const controls: MusicControls = this.controls;
    if (!controls.isOn || !note.isHeld() || !note.isChordNote() || note.feel !== controls.feel) return false;
    if (note.voice === MusicVoiceKind.Bowl || controls.voice === MusicVoiceKind.Bowl) return false;
    return Math.abs(note.tunedPitch - this.chord.getTunedPitch(note.pitch)) < UNISON_TOLERANCE_SEMITONES;
  }
}
