import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text/app-text';
import { Icon } from '@/components/ui/icon/icon';
import { Touchable } from '@/components/ui/touchable/touchable';
import { useStyles } from '@/hooks/use-styles.hook';

import { settingRowStyles } from './setting-row.styles';
import type { LinkRowProps, SettingRowProps, ToggleRowProps } from './setting-row.types';

export function SettingRow({ leading, label, hint, trailing, ...touchable }: SettingRowProps): ReactNode {
  const styles = useStyles(settingRowStyles);
  return (
    <Touchable {...touchable} style={styles.row}>
      <View aria-hidden style={styles.leading}>
        {leading}
      </View>
      <View style={styles.words}>
        <AppText>{label}</AppText>
        {!!hint && (
          <AppText variant="caption" tone="muted">
            {hint}
          </AppText>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

/** The whole row is the switch, so it is easy to hit and a screen reader meets one control. */
export function ToggleRow({ icon, on, onChange, ...words }: ToggleRowProps): ReactNode {
  const styles = useStyles(settingRowStyles);
  return (
    <SettingRow
      {...words}
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      leading={<Icon name={icon} tone="muted" />}
      trailing={
        <View style={[styles.track, on && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

export function LinkRow({ icon, ...row }: LinkRowProps): ReactNode {
  return (
    <SettingRow
      {...row}
      leading={<Icon name={icon} tone="muted" />}
      trailing={<Icon name="chevron-forward" tone="muted" />}
    />
  );
}
