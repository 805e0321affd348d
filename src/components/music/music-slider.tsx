import * as ranges from '@synth/ranges';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SliderRow } from '@/components/ui/slider-row';
import { useFormatter } from '@/hooks/use-formatter';
import { useMixStore } from '@/hooks/use-stores';
import type { Formatter } from '@/utils/formatter';
import { selectByFraction } from '@/utils/select-by-fraction';

const SLIDER_SCALES = {
  alive: { range: ranges.ALIVE_RANGE },
  tuningHz: { range: ranges.TUNING_HZ_RANGE, step: 1 },
  cycleSec: { range: ranges.CYCLE_SECONDS_RANGE, step: 15 },
  vibrato: { range: ranges.VIBRATO_RANGE },
  width: { range: ranges.MUSIC_WIDTH_RANGE },
};
type SliderSetting = keyof typeof SLIDER_SCALES;

const ALIVE_LEVELS = ['faint', 'gentle', 'lively', 'sparkling'] as const;
const VIBRATO_LEVELS = ['slight', 'gentle', 'deep'] as const;
const WIDTH_LEVELS = ['narrow', 'natural', 'wide', 'widest'] as const;

function describeValue(setting: SliderSetting, value: number, t: TFunction, formatter: Formatter): string {
  switch (setting) {
    case 'alive':
      return t(`music.aliveLevels.${value === 0 ? 'still' : selectByFraction(ALIVE_LEVELS, value)}`);
    case 'tuningHz':
      return formatter.formatFrequency(value);
    case 'cycleSec':
      return formatter.formatDuration(value);
    case 'vibrato':
      return value === 0 ? t('common.off') : t(`music.vibratoLevels.${selectByFraction(VIBRATO_LEVELS, value)}`);
    case 'width':
      return t(`music.widthLevels.${value === 0 ? 'mono' : selectByFraction(WIDTH_LEVELS, value)}`);
  }
}

interface MusicSliderProps {
  setting: SliderSetting;
  label: string;
  description?: string;
}

/** Subscribes to one setting, so that a drag renders nothing else. */
export function MusicSlider({ setting, ...textProps }: MusicSliderProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const value = useMixStore((state) => state.mix.music[setting]);
  const updateMusic = useMixStore((state) => state.updateMusic);

  return (
    <SliderRow
      {...textProps}
      {...SLIDER_SCALES[setting]}
      value={value}
      valueText={describeValue(setting, value, t, formatter)}
      onChange={(nextValue) => updateMusic({ [setting]: nextValue })}
    />
  );
}
