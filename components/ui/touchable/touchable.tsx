import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { spaceKey } from './space-key';
import { touchableStyles as styles } from './touchable.styles';
import type { TouchableProps } from './touchable.types';

/** The base of every control: a button that shows when it is pressed or disabled. */
export function Touchable({ style, ...pressable }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...(pressable.role && spaceKey)}
      {...pressable}
      style={({ pressed }) => [style, pressed && styles.pressed, pressable.disabled && styles.disabled]}
    />
  );
}
