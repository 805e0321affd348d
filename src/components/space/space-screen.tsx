import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns } from '@/components/layout/columns';
import { ScrollScreen } from '@/components/layout/scroll-screen';
import { PlayButton } from '@/components/playback/play-button';
import { Notice } from '@/components/ui/notice';
import { useMixStore, useOutputStore } from '@/hooks/use-stores';
import { useRuntime } from '@/providers/runtime-context';
import { RoomSection } from './room-section';
import { RoomView } from './room-view';

export function SpaceScreen(): ReactNode {
  const { t } = useTranslation();
  const { playback } = useRuntime();
  const hasNodes = useMixStore((state) => state.mix.nodes.length > 0);
  const isStereo = useOutputStore((state) => state.mode === 'stereo');

  return (
    <ScrollScreen title={t('tabs.space')} subtitle={t('space.subtitle')} actions={<PlayButton />}>
      <Columns
        first={<RoomView />}
        second={
          <>
            {!hasNodes && (
              <Notice
                icon="chart-bubble"
                message={t('space.emptyTitle')}
                detail={t('space.emptyDescription')}
                action={{ label: t('space.goToPad'), onPress: () => router.navigate('/') }}
              />
            )}
            {hasNodes && isStereo && (
              <Notice
                icon="headphones"
                message={t('space.stereoHint')}
                detail={t('space.stereoHintDetail')}
                action={{ label: t('space.useSpatial'), onPress: () => playback.selectOutputMode('spatial') }}
              />
            )}
            <RoomSection />
          </>
        }
      />
    </ScrollScreen>
  );
}
