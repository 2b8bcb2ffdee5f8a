import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from '@/hooks/use-styles.hook';

import { AppText } from '../app-text/app-text';
import { IconButton } from '../icon-button/icon-button';
import { IconTile } from '../icon-tile/icon-tile';
import { pageHeaderStyles } from './page-header.styles';
import type { PageHeaderProps } from './page-header.types';

export function PageHeader({ icon, title, subtitle, action }: PageHeaderProps): ReactNode {
  const styles = useStyles(pageHeaderStyles);
  return (
    <View style={styles.header}>
      <IconTile icon={icon} />
      <View style={styles.words}>
        <AppText role="heading" variant="pageTitle" tone="title" maxFontSizeMultiplier={1.2}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="small" tone="muted" maxFontSizeMultiplier={1.4}>
            {subtitle}
          </AppText>
        )}
      </View>
      {action && <IconButton {...action} fill="brand" />}
    </View>
  );
}
