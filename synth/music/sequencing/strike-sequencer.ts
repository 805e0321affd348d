import { Random } from '../../dsp/random';
import { Note } from './note';
import { MAX_NOTE_COUNT, NotePool } from './note-pool';

const FIRST_STRIKE_DELAY_SECONDS: number = 0.7;
const MIN_GAP_SECONDS: number = 3.5;
const MAX_GAP_SECONDS: number = 9;
const MIN_VELOCITY: number = 0.65;

/** Strikes one of the chord's bowls at a time, never the same one twice in a row. */
export class StrikeSequencer {
  private readonly pool: NotePool;
  private readonly random: Random;
  private remainingSeconds: number = 0;
  private previousNote: Note | null = null;

  constructor(pool: NotePool, random: Random) {
    this.pool = pool;
    this.random = random;
  }

  scheduleFirstStrike(): void {
    this.remainingSeconds = FIRST_STRIKE_DELAY_SECONDS;
  }

  advanceTime(elapsedSeconds: number): void {
    this.remainingSeconds -= elapsedSeconds;
    if (this.remainingSeconds > 0) return;
    const note: Note | null = this.selectNote();
    if (note === null) return;
    note.strikeVelocity = this.random.nextInRange(MIN_VELOCITY, 1);
    this.previousNote = note;
    this.remainingSeconds = this.random.nextInRange(MIN_GAP_SECONDS, MAX_GAP_SECONDS);
  }

  private selectNote(): Note | null {
    let selectedNote: Note | null = null;
    let candidateCount: i32 = 0;
    for (let index: i32 = 0; index < MAX_NOTE_COUNT; index++) {
      const note: Note = this.pool.notes[index];
      if (!note.isHeld() || !note.isChordNote() || note === this.previousNote) continue;
      candidateCount++;
      if (this.random.nextIndex(candidateCount) === 0) selectedNote = note;
    }
    return selectedNote;
  }
}
