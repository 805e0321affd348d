import { SPECTRUM_BAND_COUNT, SPECTRUM_MAX_HZ, SPECTRUM_MIN_HZ } from '@synth/constants';
import { expect, test, vi } from 'vitest';
import { fitSlope } from '../../scripts/audio/statistics';
import { startPlayingRuntime } from '../support/start-host-runtime';

const OCTAVES_PER_BAND = Math.log2(SPECTRUM_MAX_HZ / SPECTRUM_MIN_HZ) / SPECTRUM_BAND_COUNT;

/** Moves the playing node through `colors`, and returns the slope of the last spectrum that the engine reported. */
async function measureAnalyzerSlopeDbPerOctave(colors) {
  const app = await startPlayingRuntime();
  const listener = vi.fn();
  app.services.engine.onSpectrum(listener);
  const { mix, updateNode } = app.stores.mix.getState();
  for (const color of colors) {
    updateNode(mix.nodes[0].id, { color });
    await app.advanceSeconds(2);
    vi.advanceTimersByTime(100);
  }
  const [bandsDb] = listener.mock.lastCall;
  return fitSlope(
    bandsDb.map((_, band) => band * OCTAVES_PER_BAND),
    bandsDb,
  );
}

test('shows a downward slope at color 0', async () => {
  expect(await measureAnalyzerSlopeDbPerOctave([0])).toBeLessThan(-7);
});

test('shows an upward slope after moving on to color 1', async () => {
  expect(await measureAnalyzerSlopeDbPerOctave([0, 1])).toBeGreaterThan(7);
});
