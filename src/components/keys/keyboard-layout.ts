import { clampNumber } from '@synth/dsp/math';
import type { Extent } from '@/utils/geometry';
import { PITCH_CLASSES } from '@/utils/music-labels';

const WHITE_PITCH_CLASSES = [0, 2, 4, 5, 7, 9, 11];
const KEY_GAP = 3;
const BLACK_CROSS_SIZE_RATIO = 0.62;
const MAX_BLACK_CROSS_SIZE_RATIO = 0.9;
const BLACK_LENGTH_RATIO = 0.58;
const MIN_TOUCH_TARGET = 44;
/** Below this width, a keyboard that is taller than it is wide runs upward, so that its keys stay large. */
const MIN_HORIZONTAL_WIDTH = 500;

export interface KeyLayout {
  pitchClass: number;
  isBlack: boolean;
  /** The edge nearest the player, where the label is. */
  frontEdge: 'bottom' | 'right';
  frame: Extent & { left: number; top: number };
}

/** Lays out one octave, from C, over the whole of `size`. */
export function createKeyLayouts({ width, height }: Extent): KeyLayout[] {
  const isVertical = width < MIN_HORIZONTAL_WIDTH && height > width;
  const keySpacing = ((isVertical ? height : width) + KEY_GAP) / WHITE_PITCH_CLASSES.length;
  const whiteLength = isVertical ? width : height;
  const blackCrossSize = clampNumber(
    MIN_TOUCH_TARGET,
    BLACK_CROSS_SIZE_RATIO * keySpacing,
    MAX_BLACK_CROSS_SIZE_RATIO * keySpacing,
  );

  return PITCH_CLASSES.map((pitchClass) => {
    const isBlack = !WHITE_PITCH_CLASSES.includes(pitchClass);
    const whiteOffset = keySpacing * WHITE_PITCH_CLASSES.findIndex((whitePitchClass) => whitePitchClass >= pitchClass);
    const offset = isBlack ? whiteOffset - (blackCrossSize + KEY_GAP) / 2 : whiteOffset;
    const crossSize = isBlack ? blackCrossSize : keySpacing - KEY_GAP;
    const length = isBlack ? BLACK_LENGTH_RATIO * whiteLength : whiteLength;
    const frame = isVertical
      ? { left: 0, top: height - offset - crossSize, width: length, height: crossSize }
      : { left: offset, top: 0, width: crossSize, height: length };
    return { pitchClass, isBlack, frontEdge: isVertical ? 'right' : 'bottom', frame };
  });
}
