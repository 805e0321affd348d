import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { useFormatter } from '@/hooks/use-formatter';

const DURATIONS_MINUTES = [15, 30, 45, 60, 90, 120, 180, 240, 360, 480, 600, 720];

interface DurationGridProps {
  /** The duration that the current timer was started with. */
  activeMinutes: number | null;
  onSelect(durationMinutes: number): void;
}

export function DurationGrid({ activeMinutes, onSelect }: DurationGridProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useFormatter();

  /** Uses one unit, because "1 h 30 min" does not fit on a small phone. */
  function formatLabel(minutes: number): string {
    return minutes % 60 === 0 ? formatDuration(minutes * 60) : t('units.minutes', { minutes: formatNumber(minutes) });
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {DURATIONS_MINUTES.map((minutes) => (
        <Chip
          key={minutes}
          aria-selected={minutes === activeMinutes}
          label={formatLabel(minutes)}
          isSelected={minutes === activeMinutes}
          className="grow basis-3/10"
          onPress={() => onSelect(minutes)}
        />
      ))}
    </View>
  );
}
