import type { IconComponent } from './icon';

export type Option<Value> = {
  value: Value;
  label: string;
  /** Replaces an abbreviated `label` for screen readers. */
  accessibilityLabel?: string;
  icon?: IconComponent;
};

/** `label` names the group. No option is selected when `value` matches none. */
export type SingleSelectProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: NoInfer<Value> | undefined;
  onChange: (value: Value) => void;
};

/** Adds or removes `toggledValue`. The result has the order of `options`. */
export function toggleOption<Value>(
  options: readonly Option<Value>[],
  values: readonly Value[],
  toggledValue: Value,
): Value[] {
  return options
    .map(({ value }) => value)
    .filter((value) => (value === toggledValue ? !values.includes(value) : values.includes(value)));
}
