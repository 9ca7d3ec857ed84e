import type { IconName } from '../primitives/Icon';

export type OptionValue = string | number | boolean | null;

export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  isDisabled?: boolean;
}

export interface OptionGroupProps<Value extends OptionValue> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  /** A value that no option has leaves the group without a selection. */
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}
