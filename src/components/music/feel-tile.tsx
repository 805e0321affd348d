import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import type { Feel } from '@/models/music-settings';

const FEEL_ICONS: Record<Feel, IconName> = {
  warm: 'candle',
  bright: 'white-balance-sunny',
  dark: 'weather-night',
  open: 'image-filter-hdr',
  bowl: 'bowl-mix-outline',
};

interface FeelTileProps {
  feel: Feel;
  isSelected: boolean;
  onPress(): void;
}

export function FeelTile({ feel, isSelected, onPress }: FeelTileProps): ReactNode {
  const { t } = useTranslation();
  const label = t(`music.feels.${feel}`);
  const tone = isSelected ? 'accent' : 'muted';

  return (
    <AppPressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      className={clsx(
        'rounded-tile min-w-11 grow items-center gap-1 border px-1 py-2.5',
        isSelected ? 'border-accent bg-accent-soft' : 'border-border',
      )}
      onPress={onPress}
    >
      <Icon name={FEEL_ICONS[feel]} size={22} tone={tone} />
      <AppText variant="caption" tone={tone} align="center">
        {label}
      </AppText>
    </AppPressable>
  );
}
