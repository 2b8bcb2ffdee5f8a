import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text/app-text';
import { PermissionButton } from '@/src/domains/account/components/permission-button';
import { selectPermissions } from '@/src/domains/account/permissions.slice';
import { selectSettings } from '@/src/domains/mirror/mirror.selectors';
import { useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { useSaveSetting } from '../../hooks/use-save-setting.hook';
import { Section } from '../section/section';
import { ToggleRow } from '../setting-row/setting-row';

const TOGGLES = [
  ['notifyMessages', 'chatbubble-outline'],
  ['notifyMissedCalls', 'call-outline'],
  ['notifyConferences', 'calendar-outline'],
] as const;

export function NotificationsSection(): ReactNode {
  const words = useText().settings.notifications;
  const settings = useAppSelector(selectSettings);
  const { notifications } = useAppSelector(selectPermissions);
  const save = useSaveSetting();

  return (
    <Section title={words.title}>
      {TOGGLES.map(([name, icon]) => (
        <ToggleRow
          key={name}
          icon={icon}
          label={words.toggles[name]}
          on={settings[name]}
          onChange={(on) => save({ kind: 'settings', changes: { [name]: on } })}
        />
      ))}
      {notifications !== 'granted' && (
        <AppText variant="small" tone="muted">
          {words.blocked}
        </AppText>
      )}
      <PermissionButton kind="notifications" look="outline" />
    </Section>
  );
}
