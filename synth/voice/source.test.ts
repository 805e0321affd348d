import { describe, expect, test } from 'vitest';
import { ENVIRONMENTS } from '@/models/sound-node';
import { measureLoudnessLufs, measureMomentaryLoudnessLufs } from '../../scripts/audio/loudness';
import { applyScene, renderScene, renderSeconds, startScene } from '../../scripts/audio/scene';
import { getThirdOctaveDensityDb, measurePowerSpectrum, measureSlopeDbPerOctave } from '../../scripts/audio/spectrum';
import { getMean, measurePeak } from '../../scripts/audio/statistics';
import { applyParameterValues, measureSceneLoudnessLufs, traceNodeStatus } from '../../test/support/synth-controls';
import { EnvironmentKind } from '../kinds';
import { getNodeParameterIndex, NodeParameter } from '../parameter-layout';
import { NodeStatus } from '../status-layout';

function createScene(node) {
  return { nodes: [{ noiseOn: false, ...node }], space: { echo: 0 } };
}

describe.each(ENVIRONMENTS.filter((env) => env !== 'none'))('%s without noise', (env) => {
  const [neutral, dark, bright, narrow] = [{}, { tilt: -1 }, { tilt: 1 }, { width: 0 }].map(
    (node) => renderScene(createScene({ env, ...node }), 10).left,
  );

  test('darkens and brightens with tilt', () => {
    const neutralSlope = measureSlopeDbPerOctave(neutral);

    expect(measureSlopeDbPerOctave(dark) - neutralSlope).toBeLessThan(-1);
    expect(measureSlopeDbPerOctave(bright) - neutralSlope).toBeGreaterThan(1);
  });

  test('loses bass and treble at width 0', () => {
    const [neutralSpectrum, narrowSpectrum] = [neutral, narrow].map((samples) => measurePowerSpectrum(samples));

    const gainsDb = [50, 16000].map(
      (centerHz) =>
        getThirdOctaveDensityDb(narrowSpectrum, centerHz) - getThirdOctaveDensityDb(neutralSpectrum, centerHz),
    );
    expect(Math.max(...gainsDb)).toBeLessThan(-3);
  });

  test('keeps its loudness within 3 LU at the limits of tilt and width', () => {
    const changesLu = [dark, bright, narrow].map(
      (samples) => measureLoudnessLufs([samples]) - measureLoudnessLufs([neutral]),
    );

    expect(Math.max(...changesLu.map(Math.abs))).toBeLessThan(3);
  });
});

test('still follows tilt at width 0', () => {
  const [darkSlope, brightSlope] = [-1, 1].map((tilt) =>
    measureSlopeDbPerOctave(renderScene(createScene({ env: 'fan', width: 0, tilt }), 2).left),
  );

  expect(brightSlope - darkSlope).toBeGreaterThan(2);
});

test('leaves an environment unfiltered from the default width up', () => {
  const [defaultWidth, fullWidth] = [0.85, 1].map(
    (width) => renderScene(createScene({ env: 'rain', width }), 0.1).left,
  );

  expect(defaultWidth).toEqual(fullWidth);
});

describe('environment mix', () => {
  function measureGainOverNoiseDb(envMix) {
    return (
      measureSceneLoudnessLufs(createScene({ noiseOn: true, env: 'fan', envMix })) -
      measureSceneLoudnessLufs(createScene({ noiseOn: true }))
    );
  }

  test.each([
    [0, 0],
    [0.5, 3],
    [1, 9.5],
  ])('of %f adds %f LU to the noise', (envMix, expectedLu) => {
    expect(Math.abs(measureGainOverNoiseDb(envMix) - expectedLu)).toBeLessThan(1);
  });

  test('has no effect without noise', () => {
    const [lowLufs, highLufs] = [0, 1].map((envMix) => measureSceneLoudnessLufs(createScene({ env: 'fan', envMix })));

    expect(lowLufs).toBe(highLufs);
  });
});

test.each([
  ['noise to an environment', { noiseOn: true }, { env: 'fan' }],
  ['one environment to another', { env: 'fan' }, { env: 'rain' }],
])('crossfades from %s without a gap', (_, oldNode, newNode) => {
  const synth = startScene(createScene(oldNode));
  renderSeconds(synth, 1);

  applyScene(synth, createScene(newNode));

  const { left, right } = renderSeconds(synth, 1.5);
  expect(Math.min(...measureMomentaryLoudnessLufs([left, right]))).toBeGreaterThan(-28);
});

test('fades in an environment that was last switched off during a pause', () => {
  const synth = startScene(createScene({ env: 'fan' }));
  renderSeconds(synth, 1);
  applyScene(synth, createScene({}));
  applyParameterValues(synth, { StartSerial: 2 });
  renderSeconds(synth, 1);

  synth.parameters[getNodeParameterIndex(0, NodeParameter.Environment)] = EnvironmentKind.Fan;
  synth.exports.applyParameters();

  expect(measurePeak(renderSeconds(synth, 0.005).left)).toBeLessThan(0.002);
});

test('is silent with neither noise nor an environment', () => {
  expect(measurePeak(renderScene(createScene({}), 0.5).left)).toBe(0);
});

describe('reported level', () => {
  test.each([0.2, 0.66, 1])('is about 1 for steady noise of color %f', (color) => {
    expect(getMean(traceNodeStatus(startScene({ nodes: [{ color, level: 0.2 }] }), NodeStatus.Level, 5))).toBeCloseTo(
      1,
      1,
    );
  });

  test('follows the songs of birds', () => {
    const levels = traceNodeStatus(startScene(createScene({ env: 'birds' })), NodeStatus.Level, 20);

    expect(Math.max(...levels)).toBeGreaterThan(1.5);
  });
});
