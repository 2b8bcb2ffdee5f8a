import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from '@/hooks/use-styles.hook';

import { AppText } from '../app-text/app-text';
import { TextBox } from '../text-box/text-box';
import { fieldStyles } from './field.styles';
import type { FieldFrameProps, FieldProps } from './field.types';

/** A label above any control, and its error below. */
export function FieldFrame({ label, error, hint, children }: FieldFrameProps): ReactNode {
  const styles = useStyles(fieldStyles);
  return (
    <View style={styles.frame}>
      <AppText variant="label">{label}</AppText>
      {children}
      {error ? (
        <AppText key="error" role="alert" aria-live="assertive" variant="caption" tone="red">
          {error}
        </AppText>
      ) : (
        !!hint && (
          <AppText variant="caption" tone="muted">
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}

export function Field({ label, error, hint, ...box }: FieldProps): ReactNode {
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <TextBox aria-label={label} {...box} invalid={!!error} />
    </FieldFrame>
  );
}
