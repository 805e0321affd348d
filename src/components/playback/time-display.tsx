import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, type TextTone } from '@/components/ui/app-text';
import { useWindowLayout } from '@/hooks/use-window-layout';

/** Matches digits with their separators, in group 1, or the text around them, such as "PM" or "min". */
const TIME_PART_PATTERN = /(\p{Nd}+(?:[:.]\p{Nd}+)*)|\P{Nd}+/gu;
/** A nested text that sets its own line height would change that of the whole line. */
const UNIT_STYLE = { fontSize: 20, lineHeight: undefined };
const COMPACT_DIGIT_STYLE = { fontSize: 52, lineHeight: 64 };

interface TimeDisplayProps {
  time: string;
  /** Replaces `time` for screen readers. */
  spokenTime?: string;
  caption: string;
  tone: TextTone;
}

/** A large time above one line of explanation. */
export function TimeDisplay({ time, spokenTime, caption, tone }: TimeDisplayProps): ReactNode {
  const { isCompact } = useWindowLayout();
  const parts = Array.from(
    time.matchAll(TIME_PART_PATTERN),
    (match) =>
      match[1] ?? (
        <AppText key={match.index} variant="paragraph" tone={tone} maxFontSizeMultiplier={1} style={UNIT_STYLE}>
          {match[0]}
        </AppText>
      ),
  );

  return (
    <View>
      <AppText
        aria-label={spokenTime}
        variant="display"
        tone={tone}
        align="center"
        maxFontSizeMultiplier={1}
        style={[{ fontVariant: ['tabular-nums'] }, isCompact && COMPACT_DIGIT_STYLE]}
      >
        {parts}
      </AppText>
      <AppText variant="paragraph" tone="muted" align="center">
        {caption}
      </AppText>
    </View>
  );
}
