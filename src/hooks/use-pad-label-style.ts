import type { ViewStyle } from 'react-native';
import {
  type DerivedValue,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { getDistance, type Point } from '@/utils/geometry';
import type { LabelBox } from '@/utils/pad/label-layout';
import type { PadScene } from './use-pad-scene';

const SIDE_CHANGE_SPRING = { duration: 200, dampingRatio: 1 };
/** A label whose offset from its node jumps further, in points, has changed sides. */
const MIN_SIDE_CHANGE_DISTANCE = 8;

/** Positions a node's label. It follows the node without lag, and animates only when it appears or changes sides. */
export function usePadLabelStyle(
  nodeId: string,
  layout: PadScene['layout'],
  labelBoxes: DerivedValue<Record<string, LabelBox>>,
): ReturnType<typeof useAnimatedStyle<ViewStyle>> {
  // Numbers, unlike objects, notify the style only when they change.
  const box = useDerivedValue(() => labelBoxes.get()[nodeId] ?? { x: 0, y: 0, width: 0, height: 0 });
  const left = useDerivedValue(() => box.get().x - box.get().width / 2);
  const top = useDerivedValue(() => box.get().y - box.get().height / 2);
  const isMeasured = useDerivedValue(() => box.get().width > 0);
  const opacity = useDerivedValue(() => withTiming(isMeasured.get() ? 1 : 0));
  /** The displacement that remains of a side change. */
  const lagX = useSharedValue(0);
  const lagY = useSharedValue(0);

  useAnimatedReaction(
    (): Point | null => {
      const circle = layout.get().find(({ id }) => id === nodeId);
      return circle && isMeasured.get() ? { x: box.get().x - circle.x, y: box.get().y - circle.y } : null;
    },
    (offset, previousOffset) => {
      if (!offset || !previousOffset || getDistance(offset, previousOffset) < MIN_SIDE_CHANGE_DISTANCE) return;
      lagX.set(lagX.get() + previousOffset.x - offset.x);
      lagY.set(lagY.get() + previousOffset.y - offset.y);
      lagX.set(withSpring(0, SIDE_CHANGE_SPRING));
      lagY.set(withSpring(0, SIDE_CHANGE_SPRING));
    },
  );

  return useAnimatedStyle<ViewStyle>(() => ({
    opacity: opacity.get(),
    transform: [{ translateX: left.get() + lagX.get() }, { translateY: top.get() + lagY.get() }],
  }));
}
