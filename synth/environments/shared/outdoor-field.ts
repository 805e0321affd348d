import { interpolateLinear } from '../../dsp/math';
import { Random } from '../../dsp/random';
import { EnvironmentControls } from '../environment';
import { GustProcess } from './gust-process';
import { MidSideBus } from './mid-side-bus';
import { OutdoorReverb } from './outdoor-reverb';
import { TurbulenceBand } from './turbulence-band';

const AIR_CENTER_HZ: number = 170;
const AIR_QUALITY_FACTOR: number = 0.15;
const AIR_SHELF_HZ: number = 170;
const NEAR_AIR_SHELF_GAIN: number = 0.15;
const FAR_AIR_SHELF_GAIN: number = 0.06;
const BREEZE_DEPTH: number = 0.85;

/** The open air around calling animals, at half the output rate: a faint breeze and the scattering of their calls. */
export class OutdoorField {
  readonly bus: MidSideBus;
  readonly reverb: OutdoorReverb;
  private readonly air: TurbulenceBand;
  private readonly breeze: GustProcess;

  constructor(sampleRate: number, random: Random, decaySeconds: number) {
    const bus: MidSideBus = new MidSideBus(sampleRate, 2);
    this.bus = bus;
    this.reverb = new OutdoorReverb(bus, decaySeconds);
    this.air = new TurbulenceBand(bus, random.createStream());
    this.breeze = new GustProcess(sampleRate, random);
    this.air.setResonance(AIR_CENTER_HZ, AIR_QUALITY_FACTOR);
  }

  /** Overwrites `mid` and `side` with the calls added since the previous block, their reverberation and the air. */
  renderBlock(controls: EnvironmentControls, airAmplitude: number, mid: Float64Array, side: Float64Array): void {
    const amplitude: number = airAmplitude * (1 + BREEZE_DEPTH * this.breeze.nextValue(controls.restlessness));
    this.air.setHighShelf(AIR_SHELF_HZ, interpolateLinear(NEAR_AIR_SHELF_GAIN, FAR_AIR_SHELF_GAIN, controls.position));
    this.air.addBlock(amplitude, amplitude);
    this.reverb.addBlock();
    this.bus.flushBlock(mid, side);
  }
}
