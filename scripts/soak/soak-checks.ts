import { convertDbToGain } from '@synth/dsp/math';
import { wrapSignedDegrees } from '@synth/dsp/smoothed-angle';
import { getNodeStatusIndex, NodeStatus, Status } from '@synth/status-layout';
import { DEFAULT_NODE_SETTINGS } from '@/models/sound-node';
import { MAX_CLICK_FREE_RATIO } from '../audio/defects';
import type { Scene } from '../audio/scene';
import { convertPowerToDb, getMean } from '../audio/statistics';
import { SAMPLE_RATE } from '../audio/stereo-audio';
import { getPercentile } from '../benchmark/percentile';
import type { RepetitionDetector } from './repetition-detector';
import type { SoakRecord } from './soak-record';
import { measureTuningErrorCents } from './tuning';

export interface SoakRun {
  scene: Scene;
  /** The records of each period. A period is an hour in the full run. */
  periods: SoakRecord[][];
  repetition: RepetitionDetector;
  /** `TUNING_SCENE`, rendered by the same instance after the last period. */
  tuningSamples: Float32Array;
}

export interface SoakCheck {
  name: string;
  value: number;
  maximum: number;
}

/** NaN fails. */
export function hasPassed({ value, maximum }: SoakCheck): boolean {
  return value <= maximum;
}

function measureLoudnessRangeLu(periods: SoakRecord[][]): number {
  const levels = periods.map((records) =>
    convertPowerToDb(getMean(records.map(({ loudnessLufs }) => 10 ** (loudnessLufs / 10)))),
  );
  return Math.max(...levels) - Math.min(...levels);
}

function measureSlowdown(periods: SoakRecord[][]): number {
  const medianTimesMs = periods.map((records) =>
    getPercentile(
      records.map(({ cpuMs }) => cpuMs),
      50,
    ),
  );
  return Math.max(...medianTimesMs) / Math.min(...medianTimesMs);
}

function measureClockErrorFrames({ status, elapsedFrameCount }: SoakRecord): number {
  const counters = [status[Status.RenderedFrameCount], status[Status.AudibleFrameCount]];
  return Math.max(...counters.map((frameCount = NaN) => Math.abs(frameCount - elapsedFrameCount)));
}

function measureOrbitErrorDegrees(scene: Scene, { status, elapsedFrameCount }: SoakRecord): number {
  const errors = (scene.nodes ?? []).map((node, slotIndex) => {
    const { motion, motionPeriodSec, azimuthDeg } = { ...DEFAULT_NODE_SETTINGS, ...node };
    if (motion !== 'orbit') return 0;
    const expectedDegrees = azimuthDeg + (360 * elapsedFrameCount) / (SAMPLE_RATE * motionPeriodSec);
    const actualDegrees = status[getNodeStatusIndex(slotIndex, NodeStatus.AzimuthDegrees)] ?? NaN;
    return Math.abs(wrapSignedDegrees(actualDegrees - expectedDegrees));
  });
  return Math.max(0, ...errors);
}

export function checkSoakRun({ scene, periods, repetition, tuningSamples }: SoakRun): SoakCheck[] {
  const findMaximum = (getValue: (record: SoakRecord) => number): number => Math.max(...periods.flat().map(getValue));
  return [
    { name: 'peak', value: findMaximum(({ peak }) => peak), maximum: Math.fround(convertDbToGain(-1)) },
    { name: 'DC offset', value: findMaximum(({ dcOffset }) => dcOffset), maximum: 1e-3 },
    { name: 'silent windows', value: findMaximum(({ silentWindowCount }) => silentWindowCount), maximum: 0 },
    { name: 'click ratio', value: findMaximum(({ clickRatio }) => clickRatio), maximum: MAX_CLICK_FREE_RATIO },
    // A shared core can double the CPU time. Denormal arithmetic multiplies it by far more.
    { name: 'slowdown', value: measureSlowdown(periods), maximum: 2.5 },
    { name: 'loudness range in LU', value: measureLoudnessRangeLu(periods), maximum: 0.5 },
    { name: 'repeated segments', value: repetition.repeatedSegmentCount, maximum: 0 },
    { name: 'autocorrelation', value: repetition.measureAutocorrelation(), maximum: 0.1 },
    {
      name: 'orbit error in degrees',
      value: findMaximum((record) => measureOrbitErrorDegrees(scene, record)),
      maximum: 0.5,
    },
    { name: 'tuning error in cents', value: measureTuningErrorCents(tuningSamples), maximum: 1 },
    { name: 'clock error in frames', value: findMaximum(measureClockErrorFrames), maximum: 0 },
  ];
}
