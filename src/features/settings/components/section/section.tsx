import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text/app-text';
import { Card } from '@/components/ui/card/card';
import { useStyles } from '@/hooks/use-styles.hook';

import { sectionStyles } from './section.styles';

export function Section({
  title,
  role = 'group',
  children,
}: PropsWithChildren<{ title: string; role?: 'group' | 'radiogroup' }>): ReactNode {
  const styles = useStyles(sectionStyles);
  return (
    <View style={styles.section}>
      <AppText role="heading" aria-level={2} variant="label" tone="title">
        {title}
      </AppText>
      <Card role={role} aria-label={title} style={styles.card}>
        {children}
      </Card>
    </View>
  );
}
