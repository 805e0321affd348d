import { interpolateLinear } from '../../dsp/math';
import { Random } from '../../dsp/random';
import { BirdSpecies, Phrase, SongSection, Syllable } from './song-grammar';

const SECONDS_PER_MILLISECOND: number = 0.001;
const SYLLABLE_PITCH_JITTER: number = 0.012;
const SYLLABLE_TIMING_JITTER: number = 0.07;
const SYLLABLE_GAIN_JITTER: number = 0.18;

/** Derives songs from a species' grammar. Its public fields describe the current syllable as this bird sings it. */
export class SongSequencer {
  syllable: Syllable;
  /** Frequency factors at the start and the end of the syllable. */
  startPitch: number = 1;
  endPitch: number = 1;
  gain: number = 0;
  durationSeconds: number = 0;
  gapSeconds: number = 0;
  private readonly random: Random;
  private species: BirdSpecies;
  private sectionIndex: i32 = 0;
  private remainingPhraseCount: i32 = 0;
  private phraseIndex: i32 = 0;
  private repeatCount: i32 = 0;
  /** Counts the syllables of the phrase over all its repeats. */
  private syllableIndex: i32 = 0;
  private phrasePitch: number = 1;
  private phraseBend: number = 0;
  private phraseStretch: number = 1;

  constructor(random: Random, species: BirdSpecies) {
    this.random = random;
    this.species = species;
    this.syllable = species.sections[0].phrases[0].motif[0];
  }

  /** Moves to the first syllable of a new song. */
  startSong(species: BirdSpecies): void {
    this.species = species;
    this.startSection(0);
    this.shapeSyllable();
  }

  /** Moves to the next syllable. Returns false at the end of the song. */
  advanceSyllable(): boolean {
    if (!this.isLastSyllableOfPhrase()) this.syllableIndex++;
    else if (this.remainingPhraseCount > 0) this.startPhrase();
    else if (this.sectionIndex + 1 < this.species.sections.length) this.startSection(this.sectionIndex + 1);
    else return false;
    this.shapeSyllable();
    return true;
  }

  private getSection(): SongSection {
    return this.species.sections[this.sectionIndex];
  }

  private getPhrase(): Phrase {
    return this.getSection().phrases[this.phraseIndex];
  }

  private isLastSyllableOfPhrase(): boolean {
    return this.syllableIndex + 1 === this.repeatCount * this.getPhrase().motif.length;
  }

  private startSection(sectionIndex: i32): void {
    this.sectionIndex = sectionIndex;
    const section: SongSection = this.getSection();
    this.remainingPhraseCount = this.drawCount(section.minPhraseCount, section.maxPhraseCount);
    this.phraseIndex = this.random.nextIndex(section.phrases.length);
    this.startPhrase();
  }

  private startPhrase(): void {
    const alternativeCount: i32 = this.getSection().phrases.length;
    this.phraseIndex = (this.phraseIndex + 1 + this.random.nextIndex(alternativeCount - 1)) % alternativeCount;
    this.remainingPhraseCount--;
    this.repeatCount = this.drawCount(this.getPhrase().minRepeatCount, this.getPhrase().maxRepeatCount);
    this.syllableIndex = 0;
    const improvisation: number = this.species.improvisation;
    this.phrasePitch = 1 + improvisation * this.random.nextBipolar();
    this.phraseBend = 0.5 * improvisation * this.random.nextBipolar();
    this.phraseStretch = 1 + improvisation * this.random.nextBipolar();
  }

  private shapeSyllable(): void {
    const random: Random = this.random;
    const phrase: Phrase = this.getPhrase();
    const syllable: Syllable = phrase.motif[this.syllableIndex % phrase.motif.length];
    const lastIndex: i32 = this.repeatCount * phrase.motif.length - 1;
    const progress: number = (this.syllableIndex as number) / Math.max(1, lastIndex as number);
    const pitch: number =
      this.phrasePitch *
      interpolateLinear(1, phrase.endPitch, progress) *
      (1 + SYLLABLE_PITCH_JITTER * random.nextBipolar());
    const timeScale: number =
      SECONDS_PER_MILLISECOND * this.phraseStretch * (1 + SYLLABLE_TIMING_JITTER * random.nextBipolar());
    const phraseGapMs: number = this.isLastSyllableOfPhrase() ? this.getSection().phraseGapMs : 0;
    this.syllable = syllable;
    this.startPitch = pitch * (1 - this.phraseBend);
    this.endPitch = pitch * (1 + this.phraseBend);
    this.gain =
      syllable.gain *
      interpolateLinear(phrase.startGain, 1, progress) *
      (1 + SYLLABLE_GAIN_JITTER * random.nextBipolar());
    this.durationSeconds = timeScale * syllable.durationMs;
    this.gapSeconds = timeScale * (syllable.gapMs + phraseGapMs);
  }

  private drawCount(minimum: i32, maximum: i32): i32 {
    return minimum + this.random.nextIndex(maximum - minimum + 1);
  }
}
