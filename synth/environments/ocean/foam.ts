import { interpolateLinear } from '../../dsp/math';
import { Random } from '../../dsp/random';
import { EnvironmentControls } from '../environment';
import { MidSideBus } from '../shared/mid-side-bus';
import { ModulatedBand } from '../shared/modulated-band';
import { getAbsorptionGain } from '../shared/source-field';
import { TickTexture, TickTrain } from '../shared/tick-train';
import { SurfLevels } from './surf-levels';

// Large bubbles surface first, so the hiss rises in pitch as the break subsides.
const FRESH_CENTER_HZ: number = 1300;
const AGED_CENTER_HZ: number = 3200;
const QUALITY_FACTOR: number = 0.5;
const SHELF_HZ: number = 1200;
/** The frequency whose absorption sets the gain of the shelf. */
const ABSORPTION_HZ: number = 5000;
const HISS_AMPLITUDE: number = 0.045;
const MODULATION_RATE_HZ: number = 25;
const MODULATION_DEPTH: number = 0.2;
const FIZZ_TEXTURE: TickTexture = { minHz: 2500, maxHz: 11000, distanceRatio: 6 };
const FIZZ_RATE_HZ: number = 1200;
const FIZZ_AMPLITUDE: number = 0.1;

/** White water that runs up the beach: a hiss, and the fizz of its nearest bubbles as they burst. */
export class Foam {
  private readonly hiss: ModulatedBand;
  private readonly fizz: TickTrain;

  constructor(sampleRate: number, bus: MidSideBus, random: Random) {
    this.hiss = new ModulatedBand(bus, MODULATION_RATE_HZ, random);
    this.fizz = new TickTrain(sampleRate, FIZZ_TEXTURE, random.createStream());
  }

  /** Adds one block to the bus. */
  addHiss(controls: EnvironmentControls, levels: SurfLevels): void {
    const foamLevel: number = levels.foam.getMeanAmplitude();
    const age: number = foamLevel / (foamLevel + levels.breaking.getMeanAmplitude());
    this.hiss.setResonance(interpolateLinear(FRESH_CENTER_HZ, AGED_CENTER_HZ, age), QUALITY_FACTOR);
    this.hiss.setHighShelf(SHELF_HZ, getAbsorptionGain(ABSORPTION_HZ, controls.position));
    this.hiss.addModulatedBlock(
      HISS_AMPLITUDE * Math.sqrt(levels.foam.left),
      HISS_AMPLITUDE * Math.sqrt(levels.foam.right),
      MODULATION_DEPTH,
    );
  }

  /** Adds one block at the output rate. */
  addFizz(controls: EnvironmentControls, levels: SurfLevels, mid: Float64Array, side: Float64Array): void {
    this.fizz.setPosition(controls.position);
    this.fizz.addBlock(FIZZ_RATE_HZ, FIZZ_AMPLITUDE * levels.foam.getMeanAmplitude(), mid, side);
  }
}
