import { useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { useStyles } from '@/hooks/use-styles.hook';
import { useTheme } from '@/hooks/use-theme.hook';

import { Icon } from '../icon/icon';
import { textBoxStyles } from './text-box.styles';
import type { TextBoxProps } from './text-box.types';

export function TextBox({ icon, invalid, trailing, onFocus, onBlur, ...input }: TextBoxProps): ReactNode {
  const styles = useStyles(textBoxStyles);
  const { colors, mode } = useTheme();
  const [focused, setFocused] = useState(false);

  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {icon && (
        <View style={input.multiline && styles.multilineIcon}>
          <Icon name={icon} tone="muted" />
        </View>
      )}
      <TextInput
        maxFontSizeMultiplier={2}
        {...input}
        aria-invalid={invalid}
        keyboardAppearance={mode}
        placeholderTextColor={colors.text.muted}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, input.multiline && styles.multiline]}
      />
      {trailing}
    </View>
  );
}
