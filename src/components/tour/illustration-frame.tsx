import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMeasuredSize } from '@/hooks/use-measured-size';

export const ILLUSTRATION_SIZE = 320;
const MAX_SCALE = 1.3;

interface IllustrationFrameProps {
  children: ReactNode;
}

/** Lays `children` out in a square of `ILLUSTRATION_SIZE` and scales it to the available space. */
export function IllustrationFrame({ children }: IllustrationFrameProps): ReactNode {
  const [size, handleLayout] = useMeasuredSize();
  const scale = size ? Math.min(MAX_SCALE, size.width / ILLUSTRATION_SIZE, size.height / ILLUSTRATION_SIZE) : 1;

  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="max-h-110 min-h-40 flex-1 items-center justify-center"
      onLayout={handleLayout}
    >
      <View
        className="absolute"
        style={{ width: ILLUSTRATION_SIZE, height: ILLUSTRATION_SIZE, transform: [{ scale }] }}
      >
        {children}
      </View>
    </View>
  );
}
