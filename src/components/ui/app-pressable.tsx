import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { playSelectionHaptic } from '@/services/haptics';

export interface AppPressableProps extends Omit<PressableProps, 'onPress'> {
  className?: string;
  onPress(): void;
}

/** The base of every tappable control: a button role, a haptic, and pressed and disabled opacity. */
export function AppPressable({ className, disabled, onPress, ...props }: AppPressableProps): ReactNode {
  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Pressable
      role="button"
      className={clsx('active:opacity-70', disabled && 'opacity-40', className)}
      disabled={disabled}
      onPress={handlePress}
      {...props}
    />
  );
}
