import { describe, expect, test } from 'vitest';
import { applyScene, renderScene, renderSeconds, startScene } from '../../scripts/audio/scene';
import { getMean, measureCorrelation, measureWindowPowers } from '../../scripts/audio/statistics';
import { SAMPLE_RATE } from '../../scripts/audio/stereo-audio';
import { traceNodeStatus } from '../../test/support/synth-controls';
import { BLOCK_FRAME_COUNT } from '../constants';
import { wrapSignedDegrees } from '../dsp/smoothed-angle';
import { NodeStatus } from '../status-layout';

const BLOCKS_PER_SECOND = SAMPLE_RATE / BLOCK_FRAME_COUNT;
const LEVEL_MOTIONS = ['breathe', 'waves', 'drift', 'pulse'];

/** A node without noise or an environment still moves, and renders quickly. */
function createSilentScene(motion, motionPeriodSec) {
  return { nodes: [{ motion, motionPeriodSec, noiseOn: false }] };
}

function startMotion(motion, motionPeriodSec) {
  const synth = startScene(createSilentScene(motion, motionPeriodSec));
  synth.exports.renderBlock();
  return synth;
}

function getSteps(values) {
  return values.slice(1).map((value, index) => wrapSignedDegrees(value - values[index]));
}

function getLargestStep(values) {
  return Math.max(...getSteps(values).map(Math.abs));
}

function getRisingShare(values) {
  return getMean(getSteps(values).map((step) => Number(step > 0)));
}

describe.each(LEVEL_MOTIONS)('%s', (motion) => {
  const gains = traceNodeStatus(startMotion(motion, 5), NodeStatus.MotionGain, 60);

  test('varies the level by at least 4 dB', () => {
    expect(20 * Math.log10(Math.max(...gains) / Math.min(...gains))).toBeGreaterThan(4);
  });

  test('never dips below -9 dB', () => {
    expect(20 * Math.log10(Math.min(...gains))).toBeGreaterThan(-9);
  });

  test('keeps the mean power within 1 dB', () => {
    expect(Math.abs(10 * Math.log10(getMean(gains.map((gain) => gain * gain))))).toBeLessThan(1);
  });

  test.each([
    ['noise', { color: 0.66 }],
    ['an environment', { noiseOn: false, env: 'fan' }],
  ])('moves %s as the status reports', (_, node) => {
    const scene = { nodes: [{ ...node, motion, motionPeriodSec: 5 }], output: { mono: true } };

    const powers = measureWindowPowers(renderScene(scene, 20).left, SAMPLE_RATE);

    const reportedPowers = measureWindowPowers(
      Float64Array.from(gains.slice(0, 20 * BLOCKS_PER_SECOND)),
      BLOCKS_PER_SECOND,
    );
    const [measured, reported] = [powers, reportedPowers].map((values) =>
      values.map((value) => value - getMean(values)),
    );
    expect(measureCorrelation(measured, reported)).toBeGreaterThan(0.8);
  });
});

describe('shapes', () => {
  test('breathe rises and falls for equal times', () => {
    expect(getRisingShare(traceNodeStatus(startMotion('breathe', 10), NodeStatus.MotionGain, 10))).toBeCloseTo(0.5, 2);
  });

  test('waves rise faster than they fall', () => {
    expect(getRisingShare(traceNodeStatus(startMotion('waves', 10), NodeStatus.MotionGain, 10))).toBeCloseTo(0.3, 2);
  });

  test('pulse rests for most of its period', () => {
    const gains = traceNodeStatus(startMotion('pulse', 10), NodeStatus.MotionGain, 10);

    expect(getMean(gains.map((gain) => Number(gain < 0.8)))).toBeGreaterThan(0.6);
  });

  test('drift also wanders in azimuth', () => {
    const azimuths = traceNodeStatus(startMotion('drift', 5), NodeStatus.AzimuthDegrees, 60).map(wrapSignedDegrees);

    expect(Math.max(...azimuths) - Math.min(...azimuths)).toBeGreaterThan(45);
  });

  test.each([5, 37, 120])('orbit turns 360° clockwise in a period of %i s', (periodSeconds) => {
    const steps = getSteps(traceNodeStatus(startMotion('orbit', periodSeconds), NodeStatus.AzimuthDegrees, 10));

    expect(getMean(steps) * BLOCKS_PER_SECOND * periodSeconds).toBeCloseTo(360, 5);
  });
});

describe('changes', () => {
  test.each([
    ['the period of breathe', 'breathe', 'breathe', NodeStatus.MotionGain, 0.01],
    ['the period of orbit', 'orbit', 'orbit', NodeStatus.AzimuthDegrees, 0.2],
    ['waves to pulse', 'waves', 'pulse', NodeStatus.MotionGain, 0.01],
    ['orbit to none', 'orbit', 'none', NodeStatus.AzimuthDegrees, 1.5],
  ])('changing %s causes no jump', (_, oldMotion, newMotion, status, maxStep) => {
    const synth = startMotion(oldMotion, 20);
    const before = traceNodeStatus(synth, status, 8);

    applyScene(synth, createSilentScene(newMotion, 5));

    expect(getLargestStep([...before, ...traceNodeStatus(synth, status, 2)])).toBeLessThan(maxStep);
  });

  test('returns to the azimuth of the node when an orbit ends', () => {
    const synth = startMotion('orbit', 5);
    renderSeconds(synth, 2);

    applyScene(synth, createSilentScene('none', 5));

    expect(traceNodeStatus(synth, NodeStatus.AzimuthDegrees, 4).at(-1)).toBeCloseTo(0, 1);
  });
});
