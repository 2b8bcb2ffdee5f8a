import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from '@/hooks/use-styles.hook';

import { AppText } from '../app-text/app-text';
import { Icon } from '../icon/icon';
import { factStyles } from './fact.styles';
import type { FactProps } from './fact.types';

/** One labelled, read-only value on a card. */
export function Fact({ icon, label, value }: FactProps): ReactNode {
  const styles = useStyles(factStyles);
  return (
    <View style={styles.row}>
      <Icon name={icon} tone="muted" />
      <View style={styles.words}>
        <AppText variant="caption" tone="muted">
          {label}
        </AppText>
        <AppText selectable>{value}</AppText>
      </View>
    </View>
  );
}
