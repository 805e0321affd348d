import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SliderRow } from '@/components/ui/slider-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { useFormatter } from '@/hooks/use-formatter';
import { useOutputStore } from '@/hooks/use-stores';
import { OUTPUT_MODES } from '@/models/output-settings';
import { useRuntime } from '@/providers/runtime-context';
import { RouteButton } from './route-button';

export function ListeningSection(): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const { playback } = useRuntime();
  const { volume, mode, modeUserSet, mixWithOthers, updateOutput } = useOutputStore((state) => state);

  return (
    <Section label={t('output.listening')}>
      <SliderRow
        label={t('common.volume')}
        value={volume}
        valueText={volume === 0 ? t('output.muted') : formatPercent(volume)}
        onChange={(value) => updateOutput({ volume: value })}
      />
      <SegmentedControl
        label={t('output.mode')}
        options={OUTPUT_MODES.map((value) => ({ value, label: t(`output.modes.${value}`) }))}
        value={mode}
        onChange={(value) => playback.selectOutputMode(value)}
      />
      <SwitchRow
        label={t('output.automatic')}
        description={t('output.automaticHint')}
        value={!modeUserSet}
        onChange={(value) => playback.setAutomaticOutputMode(value)}
      />
      <SwitchRow
        label={t('output.mixWithOthers')}
        description={t(Platform.OS === 'ios' ? 'output.mixWithOthersHintIos' : 'output.mixWithOthersHint')}
        value={mixWithOthers}
        onChange={(value) => updateOutput({ mixWithOthers: value })}
      />
      <RouteButton />
    </Section>
  );
}
