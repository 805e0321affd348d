import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import type { FontWeight } from '@/constants/fonts';
import { useFontStyle } from '@/hooks/use-font-style';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/providers/theme-provider';

export type TextTone = 'text' | 'muted' | 'primary' | 'onPrimary' | 'accent' | 'danger';

const VARIANTS = {
  display: { weight: '200', metrics: { fontSize: 68, lineHeight: 84 } },
  title: { weight: '700', metrics: { fontSize: 26, lineHeight: 34, letterSpacing: -0.3 } },
  heading: { weight: '700', metrics: { fontSize: 18, lineHeight: 25 } },
  body: { weight: '600', metrics: { fontSize: 15, lineHeight: 21 } },
  paragraph: { weight: '500', metrics: { fontSize: 15, lineHeight: 22 } },
  label: { weight: '600', metrics: { fontSize: 14, lineHeight: 19 } },
  description: { weight: '500', metrics: { fontSize: 13, lineHeight: 18 } },
  caption: { weight: '600', metrics: { fontSize: 12, lineHeight: 16 } },
  compact: { weight: '600', metrics: { fontSize: 10.5, lineHeight: 14 } },
  overline: { weight: '600', metrics: { fontSize: 12, lineHeight: 16, letterSpacing: 0.7 } },
} satisfies Record<string, { weight: FontWeight; metrics: TextStyle }>;

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: TextTone;
  align?: 'start' | 'center' | 'end';
  className?: string;
}

export function AppText({
  variant = 'body',
  tone = 'text',
  align = 'start',
  style,
  ...props
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const { direction } = useLanguage();
  const { weight, metrics } = VARIANTS[variant];
  const { lineHeight, ...glyphMetrics } = metrics;
  // With a fixed line height, a frame that is rounded down makes iOS shrink fitted text to its minimum size.
  const lineStyle = !props.adjustsFontSizeToFit && { lineHeight };
  const fontStyle = useFontStyle(weight);

  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        glyphMetrics,
        lineStyle,
        fontStyle,
        { color: colors[tone], textAlign: align, writingDirection: direction },
        style,
      ]}
      {...props}
    />
  );
}
