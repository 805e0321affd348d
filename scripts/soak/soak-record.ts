import { measureClickRatio } from '../audio/defects';
import { measureLoudnessLufs } from '../audio/loudness';
import { getMean, measurePeak, measureWindowPowers } from '../audio/statistics';
import { SAMPLE_RATE } from '../audio/stereo-audio';

const SILENCE_WINDOW_LENGTH = SAMPLE_RATE / 50;
/** -80 dBFS. */
const SILENCE_POWER = 1e-8;

export interface SignalSummary {
  peak: number;
  dcOffset: number;
  silentWindowCount: number;
  clickRatio: number;
  loudnessLufs: number;
}

/** The measurements of one segment of a soak run. */
export interface SoakRecord extends SignalSummary {
  /** Frames output from the start of the run to the end of this segment. */
  elapsedFrameCount: number;
  cpuMs: number;
  status: Float64Array;
}

export function summarizeSignal(channels: Float32Array[]): SignalSummary {
  const windowPowers = channels.flatMap((samples) => measureWindowPowers(samples, SILENCE_WINDOW_LENGTH));
  return {
    peak: Math.max(...channels.map(measurePeak)),
    dcOffset: Math.max(...channels.map((samples) => Math.abs(getMean(samples)))),
    silentWindowCount: windowPowers.filter((power) => power < SILENCE_POWER).length,
    clickRatio: Math.max(...channels.map(measureClickRatio)),
    loudnessLufs: measureLoudnessLufs(channels),
  };
}
