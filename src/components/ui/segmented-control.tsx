import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ChoiceProps } from './choice';
import { Segment } from './segment';

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="rounded-sheet border-border bg-background flex-row border p-0.5"
    >
      {options.map((option) => (
        <Segment
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
