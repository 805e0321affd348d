import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { CHORDS, FEELS, INTERVAL_SYSTEMS, MUSIC_VOICES } from '@/models/music-settings';
import { PITCH_CLASSES } from '@/utils/music-labels';
import { startSequencer } from '../../../test/support/music-sequencer';

const DORIAN = [0, 2, 3, 5, 7, 9, 10];
const SCALES = {
  warm: [0, 2, 4, 5, 7, 9, 11],
  bright: [0, 2, 4, 6, 7, 9, 11],
  dark: [0, 2, 3, 5, 7, 8, 10],
  open: [0, 2, 4, 7, 9, 11],
  bowl: DORIAN,
};
/** Minor second and tritone, in any octave. */
const FORBIDDEN_INTERVALS = [1, 6];

function findDissonantOnsets(onsets) {
  return onsets.filter(({ pitch, soundingPitches }) =>
    soundingPitches.some((otherPitch) => FORBIDDEN_INTERVALS.includes(Math.abs(pitch - otherPitch) % 12)),
  );
}

/** Returns the onsets of ten chord changes in each of the twelve keys. */
function playEveryKey(settings) {
  return PITCH_CLASSES.flatMap((key) =>
    startSequencer({ ...settings, key, alive: 1, cycleSec: 30 }, { seed: key, tickSeconds: 1 })
      .advanceSeconds(320)
      .map((onset) => ({ ...onset, key })),
  );
}

describe.each(FEELS.flatMap((feel) => CHORDS.map((chord) => ({ feel, chord }))))(
  'feel $feel, chord $chord',
  ({ feel, chord }) => {
    test.each(MUSIC_VOICES)('sounds no forbidden interval in any key with voice %s', (voice) => {
      const onsets = playEveryKey({ feel, chord, voice });

      expect(onsets.length).toBeGreaterThan(600);
      expect(findDissonantOnsets(onsets)).toEqual([]);
    });

    test('plays only notes of the scale in any key', () => {
      const scale = chord === 'minorNinth' && feel !== 'dark' ? DORIAN : SCALES[feel];

      expect(playEveryKey({ feel, chord }).filter(({ pitch, key }) => !scale.includes((pitch - key) % 12))).toEqual([]);
    });
  },
);

describe('under arbitrary setting changes', () => {
  const settingsArbitrary = fc.record(
    {
      on: fc.constantFrom(true, true, true, false),
      key: fc.constantFrom(...PITCH_CLASSES),
      feel: fc.constantFrom(...FEELS),
      chord: fc.constantFrom(...CHORDS),
      voice: fc.constantFrom(...MUSIC_VOICES),
      intervals: fc.constantFrom(...INTERVAL_SYSTEMS),
    },
    { requiredKeys: ['key'] },
  );
  const stepsArbitrary = fc.array(fc.tuple(settingsArbitrary, fc.constantFrom(0.01, 0.3, 1, 5, 33)), { minLength: 2 });

  function playSteps(seed, steps) {
    const sequencer = startSequencer({ alive: 1, cycleSec: 30 }, { seed });
    const onsets = steps.flatMap(([settings, seconds]) => {
      sequencer.applySettings(settings);
      return sequencer.advanceSeconds(seconds);
    });
    return { sequencer, onsets };
  }

  test('sounds no forbidden interval', () => {
    fc.assert(
      fc.property(fc.integer(), stepsArbitrary, (seed, steps) => {
        expect(findDissonantOnsets(playSteps(seed, steps).onsets)).toEqual([]);
      }),
    );
  });

  test("sounds only the new key's tonic triad, at full level, 2 s after a key change", () => {
    fc.assert(
      fc.property(fc.integer(), stepsArbitrary, fc.integer({ min: 1, max: 11 }), (seed, steps, keyOffset) => {
        const { sequencer } = playSteps(seed, steps);
        const key = (sequencer.chord.key + keyOffset) % 12;

        sequencer.applySettings({ key, chord: 'triad', feel: 'warm' });
        sequencer.advanceSeconds(2);

        const chordNotes = sequencer.getSoundingNotes().filter((note) => note.isChordNote());
        expect(chordNotes.map((note) => (note.pitch - key) % 12).sort()).toEqual([0, 0, 4, 7, 7]);
        expect(chordNotes.map((note) => note.getLevel())).toEqual([1, 1, 1, 1, 1]);
      }),
    );
  });
});
