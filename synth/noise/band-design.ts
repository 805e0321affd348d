import { BiquadCoefficients } from '../dsp/biquad-coefficients';
import { getPrewarpedFrequency, interpolateExponential } from '../dsp/math';
import { MAX_SLOPE_DB_PER_OCTAVE } from './noise-color';

const DARKEST_CENTER_HZ: number = 100;
const BRIGHTEST_CENTER_HZ: number = 9000;
/** Ratio of the center to either edge at width 0: a third of an octave. */
const NARROW_EDGE_RATIO: number = 1.26;
const FULL_BAND_LOW_HZ: number = 20;
const FULL_BAND_HIGH_HZ: number = 20000;

/** The fourth-order Butterworth band-pass of a node's width, as two second-order band-pass sections. */
export class BandDesign {
  readonly upperSection: BiquadCoefficients;
  readonly lowerSection: BiquadCoefficients;
  private readonly sampleRate: number;

  constructor(sampleRate: number) {
    this.upperSection = new BiquadCoefficients(sampleRate);
    this.lowerSection = new BiquadCoefficients(sampleRate);
    this.sampleRate = sampleRate;
  }

  setBand(slopeDbPerOctave: number, width: number): void {
    const brightness: number = 0.5 + (0.5 * slopeDbPerOctave) / MAX_SLOPE_DB_PER_OCTAVE;
    // The limit keeps the two edges apart at the low sample rates of telephony routes.
    const centerHz: number = Math.min(
      interpolateExponential(DARKEST_CENTER_HZ, BRIGHTEST_CENTER_HZ, brightness),
      this.sampleRate / 4,
    );
    const lowEdgeHz: number = interpolateExponential(centerHz / NARROW_EDGE_RATIO, FULL_BAND_LOW_HZ, width);
    const highEdgeHz: number = interpolateExponential(centerHz * NARROW_EDGE_RATIO, FULL_BAND_HIGH_HZ, width);
    this.setEdges(
      getPrewarpedFrequency(lowEdgeHz, this.sampleRate),
      getPrewarpedFrequency(highEdgeHz, this.sampleRate),
    );
  }

  /** Applies the low-pass to band-pass transform to the Butterworth pole at 135°, for prewarped edges. */
  private setEdges(lowEdge: number, highEdge: number): void {
    const bandwidth: number = highEdge - lowEdge;
    const squaredCenter: number = lowEdge * highEdge;
    const discriminantModulus: number = Math.hypot(4 * squaredCenter, bandwidth * bandwidth);
    const poleReal: number = (bandwidth + Math.sqrt(discriminantModulus - 4 * squaredCenter)) / (2 * Math.SQRT2);
    const poleImaginary: number = (bandwidth + Math.sqrt(discriminantModulus + 4 * squaredCenter)) / (2 * Math.SQRT2);
    const upperFrequency: number = Math.hypot(poleReal, poleImaginary);
    const damping: number = (2 * poleReal) / upperFrequency;
    setSection(this.upperSection, upperFrequency, damping, bandwidth);
    setSection(this.lowerSection, squaredCenter / upperFrequency, damping, bandwidth);
  }
}

/** The bilinear transform of bandwidth·s / (s² + damping·frequency·s + frequency²). */
function setSection(section: BiquadCoefficients, frequency: number, damping: number, bandwidth: number): void {
  const squared: number = frequency * frequency;
  const linear: number = damping * frequency;
  section.setCoefficients(bandwidth, 0, -bandwidth, 1 + linear + squared, 2 * squared - 2, 1 - linear + squared);
}
