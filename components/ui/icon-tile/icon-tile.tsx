import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from '@/hooks/use-styles.hook';
import { useTheme } from '@/hooks/use-theme.hook';

import { Icon } from '../icon/icon';
import { iconTileStyles } from './icon-tile.styles';
import type { IconTileProps } from './icon-tile.types';

export function IconTile({ icon, accent = 'brand', size = 28 }: IconTileProps): ReactNode {
  const styles = useStyles(iconTileStyles);
  const backgroundColor = useTheme().colors.tint[accent];
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Icon name={icon} size={size} tone={accent} />
    </View>
  );
}
