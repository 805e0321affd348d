import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { useFormatter } from '@/hooks/use-formatter';

const DURATIONS_MINUTES = [15, 30, 45, 60, 90, 120, 180, 240, 360, 480, 600, 720];

interface DurationGridProps {
  lastMinutes: number;
  onSelect(durationMinutes: number): void;
}

export function DurationGrid({ lastMinutes, onSelect }: DurationGridProps): ReactNode {
  const formatter = useFormatter();

  return (
    <View className="flex-row flex-wrap gap-2">
      {DURATIONS_MINUTES.map((minutes) => (
        <Chip
          key={minutes}
          aria-selected={minutes === lastMinutes}
          label={formatter.formatDuration(minutes * 60)}
          isSelected={minutes === lastMinutes}
          className="grow basis-3/10"
          onPress={() => onSelect(minutes)}
        />
      ))}
    </View>
  );
}
