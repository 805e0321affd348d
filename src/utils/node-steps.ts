import { COLOR_RANGE, LEVEL_RANGE, TILT_RANGE, WIDTH_RANGE } from '@synth/ranges';

const RANGES = { color: COLOR_RANGE, level: LEVEL_RANGE, tilt: TILT_RANGE, width: WIDTH_RANGE };
const STEP_COUNT = 20;

export type SteppedField = keyof typeof RANGES;

/** Returns `value` one screen reader step further in `direction`, within the range of `field`. */
export function stepNodeSetting(field: SteppedField, value: number, direction: 1 | -1): number {
  const range = RANGES[field];
  const step = (range.maximum - range.minimum) / STEP_COUNT;
  return range.clampValue(Number((value + direction * step).toFixed(3)));
}
