import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { useStyles } from '@/hooks/use-styles.hook';

import { cardStyles } from './card.styles';

export function Card({ style, ...view }: ViewProps): ReactNode {
  const styles = useStyles(cardStyles);
  return <View {...view} style={[styles.card, style]} />;
}
