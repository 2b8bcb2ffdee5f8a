import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useStyles } from '@/hooks/use-styles.hook';

import { AppText } from '../app-text/app-text';
import { Button } from '../button/button';
import { Icon } from '../icon/icon';
import { emptyStateStyles } from './empty-state.styles';
import type { EmptyStateProps } from './empty-state.types';

export function EmptyState({ icon, title, hint, action }: EmptyStateProps): ReactNode {
  const styles = useStyles(emptyStateStyles);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Icon name={icon} size={64} tone="muted" />
      <AppText variant="heading" centered>
        {title}
      </AppText>
      {!!hint && (
        <AppText variant="small" tone="muted" centered style={styles.hint}>
          {hint}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
    </ScrollView>
  );
}
