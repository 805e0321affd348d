import type { ReactNode } from 'react';
import { AppPressable, type AppPressableProps } from './app-pressable';

interface RadioPressableProps extends AppPressableProps {
  /** The name that a screen reader speaks. */
  label: string;
  isSelected: boolean;
}

/** One option of a radio group. */
export function RadioPressable({ label, isSelected, ...props }: RadioPressableProps): ReactNode {
  return <AppPressable role="radio" aria-label={label} aria-checked={isSelected} {...props} />;
}
