import { BirdSpecies, Phrase, SongSection, Syllable } from '../song-grammar';

const CHIRPS: SongSection = new SongSection(2, 5, [
  new Phrase([new Syllable(125, 60, [3100, 4900, 3700, 4700, 3200])]),
  new Phrase([new Syllable(100, 200, [3300, 5200, 4400, 3300]).setTrill(85, 0.05)]),
  new Phrase([new Syllable(45, 20, [3000, 4700, 3500]).setGain(0.7), new Syllable(85, 120, [3500, 5000, 3900, 3000])]),
  new Phrase([new Syllable(55, 0, [5600, 4700, 3400]).setGain(0.8)]),
]).setPhraseGap(330);

/** Loose series of single chirps, which fill the time between other species' songs. */
export const HOUSE_SPARROW: BirdSpecies = {
  sections: [CHIRPS],
  improvisation: 0.08,
  harmonicGain: 0.2,
  gain: 0.9,
};
