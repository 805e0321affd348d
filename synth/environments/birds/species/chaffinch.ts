import { BirdSpecies, Phrase, SongSection, Syllable } from '../song-grammar';

const HIGH_TRILL: SongSection = new SongSection(1, 1, [
  new Phrase([new Syllable(48, 42, [6200, 4700, 4200, 4700]).setGain(0.7)])
    .setRepeats(5, 8)
    .setEndPitch(0.95)
    .setStartGain(0.3),
  new Phrase([new Syllable(52, 40, [4000, 5700, 4600]).setGain(0.7)])
    .setRepeats(4, 7)
    .setEndPitch(0.96)
    .setStartGain(0.3),
]);

const LOW_TRILLS: SongSection = new SongSection(2, 2, [
  new Phrase([new Syllable(42, 28, [5400, 3700, 3000])]).setRepeats(4, 7).setEndPitch(0.94),
  new Phrase([new Syllable(26, 10, [4700, 3500]).setGain(0.6), new Syllable(40, 34, [3700, 2700, 2400])])
    .setRepeats(3, 5)
    .setEndPitch(0.96),
]).setPhraseGap(10);

const FLOURISH: SongSection = new SongSection(1, 1, [
  new Phrase([
    new Syllable(55, 18, [2700, 4300]),
    new Syllable(60, 15, [5000, 3300]).setGain(0.8),
    new Syllable(170, 0, [3400, 5300, 3900, 2500]).setTrill(70, 0.06),
  ]),
  new Phrase([new Syllable(70, 25, [4400, 2800, 3300]), new Syllable(190, 0, [3000, 5100, 4300, 2600])]),
]);

/** Trills that step down in pitch and end in a flourish. */
export const CHAFFINCH: BirdSpecies = {
  sections: [HIGH_TRILL, LOW_TRILLS, FLOURISH],
  improvisation: 0.04,
  harmonicGain: 0.06,
  gain: 1,
};
