import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { useMixStore } from '@/hooks/use-stores';

/** Opens the two full-screen views of the mix. Music has no node, so a button here shows that it is on. */
export function PadShortcuts(): ReactNode {
  const { t } = useTranslation();
  const isMusicOn = useMixStore((state) => state.mix.music.on);

  return (
    <View className="rounded-pill bg-card flex-row">
      <IconButton
        variant="plain"
        icon="weather-night"
        label={t('pad.openPlayer')}
        onPress={() => router.navigate('/player')}
      />
      <IconButton
        variant="plain"
        icon="waveform"
        label={t('pad.openVisualizer')}
        onPress={() => router.navigate('/visualizer')}
      />
      {isMusicOn && (
        <IconButton
          variant="plain"
          icon="music-note"
          label={t('pad.openMusic')}
          onPress={() => router.navigate('/music')}
        />
      )}
    </View>
  );
}
