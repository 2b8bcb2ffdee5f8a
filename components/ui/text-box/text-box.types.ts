import type { ReactNode, Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import type { IconName } from '../icon/icon.types';

export interface TextBoxProps extends Omit<TextInputProps, 'style'> {
  icon?: IconName;
  invalid?: boolean;
  /** A control inside the box, after the text. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}
