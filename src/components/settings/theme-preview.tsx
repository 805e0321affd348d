import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, Rect } from 'react-native-svg';
import type { Palette } from '@/utils/palette';

interface ThemePreviewProps {
  palette: Palette;
}

/** A miniature Pad in the colors of `palette`. */
export function ThemePreview({ palette }: ThemePreviewProps): ReactNode {
  return (
    <View
      aria-hidden
      className="rounded-tile w-full overflow-hidden border"
      style={{ aspectRatio: 100 / 76, backgroundColor: palette.background, borderColor: palette.track }}
    >
      <Svg width="100%" height="100%" viewBox="0 0 100 76">
        <Rect x={9} y={9} width={30} height={4} rx={2} fill={palette.text} />
        <Rect x={9} y={16} width={18} height={2.5} rx={1.25} fill={palette.muted} />
        <Circle cx={44} cy={34} r={12} fill={palette.primary} fillOpacity={0.28} stroke={palette.primary} />
        <Ellipse cx={40} cy={28} rx={4.5} ry={2} fill="#ffffff" fillOpacity={0.55} transform="rotate(-35 40 28)" />
        <Circle cx={72} cy={24} r={8} fill={palette.accent} fillOpacity={0.28} stroke={palette.accent} />
        <Ellipse cx={69.5} cy={20} rx={3} ry={1.3} fill="#ffffff" fillOpacity={0.55} transform="rotate(-35 69.5 20)" />
        <Rect x={8} y={53} width={84} height={16} rx={8} fill={palette.surface} />
        <Circle cx={16.5} cy={61} r={5.5} fill={palette.primary} />
        <Rect x={28} y={60} width={56} height={2} rx={1} fill={palette.track} />
        <Rect x={28} y={60} width={38} height={2} rx={1} fill={palette.accent} />
      </Svg>
    </View>
  );
}
