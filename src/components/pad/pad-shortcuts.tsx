import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';

/** Opens the two full-screen views of the playing mix. */
export function PadShortcuts(): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="rounded-pill bg-card flex-row px-1">
      <IconButton
        variant="plain"
        icon="weather-night"
        label={t('pad.openPlayer')}
        onPress={() => router.navigate('/player')}
      />
      <IconButton
        variant="plain"
        icon="chart-bell-curve"
        label={t('pad.openVisualizer')}
        onPress={() => router.navigate('/visualizer')}
      />
    </View>
  );
}
