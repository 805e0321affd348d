import { TILT_RANGE } from '@synth/ranges';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui/section';
import { SliderRow } from '@/components/ui/slider-row';
import { useFormatter } from '@/hooks/use-formatter';
import { useNodeSetting } from '@/hooks/use-node-setting';
import { describeTilt, describeWidth } from '@/utils/node-labels';

interface ShapeSectionProps {
  nodeId: string;
}

/** Sliders for the three settings that the Pad changes by drag and pinch. */
export function ShapeSection({ nodeId }: ShapeSectionProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [tilt, setTilt] = useNodeSetting(nodeId, 'tilt');
  const [level, setLevel] = useNodeSetting(nodeId, 'level');
  const [width, setWidth] = useNodeSetting(nodeId, 'width');

  return (
    <Section label={t('nodeEditor.shape')}>
      <SliderRow
        label={t('node.tone')}
        value={tilt}
        valueText={describeTilt(tilt, t, formatter)}
        range={TILT_RANGE}
        onChange={setTilt}
      />
      <SliderRow label={t('node.level')} value={level} valueText={formatter.formatPercent(level)} onChange={setLevel} />
      <SliderRow
        label={t('node.width')}
        value={width}
        valueText={describeWidth(width, t, formatter)}
        onChange={setWidth}
      />
    </Section>
  );
}
