import { interpolateLinear } from '../../dsp/math';
import { Random } from '../../dsp/random';
import { Environment, EnvironmentControls } from '../environment';
import { OutdoorField } from '../shared/outdoor-field';
import { Bird } from './bird';
import { BLACKBIRD } from './species/blackbird';
import { CHAFFINCH } from './species/chaffinch';
import { GREAT_TIT } from './species/great-tit';
import { ROBIN } from './species/robin';
import { SONG_THRUSH } from './species/song-thrush';
import { WILLOW_WARBLER } from './species/willow-warbler';
import { WOOD_PIGEON } from './species/wood-pigeon';
import { Woodland } from './woodland';

const DECAY_SECONDS: number = 1.1;
const AIR_AMPLITUDE: number = 0.03;
const MIN_REPLY_PROBABILITY: number = 0.05;
const MAX_REPLY_PROBABILITY: number = 0.45;

/** A woodland. Amount is how often birds sing, position their distance, and restlessness how much songs cluster. */
export class Birds implements Environment {
  private readonly random: Random;
  private readonly field: OutdoorField;
  private readonly woodland: Woodland;
  private readonly birds: Bird[];

  constructor(sampleRate: number, random: Random) {
    const field: OutdoorField = new OutdoorField(sampleRate, random, DECAY_SECONDS);
    this.random = random.createStream();
    this.field = field;
    this.woodland = new Woodland(field.bus.blockSeconds, random);
    this.birds = [
      new Bird(field, random.createStream(), [ROBIN, WILLOW_WARBLER], 14, 7),
      new Bird(field, random.createStream(), [BLACKBIRD, SONG_THRUSH], 19, 7),
      new Bird(field, random.createStream(), [CHAFFINCH, GREAT_TIT], 20, 8),
      new Bird(field, random.createStream(), [CHAFFINCH, ROBIN, SONG_THRUSH], 50, 5),
      new Bird(field, random.createStream(), [BLACKBIRD, GREAT_TIT, WILLOW_WARBLER], 70, 4),
      new Bird(field, random.createStream(), [WOOD_PIGEON], 60, 60),
    ];
    // The first song starts at once, so that selecting the environment is audible.
    this.birds[0].scheduleReply();
  }

  renderBlock(controls: EnvironmentControls, mid: Float64Array, side: Float64Array): void {
    this.woodland.advanceBlock(controls);
    for (let index: i32 = 0; index < this.birds.length; index++) {
      const hasSongEnded: boolean = this.birds[index].addBlock(this.woodland);
      if (hasSongEnded) this.inviteReply(index, controls.restlessness);
    }
    this.field.renderBlock(controls, AIR_AMPLITUDE, mid, side);
  }

  private inviteReply(singerIndex: i32, restlessness: number): void {
    if (this.random.nextUnit() >= interpolateLinear(MIN_REPLY_PROBABILITY, MAX_REPLY_PROBABILITY, restlessness)) return;
    const songbirdCount: i32 = this.birds.length - 1;
    this.birds[(singerIndex + 1 + this.random.nextIndex(songbirdCount - 1)) % songbirdCount].scheduleReply();
  }
}
