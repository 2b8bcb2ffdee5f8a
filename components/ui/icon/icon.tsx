import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactNode } from 'react';

import { useTheme } from '@/hooks/use-theme.hook';

import type { IconProps } from './icon.types';

/** Always decoration: the control or text beside it carries the name. */
export const Icon = memo(function Icon({ name, size = 20, tone = 'plain', color }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors.text[tone]}
      style={{ lineHeight: size }}
    />
  );
});
