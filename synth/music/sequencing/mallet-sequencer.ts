import { Random } from '../../dsp/random';
import { convertSemitonesToRatio } from '../harmony/intervals';
import { NO_SELECTION, WeightedSelection } from '../weighted-selection';
import { Note, NoteRole } from './note';
import { MAX_NOTE_COUNT, NotePool } from './note-pool';

const FIRST_STRIKE_DELAY_SECONDS: number = 0.7;
const MIN_GAP_SECONDS: number = 8;
const MAX_GAP_SECONDS: number = 14;
const STRIKE_PROBABILITY: number = 0.7;
const MIN_VELOCITY: number = 0.75;
/** In a chord change, the mallet moves on when its bowl has faded to this level. */
const FADED_LEVEL: number = 0.6;

/** Plays one of the chord's bowls at a time: usually strikes it, then rubs it while the others ring out. */
export class MalletSequencer {
  private readonly pool: NotePool;
  private readonly random: Random;
  private readonly selection: WeightedSelection;
  private remainingSeconds: number = 0;
  /** Null until the first strike after a restart. */
  private playedNote: Note | null = null;

  constructor(pool: NotePool, random: Random) {
    this.pool = pool;
    this.random = random;
    this.selection = new WeightedSelection(random);
  }

  /** The first strike is on the bass note, which states the key. */
  scheduleFirstStrike(): void {
    this.remainingSeconds = FIRST_STRIKE_DELAY_SECONDS;
    this.playedNote = null;
  }

  advanceTime(elapsedSeconds: number): void {
    const playedNote: Note | null = this.playedNote;
    this.remainingSeconds -= elapsedSeconds;
    const hasFaded: boolean = playedNote !== null && !playedNote.isHeld() && playedNote.getLevel() < FADED_LEVEL;
    if (this.remainingSeconds > 0 && !hasFaded) return;
    const note: Note | null = this.selectNote();
    if (note === null) return;
    if (playedNote !== null) playedNote.isRubbed = false;
    if (playedNote === null || this.random.nextUnit() < STRIKE_PROBABILITY) {
      note.strikeVelocity = this.random.nextInRange(MIN_VELOCITY, 1);
    }
    note.isRubbed = true;
    this.playedNote = note;
    this.remainingSeconds = this.random.nextInRange(MIN_GAP_SECONDS, MAX_GAP_SECONDS);
  }

  /** Each bowl's weight is inversely proportional to its frequency. */
  private selectNote(): Note | null {
    this.selection.clearCandidates();
    for (let index: i32 = 0; index < MAX_NOTE_COUNT; index++) {
      const note: Note = this.pool.notes[index];
      const hasRole: boolean = this.playedNote === null ? note.role === NoteRole.Bass : note.isChordNote();
      if (!hasRole || !note.isHeld() || note.isRubbed) continue;
      this.selection.addCandidate(index, 1 / convertSemitonesToRatio(note.tunedPitch));
    }
    return this.selection.value === NO_SELECTION ? null : this.pool.notes[this.selection.value];
  }
}
