export interface ChoiceOption<Value extends string> {
  value: Value;
  label: string;
}

export interface SingleChoiceProps<Value extends string> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}
