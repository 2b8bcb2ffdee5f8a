import type { ScrollViewProps } from 'react-native';

export interface FieldScrollerProps extends ScrollViewProps {
  /** Of what stands between its lower edge and the keyboard. */
  footerHeight: number;
}
