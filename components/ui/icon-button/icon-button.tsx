import type { ReactNode } from 'react';

import { useStyles } from '@/hooks/use-styles.hook';
import { useTheme } from '@/hooks/use-theme.hook';

import { Icon } from '../icon/icon';
import { Touchable } from '../touchable/touchable';
import { iconButtonStyles } from './icon-button.styles';
import type { IconButtonProps } from './icon-button.types';

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  fill,
  round,
  ...touchable
}: IconButtonProps): ReactNode {
  const styles = useStyles(iconButtonStyles);
  const { colors } = useTheme();
  return (
    <Touchable
      {...touchable}
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, round && styles.round, fill && { backgroundColor: colors.fill[fill] }]}
    >
      <Icon name={icon} size={22} tone={fill ? 'onFill' : tone} />
    </Touchable>
  );
}
