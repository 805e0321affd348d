import { Random } from '../../dsp/random';
import { SmoothRandom } from '../../dsp/smooth-random';
import { MidSideBus } from './mid-side-bus';
import { getAbsorptionGain } from './source-field';
import { TurbulenceBand } from './turbulence-band';

/** The frequency whose absorption stands for the whole range above the shelf. */
const ABSORPTION_HZ: number = 5500;

/** A noise band whose left and right amplitudes fluctuate independently, as those of eddies and flames do. */
export class ModulatedBand extends TurbulenceBand {
  private readonly leftModulator: SmoothRandom;
  private readonly rightModulator: SmoothRandom;
  private readonly phaseIncrement: number;

  constructor(bus: MidSideBus, modulationRateHz: number, random: Random) {
    super(bus, random);
    this.leftModulator = new SmoothRandom(random.createStream());
    this.rightModulator = new SmoothRandom(random.createStream());
    this.phaseIncrement = modulationRateHz * bus.blockSeconds;
  }

  /** Sets a high shelf whose gain starts from `nearGain` and falls as the listener's `position` rises. */
  setAbsorptionShelf(cutoffHz: number, nearGain: number, position: number): void {
    this.setHighShelf(cutoffHz, nearGain * getAbsorptionGain(ABSORPTION_HZ, position));
  }

  /** Adds one block to the bus. `depth` in [0, 1] is the peak relative deviation of each amplitude. */
  addModulatedBlock(leftAmplitude: number, rightAmplitude: number, depth: number): void {
    this.addBlock(
      leftAmplitude * (1 + depth * this.leftModulator.nextValue(this.phaseIncrement)),
      rightAmplitude * (1 + depth * this.rightModulator.nextValue(this.phaseIncrement)),
    );
  }
}
