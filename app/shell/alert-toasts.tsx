import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { useToast } from '@/components/ui/toast/toast';
import { alertShown, selectLatestAlert, type AlertCodes } from '@/src/domains/shared/alerts.slice';
import { useAppDispatch, useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import type { Dictionary } from '@/src/i18n/en';
import { useText } from '@/src/i18n/use-text.hook';

function alertWords({
  common,
  onboarding,
  sync,
  calls,
  contacts,
  chat,
  conferences,
}: Dictionary): Record<keyof AlertCodes, string> {
  return {
    ...common.alerts,
    ...onboarding.alerts,
    ...sync.alerts,
    ...calls.alerts,
    ...contacts.alerts,
    ...chat.alerts,
    ...conferences.alerts,
  };
}

/** Puts the alerts that domains raise into words. */
export function AlertToasts(): ReactNode {
  const alert = useAppSelector(selectLatestAlert);
  const dispatch = useAppDispatch();
  const toast = useToast();
  const text = useText();
  const show = useEffectEvent((code: keyof AlertCodes) =>
    toast({ fill: 'red', message: alertWords(text)[code] }),
  );

  useEffect(() => {
    if (!alert) return;
    show(alert.code);
    dispatch(alertShown());
  }, [alert, dispatch]);
  return null;
}
