import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, KeyboardProvider } from 'react-native-keyboard-controller';

import { keyboardSpaceStyles as styles } from './keyboard-space.styles';

/** Ends the whole app above the keyboard, so that no screen has to make room by itself. */
export function KeyboardSpace({ children }: PropsWithChildren): ReactNode {
  return (
    <KeyboardProvider>
      <KeyboardAvoidingView behavior="padding" style={styles.space}>
        {children}
      </KeyboardAvoidingView>
    </KeyboardProvider>
  );
}
