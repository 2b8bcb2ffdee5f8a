import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text/app-text';
import { Badge } from '@/components/ui/badge/badge';
import { Card } from '@/components/ui/card/card';
import { IconTile } from '@/components/ui/icon-tile/icon-tile';
import { useStyles } from '@/hooks/use-styles.hook';
import {
  PermissionButton,
  type ExplainedPermission,
} from '@/src/domains/account/components/permission-button';
import { selectPermissions } from '@/src/domains/account/permissions.slice';
import { useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { permissionCardStyles } from './permission-card.styles';

const ICONS = { microphone: 'mic', notifications: 'notifications', contacts: 'people' } as const;

const BADGES = {
  granted: { icon: 'checkmark-circle', accent: 'green' },
  undecided: { icon: 'ellipse-outline', accent: 'grey' },
  denied: { icon: 'close-circle', accent: 'red' },
  unavailable: { icon: 'remove-circle-outline', accent: 'grey' },
} as const;

export function PermissionCard({ kind }: { kind: ExplainedPermission }): ReactNode {
  const styles = useStyles(permissionCardStyles);
  const words = useText().onboarding.permissions;
  const grant = useAppSelector(selectPermissions)[kind];
  const { name, why } = words.kinds[kind];

  return (
    <Card role="group" aria-label={name}>
      <View style={styles.top}>
        <IconTile icon={ICONS[kind]} size={22} />
        <View style={styles.names}>
          <AppText variant="strong">{name}</AppText>
          <AppText variant="caption" tone="muted">
            {kind === 'microphone' ? words.required : words.optional}
          </AppText>
        </View>
        <Badge {...BADGES[grant]} label={words.states[grant]} />
      </View>
      <AppText variant="small" tone="muted">
        {why}
      </AppText>
      <PermissionButton kind={kind} look={kind === 'microphone' ? 'solid' : 'outline'} />
    </Card>
  );
}
