import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMixStore } from '@/hooks/use-stores';
import { PadShortcut } from './pad-shortcut';

/** Opens the two full-screen views of the mix. Music has no node, so a button here shows that it is on. */
export function PadShortcuts(): ReactNode {
  const { t } = useTranslation();
  const isMusicOn = useMixStore((state) => state.mix.music.on);

  return (
    <View className="flex-row justify-center gap-1.5">
      <PadShortcut icon="weather-night" label={t('pad.bedside')} spokenLabel={t('pad.openPlayer')} href="/player" />
      <PadShortcut
        icon="waveform"
        label={t('visualizer.title')}
        spokenLabel={t('pad.openVisualizer')}
        href="/visualizer"
      />
      {isMusicOn && (
        <PadShortcut icon="music-note" label={t('tabs.music')} spokenLabel={t('pad.openMusic')} href="/music" />
      )}
    </View>
  );
}
