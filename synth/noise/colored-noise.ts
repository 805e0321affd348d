import { clampNumber } from '../dsp/math';
import { Random } from '../dsp/random';
import { BandDesign } from './band-design';
import { NoiseChannel } from './noise-channel';
import { MAX_SLOPE_DB_PER_OCTAVE } from './noise-color';
import { NoiseLoudness } from './noise-loudness';
import { SlopeDesign } from './slope-design';

// Smaller changes are inaudible, so they do not cause the filters to be redesigned.
const SLOPE_RESOLUTION_DB_PER_OCTAVE: number = 0.01;
const WIDTH_RESOLUTION: number = 0.001;

/** Two uncorrelated channels of noise with a common slope and bandwidth, each at -23 LUFS. */
export class ColoredNoise {
  private readonly loudness: NoiseLoudness;
  private readonly band: BandDesign;
  private readonly slope: SlopeDesign;
  private readonly midChannel: NoiseChannel;
  private readonly sideChannel: NoiseChannel;
  private slopeDbPerOctave: number = Infinity;
  private width: number = Infinity;
  private amplitude: number = 0;

  constructor(sampleRate: number, random: Random, loudness: NoiseLoudness) {
    this.loudness = loudness;
    this.band = new BandDesign(sampleRate);
    this.slope = new SlopeDesign(sampleRate);
    this.midChannel = new NoiseChannel(random.createStream());
    this.sideChannel = new NoiseChannel(random.createStream());
  }

  setSpectrum(slopeDbPerOctave: number, width: number): void {
    const limitedSlope: number = clampNumber(slopeDbPerOctave, -MAX_SLOPE_DB_PER_OCTAVE, MAX_SLOPE_DB_PER_OCTAVE);
    const hasSameSlope: boolean = Math.abs(limitedSlope - this.slopeDbPerOctave) < SLOPE_RESOLUTION_DB_PER_OCTAVE;
    if (hasSameSlope && Math.abs(width - this.width) < WIDTH_RESOLUTION) return;
    this.slopeDbPerOctave = limitedSlope;
    this.width = width;
    this.slope.setSlope(limitedSlope);
    this.band.setBand(limitedSlope, width);
    this.amplitude = this.loudness.getAmplitude(limitedSlope, width);
  }

  /** Overwrites one block of `mid` and `side`. */
  renderBlock(gain: number, mid: Float64Array, side: Float64Array): void {
    this.midChannel.renderBlock(this.band, this.slope, gain * this.amplitude, mid);
    this.sideChannel.renderBlock(this.band, this.slope, gain * this.amplitude, side);
  }

  isRinging(): boolean {
    return this.midChannel.isRinging() || this.sideChannel.isRinging();
  }

  resetState(): void {
    this.midChannel.resetState();
    this.sideChannel.resetState();
  }
}
