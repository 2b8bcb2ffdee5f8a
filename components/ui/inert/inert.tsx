import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useFocusArea } from '@/hooks/use-focus-area.hook';

import { inertStyles as styles } from './inert.styles';

interface InertProps extends PropsWithChildren {
  when: boolean;
  /** False where an area around this one brings the focus back. */
  takesFocus?: boolean;
}

/** While something covers its content, keeps touches, the keyboard and screen readers out of it. */
export function Inert({ when, takesFocus = true, children }: InertProps): ReactNode {
  // React Native's types lack the browser's attribute; phones ignore it.
  const browserAttribute = { inert: when };
  const area = useFocusArea(takesFocus && !when);
  return (
    <View
      ref={area}
      {...browserAttribute}
      aria-hidden={when}
      collapsable={false}
      style={[styles.area, when && styles.inert]}
    >
      {children}
    </View>
  );
}
