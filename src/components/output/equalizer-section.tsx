import { HIGH_CUT_HZ_RANGE, LOW_CUT_HZ_RANGE } from '@synth/ranges';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chip-group';
import { Divider } from '@/components/ui/divider';
import { LabeledControl } from '@/components/ui/labeled-control';
import { Section } from '@/components/ui/section';
import { SliderRow } from '@/components/ui/slider-row';
import { useFormatter } from '@/hooks/use-formatter';
import { useMixStore } from '@/hooks/use-stores';
import { EQUALIZER_CURVE_NAMES, EQUALIZER_CURVES, isSameEqualizer } from '@/models/equalizer-curves';
import { DEFAULT_EQUALIZER_SETTINGS } from '@/models/equalizer-settings';
import { EqualizerGraph } from './equalizer-graph';

export function EqualizerSection(): ReactNode {
  const { t } = useTranslation();
  const { formatFrequency } = useFormatter();
  const settings = useMixStore((state) => state.mix.eq);
  const updateEqualizer = useMixStore((state) => state.updateEqualizer);
  const { lowCutHz, highCutHz } = settings;

  return (
    <Section label={t('equalizer.title')}>
      <EqualizerGraph />
      <SliderRow
        label={t('equalizer.lowCut')}
        value={lowCutHz}
        valueText={lowCutHz === LOW_CUT_HZ_RANGE.minimum ? t('common.off') : formatFrequency(lowCutHz)}
        range={LOW_CUT_HZ_RANGE}
        step={1}
        onChange={(value) => updateEqualizer({ lowCutHz: value })}
      />
      <SliderRow
        label={t('equalizer.highCut')}
        value={highCutHz}
        valueText={highCutHz === HIGH_CUT_HZ_RANGE.maximum ? t('common.off') : formatFrequency(highCutHz)}
        range={HIGH_CUT_HZ_RANGE}
        step={100}
        onChange={(value) => updateEqualizer({ highCutHz: value })}
      />
      <Divider />
      <LabeledControl label={t('equalizer.curves')}>
        <ChipGroup
          label={t('equalizer.curves')}
          options={EQUALIZER_CURVE_NAMES.map((name) => ({ value: name, label: t(`equalizer.curveNames.${name}`) }))}
          value={EQUALIZER_CURVE_NAMES.find((name) => isSameEqualizer(EQUALIZER_CURVES[name], settings)) ?? null}
          onChange={(name) => updateEqualizer(EQUALIZER_CURVES[name])}
        />
      </LabeledControl>
      <Button
        icon="restore"
        label={t('equalizer.reset')}
        disabled={isSameEqualizer(settings, DEFAULT_EQUALIZER_SETTINGS)}
        onPress={() => updateEqualizer(DEFAULT_EQUALIZER_SETTINGS)}
      />
    </Section>
  );
}
