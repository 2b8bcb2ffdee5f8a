import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button/button';
import type { ButtonProps } from '@/components/ui/button/button.types';
import type { Dictionary } from '@/src/i18n/en';
import { useText } from '@/src/i18n/use-text.hook';

import { useAppDispatch, useAppSelector } from '../../shared/components/use-store.hook';
import { requestPermission } from '../permissions.service';
import { selectPermissions } from '../permissions.slice';
import { SystemSettingsButton } from './system-settings-button';

export type ExplainedPermission = keyof Dictionary['onboarding']['permissions']['kinds'];

/** The next step towards a permission: ask for it, or go to the settings once it was denied. */
export function PermissionButton({
  kind,
  look,
}: { kind: ExplainedPermission } & Pick<ButtonProps, 'look'>): ReactNode {
  const words = useText().onboarding.permissions;
  const dispatch = useAppDispatch();
  const grant = useAppSelector(selectPermissions)[kind];

  if (grant === 'denied') return <SystemSettingsButton look={look} />;
  // A microphone that was missing or busy may be there by now.
  if (grant === 'granted' || (grant === 'unavailable' && kind !== 'microphone')) return null;
  return (
    <Button
      look={look}
      label={words.allowNamed(words.kinds[kind].name)}
      onPress={() => dispatch(requestPermission(kind))}
    />
  );
}
