// A species' song is a sequence of sections, a section draws phrases, and a phrase repeats a motif of syllables.

/** One continuous sound and the silence after it. */
export class Syllable {
  readonly durationMs: number;
  readonly gapMs: number;
  /** Frequencies at equal time steps, at least two. A spline joins them. */
  readonly contourHz: number[];
  gain: number = 1;
  trillRateHz: number = 0;
  trillDepth: number = 0;

  constructor(durationMs: number, gapMs: number, contourHz: number[]) {
    this.durationMs = durationMs;
    this.gapMs = gapMs;
    this.contourHz = contourHz;
  }

  setGain(gain: number): Syllable {
    this.gain = gain;
    return this;
  }

  /** Modulates the frequency by the fraction `depth`: a warble when `rateHz` is low, a buzz when it is high. */
  setTrill(rateHz: number, depth: number): Syllable {
    this.trillRateHz = rateHz;
    this.trillDepth = depth;
    return this;
  }
}

export class Phrase {
  readonly motif: Syllable[];
  minRepeatCount: i32 = 1;
  maxRepeatCount: i32 = 1;
  endPitch: number = 1;
  startGain: number = 1;

  constructor(motif: Syllable[]) {
    this.motif = motif;
  }

  setRepeats(minCount: i32, maxCount: i32): Phrase {
    this.minRepeatCount = minCount;
    this.maxRepeatCount = maxCount;
    return this;
  }

  /** Sets the pitch of the last syllable relative to the first. */
  setEndPitch(endPitch: number): Phrase {
    this.endPitch = endPitch;
    return this;
  }

  /** Sets the gain of the first syllable, from which the phrase swells to 1. */
  setStartGain(startGain: number): Phrase {
    this.startGain = startGain;
    return this;
  }
}

export class SongSection {
  readonly minPhraseCount: i32;
  readonly maxPhraseCount: i32;
  /** The alternatives. No phrase follows itself when there are several. */
  readonly phrases: Phrase[];
  phraseGapMs: number = 0;

  constructor(minPhraseCount: i32, maxPhraseCount: i32, phrases: Phrase[]) {
    this.minPhraseCount = minPhraseCount;
    this.maxPhraseCount = maxPhraseCount;
    this.phrases = phrases;
  }

  setPhraseGap(phraseGapMs: number): SongSection {
    this.phraseGapMs = phraseGapMs;
    return this;
  }
}

export class BirdSpecies {
  sections: SongSection[] = [];
  /** The largest fraction by which a singer transposes, bends and stretches each phrase. */
  improvisation: number = 0;
  /** The amplitude of the second harmonic relative to the fundamental. */
  harmonicGain: number = 0;
  gain: number = 0;
}
