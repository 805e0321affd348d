import { Chord } from '../harmony/chord';
import { isDissonant } from '../harmony/intervals';
import { MusicControls } from '../music-controls';
import { Note, NoteRole } from './note';

/** Two overlapping chords of five notes, and two each of melody notes, harmonics and chimes. */
export const MAX_NOTE_COUNT: i32 = 16;

/** Owns every note. Notes start only through `startNote`, which enforces consonance. */
export class NotePool {
  readonly notes: Note[] = [];
  private readonly controls: MusicControls;
  private readonly chord: Chord;

  constructor(controls: MusicControls, chord: Chord) {
    this.controls = controls;
    this.chord = chord;
    for (let index: i32 = 0; index < MAX_NOTE_COUNT; index++) this.notes.push(new Note());
  }

  /** Returns false, starting nothing, when `pitch` is dissonant with a sounding note or the pool is full. */
  startNote(role: NoteRole, pitch: i32, attackSeconds: number, releaseSeconds: number): boolean {
    const note: Note | null = this.findIdleNote();
    if (note === null || !this.isConsonant(pitch)) return false;
    note.role = role;
    note.pitch = pitch;
    note.tunedPitch = this.chord.getTunedPitch(pitch);
    note.feel = this.controls.feel;
    note.voice = this.controls.voice;
    note.isPannedLeft = this.shouldPanLeft(role, pitch);
    note.startAttack(attackSeconds, releaseSeconds);
    return true;
  }

  isConsonant(pitch: i32): boolean {
    for (let index: i32 = 0; index < MAX_NOTE_COUNT; index++) {
      if (this.notes[index].isSounding() && isDissonant(this.notes[index].pitch, pitch)) return false;
    }
    return true;
  }

  isPitchSounding(pitch: i32): boolean {
    for (let index: i32 = 0; index < MAX_NOTE_COUNT; index++) {
      if (this.notes[index].isSounding() && this.notes[index].pitch === pitch) return true;
    }
    return false;
  }

  hasSoundingNote(): boolean {
    for (let index: i32 = 0; index < MAX_NOTE_COUNT; index++) {
      if (this.notes[index].isSounding()) return true;
    }
    return false;
  }

  releaseDissonantNotes(pitch: i32, releaseSeconds: number): void {
    for (let index: i32 = 0; index < MAX_NOTE_COUNT; index++) {
      if (isDissonant(this.notes[index].pitch, pitch)) this.notes[index].startRelease(releaseSeconds);
    }
  }

  stopNotes(): void {
    for (let index: i32 = 0; index < MAX_NOTE_COUNT; index++) this.notes[index].stopEnvelope();
  }

  advanceEnvelopes(elapsedSeconds: number): void {
    for (let index: i32 = 0; index < MAX_NOTE_COUNT; index++) this.notes[index].advanceEnvelope(elapsedSeconds);
  }

  private findIdleNote(): Note | null {
    for (let index: i32 = 0; index < MAX_NOTE_COUNT; index++) {
      if (!this.notes[index].isSounding()) return this.notes[index];
    }
    return null;
  }

  /** Selects the side with fewer held notes of `role`. The parity of `pitch` breaks a tie. */
  private shouldPanLeft(role: NoteRole, pitch: i32): boolean {
    let rightSurplus: i32 = 0;
    for (let index: i32 = 0; index < MAX_NOTE_COUNT; index++) {
      const note: Note = this.notes[index];
      if (note.isHeld() && note.role === role) rightSurplus += note.isPannedLeft ? -1 : 1;
    }
    return rightSurplus === 0 ? pitch % 2 === 0 : rightSurplus > 0;
  }
}
