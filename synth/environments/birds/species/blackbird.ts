import { BirdSpecies, Phrase, SongSection, Syllable } from '../song-grammar';

const FLUTED_SLURS: SongSection = new SongSection(4, 6, [
  new Phrase([new Syllable(150, 35, [1750, 2350, 2500, 2050]), new Syllable(90, 40, [2900, 2500, 2750]).setGain(0.8)]),
  new Phrase([new Syllable(230, 45, [2050, 1800, 1900, 2750, 2600])]),
  new Phrase([new Syllable(70, 25, [3100, 2300]), new Syllable(170, 50, [1850, 1950, 2300]).setTrill(48, 0.05)]),
  new Phrase([new Syllable(200, 40, [2500, 3050, 2250, 2900, 2150])]),
  new Phrase([new Syllable(65, 30, [1900, 2700, 2450]).setGain(0.8)]).setRepeats(2, 3).setEndPitch(1.08),
  new Phrase([new Syllable(210, 50, [2750, 2650, 2200]).setGain(0.8).setTrill(62, 0.07)]),
]).setPhraseGap(15);

const TWITTER: SongSection = new SongSection(1, 3, [
  new Phrase([new Syllable(40, 22, [6200, 4300, 5000]).setGain(0.35)]).setRepeats(3, 5).setEndPitch(0.9),
  new Phrase([new Syllable(130, 30, [4400, 5900, 5200]).setGain(0.35).setTrill(75, 0.1)]),
  new Phrase([
    new Syllable(35, 20, [3600, 5800]).setGain(0.4),
    new Syllable(55, 25, [6400, 5200, 3900]).setGain(0.3),
  ]).setRepeats(1, 2),
]);

/** Low, fluted, improvised slurs that end in a quiet twitter. */
export const BLACKBIRD: BirdSpecies = {
  sections: [FLUTED_SLURS, TWITTER],
  improvisation: 0.13,
  harmonicGain: 0.09,
  gain: 0.85,
};
