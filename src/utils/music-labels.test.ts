import * as shapes from '@synth/music/harmony/chord-shapes';
import { expect, test } from 'vitest';
import { getChordName } from './music-labels';

test('has a distinct catalog key for every chord shape of the synthesizer', () => {
  const chordShapes = Object.values(shapes).filter((value) => value instanceof shapes.ChordShape);

  const catalogKeys = chordShapes.map(({ intervalMask }) =>
    getChordName({ rootPitchClass: 0, intervalMask }, (key) => key),
  );

  expect(catalogKeys.filter((key) => !key.startsWith('music.chordNames.'))).toEqual([]);
  expect(new Set(catalogKeys).size).toBe(11);
});
