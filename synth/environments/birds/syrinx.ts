import { interpolateLinear, TWO_PI } from '../../dsp/math';
import { Random } from '../../dsp/random';
import { CallOscillator } from '../shared/call-oscillator';
import { Fluctuation } from '../shared/fluctuation';
import { OutdoorField } from '../shared/outdoor-field';
import { getAbsorptionGain } from '../shared/source-field';
import { Syllable } from './song-grammar';
import { SongSequencer } from './song-sequencer';

const ENVELOPE_PEAK_FRACTION: number = 0.45;
const PITCH_JITTER: number = 0.012;
const PRESSURE_JITTER_RATE_HZ: number = 55;
const PRESSURE_JITTER_DEPTH: number = 0.3;
/** The muscles that trill the pitch also gate the airflow: amplitude depth per unit of frequency depth. */
const TRILL_AMPLITUDE_COUPLING: number = 6;

/** Evaluates the Catmull-Rom spline through `points` at `progress`, in [0, 1). */
function interpolateContour(points: number[], progress: number): number {
  const lastIndex: i32 = points.length - 1;
  const exactIndex: number = progress * (lastIndex as number);
  const index: i32 = Math.floor(exactIndex) as i32;
  const fraction: number = exactIndex - (index as number);
  const start: number = points[index];
  const end: number = points[index + 1];
  const rise: number = end - start;
  const startSlope: number = index > 0 ? 0.5 * (end - points[index - 1]) : rise;
  const endSlope: number = index + 1 < lastIndex ? 0.5 * (points[index + 2] - start) : rise;
  const curvature: number = interpolateLinear(startSlope - rise, rise - endSlope, fraction);
  return start + fraction * (rise + (1 - fraction) * curvature);
}

function getEnvelopeGain(progress: number): number {
  const ramp: number =
    progress < ENVELOPE_PEAK_FRACTION
      ? progress / ENVELOPE_PEAK_FRACTION
      : (1 - progress) / (1 - ENVELOPE_PEAK_FRACTION);
  return ramp * (2 - ramp);
}

/** A bird's vocal organ. It follows a syllable's contour with the unsteadiness of real muscles and air pressure. */
export class Syrinx {
  readonly oscillator: CallOscillator;
  /** The individual's frequency factor. */
  pitch: number = 1;
  amplitude: number = 0;
  /** The listener's position control, which sets how much the foliage in between muffles the song. */
  position: number = 0;
  private readonly random: Random;
  private readonly pressure: Fluctuation;

  constructor(field: OutdoorField, random: Random) {
    this.oscillator = new CallOscillator(field);
    this.random = random;
    this.pressure = new Fluctuation(field.bus.outputSampleRate, PRESSURE_JITTER_RATE_HZ, random);
  }

  /** Adds the block that ends `elapsedSeconds` after the start of the current syllable of `song`. */
  addBlock(song: SongSequencer, elapsedSeconds: number): void {
    const progress: number = elapsedSeconds / song.durationSeconds;
    if (progress >= 1) {
      this.oscillator.addSilentBlock();
      return;
    }
    const syllable: Syllable = song.syllable;
    const trill: number = syllable.trillDepth * Math.sin(TWO_PI * syllable.trillRateHz * elapsedSeconds);
    const pressure: number = 1 + PRESSURE_JITTER_DEPTH * this.pressure.nextValue();
    const pitch: number =
      this.pitch *
      interpolateLinear(song.startPitch, song.endPitch, progress) *
      (1 + trill + PITCH_JITTER * this.random.nextBipolar());
    const gain: number = song.gain * getEnvelopeGain(progress) * pressure * (1 - TRILL_AMPLITUDE_COUPLING * trill);
    const frequencyHz: number = pitch * interpolateContour(syllable.contourHz, progress);
    this.oscillator.addBlock(frequencyHz, this.amplitude * gain * getAbsorptionGain(frequencyHz, this.position));
  }
}
