import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { withoutTap } from './long-press';
import { spaceKey } from './space-key';
import { touchableStyles as styles } from './touchable.styles';
import type { TouchableProps } from './touchable.types';
import { useMeantPress } from './use-meant-press.hook';

/** The base of every control: a button that shows when it is pressed or disabled. */
export function Touchable({ style, onPress, onLongPress, ...pressable }: TouchableProps): ReactNode {
  const press = useMeantPress(onPress);
  return (
    <Pressable
      role="button"
      {...(pressable.role && spaceKey)}
      {...pressable}
      onPress={press}
      onLongPress={withoutTap(onLongPress)}
      style={({ pressed }) => [style, pressed && styles.pressed, pressable.disabled && styles.disabled]}
    />
  );
}
