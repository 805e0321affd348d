import { PITCH_CLASS_COUNT } from '../constants';
import { Random } from '../dsp/random';
import { FIRST_PITCH_LEVEL_INDEX, Status } from '../status-layout';
import { Chord } from './harmony/chord';
import { MusicControls } from './music-controls';
import { getTickSeconds, TICK_BLOCK_COUNT } from './rates';
import { Note } from './sequencing/note';
import { MAX_NOTE_COUNT } from './sequencing/note-pool';
import { Sequencer } from './sequencing/sequencer';
import { Modulation } from './voices/modulation';
import { NoteVoice } from './voices/note-voice';
import { PAD_PARTIAL_COUNT } from './voices/pad-voice';
import { PartialMixer } from './voices/partial-mixer';

/** The ambient synthesizer: the sequencer selects notes, voices turn them into partials, and the mixer renders those. */
export class Music {
  private readonly controls: MusicControls;
  private readonly sequencer: Sequencer;
  private readonly modulation: Modulation;
  private readonly mixer: PartialMixer;
  private readonly voices: NoteVoice[] = [];
  private remainingTickBlockCount: i32 = 0;
  private isSounding: boolean = false;

  constructor(sampleRate: number, random: Random) {
    const controls = new MusicControls();
    this.controls = controls;
    this.sequencer = new Sequencer(controls, random.createStream());
    this.modulation = new Modulation(getTickSeconds(sampleRate), random.createStream());
    this.mixer = new PartialMixer(sampleRate, MAX_NOTE_COUNT * PAD_PARTIAL_COUNT);
    for (let index: i32 = 0; index < MAX_NOTE_COUNT; index++) {
      this.voices.push(new NoteVoice(this.sequencer.pool.notes[index], random.createStream()));
    }
  }

  applyParameters(parameters: Float64Array): void {
    this.controls.applyParameters(parameters);
  }

  /** Call when playback starts from silence. Drops the notes of settings that changed during the pause. */
  jumpToTargets(): void {
    this.modulation.jumpToTargets(this.controls);
    if (!this.controls.needsRestart && this.controls.isOn) return;
    this.sequencer.pool.stopNotes();
    this.isSounding = false;
    this.remainingTickBlockCount = 0;
  }

  /** Overwrites one block of `left` and `right`. Returns false, leaving them unchanged, while the music is silent. */
  renderBlock(left: Float64Array, right: Float64Array): boolean {
    if (!this.controls.isOn && !this.isSounding) return false;
    if (this.remainingTickBlockCount === 0) this.advanceTick();
    this.remainingTickBlockCount--;
    this.mixer.renderBlock(this.controls.width, left, right);
    return true;
  }

  writeStatus(status: Float64Array): void {
    const chord: Chord = this.sequencer.chord;
    const hasChord: boolean = this.controls.isOn && this.isSounding;
    status[Status.ChordRoot] = hasChord ? (chord.getRootPitchClass() as number) : -1;
    status[Status.ChordIntervalMask] = hasChord ? (chord.shape.intervalMask as number) : 0;
    status.fill(0, FIRST_PITCH_LEVEL_INDEX, FIRST_PITCH_LEVEL_INDEX + PITCH_CLASS_COUNT);
    if (!this.isSounding) return;
    const notes: Note[] = this.sequencer.pool.notes;
    for (let index: i32 = 0; index < MAX_NOTE_COUNT; index++) {
      const note: Note = notes[index];
      if (!note.isSounding()) continue;
      const statusIndex: i32 = FIRST_PITCH_LEVEL_INDEX + (note.pitch % PITCH_CLASS_COUNT);
      status[statusIndex] = Math.max(status[statusIndex], note.getLevel());
    }
  }

  private advanceTick(): void {
    this.remainingTickBlockCount = TICK_BLOCK_COUNT;
    if (!this.isSounding) this.modulation.jumpToTargets(this.controls);
    this.modulation.advanceTick(this.controls);
    this.sequencer.advanceTime(this.modulation.tickSeconds);
    this.isSounding = this.sequencer.pool.hasSoundingNote();
    this.mixer.removeOscillators();
    for (let index: i32 = 0; index < MAX_NOTE_COUNT; index++) {
      this.voices[index].addPartials(this.sequencer.chord, this.modulation, this.mixer);
    }
  }
}
