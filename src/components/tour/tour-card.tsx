import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { AppText } from '@/components/ui/app-text';
import { DialIllustration } from './dial-illustration';
import { IllustrationFrame } from './illustration-frame';
import { OutputIllustration } from './output-illustration';
import { PadIllustration } from './pad-illustration';
import { PresetsIllustration } from './presets-illustration';

export const TOUR_TOPICS = ['pad', 'dial', 'presets', 'output'] as const;

const ILLUSTRATIONS = {
  pad: PadIllustration,
  dial: DialIllustration,
  presets: PresetsIllustration,
  output: OutputIllustration,
};

interface TourCardProps {
  topic: (typeof TOUR_TOPICS)[number];
}

export function TourCard({ topic }: TourCardProps): ReactNode {
  const { t } = useTranslation();
  const Illustration = ILLUSTRATIONS[topic];

  return (
    <Animated.View entering={FadeIn} style={{ flexGrow: 1, justifyContent: 'center', gap: 16 }}>
      <IllustrationFrame>
        <Illustration />
      </IllustrationFrame>
      <View className="min-h-36 gap-2 px-2">
        <AppText role="heading" variant="title" align="center" maxFontSizeMultiplier={1.4}>
          {t(`tour.${topic}.title`)}
        </AppText>
        <AppText variant="paragraph" tone="muted" align="center">
          {t(`tour.${topic}.body`)}
        </AppText>
      </View>
    </Animated.View>
  );
}
