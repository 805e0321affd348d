import { Platform, type ViewProps } from 'react-native';

type AdjustableProps = Pick<
  ViewProps,
  | 'accessible'
  | 'accessibilityRole'
  | 'aria-label'
  | 'aria-valuetext'
  | 'accessibilityActions'
  | 'onAccessibilityAction'
>;

export interface ScreenReaderAction {
  name: string;
  /** Required for any action that the system does not name itself. */
  label?: string;
  onAction(): void;
}

/** Returns the props that let a screen reader step a value. `onStep` receives 1 for up and -1 for down. */
export function getAdjustableProps(
  label: string,
  valueText: string,
  onStep: (direction: 1 | -1) => void,
  customActions: ScreenReaderAction[] = [],
): AdjustableProps {
  const actions: ScreenReaderAction[] = [
    { name: 'increment', onAction: () => onStep(1) },
    { name: 'decrement', onAction: () => onStep(-1) },
    ...customActions,
  ];
  // iOS sends `increment` and `decrement` unasked, and would show them in the rotor under those English names.
  const listedActions = Platform.OS === 'ios' ? customActions : actions;
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': valueText,
    accessibilityActions: listedActions.map(({ onAction: _onAction, ...action }) => action),
    onAccessibilityAction: (event) => actions.find(({ name }) => name === event.nativeEvent.actionName)?.onAction(),
  };
}
