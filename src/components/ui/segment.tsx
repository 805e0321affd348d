import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { AppPressable, type AppPressableProps } from './app-pressable';
import { AppText } from './app-text';

interface SegmentProps extends AppPressableProps {
  label: string;
  isSelected: boolean;
}

export function Segment({ label, isSelected, ...props }: SegmentProps): ReactNode {
  return (
    <AppPressable
      aria-label={label}
      className={clsx(
        'rounded-card min-h-11 shrink grow items-center justify-center border px-2 py-1',
        isSelected ? 'border-border bg-surface' : 'border-transparent',
      )}
      {...props}
    >
      <AppText variant="label" tone={isSelected ? 'text' : 'muted'} align="center" maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </AppPressable>
  );
}
