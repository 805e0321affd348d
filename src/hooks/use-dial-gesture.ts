import { useEffect } from 'react';
import { GestureStateManager, type PanGesture, usePanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { useRuntime } from '@/providers/runtime-context';
import { getDialValue, getDraggedDialValue, isPointOnDial } from '@/utils/dial-geometry';
import type { Circle } from '@/utils/geometry';

/** Returns the gesture that turns `dial`, and the value to draw its thumb at. One drag is one undo step. */
export function useDialGesture(
  dial: Circle,
  value: number,
  onChange: (value: number) => void,
): [PanGesture, SharedValue<number>] {
  const { startGesture, finishGesture } = useRuntime().stores.mix.getState();
  const thumbValue = useSharedValue(value);
  const isDragging = useSharedValue(false);

  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      if (!isDragging.get()) thumbValue.set(value);
    });
  }, [value, isDragging, thumbValue]);

  const emitValue = (nextValue: number): void => {
    'worklet';
    thumbValue.set(nextValue);
    scheduleOnRN(onChange, nextValue);
  };

  const gesture = usePanGesture({
    testID: 'dial-pan',
    // Activating on the first movement takes the touch before an enclosing scroll view can.
    minDistance: 1,
    // A touch beside the arc belongs to the scroll view or to a color's name, which an active gesture would cancel.
    onTouchesDown: ({ handlerTag, changedTouches: [touch] }) => {
      'worklet';
      if (touch && !isDragging.get() && !isPointOnDial(dial, touch)) GestureStateManager.fail(handlerTag);
    },
    onBegin: (event) => {
      'worklet';
      if (!isPointOnDial(dial, event)) return;
      isDragging.set(true);
      scheduleOnRN(startGesture);
      emitValue(getDialValue(dial, event));
    },
    onUpdate: (event) => {
      'worklet';
      if (isDragging.get()) emitValue(getDraggedDialValue(dial, event, thumbValue.get()));
    },
    onFinalize: () => {
      'worklet';
      isDragging.set(false);
      scheduleOnRN(finishGesture);
    },
  });

  return [gesture, thumbValue];
}
