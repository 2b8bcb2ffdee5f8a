import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useKitWords } from '@/hooks/use-kit-words.hook';
import { useStyles } from '@/hooks/use-styles.hook';
import { useTheme } from '@/hooks/use-theme.hook';

import { loadingStyles } from './loading.styles';

export function Loading(): ReactNode {
  const styles = useStyles(loadingStyles);
  const { colors } = useTheme();
  const words = useKitWords();
  return (
    <View style={styles.area}>
      <ActivityIndicator size="large" aria-label={words.loading} color={colors.text.brand} />
    </View>
  );
}
