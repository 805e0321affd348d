import { BirdSpecies, Phrase, SongSection, Syllable } from '../song-grammar';

const COUPLETS: SongSection = new SongSection(1, 1, [
  new Phrase([
    new Syllable(85, 45, [5600, 4900, 4950, 4700]).setGain(0.7),
    new Syllable(115, 95, [3900, 3450, 3500, 3350]),
  ])
    .setRepeats(3, 7)
    .setStartGain(0.6),
  new Phrase([
    new Syllable(45, 40, [4300, 5500, 4900]).setGain(0.65),
    new Syllable(45, 40, [4300, 5500, 4900]).setGain(0.7),
    new Syllable(130, 110, [3700, 3250, 3300, 3200]),
  ])
    .setRepeats(3, 5)
    .setStartGain(0.6),
  new Phrase([
    new Syllable(100, 40, [3100, 3500, 3450]),
    new Syllable(90, 120, [5300, 4500, 4400]).setGain(0.7).setTrill(66, 0.04),
  ])
    .setRepeats(3, 6)
    .setStartGain(0.6),
]);

/** A high and a low note in strict alternation. */
export const GREAT_TIT: BirdSpecies = {
  sections: [COUPLETS],
  improvisation: 0.05,
  harmonicGain: 0.06,
  gain: 0.8,
};
