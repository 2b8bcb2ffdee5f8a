import { useState, type CSSProperties, type ReactNode } from 'react';
import { View } from 'react-native';

import { textBoxStyles } from '@/components/ui/text-box/text-box.styles';
import type { Theme } from '@/constants/theme';
import { useStyles } from '@/hooks/use-styles.hook';

import type { MomentInputProps } from './moment-input.types';

const inputCss = ({ colors, mode, size, space, type }: Theme): CSSProperties => ({
  flexGrow: 1,
  minWidth: 0,
  minHeight: size.touch,
  padding: `0 ${space.sm}px 0 0`,
  border: 0,
  outline: 0,
  background: 'none',
  color: colors.text.plain,
  colorScheme: mode,
  fontFamily: type.body.fontFamily,
  fontSize: type.body.fontSize,
});

/** The browser's own date or time control, in the frame of the kit's text box. */
export function MomentInput({ kind, label, value, invalid, onChange }: MomentInputProps): ReactNode {
  const box = useStyles(textBoxStyles);
  const css = useStyles(inputCss);
  const [focused, setFocused] = useState(false);
  return (
    <View style={[box.box, focused && box.focused, invalid && box.invalid]}>
      <input
        type={kind}
        required
        aria-label={label}
        aria-invalid={invalid}
        value={value}
        onChange={({ target }) => onChange(target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={css}
      />
    </View>
  );
}
