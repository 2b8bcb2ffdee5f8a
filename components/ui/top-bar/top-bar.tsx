import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useKitWords } from '@/hooks/use-kit-words.hook';
import { useStyles } from '@/hooks/use-styles.hook';

import { AppText } from '../app-text/app-text';
import { IconButton } from '../icon-button/icon-button';
import { topBarStyles } from './top-bar.styles';
import type { TopBarProps } from './top-bar.types';

export function TopBar({ title, subtitle, onBack, leading, actions }: TopBarProps): ReactNode {
  const styles = useStyles(topBarStyles);
  const words = useKitWords();
  return (
    <View style={[styles.bar, onBack && styles.withBack]}>
      {onBack && <IconButton icon="arrow-back" label={words.back} onPress={onBack} />}
      {leading}
      <View style={styles.words}>
        <AppText role="heading" variant="subheading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        {typeof subtitle === 'string' ? (
          <AppText variant="caption" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </AppText>
        ) : (
          subtitle
        )}
      </View>
      {actions}
    </View>
  );
}
