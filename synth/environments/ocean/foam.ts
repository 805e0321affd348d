import { interpolateLinear } from '../../dsp/math';
import { Random } from '../../dsp/random';
import { EnvironmentControls } from '../environment';
import { MidSideBus } from '../shared/mid-side-bus';
import { ModulatedBand } from '../shared/modulated-band';
import { TickTexture, TickTrain } from '../shared/tick-train';
import { SurfLevels } from './surf-levels';

// Large bubbles surface first, so the hiss rises in pitch as the break subsides.
const FRESH_CENTER_HZ: number = 1100;
const AGED_CENTER_HZ: number = 4200;
const QUALITY_FACTOR: number = 0.46;
const SHELF_HZ: number = 1200;
const HISS_AMPLITUDE: number = 0.032;
const MODULATION_RATE_HZ: number = 5.4;
const MODULATION_DEPTH: number = 0.3;
const FIZZ_TEXTURE: TickTexture = { minHz: 2500, maxHz: 11000, distanceRatio: 4.3 };
const FIZZ_RATE_HZ: number = 920;
const FIZZ_AMPLITUDE: number = 0.08;

/** White water that runs up the beach: a hiss, and the fizz of its nearest bubbles as they burst. */
export class Foam {
  private readonly hiss: ModulatedBand;
  private readonly fizz: TickTrain;

  constructor(bus: MidSideBus, random: Random) {
    this.hiss = new ModulatedBand(bus, MODULATION_RATE_HZ, random);
    this.fizz = new TickTrain(bus, FIZZ_TEXTURE, random.createStream());
  }

  addBlock(controls: EnvironmentControls, levels: SurfLevels): void {
    const foamLevel: number = levels.foam.getMeanAmplitude();
    const age: number = foamLevel / (foamLevel + levels.breaking.getMeanAmplitude());
    this.hiss.setResonance(interpolateLinear(FRESH_CENTER_HZ, AGED_CENTER_HZ, age), QUALITY_FACTOR);
    this.hiss.setAbsorptionShelf(SHELF_HZ, 1, controls.position);
    this.hiss.addModulatedBlock(
      HISS_AMPLITUDE * Math.sqrt(levels.foam.left),
      HISS_AMPLITUDE * Math.sqrt(levels.foam.right),
      MODULATION_DEPTH,
    );
    this.fizz.addBlock(FIZZ_RATE_HZ, FIZZ_AMPLITUDE * foamLevel, controls.position);
  }
}
