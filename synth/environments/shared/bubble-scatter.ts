import { BLOCK_FRAME_COUNT } from '../../constants';
import { PoissonProcess } from '../../dsp/poisson-process';
import { Random } from '../../dsp/random';
import { BubbleField } from './bubble-field';
import { drawDistanceGain, drawPan } from './source-field';

export class BubblePopulation {
  rateHz: number = 0;
  /** The amplitude of the nearest bubble. */
  amplitude: number = 0;
  /** The distance of the farthest bubble over that of the nearest. */
  distanceRatio: number = 1;
  medianHz: number = 0;
  /** The standard deviation of the natural logarithm of frequency. */
  logDeviation: number = 0;
}

/** Schedules independent bubbles from a wide surface of water. */
export class BubbleScatter {
  private readonly expectedCountPerBlock: number;
  private readonly population: BubblePopulation;
  private readonly bubbles: BubbleField;
  private readonly random: Random;
  private readonly arrivals: PoissonProcess;

  constructor(sampleRate: number, population: BubblePopulation, bubbles: BubbleField, random: Random) {
    this.expectedCountPerBlock = (population.rateHz * (BLOCK_FRAME_COUNT as number)) / sampleRate;
    this.population = population;
    this.bubbles = bubbles;
    this.random = random;
    this.arrivals = new PoissonProcess(random);
  }

  /** The arguments scale the population's rate and frequencies. */
  scheduleBlock(density: number, frequencyFactor: number): void {
    const random: Random = this.random;
    const population: BubblePopulation = this.population;
    const bubbleCount: i32 = this.arrivals.nextEventCount(this.expectedCountPerBlock * density);
    for (let index: i32 = 0; index < bubbleCount; index++) {
      const frequencyHz: number = population.medianHz * Math.exp(population.logDeviation * random.nextNormal());
      const amplitude: number = population.amplitude * drawDistanceGain(random, population.distanceRatio);
      this.bubbles.startBubble(frequencyFactor * frequencyHz, amplitude, drawPan(random));
    }
  }
}
