import { BirdSpecies, Phrase, SongSection, Syllable } from '../song-grammar';

const COOS: SongSection = new SongSection(1, 1, [
  new Phrase([
    new Syllable(240, 110, [420, 480, 460]).setGain(0.6),
    new Syllable(480, 150, [440, 520, 510, 450]).setTrill(31, 0.015),
    new Syllable(300, 380, [440, 490, 430]).setGain(0.8),
    new Syllable(190, 100, [430, 475, 440]).setGain(0.65),
    new Syllable(240, 420, [430, 470, 410]).setGain(0.6),
  ])
    .setRepeats(2, 3)
    .setStartGain(0.75),
]);

/** A low, hoarse coo of five notes. */
export const WOOD_PIGEON: BirdSpecies = {
  sections: [COOS],
  improvisation: 0.04,
  harmonicGain: 0.14,
  gain: 0.4,
};
