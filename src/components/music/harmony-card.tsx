import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { SwitchRow } from '@/components/ui/switch-row';
import { useMixStore } from '@/hooks/use-stores';
import { KeyWheel } from './key-wheel';

export function HarmonyCard(): ReactNode {
  const { t } = useTranslation();
  const isMusicOn = useMixStore((state) => state.mix.music.on);
  const updateMusic = useMixStore((state) => state.updateMusic);

  return (
    <Card>
      <SwitchRow
        label={t('music.toggle')}
        description={t('music.toggleHint')}
        value={isMusicOn}
        onChange={(on) => updateMusic({ on })}
      />
      <KeyWheel />
      <View className="flex-row items-center gap-3">
        <AppText variant="description" tone="muted" className="flex-1">
          {t('music.keyHint')}
        </AppText>
        <Chip label={t('keys.title')} icon="piano" onPress={() => router.navigate('/keys')} />
      </View>
    </Card>
  );
}
