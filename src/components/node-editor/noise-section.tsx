import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { useNodeSetting } from '@/hooks/use-node-setting';
import { getNodeIcon, isNodeSilent } from '@/utils/node-appearance';
import { ColorDial } from './color-dial';

interface NoiseSectionProps {
  nodeId: string;
}

export function NoiseSection({ nodeId }: NoiseSectionProps): ReactNode {
  const { t } = useTranslation();
  const [color, setColor] = useNodeSetting(nodeId, 'color');
  const [noiseOn, setNoiseOn] = useNodeSetting(nodeId, 'noiseOn');
  const [env] = useNodeSetting(nodeId, 'env');
  const hasBothSources = noiseOn && env !== 'none';
  const noiseHint = hasBothSources ? t(`nodeEditor.environments.${env}.noiseHint`) : t('nodeEditor.noiseHint');

  return (
    <Section label={t('nodeEditor.color')}>
      <ColorDial value={color} icon={getNodeIcon({ env, noiseOn })} onChange={setColor} />
      <SwitchRow label={t('nodeEditor.noise')} description={noiseHint} value={noiseOn} onChange={setNoiseOn} />
      {isNodeSilent({ env, noiseOn }) && <Notice icon="volume-off" message={t('nodeEditor.silentHint')} />}
    </Section>
  );
}
