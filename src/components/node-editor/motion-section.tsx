import { MOTION_PERIOD_SECONDS_RANGE } from '@synth/ranges';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/app-text';
import type { IconName } from '@/components/ui/icon';
import { Section } from '@/components/ui/section';
import { SliderRow } from '@/components/ui/slider-row';
import { TileGroup } from '@/components/ui/tile-group';
import { useFormatter } from '@/hooks/use-formatter';
import { useNodeSetting } from '@/hooks/use-node-setting';
import { MOTIONS, type Motion } from '@/models/sound-node';

const MOTION_ICONS: Record<Motion, IconName> = {
  none: 'minus',
  breathe: 'sine-wave',
  waves: 'chart-bell-curve',
  drift: 'gesture',
  pulse: 'pulse',
  orbit: 'orbit',
};

interface MotionSectionProps {
  nodeId: string;
}

export function MotionSection({ nodeId }: MotionSectionProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [motion, setMotion] = useNodeSetting(nodeId, 'motion');
  const [periodSeconds, setPeriodSeconds] = useNodeSetting(nodeId, 'motionPeriodSec');
  const options = MOTIONS.map((value) => ({ value, label: t(`motions.${value}`), icon: MOTION_ICONS[value] }));

  return (
    <Section label={t('nodeEditor.motion')}>
      <TileGroup label={t('nodeEditor.motion')} options={options} value={motion} onChange={setMotion} />
      <AppText variant="description" tone="muted">
        {t(`nodeEditor.motionHints.${motion}`)}
      </AppText>
      {motion !== 'none' && (
        <SliderRow
          label={t('nodeEditor.period')}
          value={periodSeconds}
          valueText={formatter.formatDuration(periodSeconds)}
          range={MOTION_PERIOD_SECONDS_RANGE}
          step={1}
          onChange={setPeriodSeconds}
        />
      )}
    </Section>
  );
}
