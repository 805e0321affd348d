import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { playSelectionHaptic } from '@/services/haptics';
import { RowText } from './row-text';
import { SwitchIndicator } from './switch-indicator';

interface SwitchRowProps {
  label: string;
  /** Stays readable while `disabled`, so it can give the reason. */
  description?: string;
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ label, description, value, disabled = false, onChange }: SwitchRowProps): ReactNode {
  function handlePress(): void {
    playSelectionHaptic();
    onChange(!value);
  }

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={disabled}
      className="min-h-11 flex-row items-center gap-3 active:opacity-70"
      onPress={handlePress}
    >
      <RowText label={label} description={description} tone={disabled ? 'muted' : 'text'} />
      <View className={clsx(disabled && 'opacity-40')}>
        <SwitchIndicator isOn={value} />
      </View>
    </Pressable>
  );
}
