export interface SearchBarProps {
  /** The accessible name and the placeholder. */
  label: string;
  value: string;
  onChangeText(value: string): void;
}
