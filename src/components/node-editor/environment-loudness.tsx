import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowText } from '@/components/ui/row-text';
import { SliderRow } from '@/components/ui/slider-row';
import { useFormatter } from '@/hooks/use-formatter';
import { useNodeSetting } from '@/hooks/use-node-setting';
import { getRangeBand, joinLabels } from '@/utils/node-labels';

interface EnvironmentLoudnessProps {
  nodeId: string;
}

/** The environment's loudness relative to the noise, or the reason why it has no effect. */
export function EnvironmentLoudness({ nodeId }: EnvironmentLoudnessProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [envMix, setEnvMix] = useNodeSetting(nodeId, 'envMix');
  const [noiseOn] = useNodeSetting(nodeId, 'noiseOn');

  if (!noiseOn) {
    return (
      <View className="flex-row">
        <RowText label={t('nodeEditor.loudness')} description={t('nodeEditor.loudnessWithoutNoise')} tone="muted" />
      </View>
    );
  }

  return (
    <SliderRow
      label={t('nodeEditor.loudness')}
      value={envMix}
      valueText={joinLabels(t(`nodeEditor.loudnessWords.${getRangeBand(envMix)}`), formatter.formatPercent(envMix))}
      onChange={setEnvMix}
    />
  );
}
