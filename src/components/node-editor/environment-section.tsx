import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/app-text';
import { Section } from '@/components/ui/section';
import { TileGroup } from '@/components/ui/tile-group';
import { useNodeSetting } from '@/hooks/use-node-setting';
import { ENVIRONMENTS } from '@/models/sound-node';
import { ENVIRONMENT_ICONS } from '@/utils/node-appearance';
import { EnvironmentLoudness } from './environment-loudness';
import { EnvironmentSlider } from './environment-slider';

interface EnvironmentSectionProps {
  nodeId: string;
}

export function EnvironmentSection({ nodeId }: EnvironmentSectionProps): ReactNode {
  const { t } = useTranslation();
  const [environment, setEnvironment] = useNodeSetting(nodeId, 'env');
  const options = ENVIRONMENTS.map((value) => ({
    value,
    label: t(`environments.${value}`),
    icon: value === 'none' ? ('circle-off-outline' as const) : ENVIRONMENT_ICONS[value],
  }));

  return (
    <Section label={t('nodeEditor.environment')}>
      <TileGroup label={t('nodeEditor.environment')} options={options} value={environment} onChange={setEnvironment} />
      {environment === 'none' && (
        <AppText variant="description" tone="muted">
          {t('nodeEditor.environmentHint')}
        </AppText>
      )}
      {environment !== 'none' && (
        <>
          <EnvironmentSlider nodeId={nodeId} environment={environment} field="envAmount" />
          <EnvironmentSlider nodeId={nodeId} environment={environment} field="envPosition" />
          <EnvironmentSlider nodeId={nodeId} environment={environment} field="envRestless" />
          <EnvironmentLoudness nodeId={nodeId} />
        </>
      )}
    </Section>
  );
}
