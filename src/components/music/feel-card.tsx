import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { LabeledControl } from '@/components/ui/labeled-control';
import { TileGroup } from '@/components/ui/tile-group';
import { useMixStore } from '@/hooks/use-stores';
import type { Feel } from '@/models/music-settings';
import { FEELS, getFeelSettings } from '@/models/music-settings';
import { MusicSlider } from './music-slider';

const FEEL_ICONS: Record<Feel, IconName> = {
  warm: 'candle',
  bright: 'white-balance-sunny',
  dark: 'weather-night',
  open: 'image-filter-hdr',
  bowl: 'bowl-mix-outline',
};

export function FeelCard(): ReactNode {
  const { t } = useTranslation();
  const selectedFeel = useMixStore((state) => state.mix.music.feel);
  const updateMusic = useMixStore((state) => state.updateMusic);
  const options = FEELS.map((value) => ({ value, label: t(`music.feels.${value}`), icon: FEEL_ICONS[value] }));

  return (
    <Card>
      <LabeledControl label={t('music.feel')} description={t(`music.feelHints.${selectedFeel}`)}>
        <TileGroup
          label={t('music.feel')}
          options={options}
          value={selectedFeel}
          onChange={(feel) => updateMusic(getFeelSettings(feel))}
        />
      </LabeledControl>
      <MusicSlider setting="alive" label={t('music.alive')} description={t('music.aliveHint')} />
    </Card>
  );
}
