import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button/button';
import { selectPermissions } from '@/src/domains/account/permissions.slice';
import { changeSession } from '@/src/domains/account/session.service';
import { useAppDispatch, useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { FirstRunPage } from '../components/first-run-page/first-run-page';
import { PermissionCard } from '../components/permission-card/permission-card';

export function PermissionsScreen(): ReactNode {
  const words = useText().onboarding.permissions;
  const dispatch = useAppDispatch();
  const { microphone } = useAppSelector(selectPermissions);

  return (
    <FirstRunPage
      icon="shield-checkmark"
      title={words.title}
      subtitle={words.subtitle}
      footer={
        <Button
          label={words.continue}
          disabled={microphone !== 'granted'}
          onPress={() => dispatch(changeSession({ permissionsSeen: true }))}
        />
      }
    >
      <PermissionCard kind="microphone" />
      <PermissionCard kind="notifications" />
      <PermissionCard kind="contacts" />
    </FirstRunPage>
  );
}
