import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Extent } from '@/utils/geometry';

/** Returns a view's size, `null` before its first layout, and the `onLayout` handler that measures it. */
export function useMeasuredSize(): [Extent | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Extent | null>(null);

  function handleLayout(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    // A hidden screen reports an empty layout.
    if (width === 0) return;
    setSize((current) => (current?.width === width && current.height === height ? current : { width, height }));
  }

  return [size, handleLayout];
}
