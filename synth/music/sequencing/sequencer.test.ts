import { describe, expect, test } from 'vitest';
import { CHORDS, FEELS } from '@/models/music-settings';
import { getMean } from '../../../scripts/audio/statistics';
import { startSequencer } from '../../../test/support/music-sequencer';
import { NoteRole } from './note';

const HOUR_SECONDS = 3600;

function getOnsets(settings, role, tickSeconds = 1) {
  const onsets = startSequencer(settings, { tickSeconds }).advanceSeconds(HOUR_SECONDS);
  return onsets.filter((onset) => onset.role === role);
}

function getGapsSeconds(onsets) {
  return onsets.slice(1).map((onset, index) => onset.seconds - onsets[index].seconds);
}

function advanceToNextChord(sequencer) {
  const { rootInterval } = sequencer.chord;
  while (sequencer.chord.rootInterval === rootInterval) sequencer.advanceSeconds(1);
}

/** Returns the ascending pitches of `chordCount` successive chords. */
function collectVoicings(settings, chordCount) {
  const sequencer = startSequencer({ ...settings, cycleSec: 30 }, { tickSeconds: 1 });
  return Array.from({ length: chordCount }, () => {
    sequencer.advanceSeconds(15);
    const pitches = sequencer.getChordPitches();
    advanceToNextChord(sequencer);
    return pitches;
  });
}

function getIntervalsAboveBass(pitches) {
  return [...new Set(pitches.map((pitch) => (pitch - pitches[0]) % 12))].sort((first, second) => first - second);
}

describe('chords', () => {
  test.each([
    ['fifth', [0, 7]],
    ['triad', [0, 4, 7]],
    ['sus', [0, 2, 7]],
    ['seventh', [0, 4, 7, 11]],
    ['ninth', [0, 2, 4, 7, 11]],
    ['minorNinth', [0, 2, 3, 7, 10]],
  ])('voices the first %s chord with intervals %j', (chord, expectedIntervals) => {
    expect(getIntervalsAboveBass(collectVoicings({ chord }, 1)[0])).toEqual(expectedIntervals);
  });

  test.each(FEELS)('starts each chord type on a different chord with feel %s', (feel) => {
    const firstChords = CHORDS.map((chord) => getIntervalsAboveBass(collectVoicings({ feel, chord }, 1)[0]).join());

    expect(new Set(firstChords).size).toBe(CHORDS.length);
  });

  test.each([30, 120, 600])('changes chord about every %i s', (cycleSec) => {
    const gapsSeconds = getGapsSeconds(getOnsets({ cycleSec }, NoteRole.Bass));

    expect(Math.abs(getMean(gapsSeconds) / cycleSec - 1)).toBeLessThan(0.1);
  });

  test.each(FEELS)('never repeats a run of 30 chords in 8 hours with feel %s', (feel) => {
    const voicings = collectVoicings({ feel }, 960);
    const runs = voicings.slice(30).map((_, index) => voicings.slice(index, index + 30).join());

    expect(new Set(runs).size).toBe(runs.length);
  });

  test.each(CHORDS)('moves the upper notes of %s chords by under 2.5 semitones on average', (chord) => {
    const upperVoicings = collectVoicings({ chord }, 100).map((pitches) => pitches.slice(1));
    const distances = upperVoicings
      .slice(1)
      .flatMap((pitches, index) =>
        pitches.map((pitch) =>
          Math.min(...upperVoicings[index].map((previousPitch) => Math.abs(pitch - previousPitch))),
        ),
      );

    expect(getMean(distances)).toBeLessThan(2.5);
  });

  test('still overlaps both bass notes 5 s into a chord change', () => {
    const sequencer = startSequencer({ chord: 'minorNinth', cycleSec: 30 });
    advanceToNextChord(sequencer);

    sequencer.advanceSeconds(5);

    expect(sequencer.getSoundingNotes().filter((note) => note.role === NoteRole.Bass)).toHaveLength(2);
  });
});

describe('alive', () => {
  test('plays no chime at 0', () => {
    expect(getOnsets({ alive: 0 }, NoteRole.Chime)).toEqual([]);
  });

  test('plays no harmonic at 0', () => {
    expect(getOnsets({ alive: 0 }, NoteRole.Harmonic)).toEqual([]);
  });

  test.each(['Chime', 'Harmonic'])('plays more %s notes as it rises', (roleName) => {
    const [lowCount, middleCount, highCount] = [0.05, 0.3, 1].map(
      (alive) => getOnsets({ alive }, NoteRole[roleName]).length,
    );

    expect(lowCount).toBeGreaterThan(0);
    expect(middleCount).toBeGreaterThan(lowCount);
    expect(highCount).toBeGreaterThan(middleCount);
  });

  test('keeps chimes at least 8 s apart at 1', () => {
    expect(Math.min(...getGapsSeconds(getOnsets({ alive: 1 }, NoteRole.Chime, 0.05)))).toBeGreaterThanOrEqual(8);
  });

  test('keeps chimes at least 8 s apart across key changes', () => {
    const sequencer = startSequencer({ alive: 1 });

    const chimes = Array.from({ length: 100 }).flatMap((_, index) => {
      sequencer.applySettings({ key: index % 12 });
      return sequencer.advanceSeconds(3).filter((onset) => onset.role === NoteRole.Chime);
    });

    expect(chimes.length).toBeGreaterThan(10);
    expect(Math.min(...getGapsSeconds(chimes))).toBeGreaterThanOrEqual(8);
  });
});
