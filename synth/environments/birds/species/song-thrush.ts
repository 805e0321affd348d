import { BirdSpecies, Phrase, SongSection, Syllable } from '../song-grammar';

const REPEATED_MOTIFS: SongSection = new SongSection(2, 3, [
  new Phrase([new Syllable(120, 95, [2200, 2700, 4300, 3700])]).setRepeats(2, 4),
  new Phrase([new Syllable(50, 25, [4800, 3100]), new Syllable(95, 110, [2400, 2900, 2600])]).setRepeats(2, 4),
  new Phrase([new Syllable(140, 90, [4400, 4700, 3100, 2300])]).setRepeats(2, 3),
  new Phrase([new Syllable(36, 45, [2800, 4600, 3600])]).setRepeats(4, 6),
  new Phrase([
    new Syllable(80, 25, [3300, 3500]).setGain(0.7).setTrill(72, 0.1),
    new Syllable(60, 120, [3800, 5400]).setGain(0.7),
  ]).setRepeats(2, 3),
  new Phrase([
    new Syllable(70, 30, [2100, 3200, 2900]),
    new Syllable(45, 30, [4300, 3700]).setGain(0.7),
    new Syllable(70, 130, [3400, 2300]),
  ]).setRepeats(2, 3),
]).setPhraseGap(380);

/** Short, unrelated motifs, each repeated a few times before a pause. */
export const SONG_THRUSH: BirdSpecies = {
  sections: [REPEATED_MOTIFS],
  improvisation: 0.12,
  harmonicGain: 0.06,
  gain: 0.9,
};
