import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/app-text';

/** iOS ignores `minimumFontScale`, so a longer title gets a fixed smaller size and is truncated. */
const MAX_FITTED_TITLE_LENGTH = 20;

export interface ScreenHeaderProps {
  title: string;
  /** A mark directly after the title. */
  titleAccessory?: ReactNode;
  /** A line of text, or a component such as the trial meter. */
  subtitle?: ReactNode;
  /** Round buttons at the end of the header. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, titleAccessory, subtitle, actions }: ScreenHeaderProps): ReactNode {
  const isFitted = title.length <= MAX_FITTED_TITLE_LENGTH;

  return (
    <View className="min-h-13 flex-row items-center gap-2">
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <AppText
            role="heading"
            className="shrink"
            variant={isFitted ? 'title' : 'heading'}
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
          <AppText variant="description" tone="muted" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}
