import { type ReactNode, useId } from 'react';
import { Defs, Ellipse, G, LinearGradient, RadialGradient, Stop } from 'react-native-svg';

interface GlassReflectionsProps {
  tint: string;
}

/** The highlight at an orb's upper left and the caustic opposite it. Renders inside `GlassCanvas`. */
export function GlassReflections({ tint }: GlassReflectionsProps): ReactNode {
  const highlightId = useId();
  const causticId = useId();

  return (
    <>
      <Defs>
        <LinearGradient id={highlightId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor="#ffffff" stopOpacity={0.72} />
          <Stop offset={0.55} stopColor="#ffffff" stopOpacity={0.2} />
          <Stop offset={1} stopColor="#ffffff" stopOpacity={0} />
        </LinearGradient>
        <RadialGradient id={causticId}>
          <Stop offset={0} stopColor={tint} stopOpacity={0.85} />
          <Stop offset={0.5} stopColor={tint} stopOpacity={0.32} />
          <Stop offset={1} stopColor={tint} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <G transform="rotate(-33)">
        <Ellipse cy={-62} rx={45} ry={23} fill={`url(#${highlightId})`} />
        <Ellipse cy={64} rx={56} ry={29} fill={`url(#${causticId})`} />
      </G>
    </>
  );
}
