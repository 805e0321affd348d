import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, type TextTone } from '@/components/ui/app-text';

interface TimeDisplayProps {
  time: string;
  /** Replaces `time` for screen readers. */
  spokenTime?: string;
  caption: string;
  tone: TextTone;
}

/** A large time above one line of explanation. */
export function TimeDisplay({ time, spokenTime, caption, tone }: TimeDisplayProps): ReactNode {
  return (
    <View>
      <AppText
        aria-label={spokenTime}
        variant="display"
        tone={tone}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1}
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {time}
      </AppText>
      <AppText variant="paragraph" tone="muted" align="center">
        {caption}
      </AppText>
    </View>
  );
}
