import type { PressableProps } from 'react-native';

type OnLongPress = PressableProps['onLongPress'];

/** On a phone, lifting the finger after a long press presses nothing. */
export const withoutTap = (onLongPress: OnLongPress): OnLongPress => onLongPress;
