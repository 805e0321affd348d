import { describe, expect, test } from 'vitest';
import { applyScene, renderSeconds, startScene } from '../../../scripts/audio/scene';
import { measurePowerSpectrum } from '../../../scripts/audio/spectrum';
import {
  convertPowerToDb,
  fitSlope,
  getMean,
  measureCorrelation,
  measurePeak,
  measurePower,
  measureWindowPowers,
} from '../../../scripts/audio/statistics';
import { SAMPLE_RATE, sliceSeconds } from '../../../scripts/audio/stereo-audio';
import { measureSceneLoudnessLufs } from '../../../test/support/synth-controls';
import { BLOCK_FRAME_COUNT } from '../../constants';
import { Biquad } from '../../dsp/biquad';
import { PARAMETER_COUNT, Parameter } from '../../parameter-layout';
import { MixBus } from '../mix-bus';
import { Room } from './room';

function renderImpulseResponse(roomSize, echo, seconds) {
  const parameters = new Float64Array(PARAMETER_COUNT);
  parameters[Parameter.RoomSize] = roomSize;
  parameters[Parameter.Echo] = echo;
  const room = new Room(SAMPLE_RATE);
  room.applyParameters(parameters);
  room.jumpToTargets();
  const bus = new MixBus();
  const frameCount = Math.ceil(seconds) * SAMPLE_RATE;
  const response = { left: new Float64Array(frameCount), right: new Float64Array(frameCount) };
  // The first block completes the gain ramps.
  room.addBlock(true, bus);
  bus.roomInput[0] = 1;
  for (let offset = 0; offset < frameCount; offset += BLOCK_FRAME_COUNT) {
    room.addBlock(true, bus);
    response.left.set(bus.left, offset);
    response.right.set(bus.right, offset);
    bus.clearSums();
  }
  return response;
}

/** Extrapolates the decay of a band, from `startSeconds` to `endSeconds`, to 60 dB. */
function measureDecaySeconds(response, centerHz, startSeconds, endSeconds) {
  const band = response.slice();
  for (let pass = 0; pass < 2; pass++) {
    const filter = new Biquad(SAMPLE_RATE);
    filter.setBandPass(centerHz, 1.4);
    filter.processBlock(band);
  }
  const windowLength = SAMPLE_RATE / 100;
  const levelsDb = measureWindowPowers(sliceSeconds(band, startSeconds, endSeconds), windowLength).map(
    convertPowerToDb,
  );
  return (
    -60 /
    fitSlope(
      levelsDb.map((_, index) => index / 100),
      levelsDb,
    )
  );
}

describe.each([
  [0, 0.3],
  [0.4, 1],
  [1, 6],
])('room size %f', (roomSize, decaySeconds) => {
  const { left, right } = renderImpulseResponse(roomSize, 1, decaySeconds);
  const lowDecaySeconds = measureDecaySeconds(left, 500, 0.2 * decaySeconds, decaySeconds);

  test(`decays in about ${decaySeconds} s at 500 Hz`, () => {
    expect(Math.abs(lowDecaySeconds / decaySeconds - 1)).toBeLessThan(0.15);
  });

  test('decays faster at 6 kHz', () => {
    expect(measureDecaySeconds(left, 6000, 0.1 * decaySeconds, 0.5 * decaySeconds) / lowDecaySeconds).toBeLessThan(
      0.75,
    );
  });

  test('has uncorrelated channels', () => {
    expect(Math.abs(measureCorrelation(left, right))).toBeLessThan(0.1);
  });

  test('has a tail as dense as Gaussian noise', () => {
    const tail = sliceSeconds(left, 0.1 + 0.1 * decaySeconds, 0.12 + 0.1 * decaySeconds);

    // 31.7% of Gaussian samples lie beyond one standard deviation; a sparse echo pattern has far fewer.
    const deviation = Math.sqrt(measurePower(tail));
    expect(getMean(tail.map((sample) => Number(Math.abs(sample) > deviation))) / 0.317).toBeGreaterThan(0.85);
  });

  test('has no mode that rings above its neighbors', () => {
    const { densities, binWidthHz } = measurePowerSpectrum(sliceSeconds(left, 0.3 * decaySeconds));

    const bands = Array.from({ length: 10 }, (_, index) =>
      densities.subarray((200 + 400 * index) / binWidthHz, (600 + 400 * index) / binWidthHz),
    );
    // The largest of this many bins of decaying Gaussian noise is about 8.5 dB above the mean.
    expect(Math.max(...bands.map((band) => convertPowerToDb(measurePeak(band) / getMean(band))))).toBeLessThan(11);
  });

  test('is as loud as the direct sound at echo 1', () => {
    const [dryLufs, wetLufs] = [0, 1].map((echo) =>
      measureSceneLoudnessLufs({ nodes: [{}], space: { roomSize, echo } }),
    );

    expect(Math.abs(wetLufs - dryLufs - 3)).toBeLessThan(1);
  });
});

test('is dry at echo 0', () => {
  expect(measurePeak(renderImpulseResponse(1, 0, 1).left)).toBe(0);
});

test('stays stable while the size sweeps', () => {
  const synth = startScene({});

  const { left } = renderSeconds(synth, 10, (seconds) =>
    applyScene(synth, { nodes: [{ color: 0.2 }], space: { echo: 1, roomSize: 0.9 + 0.1 * Math.sin(9 * seconds) } }),
  );

  expect(measurePeak(left)).toBeLessThan(0.7);
});

test('ends in digital silence after the last source', () => {
  const synth = startScene({ nodes: [{}] });
  renderSeconds(synth, 1);

  applyScene(synth, {});

  expect(measurePeak(sliceSeconds(renderSeconds(synth, 4).left, 3))).toBe(0);
});
