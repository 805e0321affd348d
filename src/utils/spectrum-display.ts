import { SPECTRUM_BAND_COUNT, SPECTRUM_FLOOR_DB } from '@synth/constants';
import { clampNumber, interpolateLinear } from '@synth/dsp/math';

const HEIGHT_SMOOTHING_SECONDS = 0.2;
/** The span of the height scale: black and violet noise cover nearly all of it. */
const DISPLAY_RANGE_DB = 72;
/** Space above the loudest band. */
const HEADROOM_DB = 4;
/** The scale follows the loudest band down to this level, so a quiet mix fills the picture too. */
const MINIMUM_PEAK_DB = -80;
const PEAK_ATTACK_SECONDS = 0.3;
const PEAK_RELEASE_SECONDS = 2;

export interface SpectrumDisplay {
  peakDb: number;
  /** One height from 0 to 1 per band. */
  heights: number[];
}

export const EMPTY_SPECTRUM_DISPLAY: SpectrumDisplay = {
  peakDb: MINIMUM_PEAK_DB,
  heights: new Array<number>(SPECTRUM_BAND_COUNT).fill(0),
};

function approachTarget(value: number, target: number, elapsedSeconds: number, timeConstantSeconds: number): number {
  return interpolateLinear(target, value, Math.exp(-elapsedSeconds / timeConstantSeconds));
}

/** Moves `display` toward the spectrum `bandsDb` by `elapsedSeconds`. */
export function advanceSpectrumDisplay(
  display: SpectrumDisplay,
  bandsDb: readonly number[],
  elapsedSeconds: number,
): SpectrumDisplay {
  const loudestDb = Math.max(MINIMUM_PEAK_DB, ...bandsDb);
  const peakSeconds = loudestDb > display.peakDb ? PEAK_ATTACK_SECONDS : PEAK_RELEASE_SECONDS;
  const peakDb = approachTarget(display.peakDb, loudestDb, elapsedSeconds, peakSeconds);
  const topDb = peakDb + HEADROOM_DB;
  const bottomDb = Math.max(topDb - DISPLAY_RANGE_DB, SPECTRUM_FLOOR_DB);
  // Squaring spends more of the height on the loud bands, which are the ones that the ear follows.
  const targets = bandsDb.map((bandDb) => clampNumber((bandDb - bottomDb) / (topDb - bottomDb), 0, 1) ** 2);

  return {
    peakDb,
    heights: targets.map((target, bandIndex) =>
      approachTarget(display.heights[bandIndex] ?? 0, target, elapsedSeconds, HEIGHT_SMOOTHING_SECONDS),
    ),
  };
}
