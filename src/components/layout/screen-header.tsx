import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { useWindowLayout } from '@/hooks/use-window-layout';

const TITLE_CHARACTER_WIDTH = 15;
/** The width of the page padding and two actions. */
const RESERVED_WIDTH = 134;
/** A preset's name can be in any script, and is truncated at its own end. */
const TITLE_STYLE = { writingDirection: 'auto' } as const;

export interface ScreenHeaderProps {
  title: string;
  /** A mark directly after the title. */
  titleAccessory?: ReactNode;
  /** A line of text, or a component such as the trial meter. */
  subtitle?: ReactNode;
  /** Round buttons at the end of the header. */
  actions?: ReactNode;
  /** Draws a small, muted title. */
  isDim?: boolean;
}

export function ScreenHeader({
  title,
  titleAccessory,
  subtitle,
  actions,
  isDim = false,
}: ScreenHeaderProps): ReactNode {
  const { width, height } = useWindowLayout();
  // iOS ignores `minimumFontScale`, so a long title gets a smaller variant instead of shrinking to fit.
  const isFitted = !isDim && title.length * TITLE_CHARACTER_WIDTH <= Math.min(width, height) - RESERVED_WIDTH;

  return (
    <View className="min-h-13 flex-row items-center gap-2">
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <AppText
            role="heading"
            className="shrink"
            style={TITLE_STYLE}
            variant={isFitted ? 'title' : 'heading'}
            tone={isDim ? 'muted' : 'text'}
            numberOfLines={1}
            adjustsFontSizeToFit={isFitted}
            minimumFontScale={0.7}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </AppText>
          {titleAccessory}
        </View>
        {typeof subtitle !== 'string' && subtitle}
        {typeof subtitle === 'string' && (
          <AppText variant="description" tone="muted" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}
