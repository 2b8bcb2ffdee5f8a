import { useIsFocused } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { TextInput } from 'react-native';

import { useStyles } from '@/hooks/use-styles.hook';
import { useTheme } from '@/hooks/use-theme.hook';
import { useHardwareKeys } from '@/src/domains/calling/components/use-hardware-keys.hook';
import { useText } from '@/src/i18n/use-text.hook';

import type { Edit } from '../hooks/use-typed-number.hook';
import { keypadStyles } from '../screens/keypad.styles';

interface NumberFieldProps {
  typed: string;
  onEdit(edit: Edit): void;
  onSubmit(): void;
}

/** As many characters as fit the narrowest phone at full size. */
const FULL_SIZE_LENGTH = 14;

export function NumberField({ typed, onEdit, onSubmit }: NumberFieldProps): ReactNode {
  const styles = useStyles(keypadStyles);
  const { colors } = useTheme();
  const words = useText().calls.keypad;
  const isFocused = useIsFocused();
  const field = useRef<TextInput>(null);

  // The key then lands in the field.
  useHardwareKeys((key) => isFocused && /^([\d*#+(]|Backspace|Paste)$/.test(key) && field.current?.focus());

  return (
    <TextInput
      ref={field}
      aria-label={words.number}
      placeholder={words.placeholder}
      placeholderTextColor={colors.text.muted}
      value={typed}
      onChangeText={(text) => onEdit({ type: 'set', text })}
      onSelectionChange={({ nativeEvent }) => onEdit({ type: 'select', ...nativeEvent.selection })}
      onSubmitEditing={onSubmit}
      submitBehavior="submit"
      inputMode="none"
      autoComplete="off"
      autoCorrect={false}
      maxFontSizeMultiplier={1.2}
      style={[
        styles.number,
        typed === '' && styles.noNumber,
        typed.length > FULL_SIZE_LENGTH && styles.longNumber,
      ]}
    />
  );
}
