import { Random } from '@synth/dsp/random';
import { getNodeStatusIndex, NodeStatus, STATUS_COUNT, Status } from '@synth/status-layout';
import { expect, test } from 'vitest';
import { SAMPLE_RATE } from '../audio/stereo-audio';
import { RepetitionDetector } from './repetition-detector';
import { checkSoakRun, hasPassed } from './soak-checks';
import { summarizeSignal } from './soak-record';

const PERIOD_SECONDS = 2;
const PERIOD_FRAME_COUNT = PERIOD_SECONDS * SAMPLE_RATE;
const ORBIT_SECONDS = 10;
const AZIMUTH_INDEX = getNodeStatusIndex(0, NodeStatus.AzimuthDegrees);

function createPeriod(periodNumber: number) {
  const random = new Random(periodNumber);
  const elapsedFrameCount = periodNumber * PERIOD_FRAME_COUNT;
  const status = new Float64Array(STATUS_COUNT);
  status[Status.RenderedFrameCount] = elapsedFrameCount;
  status[Status.AudibleFrameCount] = elapsedFrameCount;
  status[AZIMUTH_INDEX] = (360 * periodNumber * PERIOD_SECONDS) / ORBIT_SECONDS;
  const samples = Float32Array.from({ length: PERIOD_FRAME_COUNT }, () => 0.02 * random.nextBipolar());
  return { samples, status, elapsedFrameCount, cpuMs: 10 };
}

/** Two periods of white noise from an orbiting node, and a final tone. */
function createInput() {
  return { first: createPeriod(1), second: createPeriod(2), toneHz: 440 };
}

function findFailedChecks({ first, second, toneHz }: ReturnType<typeof createInput>) {
  const repetition = new RepetitionDetector(2 * PERIOD_FRAME_COUNT);
  repetition.addSamples(first.samples);
  repetition.addSamples(second.samples);
  const checks = checkSoakRun({
    scene: { nodes: [{ motion: 'orbit', motionPeriodSec: ORBIT_SECONDS }] },
    periods: [first, second].map((period) => [{ ...period, ...summarizeSignal([period.samples]) }]),
    repetition,
    tuningSamples: new Float32Array(2 ** 19).map((_, index) => Math.sin((2 * Math.PI * toneHz * index) / SAMPLE_RATE)),
  });
  return checks.filter((check) => !hasPassed(check)).map((check) => check.name);
}

test('passes a run without defects', () => {
  expect(findFailedChecks(createInput())).toEqual([]);
});

test.each([
  ['a NaN sample', 'peak', ({ second }) => second.samples.fill(NaN, 500, 501)],
  ['an infinite sample', 'peak', ({ second }) => second.samples.fill(Infinity, 500, 501)],
  ['DC drift', 'DC offset', ({ second }) => second.samples.set(second.samples.map((sample) => sample + 0.002))],
  ['a 50 ms dropout', 'silent windows', ({ second }) => second.samples.fill(0, 10_000, 12_400)],
  ['a click', 'click ratio', ({ second }) => second.samples.fill(0.5, 30_000, 30_001)],
  ['a denormal slowdown', 'slowdown', ({ second }) => Object.assign(second, { cpuMs: 40 })],
  [
    'a 0.8 dB level drift',
    'loudness range in LU',
    ({ second }) => second.samples.set(second.samples.map((sample) => 1.1 * sample)),
  ],
  [
    'an exact repeat',
    'repeated segments',
    ({ first, second }) => second.samples.set(first.samples.subarray(0, SAMPLE_RATE), 777),
  ],
  [
    'a loop beneath other noise',
    'autocorrelation',
    ({ first, second }) =>
      second.samples.set(second.samples.map((sample, index) => 0.7 * (sample + first.samples[index]))),
  ],
  ['an orbit that is 1° late', 'orbit error in degrees', ({ second }) => second.status[AZIMUTH_INDEX]--],
  ['a tone that is 2 cents sharp', 'tuning error in cents', (input) => Object.assign(input, { toneHz: 440.5 })],
  [
    'a lost frame in the trial clock',
    'clock error in frames',
    ({ second }) => second.status[Status.AudibleFrameCount]--,
  ],
])('detects %s', (_defect, expectedCheckName, injectDefect) => {
  const input = createInput();
  injectDefect(input);
  expect(findFailedChecks(input)).toContain(expectedCheckName);
});
