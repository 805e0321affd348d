import { type ComponentRef, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, View } from 'react-native';
import { Columns } from '@/components/layout/columns';
import { ScrollScreen } from '@/components/layout/scroll-screen';
import { PlayButton } from '@/components/playback/play-button';
import { useMeasuredSize } from '@/hooks/use-measured-size';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { FeelCard } from './feel-card';
import { HarmonyCard } from './harmony-card';
import { InstrumentCard } from './instrument-card';

export function MusicScreen(): ReactNode {
  const { t } = useTranslation();
  const { hasTwoColumns } = useWindowLayout();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [firstGroupSize, handleFirstGroupLayout] = useMeasuredSize();

  function scrollToInstrument(): void {
    if (!hasTwoColumns) scrollRef.current?.scrollTo({ y: firstGroupSize?.height });
  }

  return (
    <ScrollScreen scrollRef={scrollRef} title={t('tabs.music')} subtitle={t('music.subtitle')} actions={<PlayButton />}>
      <Columns
        first={
          <View className="gap-5" onLayout={handleFirstGroupLayout}>
            <HarmonyCard />
            <FeelCard />
          </View>
        }
        second={<InstrumentCard onExpanded={scrollToInstrument} />}
      />
    </ScrollScreen>
  );
}
