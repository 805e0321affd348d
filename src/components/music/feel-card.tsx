import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { useMixStore } from '@/hooks/use-stores';
import { FEELS, getFeelSettings } from '@/models/music-settings';
import { FeelTile } from './feel-tile';
import { LabeledControl } from './labeled-control';
import { MusicSlider } from './music-slider';

export function FeelCard(): ReactNode {
  const { t } = useTranslation();
  const selectedFeel = useMixStore((state) => state.mix.music.feel);
  const updateMusic = useMixStore((state) => state.updateMusic);

  return (
    <Card>
      <LabeledControl label={t('music.feel')} description={t(`music.feelHints.${selectedFeel}`)}>
        <View role="radiogroup" aria-label={t('music.feel')} className="flex-row flex-wrap gap-1.5">
          {FEELS.map((feel) => (
            <FeelTile
              key={feel}
              feel={feel}
              isSelected={feel === selectedFeel}
              onPress={() => updateMusic(getFeelSettings(feel))}
            />
          ))}
        </View>
      </LabeledControl>
      <MusicSlider setting="alive" label={t('music.alive')} description={t('music.aliveHint')} />
    </Card>
  );
}
