import { expect, test } from 'vitest';
import { Random } from '../../dsp/random';
import { SurfLevels } from './surf-levels';
import { Wave } from './wave';

const STAGE_NAMES = ['swell', 'breaking', 'foam', 'backwash'];
const STEP_SECONDS = 0.01;

/** Returns the amplitude of one stage at every step of 20 s. */
function traceStage(stageName) {
  const wave = new Wave(new Random(1));
  wave.startWave(1, 0);
  return Array.from({ length: 20 / STEP_SECONDS }, () => {
    const levels = new SurfLevels();
    wave.addLevels(STEP_SECONDS, 1, levels);
    return levels[stageName].getMeanAmplitude();
  });
}

function findPeakIndex(stageName) {
  const amplitudes = traceStage(stageName);
  return amplitudes.indexOf(Math.max(...amplitudes));
}

test('peaks in the order of swell, break, foam and backwash', () => {
  const [swell, breaking, foam, backwash] = STAGE_NAMES.map(findPeakIndex);
  expect(swell).toBeLessThan(breaking);
  expect(breaking).toBeLessThan(foam);
  expect(foam).toBeLessThan(backwash);
});

test.each(STAGE_NAMES)('changes the %s stage without a step', (stageName) => {
  const steps = traceStage(stageName).map((amplitude, index, amplitudes) =>
    Math.abs(amplitude - (amplitudes[index - 1] ?? 0)),
  );
  expect(Math.max(...steps)).toBeLessThan(0.04);
});

test.each(STAGE_NAMES)('ends the %s stage in silence', (stageName) => {
  expect(traceStage(stageName).at(-1)).toBe(0);
});
