import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { PadScene } from '@/hooks/use-pad-scene';

interface OrbitMarkerProps {
  nodeId: string;
  /** The direction to show until the engine reports one. */
  restingAzimuthDeg: number;
  dynamics: PadScene['dynamics'];
}

/** A dot inside a node's rim that points in the direction of its orbiting sound. */
export function OrbitMarker({ nodeId, restingAzimuthDeg, dynamics }: OrbitMarkerProps): ReactNode {
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${(dynamics.get()[nodeId]?.azimuthDeg ?? restingAzimuthDeg).toFixed(1)}deg` }],
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
      <View className="rounded-pill bg-text mt-1.5 size-2 self-center" />
    </Animated.View>
  );
}
