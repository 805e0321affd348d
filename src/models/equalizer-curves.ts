import type { EqualizerSettings } from './equalizer-settings';

/** Starting points for the equalizer. */
export const EQUALIZER_CURVES = {
  soft: { eqGainsDb: [1, 1, 0, -1, -3, -5, -7], lowCutHz: 20, highCutHz: 12000 },
  deep: { eqGainsDb: [6, 4, 1, -1, -2, -2, -3], lowCutHz: 20, highCutHz: 20000 },
  clear: { eqGainsDb: [-3, -2, -1, 0, 2, 3, 3], lowCutHz: 20, highCutHz: 20000 },
  voices: { eqGainsDb: [-3, 0, 3, 4, 3, -1, -4], lowCutHz: 20, highCutHz: 20000 },
  smallSpeaker: { eqGainsDb: [0, 2, 4, 1, -1, -2, -2], lowCutHz: 130, highCutHz: 20000 },
} satisfies Record<string, EqualizerSettings>;

export type EqualizerCurveName = keyof typeof EQUALIZER_CURVES;
export const EQUALIZER_CURVE_NAMES = Object.keys(EQUALIZER_CURVES) as EqualizerCurveName[];

export function isSameEqualizer(first: EqualizerSettings, second: EqualizerSettings): boolean {
  return (
    first.lowCutHz === second.lowCutHz &&
    first.highCutHz === second.highCutHz &&
    first.eqGainsDb.every((gainDb, index) => gainDb === second.eqGainsDb[index])
  );
}
