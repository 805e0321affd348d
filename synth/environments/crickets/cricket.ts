import { Random } from '../../dsp/random';
import { CallOscillator } from '../shared/call-oscillator';
import { OutdoorField } from '../shared/outdoor-field';
import { CricketSite } from './cricket-sites';
import { CricketSpecies } from './cricket-species';
import { Meadow } from './meadow';

const AMPLITUDE: number = 0.2;
const HARMONIC_GAIN: number = 0.06;
const CARRIER_SPREAD: number = 0.06;
const TEMPO_SPREAD: number = 0.15;
const DISTANCE_SPREAD: number = 0.12;
const PULSE_PITCH_JITTER: number = 0.004;
const PULSE_GAIN_JITTER: number = 0.15;
/** The resonating wing reaches its full amplitude over the first pulses of a chirp. */
const FIRST_PULSE_ATTENUATION: number = 0.5;
const MIN_GAP_JITTER: number = 0.06;
const RESTLESS_GAP_JITTER: number = 0.5;
const MEAN_BOUT_SECONDS: number = 45;
const RESTLESS_BOUT_SHORTENING: number = 0.85;
const MEAN_REST_SECONDS: number = 4;
/** A bout starts and ends with softer chirps over this time. */
const BOUT_FADE_SECONDS: number = 1.5;

/** One calling male. It sings bouts of chirps, and takes a new pitch, tempo and location after each rest. */
export class Cricket {
  private readonly blockSeconds: number;
  private readonly random: Random;
  private readonly species: CricketSpecies;
  private readonly oscillator: CallOscillator;
  private readonly site: CricketSite;
  private distanceMeters: number = 0;
  private carrierHz: number = 0;
  private tempo: number = 1;
  private pulseCount: i32 = 0;
  private boutSeconds: number = 0;
  private boutElapsedSeconds: number = 0;
  private pulseIndex: i32 = 0;
  /** In pulse periods. It is negative during the silence before a chirp. */
  private pulsePhase: number = 0;
  private pulseHz: number = 0;
  private pulseAmplitude: number = 0;

  constructor(field: OutdoorField, random: Random, site: CricketSite) {
    const species: CricketSpecies = site.species;
    this.blockSeconds = field.bus.blockSeconds;
    this.random = random;
    this.species = species;
    this.oscillator = new CallOscillator(field);
    this.site = site;
    this.oscillator.harmonicGain = HARMONIC_GAIN;
    this.startBout(0);
    this.boutElapsedSeconds = random.nextInRange(BOUT_FADE_SECONDS, this.boutSeconds);
    this.pulsePhase = -random.nextUnit() * species.chirpGapSeconds * species.pulseRateHz;
  }

  /** `presence`, in [0, 1], fades this individual in as the population grows. */
  addBlock(meadow: Meadow, presence: number): void {
    const species: CricketSpecies = this.species;
    this.pulsePhase += this.blockSeconds * species.pulseRateHz * this.tempo * meadow.tempo;
    if (this.pulsePhase >= 1) this.startPulse(meadow, presence);

    const progress: number = this.pulsePhase / species.pulseDutyCycle;
    if (progress <= 0 || progress >= 1) {
      this.oscillator.addSilentBlock();
      return;
    }
    const parabola: number = 4 * progress * (1 - progress);
    const frequencyHz: number = this.pulseHz * (1 - species.pulseGlide * (progress * progress - 0.25));
    this.oscillator.addBlock(frequencyHz, this.pulseAmplitude * parabola * Math.sqrt(parabola));
  }

  private startPulse(meadow: Meadow, presence: number): void {
    this.pulsePhase -= 1;
    this.pulseIndex++;
    if (this.pulseIndex >= this.pulseCount) this.scheduleChirp(meadow.restlessness);

    const edgeSeconds: number = Math.min(this.boutElapsedSeconds, this.boutSeconds - this.boutElapsedSeconds);
    const boutGain: number = Math.sqrt(Math.min(1, edgeSeconds / BOUT_FADE_SECONDS));
    const onsetGain: number = 1 - FIRST_PULSE_ATTENUATION / ((1 + this.pulseIndex * this.pulseIndex) as number);
    const jitterGain: number = 1 + PULSE_GAIN_JITTER * this.random.nextBipolar();
    this.pulseAmplitude =
      AMPLITUDE * this.species.amplitude * meadow.gain * presence * boutGain * onsetGain * jitterGain;
    this.pulseHz = this.carrierHz * meadow.pitch * (1 + PULSE_PITCH_JITTER * this.random.nextBipolar());
    this.oscillator.distanceMeters = this.distanceMeters + meadow.distanceMeters;
  }

  private scheduleChirp(restlessness: number): void {
    const species: CricketSpecies = this.species;
    const gapJitter: number = MIN_GAP_JITTER + RESTLESS_GAP_JITTER * restlessness * restlessness;
    let gapSeconds: number = species.chirpGapSeconds * (1 + gapJitter * (this.random.nextExponential() - 1));
    this.boutElapsedSeconds += gapSeconds + (this.pulseCount as number) / species.pulseRateHz;
    if (this.boutElapsedSeconds >= this.boutSeconds) {
      gapSeconds += MEAN_REST_SECONDS * this.random.nextInRange(0.25, 1.75);
      this.startBout(restlessness);
    }
    this.pulseIndex = 0;
    this.pulsePhase -= gapSeconds * species.pulseRateHz;
  }

  private startBout(restlessness: number): void {
    const random: Random = this.random;
    const species: CricketSpecies = this.species;
    this.boutSeconds = MEAN_BOUT_SECONDS * (1 - RESTLESS_BOUT_SHORTENING * restlessness) * random.nextInRange(0.4, 1.6);
    this.boutElapsedSeconds = 0;
    this.carrierHz = species.carrierHz * (1 + CARRIER_SPREAD * random.nextBipolar());
    this.tempo = 1 + TEMPO_SPREAD * random.nextBipolar();
    this.pulseCount = species.minPulseCount + random.nextIndex(species.maxPulseCount - species.minPulseCount + 1);
    this.distanceMeters = this.site.distanceMeters * (1 + DISTANCE_SPREAD * random.nextBipolar());
    this.oscillator.pan = this.site.pan * random.nextInRange(0.6, 1);
  }
}
