import { convertDbToGain, getAngularFrequency, interpolateLinear } from './math';

export const BUTTERWORTH_Q: number = Math.SQRT1_2;

/** Coefficients of a second-order section with `a0` normalized to 1, by Robert Bristow-Johnson's formulas. */
export class BiquadCoefficients {
  readonly sampleRate: number;
  b0: number = 1;
  b1: number = 0;
  b2: number = 0;
  a1: number = 0;
  a2: number = 0;

  constructor(sampleRate: number) {
    this.sampleRate = sampleRate;
  }

  setCoefficients(b0: number, b1: number, b2: number, a0: number, a1: number, a2: number): void {
    const scale: number = 1 / a0;
    this.b0 = b0 * scale;
    this.b1 = b1 * scale;
    this.b2 = b2 * scale;
    this.a1 = a1 * scale;
    this.a2 = a2 * scale;
  }

  copyCoefficients(source: BiquadCoefficients): void {
    this.setCoefficients(source.b0, source.b1, source.b2, 1, source.a1, source.a2);
  }

  /** The result is stable whenever `start` and `end` are, because the region of stability is convex. */
  interpolateCoefficients(start: BiquadCoefficients, end: BiquadCoefficients, fraction: number): void {
    this.b0 = interpolateLinear(start.b0, end.b0, fraction);
    this.b1 = interpolateLinear(start.b1, end.b1, fraction);
    this.b2 = interpolateLinear(start.b2, end.b2, fraction);
    this.a1 = interpolateLinear(start.a1, end.a1, fraction);
    this.a2 = interpolateLinear(start.a2, end.a2, fraction);
  }

  setLowPass(cutoffHz: number, q: number): void {
    const angle: number = getAngularFrequency(cutoffHz, this.sampleRate);
    const cosine: number = Math.cos(angle);
    const alpha: number = Math.sin(angle) / (2 * q);
    this.setCoefficients((1 - cosine) / 2, 1 - cosine, (1 - cosine) / 2, 1 + alpha, -2 * cosine, 1 - alpha);
  }

  setHighPass(cutoffHz: number, q: number): void {
    const angle: number = getAngularFrequency(cutoffHz, this.sampleRate);
    const cosine: number = Math.cos(angle);
    const alpha: number = Math.sin(angle) / (2 * q);
    this.setCoefficients((1 + cosine) / 2, -1 - cosine, (1 + cosine) / 2, 1 + alpha, -2 * cosine, 1 - alpha);
  }

  /** The gain at `centerHz` is 1. */
  setBandPass(centerHz: number, q: number): void {
    const angle: number = getAngularFrequency(centerHz, this.sampleRate);
    const alpha: number = Math.sin(angle) / (2 * q);
    this.setCoefficients(alpha, 0, -alpha, 1 + alpha, -2 * Math.cos(angle), 1 - alpha);
  }

  setPeaking(centerHz: number, q: number, gainDb: number): void {
    const angle: number = getAngularFrequency(centerHz, this.sampleRate);
    const middle: number = -2 * Math.cos(angle);
    const alpha: number = Math.sin(angle) / (2 * q);
    const amplitude: number = convertDbToGain(gainDb / 2);
    const zeroDamping: number = alpha * amplitude;
    const poleDamping: number = alpha / amplitude;
    this.setCoefficients(1 + zeroDamping, middle, 1 - zeroDamping, 1 + poleDamping, middle, 1 - poleDamping);
  }

  setLowShelf(midpointHz: number, q: number, gainDb: number): void {
    this.setShelf(midpointHz, q, gainDb, 1);
  }

  setHighShelf(midpointHz: number, q: number, gainDb: number): void {
    this.setShelf(midpointHz, q, gainDb, -1);
  }

  /** Returns the squared magnitude of the response at `frequencyHz`. */
  getPowerGain(frequencyHz: number): number {
    const sine: number = Math.sin((Math.PI * frequencyHz) / this.sampleRate);
    return (
      getPolynomialPower(this.b0, this.b1, this.b2, sine * sine) / getPolynomialPower(1, this.a1, this.a2, sine * sine)
    );
  }

  /** Returns the phase of the response at `frequencyHz`. A delay is negative. */
  getPhaseRadians(frequencyHz: number): number {
    const angle: number = getAngularFrequency(frequencyHz, this.sampleRate);
    return getPolynomialPhase(this.b0, this.b1, this.b2, angle) - getPolynomialPhase(1, this.a1, this.a2, angle);
  }

  /** A high shelf is a low shelf with z replaced by -z: `sign` is 1 for a low shelf and -1 for a high shelf. */
  private setShelf(midpointHz: number, q: number, gainDb: number, sign: number): void {
    const angle: number = getAngularFrequency(midpointHz, this.sampleRate);
    const cosine: number = sign * Math.cos(angle);
    const amplitude: number = convertDbToGain(gainDb / 2);
    const damping: number = (Math.sqrt(amplitude) * Math.sin(angle)) / q;
    const sum: number = amplitude + 1;
    const difference: number = amplitude - 1;
    this.setCoefficients(
      amplitude * (sum - difference * cosine + damping),
      2 * sign * amplitude * (difference - sum * cosine),
      amplitude * (sum - difference * cosine - damping),
      sum + difference * cosine + damping,
      -2 * sign * (difference + sum * cosine),
      sum + difference * cosine - damping,
    );
  }
}

/** Returns the argument of c0·z + c1 + c2/z at `angle` on the unit circle. */
function getPolynomialPhase(c0: number, c1: number, c2: number, angle: number): number {
  return Math.atan2((c0 - c2) * Math.sin(angle), c1 + (c0 + c2) * Math.cos(angle));
}

/** Returns |c0 + c1/z + c2/z²|² on the unit circle, from sin²(ω/2), a form that stays accurate at low frequencies. */
function getPolynomialPower(c0: number, c1: number, c2: number, squaredSine: number): number {
  const sum: number = c0 + c1 + c2;
  return sum * sum - 4 * squaredSine * (c0 * c1 + c1 * c2 + 4 * c0 * c2 * (1 - squaredSine));
}
