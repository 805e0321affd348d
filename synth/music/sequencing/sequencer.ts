import { Random } from '../../dsp/random';
import { MusicVoiceKind } from '../../kinds';
import { getFeel } from '../feels';
import { Chord } from '../harmony/chord';
import { Progression } from '../harmony/progression';
import { MusicControls } from '../music-controls';
import { ChordSequencer } from './chord-sequencer';
import { MalletSequencer } from './mallet-sequencer';
import { NotePool } from './note-pool';
import { CHIME_STYLE, HARMONIC_STYLE, MELODY_STYLE, OrnamentSequencer } from './ornament-sequencer';

/** A chord lasts `cycleSeconds`, varied by up to this fraction. */
const CYCLE_JITTER: number = 0.12;
const MELODY_RATE_HZ: number = 0.5;
const MAX_HARMONIC_RATE_HZ: number = 2;
const MAX_CHIME_RATE_HZ: number = 0.3;

/** Decides which notes sound and when. It produces no audio. */
export class Sequencer {
  readonly chord: Chord;
  readonly pool: NotePool;
  private readonly controls: MusicControls;
  private readonly random: Random;
  private readonly progression: Progression;
  private readonly chordNotes: ChordSequencer;
  private readonly mallet: MalletSequencer;
  private readonly melody: OrnamentSequencer;
  private readonly harmonics: OrnamentSequencer;
  private readonly chimes: OrnamentSequencer;
  /** In cycles, so that a change of `cycleSeconds` applies to the current chord. */
  private remainingCycles: number = 1;

  constructor(controls: MusicControls, random: Random) {
    const progression = new Progression(random);
    const chord: Chord = progression.chord;
    const pool = new NotePool(controls, chord);
    this.chord = chord;
    this.pool = pool;
    this.controls = controls;
    this.random = random;
    this.progression = progression;
    this.chordNotes = new ChordSequencer(controls, chord, pool, random);
    this.mallet = new MalletSequencer(pool, random.createStream());
    this.melody = new OrnamentSequencer(MELODY_STYLE, chord, pool, random.createStream());
    this.harmonics = new OrnamentSequencer(HARMONIC_STYLE, chord, pool, random.createStream());
    this.chimes = new OrnamentSequencer(CHIME_STYLE, chord, pool, random.createStream());
  }

  advanceTime(elapsedSeconds: number): void {
    this.pool.advanceEnvelopes(elapsedSeconds);
    if (this.controls.needsRestart) this.restartOnTonic();
    if (!this.controls.isOn) return;
    this.advanceChord(elapsedSeconds);
    this.advanceOrnaments(elapsedSeconds);
  }

  private restartOnTonic(): void {
    this.controls.needsRestart = false;
    this.remainingCycles = 1;
    this.progression.moveToTonic(this.controls);
    this.chordNotes.startTransition(true);
    this.mallet.scheduleFirstStrike();
  }

  private advanceChord(elapsedSeconds: number): void {
    this.remainingCycles -= elapsedSeconds / this.controls.cycleSeconds;
    if (this.remainingCycles <= 0) {
      this.remainingCycles = 1 + CYCLE_JITTER * this.random.nextBipolar();
      this.progression.moveToNextChord();
      this.chordNotes.startTransition(false);
    }
    this.chordNotes.startPendingNotes();
  }

  private advanceOrnaments(elapsedSeconds: number): void {
    const isPad: boolean = this.controls.voice === MusicVoiceKind.Pad;
    if (!isPad) this.mallet.advanceTime(elapsedSeconds);
    // A new ornament could be dissonant with a pending chord note and delay it further.
    if (this.chordNotes.hasPendingNotes()) return;
    const alive: number = this.controls.alive;
    const lowestPadPitch: i32 = getFeel(this.controls.feel).lowestPadPitch;
    if (isPad) this.melody.advanceTime(elapsedSeconds, MELODY_RATE_HZ, lowestPadPitch);
    this.harmonics.advanceTime(elapsedSeconds, MAX_HARMONIC_RATE_HZ * alive, lowestPadPitch);
    this.chimes.advanceTime(elapsedSeconds, MAX_CHIME_RATE_HZ * alive * Math.sqrt(alive), lowestPadPitch);
  }
}
