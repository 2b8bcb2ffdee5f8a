import type { ReactNode } from 'react';

import { StatusCard } from '@/components/ui/status-card/status-card';
import {
  PermissionButton,
  type ExplainedPermission,
} from '@/src/domains/account/components/permission-button';
import { selectPermissions } from '@/src/domains/account/permissions.slice';
import { useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

const ICONS = { microphone: 'mic', notifications: 'notifications', contacts: 'people' } as const;

const BADGES = {
  granted: { icon: 'checkmark-circle', accent: 'green' },
  undecided: { icon: 'ellipse-outline', accent: 'grey' },
  denied: { icon: 'close-circle', accent: 'red' },
  unavailable: { icon: 'remove-circle-outline', accent: 'grey' },
} as const;

export function PermissionCard({ kind }: { kind: ExplainedPermission }): ReactNode {
  const words = useText().onboarding.permissions;
  const grant = useAppSelector(selectPermissions)[kind];
  const { name, why } = words.kinds[kind];
  const required = kind === 'microphone';

  return (
    <StatusCard
      icon={ICONS[kind]}
      title={name}
      caption={required ? words.required : words.optional}
      badge={{ ...BADGES[grant], label: words.states[grant] }}
      body={why}
    >
      <PermissionButton kind={kind} look={required ? 'solid' : 'outline'} />
    </StatusCard>
  );
}
