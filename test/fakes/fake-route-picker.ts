import { createElement, type ReactNode } from 'react';
import type { RoutePickerProps } from '@/services/engine/route-picker';

/** Names the host component as a string, so that tests without React Native can import this module. */
export function FakeRoutePicker({ label, children }: RoutePickerProps): ReactNode {
  return createElement('View', { accessible: true, role: 'button', 'aria-label': label }, children);
}
