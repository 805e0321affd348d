import { Random } from '../../dsp/random';
import { SurfLevels } from './surf-levels';

/** An envelope, in seconds from the start of a wave of average speed. */
class Stage {
  startSeconds: number = 0;
  attackSeconds: number = 0;
  releaseSeconds: number = 0;
}

const SWELL: Stage = { startSeconds: 0, attackSeconds: 2.8, releaseSeconds: 6 };
const BREAK: Stage = { startSeconds: 1.8, attackSeconds: 1.1, releaseSeconds: 7.2 };
const FOAM: Stage = { startSeconds: 2, attackSeconds: 1.8, releaseSeconds: 7 };
const BACKWASH: Stage = { startSeconds: 5, attackSeconds: 2.5, releaseSeconds: 6 };
const LIFETIME_SECONDS: number = 14;
const MIN_SPEED: number = 0.85;
const MAX_SPEED: number = 1.25;
const MAX_PAN: number = 0.75;
// A crest collapses in two sections, the second one later and on the other side.
const MIN_SECTION_DELAY_SECONDS: number = 0.5;
const MAX_SECTION_DELAY_SECONDS: number = 2;
const MIN_SECTION_GAIN: number = 0.4;
/** The relative variation of the foam and of the backwash between waves of equal height. */
const STAGE_GAIN_JITTER: number = 0.3;

/** Returns a value in [0, 1]: a smooth rise, then a cubic fall that resembles an exponential but ends at 0. */
function getStageLevel(stage: Stage, ageSeconds: number): number {
  const elapsedSeconds: number = ageSeconds - stage.startSeconds;
  if (elapsedSeconds <= 0) return 0;
  if (elapsedSeconds < stage.attackSeconds) {
    const progress: number = elapsedSeconds / stage.attackSeconds;
    return progress * progress * (3 - 2 * progress);
  }
  const remainder: number = 1 - (elapsedSeconds - stage.attackSeconds) / stage.releaseSeconds;
  return remainder > 0 ? remainder * remainder * remainder : 0;
}

/** The course of one wave: it swells, breaks, runs up the beach as foam and drains back. */
export class Wave {
  private readonly random: Random;
  private ageSeconds: number = LIFETIME_SECONDS;
  private height: number = 0;
  private speed: number = 1;
  private pan: number = 0;
  private sectionDelaySeconds: number = 0;
  private sectionGain: number = 0;
  private foamGain: number = 0;
  private backwashGain: number = 0;

  constructor(random: Random) {
    this.random = random;
  }

  startWave(height: number, ageSeconds: number): void {
    const random: Random = this.random;
    this.height = height;
    this.ageSeconds = ageSeconds;
    this.speed = random.nextInRange(MIN_SPEED, MAX_SPEED);
    this.pan = MAX_PAN * random.nextBipolar();
    this.sectionDelaySeconds = random.nextInRange(MIN_SECTION_DELAY_SECONDS, MAX_SECTION_DELAY_SECONDS);
    this.sectionGain = random.nextInRange(MIN_SECTION_GAIN, 1);
    this.foamGain = 1 + STAGE_GAIN_JITTER * random.nextBipolar();
    this.backwashGain = 1 + STAGE_GAIN_JITTER * random.nextBipolar();
  }

  /** Advances by `elapsedSeconds` and adds the wave's stages, scaled by `gain`, to `levels`. */
  addLevels(elapsedSeconds: number, gain: number, levels: SurfLevels): void {
    if (this.ageSeconds >= LIFETIME_SECONDS) return;
    this.ageSeconds += elapsedSeconds * this.speed;
    const ageSeconds: number = this.ageSeconds;
    const level: number = gain * this.height;
    levels.swell.addSource(level * getStageLevel(SWELL, ageSeconds), this.pan);
    this.addSection(ageSeconds, level, this.pan, levels);
    this.addSection(ageSeconds - this.sectionDelaySeconds, level * this.sectionGain, -this.pan, levels);
    levels.backwash.addSource(level * this.backwashGain * getStageLevel(BACKWASH, ageSeconds), -this.pan);
  }

  private addSection(ageSeconds: number, level: number, pan: number, levels: SurfLevels): void {
    levels.breaking.addSource(level * getStageLevel(BREAK, ageSeconds), pan);
    levels.foam.addSource(level * this.foamGain * getStageLevel(FOAM, ageSeconds), pan);
  }
}
