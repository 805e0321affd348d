import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScreenHeader } from '@/components/layout/screen-header';
import { PlayButton } from '@/components/playback/play-button';
import { IconButton } from '@/components/ui/icon-button';
import { useContentInsets } from '@/hooks/use-content-insets';
import { useSoundingChord } from '@/hooks/use-sounding-chord';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { closeScreen } from '@/utils/close-screen';
import { getChordName } from '@/utils/music-labels';
import { KeysCard } from './keys-card';

export function KeysScreen(): ReactNode {
  const { t } = useTranslation();
  const { top, bottom, left, right } = useContentInsets();
  const { isTablet } = useWindowLayout();
  const chord = useSoundingChord();

  return (
    <View
      className="bg-background flex-1 gap-2"
      style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
    >
      <ScreenHeader
        title={t('keys.title')}
        subtitle={chord ? t('keys.nowPlaying', { chord: getChordName(chord, t) }) : t('music.keyHint')}
        actions={
          <>
            <PlayButton size={44} />
            <IconButton label={t('common.close')} icon="close" onPress={closeScreen} />
          </>
        }
      />
      <View className="flex-1 justify-center">
        <View className={clsx('flex-1', isTablet && 'max-h-130')}>
          <KeysCard />
        </View>
      </View>
    </View>
  );
}
