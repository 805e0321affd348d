import { clsx } from 'clsx';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useContentInsets } from '@/hooks/use-content-insets';
import { useLanguage } from '@/hooks/use-language';
import { usePortraitLock } from '@/hooks/use-portrait-lock';
import { usePrefsStore } from '@/hooks/use-stores';
import { TOUR_TOPICS, TourCard } from './tour-card';

const LAST_CARD_INDEX = TOUR_TOPICS.length - 1;
const SWIPE_DISTANCE = 24;

export function TourScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useContentInsets();
  const forwardSwipeSign = useLanguage().direction === 'rtl' ? 1 : -1;
  const updatePrefs = usePrefsStore((state) => state.updatePrefs);
  const [topic, setTopic] = useState<(typeof TOUR_TOPICS)[number]>(TOUR_TOPICS[0]);
  const cardIndex = TOUR_TOPICS.indexOf(topic);
  const isLastCard = cardIndex === LAST_CARD_INDEX;
  usePortraitLock(true);

  function stepCard(stepCount: number): void {
    const nextTopic = TOUR_TOPICS[cardIndex + stepCount];
    if (!nextTopic) return;
    setTopic(nextTopic);
    AccessibilityInfo.announceForAccessibility(`${t(`tour.${nextTopic}.title`)}. ${t(`tour.${nextTopic}.body`)}`);
  }

  function finishTour(): void {
    updatePrefs({ tourDone: true });
    router.dismissTo('/');
  }

  const swipeGesture = usePanGesture({
    activeOffsetX: [-SWIPE_DISTANCE, SWIPE_DISTANCE],
    onDeactivate: (event) => {
      'worklet';
      scheduleOnRN(stepCard, Math.sign(event.translationX) * forwardSwipeSign);
    },
  });

  return (
    <View className="bg-background flex-1 items-center">
      <View className="max-w-form w-full flex-1" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
        <View className="flex-row items-center justify-between ps-6 pe-1">
          <View
            accessible
            role="img"
            aria-label={t('tour.progress', { number: cardIndex + 1, total: TOUR_TOPICS.length })}
            className="flex-row gap-1.5"
          >
            {TOUR_TOPICS.map((name) => (
              <View
                key={name}
                className={clsx('rounded-pill h-1.5', name === topic ? 'bg-primary w-6' : 'bg-outline w-1.5')}
              />
            ))}
          </View>
          <Button variant="plain" label={t('tour.skip')} onPress={finishTour} />
        </View>
        <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow">
          <GestureDetector gesture={swipeGesture}>
            <View collapsable={false} className="grow overflow-hidden px-4">
              <TourCard key={topic} topic={topic} />
            </View>
          </GestureDetector>
        </ScrollView>
        <View className="flex-row items-center gap-2 px-4 py-2">
          {cardIndex > 0 && (
            <IconButton label={t('tour.back')} icon="chevron-left" size={48} onPress={() => stepCard(-1)} />
          )}
          <Button
            variant="primary"
            className="flex-1"
            label={t(isLastCard ? 'tour.start' : 'tour.next')}
            onPress={isLastCard ? finishTour : () => stepCard(1)}
          />
        </View>
      </View>
    </View>
  );
}
