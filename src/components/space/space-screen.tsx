import { clsx } from 'clsx';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollScreen } from '@/components/layout/scroll-screen';
import { PlayButton } from '@/components/playback/play-button';
import { Notice } from '@/components/ui/notice';
import { PAGE_PADDING } from '@/constants/layout';
import { useMixStore, useOutputStore } from '@/hooks/use-stores';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { useRuntime } from '@/providers/runtime-context';
import { RoomSection } from './room-section';
import { RoomView } from './room-view';

const MAX_ROOM_DIAMETER = 520;
const ROOM_HEIGHT_FRACTION = 0.64;
/** Beside the controls, the room takes at most this share of the window's width. */
const ROOM_WIDTH_FRACTION = 0.5;

export function SpaceScreen(): ReactNode {
  const { t } = useTranslation();
  const { playback } = useRuntime();
  const hasNodes = useMixStore((state) => state.mix.nodes.length > 0);
  const isStereo = useOutputStore((state) => state.mode === 'stereo');
  const { width, height, hasTwoColumns, isLandscape } = useWindowLayout();
  const isSideBySide = hasTwoColumns && isLandscape;
  const availableWidth = isSideBySide ? width * ROOM_WIDTH_FRACTION : width - 2 * PAGE_PADDING;
  const roomDiameter = Math.min(availableWidth, height * ROOM_HEIGHT_FRACTION, MAX_ROOM_DIAMETER);

  return (
    <ScrollScreen title={t('tabs.space')} subtitle={t('space.subtitle')} actions={<PlayButton />}>
      <View className={clsx('gap-5', isSideBySide ? 'flex-row' : 'items-center')}>
        <RoomView diameter={roomDiameter} />
        <View className={clsx('gap-5', isSideBySide ? 'flex-1 justify-center' : 'max-w-form w-full')}>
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
        </View>
      </View>
    </ScrollScreen>
  );
}
