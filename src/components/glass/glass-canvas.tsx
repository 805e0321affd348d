import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

/** The radius of an orb in the coordinates of `GlassCanvas`, whose origin is the orb's center. */
export const GLASS_RADIUS = 100;
const VIEW_BOX = [-GLASS_RADIUS, -GLASS_RADIUS, 2 * GLASS_RADIUS, 2 * GLASS_RADIUS].join(' ');

interface GlassCanvasProps {
  diameter: number;
  children: ReactNode;
}

export function GlassCanvas({ diameter, children }: GlassCanvasProps): ReactNode {
  return (
    <Svg width={diameter} height={diameter} viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
      {children}
    </Svg>
  );
}
