import { BirdSpecies, Phrase, SongSection, Syllable } from '../song-grammar';

const HIGH_NOTES: SongSection = new SongSection(1, 1, [
  new Phrase([new Syllable(190, 60, [6300, 6600, 5700]).setGain(0.35)]),
  new Phrase([new Syllable(85, 45, [5200, 6400, 6100]).setGain(0.4)]).setRepeats(1, 3),
]).setPhraseGap(20);

const WARBLES: SongSection = new SongSection(3, 6, [
  new Phrase([new Syllable(38, 18, [5000, 3300, 2900]), new Syllable(30, 22, [3600, 4700]).setGain(0.6)])
    .setRepeats(3, 5)
    .setEndPitch(0.85),
  new Phrase([new Syllable(210, 40, [4600, 3400, 4100, 2800, 3100]).setTrill(34, 0.08)]),
  new Phrase([
    new Syllable(60, 30, [2600, 3700, 3200]),
    new Syllable(75, 35, [5600, 4400, 4900, 3600]).setGain(0.7),
  ]).setRepeats(1, 2),
  new Phrase([new Syllable(28, 20, [4900, 3400])]).setRepeats(5, 9).setEndPitch(0.82).setStartGain(0.6),
  new Phrase([new Syllable(160, 45, [3000, 3300, 4900]).setGain(0.8)]),
  new Phrase([new Syllable(150, 35, [5600, 5200, 4300]).setGain(0.55).setTrill(58, 0.07)]),
]).setPhraseGap(35);

/** Thin, high notes that tumble into varied warbles. */
export const ROBIN: BirdSpecies = {
  sections: [HIGH_NOTES, WARBLES],
  improvisation: 0.14,
  harmonicGain: 0.06,
  gain: 1,
};
