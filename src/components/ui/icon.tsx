import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/providers/theme-provider';
import type { TextTone } from './app-text';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** Icons that point along the reading direction. */
const DIRECTIONAL_ICONS: readonly IconName[] = [
  'chevron-left',
  'chevron-right',
  'arrow-right',
  'undo',
  'format-list-bulleted',
];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
  /** Overrides `tone`. */
  color?: string;
}

export function Icon({ name, size = 20, tone = 'text', color }: IconProps): ReactNode {
  const { colors } = useTheme();
  const isMirrored = useLanguage().direction === 'rtl' && DIRECTIONAL_ICONS.includes(name);

  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors[tone]}
      style={isMirrored && { transform: [{ scaleX: -1 }] }}
    />
  );
}
