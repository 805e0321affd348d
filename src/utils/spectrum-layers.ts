import { SPECTRUM_BAND_COUNT, SPECTRUM_FLOOR_DB } from '@synth/constants';
import { clampNumber, interpolateLinear } from '@synth/dsp/math';

/** The visualizer draws the same spectrum once per time constant. */
export const LAYER_TIME_CONSTANTS_SECONDS = [0.45, 0.25, 0.9, 0.16, 1.6];
/** The span of the height scale: black and violet noise cover nearly all of it. */
const DISPLAY_RANGE_DB = 72;
/** Space above the loudest band. */
const HEADROOM_DB = 4;
/** The scale follows the loudest band down to this level, so a quiet mix fills the picture too. */
const MINIMUM_PEAK_DB = -80;
const PEAK_ATTACK_SECONDS = 0.3;
const PEAK_RELEASE_SECONDS = 2;

export interface SpectrumLayers {
  peakDb: number;
  /** One height from 0 to 1 per layer and band. */
  heights: number[][];
}

export const SILENT_SPECTRUM_LAYERS: SpectrumLayers = {
  peakDb: MINIMUM_PEAK_DB,
  heights: LAYER_TIME_CONSTANTS_SECONDS.map(() => new Array<number>(SPECTRUM_BAND_COUNT).fill(0)),
};

function approachTarget(value: number, target: number, elapsedSeconds: number, timeConstantSeconds: number): number {
  return interpolateLinear(target, value, Math.exp(-elapsedSeconds / timeConstantSeconds));
}

/** Moves `layers` toward the spectrum `bandsDb` by `elapsedSeconds`. */
export function advanceSpectrumLayers(
  layers: SpectrumLayers,
  bandsDb: readonly number[],
  elapsedSeconds: number,
): SpectrumLayers {
  const loudestDb = Math.max(MINIMUM_PEAK_DB, ...bandsDb);
  const peakSeconds = loudestDb > layers.peakDb ? PEAK_ATTACK_SECONDS : PEAK_RELEASE_SECONDS;
  const peakDb = approachTarget(layers.peakDb, loudestDb, elapsedSeconds, peakSeconds);
  const topDb = peakDb + HEADROOM_DB;
  const bottomDb = Math.max(topDb - DISPLAY_RANGE_DB, SPECTRUM_FLOOR_DB);
  // Squaring spends more of the height on the loud bands, which are the ones that the ear follows.
  const targets = bandsDb.map((bandDb) => clampNumber((bandDb - bottomDb) / (topDb - bottomDb), 0, 1) ** 2);

  return {
    peakDb,
    heights: LAYER_TIME_CONSTANTS_SECONDS.map((timeConstantSeconds, layerIndex) =>
      targets.map((target, bandIndex) =>
        approachTarget(layers.heights[layerIndex]?.[bandIndex] ?? 0, target, elapsedSeconds, timeConstantSeconds),
      ),
    ),
  };
}
