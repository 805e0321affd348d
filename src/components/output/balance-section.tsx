import { BALANCE_RANGE } from '@synth/ranges';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui/section';
import { SliderRow } from '@/components/ui/slider-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { useFormatter } from '@/hooks/use-formatter';
import { useOutputStore } from '@/hooks/use-stores';

export function BalanceSection(): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const balance = useOutputStore((state) => state.balance);
  const isMono = useOutputStore((state) => state.mono);
  const updateOutput = useOutputStore((state) => state.updateOutput);
  const offCenterText = t(balance < 0 ? 'output.balanceLeft' : 'output.balanceRight', {
    percent: formatPercent(Math.abs(balance)),
  });

  return (
    <Section label={t('output.ears')}>
      <SliderRow
        label={t('output.balance')}
        value={balance}
        valueText={balance === 0 ? t('output.centered') : offCenterText}
        range={BALANCE_RANGE}
        step={0.05}
        isAlwaysLeftToRight
        onChange={(value) => updateOutput({ balance: value })}
      />
      <SwitchRow
        label={t('output.mono')}
        description={t('output.monoHint')}
        value={isMono}
        onChange={(value) => updateOutput({ mono: value })}
      />
    </Section>
  );
}
