import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns } from '@/components/layout/columns';
import { ScrollScreen } from '@/components/layout/scroll-screen';
import { PlayButton } from '@/components/playback/play-button';
import { FeelCard } from './feel-card';
import { HarmonyCard } from './harmony-card';
import { InstrumentCard } from './instrument-card';

export function MusicScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <ScrollScreen title={t('tabs.music')} subtitle={t('music.subtitle')} actions={<PlayButton />}>
      <Columns
        first={
          <>
            <HarmonyCard />
            <FeelCard />
          </>
        }
        second={<InstrumentCard />}
      />
    </ScrollScreen>
  );
}
