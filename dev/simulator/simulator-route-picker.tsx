import type { ReactNode } from 'react';
import { AppPressable } from '@/components/ui/app-pressable';
import type { RoutePickerProps } from '@/services/engine/route-picker';
import { simulatorStore } from './simulator-store';

/** Opens the device simulator, whose first section chooses the audio route. */
export function SimulatorRoutePicker({ label, children }: RoutePickerProps): ReactNode {
  return (
    <AppPressable aria-label={label} onPress={() => simulatorStore.setState({ isOpen: true })}>
      {children}
    </AppPressable>
  );
}
