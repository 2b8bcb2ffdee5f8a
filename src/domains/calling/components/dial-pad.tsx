import { memo, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text/app-text';
import { Icon } from '@/components/ui/icon/icon';
import type { IconButtonProps } from '@/components/ui/icon-button/icon-button.types';
import { Touchable } from '@/components/ui/touchable/touchable';
import { KEY_LETTERS } from '@/contracts/dialling';
import { useStyles } from '@/hooks/use-styles.hook';
import { useTheme } from '@/hooks/use-theme.hook';

import { dialPadStyles } from './dial-pad.styles';

interface KeysProps {
  onKey(key: string): void;
  /** What a long press types instead, by key. */
  longPress?: Record<string, string>;
}

const Keys = memo(function Keys({ onKey, longPress = {} }: KeysProps): ReactNode {
  const styles = useStyles(dialPadStyles);
  return ['123', '456', '789', '*0#'].map((row) => (
    <View key={row} style={styles.row}>
      {[...row].map((key) => {
        const second = longPress[key];
        const letters = KEY_LETTERS[Number(key)];
        return (
          <Touchable
            key={key}
            aria-label={key}
            onPress={() => onKey(key)}
            onLongPress={second ? () => onKey(second) : undefined}
            style={styles.cell}
          >
            <View style={[styles.key, styles.digitKey]}>
              <AppText allowFontScaling={false} style={[styles.digit, key === '*' && styles.star]}>
                {key}
              </AppText>
              {letters !== undefined && (
                <AppText
                  aria-hidden
                  allowFontScaling={false}
                  variant="tag"
                  tone="muted"
                  style={styles.letters}
                >
                  {letters || second}
                </AppText>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  ));
});

/** One of the three places under the keys. */
export function PadAction({ icon, label, fill, onPress, ...touchable }: IconButtonProps): ReactNode {
  const styles = useStyles(dialPadStyles);
  const { colors } = useTheme();
  return (
    <Touchable {...touchable} aria-label={label} onPress={() => onPress()} style={styles.cell}>
      <View style={[styles.key, fill && { backgroundColor: colors.fill[fill] }]}>
        <Icon name={icon} size={28} tone={fill ? 'onFill' : 'muted'} />
      </View>
    </Touchable>
  );
}

export function DialPad({
  children,
  ref,
  ...keys
}: KeysProps & { children?: ReactNode; ref?: Ref<View> }): ReactNode {
  const styles = useStyles(dialPadStyles);
  return (
    <View ref={ref} style={[styles.pad, !children && styles.keysAlone]}>
      <Keys {...keys} />
      {children && <View style={styles.row}>{children}</View>}
    </View>
  );
}
