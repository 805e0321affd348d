import { describe, expect, test } from 'vitest';
import { renderScene } from '../../scripts/audio/scene';
import { getBandPowerDb, measurePowerSpectrum, measureSlopeDbPerOctave } from '../../scripts/audio/spectrum';
import { measureRmsDb } from '../../scripts/audio/statistics';
import { SAMPLE_RATE, sliceSeconds } from '../../scripts/audio/stereo-audio';
import { measureSceneLoudnessLufs, RUMBLE_NODE } from '../../test/support/synth-controls';
import { BLOCK_FRAME_COUNT } from '../constants';
import { OutputModeKind } from '../kinds';
import { PARAMETER_COUNT, Parameter } from '../parameter-layout';
import { EarResponseTable } from './ear-response';
import { Listener } from './listener';
import { MixBus } from './mix-bus';
import { Spatializer } from './spatializer';

describe('stereo panning', () => {
  function measureRightBiasDb(azimuthDeg) {
    const { left, right } = renderScene({ nodes: [{ color: 0.66, azimuthDeg }], space: { echo: 0 } }, 2);
    return measureRmsDb(right) - measureRmsDb(left);
  }

  test.each([0, 180])('centers azimuth %i°', (azimuthDeg) => {
    expect(Math.abs(measureRightBiasDb(azimuthDeg))).toBeLessThan(0.2);
  });

  test('pans further right from 30° to 90°', () => {
    expect(measureRightBiasDb(30)).toBeGreaterThan(4);
    expect(measureRightBiasDb(90)).toBeGreaterThan(15);
  });

  test('pans 270° to the left', () => {
    expect(measureRightBiasDb(270)).toBeLessThan(-15);
  });
});

describe('distance', () => {
  function measureRumbleLufs(distance, echo) {
    return measureSceneLoudnessLufs({ nodes: [{ ...RUMBLE_NODE, level: 0.4, distance }], space: { echo } });
  }

  test.each([0.125, 0.25, 0.5])('loses 6 dB when %f doubles', (distance) => {
    expect(measureRumbleLufs(distance, 0) - measureRumbleLufs(2 * distance, 0)).toBeCloseTo(6, 1);
  });

  test('has a constant gain below 0.125', () => {
    expect(measureRumbleLufs(0, 0)).toBeCloseTo(measureRumbleLufs(0.125, 0), 2);
  });

  test('raises the share of reverberation', () => {
    const [nearDb, farDb] = [0.2, 0.9].map(
      (distance) => measureRumbleLufs(distance, 0.5) - measureRumbleLufs(distance, 0),
    );

    expect(farDb).toBeGreaterThan(nearDb + 1.5);
  });

  test('darkens the sound', () => {
    const [nearSlope, farSlope] = [0.2, 1].map((distance) =>
      measureSlopeDbPerOctave(renderScene({ nodes: [{ distance }], space: { echo: 0 } }, 2).left, 2000, 8000),
    );

    expect(farSlope).toBeLessThan(nearSlope - 2);
  });
});

describe('zipper noise', () => {
  /** Renders a sine wave for the right ear. `getPose` maps a time to the source's azimuth and the head's yaw. */
  function renderMovingTone(frequencyHz, getPose) {
    const parameters = new Float64Array(PARAMETER_COUNT);
    parameters[Parameter.OutputMode] = OutputModeKind.HeadTracked;
    const listener = new Listener(SAMPLE_RATE);
    listener.applyParameters(parameters);
    listener.jumpToTargets();
    const spatializer = new Spatializer(SAMPLE_RATE, new EarResponseTable(SAMPLE_RATE));
    spatializer.setDistance(0.35);
    const bus = new MixBus();
    const output = new Float64Array(6 * SAMPLE_RATE);
    for (let offset = 0; offset < output.length; offset += BLOCK_FRAME_COUNT) {
      const { azimuthDegrees = 0, yawRadians = 0 } = getPose(offset / SAMPLE_RATE);
      bus.clearSums();
      bus.mid.set(bus.mid.map((_, index) => Math.sin((2 * Math.PI * frequencyHz * (offset + index)) / SAMPLE_RATE)));
      listener.setDeviceYaw(yawRadians);
      listener.advanceBlock();
      spatializer.addBlock(1, azimuthDegrees, listener, bus);
      output.set(bus.right, offset);
    }
    return sliceSeconds(output, 0.5);
  }

  const SENSOR_RATE_HZ = 25;

  describe.each([
    ['a 5 s orbit', (seconds) => ({ azimuthDegrees: 72 * seconds })],
    ['a drag of two turns per second', (seconds) => ({ azimuthDegrees: 720 * seconds })],
    [
      'a head shake',
      (seconds) => ({ yawRadians: 1.5 * Math.sin((3 * Math.floor(seconds * SENSOR_RATE_HZ)) / SENSOR_RATE_HZ) }),
    ],
  ])('of %s', (_, getPose) => {
    // 8 kHz lies in the pinna notch, whose depth changes by 33 dB over a turn.
    test.each([500, 1500, 4500, 8000])('stays 60 dB below a tone of %i Hz', (frequencyHz) => {
      const spectrum = measurePowerSpectrum(renderMovingTone(frequencyHz, getPose));

      // Steps at the block rate put their first sidebands 375 Hz from the tone.
      const sidebandsDb = Math.max(
        getBandPowerDb(spectrum, 0, frequencyHz - 300),
        getBandPowerDb(spectrum, frequencyHz + 300, 24000),
      );
      expect(sidebandsDb - getBandPowerDb(spectrum, 0, 24000)).toBeLessThan(-60);
    });
  });
});
