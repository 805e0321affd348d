import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns } from '@/components/layout/columns';
import { ScrollScreen } from '@/components/layout/scroll-screen';
import { PlayButton } from '@/components/playback/play-button';
import { usePlaybackStore } from '@/hooks/use-stores';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { BalanceSection } from './balance-section';
import { EqualizerSection } from './equalizer-section';
import { ListeningSection } from './listening-section';

export function OutputScreen(): ReactNode {
  const { t } = useTranslation();
  const { hasTwoColumns } = useWindowLayout();
  const route = usePlaybackStore((state) => state.route);
  const isOnHeadphones = usePlaybackStore((state) => state.isOnHeadphones);
  const hasDeviceName = route.kind !== 'builtInSpeaker' && route.name !== '';
  const deviceText = hasDeviceName
    ? t('output.onDevice', { device: route.name })
    : t(isOnHeadphones ? 'output.onHeadphones' : 'output.onSpeaker');

  return (
    <ScrollScreen title={t('tabs.output')} subtitle={deviceText} actions={<PlayButton />}>
      <Columns
        first={
          <>
            <ListeningSection />
            {hasTwoColumns && <BalanceSection />}
          </>
        }
        second={<EqualizerSection />}
      />
      {!hasTwoColumns && <BalanceSection />}
    </ScrollScreen>
  );
}
