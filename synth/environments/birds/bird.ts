import { Random } from '../../dsp/random';
import { OutdoorField } from '../shared/outdoor-field';
import { BirdSpecies } from './song-grammar';
import { SongSequencer } from './song-sequencer';
import { Syrinx } from './syrinx';
import { Territory } from './territories';
import { Woodland } from './woodland';

const AMPLITUDE: number = 0.276;
const PITCH_SPREAD: number = 0.07;
const DISTANCE_SPREAD: number = 0.15;
const MAX_PAN: number = 0.85;
const MIN_SONG_COUNT: i32 = 3;
const SONG_COUNT_RANGE: i32 = 7;
const REST_SPREAD: number = 0.6;
const MIN_REPLY_DELAY_SECONDS: number = 0.15;
const MAX_REPLY_DELAY_SECONDS: number = 0.7;

/** The singer in one territory. After a bout of songs, a new individual takes over from a new perch. */
export class Bird {
  isSinging: boolean = false;
  private readonly blockSeconds: number;
  private readonly random: Random;
  private readonly territory: Territory;
  private readonly syrinx: Syrinx;
  private readonly song: SongSequencer;
  private species: BirdSpecies;
  private distanceMeters: number = 0;
  private remainingSongCount: i32 = 0;
  private isReplyPending: boolean = false;
  private remainingRestSeconds: number;
  private syllableElapsedSeconds: number = 0;

  constructor(field: OutdoorField, random: Random, territory: Territory) {
    this.blockSeconds = field.bus.blockSeconds;
    this.random = random;
    this.territory = territory;
    this.syrinx = new Syrinx(field, random);
    this.song = new SongSequencer(random, territory.species[0]);
    this.species = territory.species[0];
    this.remainingRestSeconds = territory.restSeconds * random.nextUnit();
  }

  /** Returns true if a song ended in this block. */
  addBlock(woodland: Woodland): boolean {
    if (!this.isSinging) {
      this.remainingRestSeconds -= this.blockSeconds * (this.isReplyPending ? 1 : woodland.activity);
      if (this.remainingRestSeconds <= 0) this.startSong();
      return false;
    }
    this.syllableElapsedSeconds += this.blockSeconds;
    if (this.syllableElapsedSeconds >= this.song.durationSeconds + this.song.gapSeconds) {
      this.syllableElapsedSeconds = 0;
      this.isSinging = this.song.advanceSyllable();
    }
    this.syrinx.amplitude = AMPLITUDE * this.species.gain * woodland.gain;
    this.syrinx.position = woodland.position;
    this.syrinx.oscillator.distanceMeters = this.distanceMeters + woodland.distanceMeters;
    this.syrinx.addBlock(this.song, this.syllableElapsedSeconds);
    return !this.isSinging;
  }

  /** Cuts the current rest short. A bird that is singing ignores it. */
  scheduleReply(): void {
    if (this.isSinging) return;
    this.isReplyPending = true;
    this.remainingRestSeconds = this.random.nextInRange(MIN_REPLY_DELAY_SECONDS, MAX_REPLY_DELAY_SECONDS);
  }

  private startSong(): void {
    if (this.remainingSongCount === 0) this.startBout();
    this.remainingSongCount--;
    this.remainingRestSeconds = this.territory.restSeconds * (1 + REST_SPREAD * this.random.nextBipolar());
    this.isSinging = true;
    this.isReplyPending = false;
    this.song.startSong(this.species);
  }

  private startBout(): void {
    const random: Random = this.random;
    this.species = this.territory.species[random.nextIndex(this.territory.species.length)];
    this.remainingSongCount = MIN_SONG_COUNT + random.nextIndex(SONG_COUNT_RANGE);
    this.distanceMeters = this.territory.distanceMeters * (1 + DISTANCE_SPREAD * random.nextBipolar());
    this.syrinx.pitch = 1 + PITCH_SPREAD * random.nextBipolar();
    this.syrinx.oscillator.harmonicGain = this.species.harmonicGain;
    this.syrinx.oscillator.pan = MAX_PAN * random.nextBipolar();
  }
}
