import type { IconName } from './icon';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

/** The props of a control that selects one of `options`. */
export interface ChoiceProps<Value> {
  /** The name that a screen reader speaks for the group. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
}
