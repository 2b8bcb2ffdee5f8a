export interface MomentInputProps {
  kind: 'date' | 'time';
  label: string;
  /** `2027-03-14` or `09:30`. A browser gives an empty text while it is half typed. */
  value: string;
  invalid: boolean;
  onChange(value: string): void;
}
