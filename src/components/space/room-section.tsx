import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '@/components/ui/divider';
import { Section } from '@/components/ui/section';
import { SliderRow } from '@/components/ui/slider-row';
import { useFormatter } from '@/hooks/use-formatter';
import { useMixStore } from '@/hooks/use-stores';
import { selectByFraction } from '@/utils/select-by-fraction';
import { HeadTrackingControls } from './head-tracking-controls';

const ROOM_SIZE_NAMES = ['nook', 'bedroom', 'cabin', 'hall', 'cathedral'] as const;

export function RoomSection(): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const { roomSize, echo } = useMixStore((state) => state.mix.space);
  const updateSpace = useMixStore((state) => state.updateSpace);

  return (
    <Section label={t('space.room')}>
      <SliderRow
        label={t('space.roomSize')}
        value={roomSize}
        valueText={t(`space.roomSizes.${selectByFraction(ROOM_SIZE_NAMES, roomSize)}`)}
        onChange={(value) => updateSpace({ roomSize: value })}
      />
      <SliderRow
        label={t('space.echo')}
        value={echo}
        valueText={echo === 0 ? t('space.dry') : formatPercent(echo)}
        onChange={(value) => updateSpace({ echo: value })}
      />
      <Divider />
      <HeadTrackingControls />
    </Section>
  );
}
