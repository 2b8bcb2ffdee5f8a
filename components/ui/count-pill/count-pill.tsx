import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from '@/hooks/use-styles.hook';

import { AppText } from '../app-text/app-text';
import { countPillStyles } from './count-pill.styles';

export function CountPill({ count }: { count: number }): ReactNode {
  const styles = useStyles(countPillStyles);
  if (count <= 0) return null;
  return (
    <View style={styles.pill}>
      <AppText variant="tag" tone="onFill" numeric centered maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}
