import { describe, expect, test } from 'vitest';
import { getRange } from '../../../test/support/texture-statistics';
import { Random } from '../../dsp/random';
import { Phrase, SongSection, Syllable } from './song-grammar';
import { SongSequencer } from './song-sequencer';

const LOW_NOTE = new Syllable(100, 50, [2000, 2000]);
const HIGH_NOTE = new Syllable(100, 50, [4000, 4000]);

function deriveSong(sections, { seed = 1, improvisation = 0 } = {}) {
  const species = { sections, improvisation, harmonicGain: 0, gain: 1 };
  const song = new SongSequencer(new Random(seed), species);
  song.startSong(species);
  const notes = [{ ...song }];
  while (song.advanceSyllable()) notes.push({ ...song });
  return notes;
}

function createSection(phrase) {
  return new SongSection(1, 1, [phrase]);
}

describe('SongSequencer', () => {
  test('sings the sections in order', () => {
    const notes = deriveSong([createSection(new Phrase([HIGH_NOTE])), createSection(new Phrase([LOW_NOTE]))]);
    expect(notes.map((note) => note.syllable)).toEqual([HIGH_NOTE, LOW_NOTE]);
  });

  test('repeats a whole motif', () => {
    const notes = deriveSong([createSection(new Phrase([HIGH_NOTE, LOW_NOTE]).setRepeats(2, 2))]);
    expect(notes.map((note) => note.syllable)).toEqual([HIGH_NOTE, LOW_NOTE, HIGH_NOTE, LOW_NOTE]);
  });

  test('draws every repeat count in the range', () => {
    const sections = [createSection(new Phrase([LOW_NOTE]).setRepeats(2, 4))];
    const repeatCounts = Array.from({ length: 40 }, (_, seed) => deriveSong(sections, { seed }).length);
    expect(new Set(repeatCounts)).toEqual(new Set([2, 3, 4]));
  });

  test('never follows a phrase with itself when it has an alternative', () => {
    const notes = deriveSong([new SongSection(30, 30, [new Phrase([LOW_NOTE]), new Phrase([HIGH_NOTE])])]);
    expect(notes.filter((note, index) => note.syllable !== notes[index - 1]?.syllable)).toHaveLength(30);
  });

  test('glides a trill to its end pitch', () => {
    const notes = deriveSong([createSection(new Phrase([LOW_NOTE]).setRepeats(6, 6).setEndPitch(0.7))]);
    expect(notes[5].startPitch / notes[0].startPitch).toBeCloseTo(0.7, 1);
  });

  test('adds the phrase gap after the last syllable only', () => {
    const notes = deriveSong([createSection(new Phrase([LOW_NOTE, HIGH_NOTE])).setPhraseGap(400)]);
    expect(notes.map((note) => note.gapSeconds)).toEqual([expect.closeTo(0.05, 1), expect.closeTo(0.45, 1)]);
  });

  test('transposes each phrase of an improvising species', () => {
    const notes = deriveSong([new SongSection(30, 30, [new Phrase([LOW_NOTE])])], { improvisation: 0.1 });
    expect(getRange(notes.map((note) => note.startPitch))).toBeGreaterThan(0.15);
  });
});
