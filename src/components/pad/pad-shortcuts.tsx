import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMixStore } from '@/hooks/use-stores';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { PadShortcut } from './pad-shortcut';
import { SaveShortcut } from './save-shortcut';

/** Opens the two full-screen views of the mix. Music has no node, so a button here shows that it is on. */
export function PadShortcuts(): ReactNode {
  const { t } = useTranslation();
  const isMusicOn = useMixStore((state) => state.mix.music.on);
  const isModified = useMixStore((state) => state.isModified);
  // A phone fits all four labels only without their icons.
  const hasIcons = useWindowLayout().isTablet || !(isMusicOn && isModified);

  return (
    <View className="flex-row justify-center gap-1">
      <PadShortcut
        icon="weather-night"
        hasIcon={hasIcons}
        label={t('pad.bedside')}
        spokenLabel={t('pad.openPlayer')}
        onPress={() => router.navigate('/player')}
      />
      <PadShortcut
        icon="waveform"
        hasIcon={hasIcons}
        label={t('visualizer.title')}
        spokenLabel={t('pad.openVisualizer')}
        onPress={() => router.navigate('/visualizer')}
      />
      {isMusicOn && (
        <PadShortcut
          icon="music-note"
          hasIcon={hasIcons}
          label={t('tabs.music')}
          spokenLabel={t('pad.openMusic')}
          onPress={() => router.navigate('/music')}
        />
      )}
      <SaveShortcut hasIcon={hasIcons} />
    </View>
  );
}
