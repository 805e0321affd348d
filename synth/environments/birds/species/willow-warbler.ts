import { BirdSpecies, Phrase, SongSection, Syllable } from '../song-grammar';

const OPENING: SongSection = new SongSection(1, 1, [
  new Phrase([new Syllable(70, 65, [5900, 4700, 5300]).setGain(0.7)])
    .setRepeats(3, 5)
    .setEndPitch(0.95)
    .setStartGain(0.3),
]);

const CASCADE: SongSection = new SongSection(2, 2, [
  new Phrase([new Syllable(95, 55, [3700, 4300, 5200, 3900])]).setRepeats(2, 4).setEndPitch(0.9),
  new Phrase([new Syllable(100, 50, [5200, 3900, 3500, 4200])]).setRepeats(2, 4).setEndPitch(0.9),
]);

const ENDING: SongSection = new SongSection(1, 2, [
  new Phrase([new Syllable(120, 45, [4300, 3100, 2700, 3300]).setGain(0.75)]).setRepeats(2, 3).setEndPitch(0.92),
  new Phrase([
    new Syllable(60, 25, [2700, 3700]).setGain(0.6),
    new Syllable(100, 40, [4200, 2900, 2500]).setGain(0.55),
  ]).setRepeats(1, 2),
]);

/** A soft cascade of slurs that swells, descends and fades. */
export const WILLOW_WARBLER: BirdSpecies = {
  sections: [OPENING, CASCADE, ENDING],
  improvisation: 0.05,
  harmonicGain: 0.06,
  gain: 1,
};
