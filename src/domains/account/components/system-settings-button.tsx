import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/ui/banner/banner';
import { Button } from '@/components/ui/button/button';
import type { ButtonProps } from '@/components/ui/button/button.types';
import { useText } from '@/src/i18n/use-text.hook';

import { useAppDispatch } from '../../shared/components/use-store.hook';
import { openSystemSettings } from '../permissions.service';

/** Opens the system's settings for the app. No page can open a browser's, so there it explains the way. */
export function SystemSettingsButton({ look }: Pick<ButtonProps, 'look'>): ReactNode {
  const words = useText().onboarding.permissions;
  const dispatch = useAppDispatch();
  const [explaining, setExplaining] = useState(false);
  return (
    <>
      {explaining && <Banner message={words.browserSteps} />}
      <Button
        look={look}
        icon="settings-outline"
        label={words.openSettings}
        onPress={async () => setExplaining(!(await dispatch(openSystemSettings())))}
      />
    </>
  );
}
