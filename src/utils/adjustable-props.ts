import type { ViewProps } from 'react-native';

type AdjustableProps = Pick<
  ViewProps,
  | 'accessible'
  | 'accessibilityRole'
  | 'aria-label'
  | 'aria-valuetext'
  | 'accessibilityActions'
  | 'onAccessibilityAction'
>;

/** Returns the props that let a screen reader step a value. `onStep` receives 1 for up and -1 for down. */
export function getAdjustableProps(
  label: string,
  valueText: string,
  onStep: (direction: 1 | -1) => void,
): AdjustableProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: (event) => onStep(event.nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
