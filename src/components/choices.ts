export interface Choice<Value extends string> {
  value: Value;
  label: string;
}

/** Props of a control that selects exactly one of `options`. */
export interface SingleChoiceProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}
