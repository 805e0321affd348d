import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, type TextTone } from '@/components/ui/app-text';
import { useWindowLayout } from '@/hooks/use-window-layout';

/** Matches digits with their separators, in group 1, or the text around them, such as "PM" or "min". */
const TIME_PART_PATTERN = /(\p{Nd}+(?:[:.]\p{Nd}+)*)|\P{Nd}+/gu;
const DIGIT_STYLE = { fontSize: 68, lineHeight: 84 };
const COMPACT_DIGIT_STYLE = { fontSize: 52, lineHeight: 64 };
const UNIT_FONT_SIZE = 20;

interface TimeDisplayProps {
  time: string;
  /** Replaces `time` for screen readers. */
  spokenTime?: string;
  caption: string;
  tone: TextTone;
  /** Keeps the width of a time that changes every second constant. */
  hasTabularDigits?: boolean;
}

/** A large time above one line of explanation. */
export function TimeDisplay({
  time,
  spokenTime,
  caption,
  tone,
  hasTabularDigits = false,
}: TimeDisplayProps): ReactNode {
  const { isCompact } = useWindowLayout();
  const digitStyle = isCompact ? COMPACT_DIGIT_STYLE : DIGIT_STYLE;
  // On phones, the line height of a nested text applies to the whole line.
  const unitStyle = { ...digitStyle, fontSize: UNIT_FONT_SIZE };
  const parts = Array.from(
    time.matchAll(TIME_PART_PATTERN),
    (match) =>
      match[1] ?? (
        <AppText key={match.index} variant="paragraph" tone={tone} maxFontSizeMultiplier={1} style={unitStyle}>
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
        style={[digitStyle, hasTabularDigits && { fontVariant: ['tabular-nums'] }]}
      >
        {parts}
      </AppText>
      <AppText variant="paragraph" tone="muted" align="center">
        {caption}
      </AppText>
    </View>
  );
}
