import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from '@/hooks/use-styles.hook';

import { AppText } from '../app-text/app-text';
import { Badge } from '../badge/badge';
import { Card } from '../card/card';
import { IconTile } from '../icon-tile/icon-tile';
import { statusCardStyles } from './status-card.styles';
import type { StatusCardProps } from './status-card.types';

export function StatusCard({ icon, title, caption, badge, body, children }: StatusCardProps): ReactNode {
  const styles = useStyles(statusCardStyles);
  return (
    <Card role="group" aria-label={title} aria-live="polite">
      <View style={styles.top}>
        <IconTile icon={icon} size={20} />
        <View style={styles.names}>
          <AppText variant="strong">{title}</AppText>
          {!!caption && (
            <AppText variant="caption" tone="muted">
              {caption}
            </AppText>
          )}
        </View>
        <Badge {...badge} />
      </View>
      {!!body && (
        <AppText variant="small" tone="muted">
          {body}
        </AppText>
      )}
      {children}
    </Card>
  );
}
