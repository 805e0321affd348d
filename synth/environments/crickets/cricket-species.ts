/** The calling song of a species. One wing closure makes a pulse; a run of pulses makes a chirp. */
export class CricketSpecies {
  carrierHz: number = 0;
  /** The wing slows as it closes, so the carrier falls by this fraction during each pulse. */
  pulseGlide: number = 0;
  pulseRateHz: number = 0;
  /** The sounding fraction of the pulse period. The wing opens silently. */
  pulseDutyCycle: number = 0;
  minPulseCount: i32 = 0;
  maxPulseCount: i32 = 0;
  /** The silence between chirps. */
  chirpGapSeconds: number = 0;
  amplitude: number = 0;
}

export const FIELD_CRICKET: CricketSpecies = {
  carrierHz: 4400,
  pulseGlide: 0.09,
  pulseRateHz: 38,
  pulseDutyCycle: 0.58,
  minPulseCount: 3,
  maxPulseCount: 5,
  chirpGapSeconds: 0.32,
  amplitude: 1,
};

export const TREE_CRICKET: CricketSpecies = {
  carrierHz: 2300,
  pulseGlide: 0.04,
  pulseRateHz: 46,
  pulseDutyCycle: 0.68,
  minPulseCount: 5,
  maxPulseCount: 9,
  chirpGapSeconds: 0.36,
  amplitude: 0.62,
};

export const TRILLING_CRICKET: CricketSpecies = {
  carrierHz: 3900,
  pulseGlide: 0.05,
  pulseRateHz: 40,
  pulseDutyCycle: 0.6,
  minPulseCount: 30,
  maxPulseCount: 70,
  chirpGapSeconds: 1.4,
  amplitude: 0.3,
};
