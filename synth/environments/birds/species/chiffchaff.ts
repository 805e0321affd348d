import { BirdSpecies, Phrase, SongSection, Syllable } from '../song-grammar';

const NOTES: SongSection = new SongSection(6, 12, [
  new Phrase([new Syllable(115, 215, [6400, 4700, 4200, 4500, 4100]).setGain(0.85)]),
  new Phrase([new Syllable(125, 220, [5700, 4000, 3500, 3700, 3300])]),
  new Phrase([new Syllable(110, 225, [6000, 4300, 3800, 4600, 3900]).setGain(0.9)]),
]);

/** Evenly paced, falling notes on three pitches in random order. */
export const CHIFFCHAFF: BirdSpecies = {
  sections: [NOTES],
  improvisation: 0.025,
  harmonicGain: 0.06,
  gain: 0.9,
};
