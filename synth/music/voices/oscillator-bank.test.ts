import { expect, test } from 'vitest';
import { INTERNAL_BLOCK_FRAME_COUNT, TICK_BLOCK_COUNT } from '../rates';
import { OscillatorBank } from './oscillator-bank';
import { SineOscillator } from './sine-oscillator';

/** The ticks of 13 hours at 48 kHz. */
const RETUNE_COUNT = (13 * 3600 * 12_000) / (TICK_BLOCK_COUNT * INTERNAL_BLOCK_FRAME_COUNT);

function createOscillator(angularFrequency) {
  const oscillator = new SineOscillator();
  oscillator.resetState(0);
  oscillator.setFrequency(angularFrequency);
  oscillator.gain = 1;
  return oscillator;
}

test.each([1, 4, 7])('sums %i oscillators', (oscillatorCount) => {
  const angularFrequencies = Array.from({ length: oscillatorCount }, (_, index) => 0.1 + 0.3 * index);
  const bank = new OscillatorBank(oscillatorCount);
  for (const angularFrequency of angularFrequencies) bank.addOscillator(createOscillator(angularFrequency));

  bank.renderBlock();

  for (const [index, sample] of bank.samples.entries()) {
    const expectedSample = angularFrequencies.reduce((sum, frequency) => sum + Math.sin(frequency * (index + 1)), 0);
    expect(sample).toBeCloseTo(expectedSample, 10);
  }
});

test('keeps phase and amplitude through as many frequency changes as 13 hours of vibrato make', () => {
  // Each frequency completes a whole number of periods per block, so every block ends at phase 0.
  const angularFrequencies = [1, 2].map((periodCount) => (2 * Math.PI * periodCount) / INTERNAL_BLOCK_FRAME_COUNT);
  const oscillator = createOscillator(angularFrequencies[0]);
  const bank = new OscillatorBank(1);
  bank.addOscillator(oscillator);

  for (let index = 0; index <= RETUNE_COUNT; index++) {
    oscillator.setFrequency(angularFrequencies[index % 2]);
    bank.renderBlock();
  }

  for (const [index, sample] of bank.samples.entries()) {
    expect(sample).toBeCloseTo(Math.sin(angularFrequencies[0] * (index + 1)), 6);
  }
});
