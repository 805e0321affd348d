import { FeelKind, MusicVoiceKind } from '../../kinds';

export enum NoteRole {
  Bass,
  Upper,
  Melody,
  Harmonic,
  Chime,
}

enum EnvelopeStage {
  Idle,
  Held,
  Releasing,
}

/** One slot of the note pool: what sounds, and its envelope. A voice turns it into partials. */
export class Note {
  role: NoteRole = NoteRole.Bass;
  pitch: i32 = 0;
  /** `pitch` with the intonation of its chord, as a fractional MIDI note number. */
  tunedPitch: number = 0;
  feel: FeelKind = FeelKind.Warm;
  voice: MusicVoiceKind = MusicVoiceKind.Pad;
  isPannedLeft: boolean = false;
  /** True during the note's first tick. */
  isStarting: boolean = false;
  /** Strength from 0 to 1 of a mallet strike in this tick. */
  strikeVelocity: number = 0;
  isRubbed: boolean = false;
  private stage: EnvelopeStage = EnvelopeStage.Idle;
  private position: number = 0;
  private attackSeconds: number = 1;
  private releaseSeconds: number = Infinity;

  isSounding(): boolean {
    return this.stage !== EnvelopeStage.Idle;
  }

  isHeld(): boolean {
    return this.stage === EnvelopeStage.Held;
  }

  isChordNote(): boolean {
    return this.role === NoteRole.Bass || this.role === NoteRole.Upper;
  }

  /** Returns the envelope's level from 0 to 1. */
  getLevel(): number {
    return this.position * this.position * (3 - 2 * this.position);
  }

  /** The release follows the attack at once. With `releaseSeconds` Infinity, the note holds until `startRelease`. */
  startAttack(attackSeconds: number, releaseSeconds: number): void {
    this.stage = EnvelopeStage.Held;
    this.attackSeconds = attackSeconds;
    this.releaseSeconds = releaseSeconds;
    this.position = 0;
    this.isStarting = true;
    this.isRubbed = false;
  }

  /** Starts the release, or shortens it to `releaseSeconds`. */
  startRelease(releaseSeconds: number): void {
    if (!this.isSounding()) return;
    this.stage = EnvelopeStage.Releasing;
    this.releaseSeconds = Math.min(this.releaseSeconds, releaseSeconds);
  }

  stopEnvelope(): void {
    this.stage = EnvelopeStage.Idle;
  }

  advanceEnvelope(elapsedSeconds: number): void {
    this.isStarting = false;
    this.strikeVelocity = 0;
    if (this.isHeld()) {
      this.position = Math.min(1, this.position + elapsedSeconds / this.attackSeconds);
      if (this.position === 1 && this.releaseSeconds < Infinity) this.stage = EnvelopeStage.Releasing;
    } else if (this.position > 0) {
      this.position = Math.max(0, this.position - elapsedSeconds / this.releaseSeconds);
    } else {
      // One tick after position 0, so that the partials have completed their last ramp.
      this.stage = EnvelopeStage.Idle;
    }
  }
}
