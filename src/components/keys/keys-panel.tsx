import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionLabel } from '@/components/ui/section-label';
import { useMixStore } from '@/hooks/use-stores';
import { getNoteName } from '@/utils/music-labels';
import { KeysCard } from './keys-card';

/** The keyboard under a label that names the key and the feel. It fills its parent. */
export function KeysPanel(): ReactNode {
  const { t } = useTranslation();
  const musicKey = useMixStore((state) => state.mix.music.key);
  const feel = useMixStore((state) => state.mix.music.feel);

  return (
    <View className="flex-1 gap-2">
      <SectionLabel label={t('keys.panelLabel', { note: getNoteName(musicKey, t), feel: t(`music.feels.${feel}`) })} />
      <KeysCard />
    </View>
  );
}
