import { Random } from '@synth/dsp/random';
import { MusicControls } from '@synth/music/music-controls';
import { getTickSeconds } from '@synth/music/rates';
import { Sequencer } from '@synth/music/sequencing/sequencer';
import { PARAMETER_COUNT } from '@synth/parameter-layout';
import { DEFAULT_MUSIC_SETTINGS } from '@/models/music-settings';
import { encodeMusic } from '@/services/engine/parameter-encoding';
import { SAMPLE_RATE } from '../../scripts/audio/stereo-audio';

/** Runs the music's sequencer without rendering audio. A long `tickSeconds` covers hours quickly. */
export function startSequencer(settings, { seed = 1, tickSeconds = getTickSeconds(SAMPLE_RATE) } = {}) {
  const controls = new MusicControls();
  const sequencer = new Sequencer(controls, new Random(seed));
  const parameters = new Float64Array(PARAMETER_COUNT);
  let elapsedSeconds = 0;

  function applySettings(changes) {
    encodeMusic(parameters, { ...DEFAULT_MUSIC_SETTINGS, on: true, ...settings, ...changes });
    controls.applyParameters(parameters);
  }

  function getSoundingNotes() {
    return sequencer.pool.notes.filter((note) => note.isSounding());
  }

  function getChordPitches() {
    const chordNotes = getSoundingNotes().filter((note) => note.isHeld() && note.isChordNote());
    return chordNotes.map((note) => note.pitch).sort((first, second) => first - second);
  }

  /** Returns the notes that started, each with the pitches that sounded at its onset. */
  function advanceSeconds(seconds) {
    const onsets = [];
    for (const endSeconds = elapsedSeconds + seconds; elapsedSeconds < endSeconds; elapsedSeconds += tickSeconds) {
      sequencer.advanceTime(tickSeconds);
      for (const { isStarting, role, pitch } of sequencer.pool.notes) {
        if (!isStarting) continue;
        const soundingPitches = getSoundingNotes().map((note) => note.pitch);
        onsets.push({ seconds: elapsedSeconds, role, pitch, soundingPitches });
      }
    }
    return onsets;
  }

  applySettings({});
  return { chord: sequencer.chord, applySettings, advanceSeconds, getSoundingNotes, getChordPitches };
}
