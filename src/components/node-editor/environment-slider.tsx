import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SliderRow } from '@/components/ui/slider-row';
import { useFormatter } from '@/hooks/use-formatter';
import { useNodeSetting } from '@/hooks/use-node-setting';
import type { Environment } from '@/models/sound-node';
import { getRangeBand, joinLabels } from '@/utils/node-labels';

interface EnvironmentSliderProps {
  nodeId: string;
  environment: Exclude<Environment, 'none'>;
  field: 'envAmount' | 'envPosition' | 'envRestless';
}

/** One control of an environment, with its value in that environment's own words. */
export function EnvironmentSlider({ nodeId, environment, field }: EnvironmentSliderProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [value, setValue] = useNodeSetting(nodeId, field);
  const word = t(`nodeEditor.environments.${environment}.${field}.${getRangeBand(value)}`);

  return (
    <SliderRow
      label={t(`nodeEditor.${field}`)}
      value={value}
      valueText={joinLabels(word, formatter.formatPercent(value))}
      onChange={setValue}
    />
  );
}
