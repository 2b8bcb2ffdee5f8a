import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button/button';
import { useDialogs } from '@/components/ui/dialog/dialog-host';
import { signOut } from '@/src/domains/account/sign-out.service';
import { selectOnCall } from '@/src/domains/calling/calling.selectors';
import { selectDraftCount } from '@/src/domains/messaging/messaging.selectors';
import { selectKeptFormCount } from '@/src/domains/outbox/kept-forms.slice';
import { selectUnsentCount } from '@/src/domains/outbox/outbox.selectors';
import { useAppDispatch, useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

export function SignOutButton(): ReactNode {
  const words = useText().settings.signOut;
  const dispatch = useAppDispatch();
  const dialogs = useDialogs();
  const unsent = useAppSelector(
    (state) => selectUnsentCount(state) + selectDraftCount(state) + selectKeptFormCount(state),
  );
  const onCall = useAppSelector(selectOnCall);

  const askThenSignOut = async (): Promise<void> => {
    const body = [unsent > 0 && words.unsent(unsent), onCall && words.onCall, words.body]
      .filter(Boolean)
      .join('\n\n');
    if (await dialogs.confirm({ title: words.title, body, confirmLabel: words.action, destructive: true })) {
      await dispatch(signOut());
    }
  };
  return (
    <Button
      look="outline"
      accent="red"
      icon="log-out-outline"
      label={words.action}
      onPress={askThenSignOut}
    />
  );
}
