import type { ReactNode } from 'react';

import { StatusCard } from '@/components/ui/status-card/status-card';
import { PermissionButton } from '@/src/domains/account/components/permission-button';
import { VERDICTS } from '@/src/domains/diagnostics/line-test.rules';
import { useText } from '@/src/i18n/use-text.hook';

import type { CheckCardProps } from './check-card.types';

const ICONS = {
  microphone: 'mic',
  notifications: 'notifications',
  server: 'cloud',
  registration: 'call',
  echo: 'volume-high',
} as const;

const BADGES = {
  waiting: { icon: 'ellipse-outline', accent: 'grey' },
  running: { icon: 'sync', accent: 'brand' },
  passed: { icon: 'checkmark-circle', accent: 'green' },
  warned: { icon: 'warning', accent: 'amber' },
  failed: { icon: 'close-circle', accent: 'red' },
  skipped: { icon: 'remove-circle-outline', accent: 'grey' },
} as const;

export function CheckCard({ check, result, running }: CheckCardProps): ReactNode {
  const words = useText().settings.lineTest;
  const progress = running ? 'running' : 'waiting';
  const verdict = result ? VERDICTS[result.finding] : progress;

  return (
    <StatusCard
      icon={ICONS[check]}
      title={words.checks[check]}
      badge={{ ...BADGES[verdict], label: words.verdicts[verdict] }}
      body={result && words.findings[result.finding]}
    >
      {result?.finding === 'notificationsBlocked' && <PermissionButton kind="notifications" look="outline" />}
    </StatusCard>
  );
}
