export interface FilterPillsProps<Value extends string> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  /** `tab` switches what is shown; `radio` sets a value. */
  role?: 'tab' | 'radio';
}
