import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, type TextTone } from '@/components/ui/app-text';

/** Splits a time into the text before its digits, the digits with their separators, and the text after them. */
const TIME_PATTERN = /^(\P{Nd}*)(.*\p{Nd})(.*)$/u;
/** A nested text that sets its own line height would change that of the whole line. */
const DAY_PERIOD_STYLE = { fontSize: 20, lineHeight: undefined };

interface TimeDisplayProps {
  time: string;
  /** Replaces `time` for screen readers. */
  spokenTime?: string;
  caption: string;
  tone: TextTone;
}

/** A large time above one line of explanation. */
export function TimeDisplay({ time, spokenTime, caption, tone }: TimeDisplayProps): ReactNode {
  const [, prefix, digits, suffix] = TIME_PATTERN.exec(time) ?? [];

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
        <AppText variant="paragraph" tone={tone} style={DAY_PERIOD_STYLE}>
          {prefix}
        </AppText>
        {digits}
        <AppText variant="paragraph" tone={tone} style={DAY_PERIOD_STYLE}>
          {suffix}
        </AppText>
      </AppText>
      <AppText variant="paragraph" tone="muted" align="center">
        {caption}
      </AppText>
    </View>
  );
}
