import type { ComponentType, ReactNode } from 'react';

export interface RoutePickerProps {
  /** Accessibility label of the button. */
  label: string;
  children: ReactNode;
}

/** Draws `children` as a button that opens the system's audio output picker. */
export type RoutePicker = ComponentType<RoutePickerProps>;
