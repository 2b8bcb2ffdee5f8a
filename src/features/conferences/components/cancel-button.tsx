import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button/button';
import { useDialogs } from '@/components/ui/dialog/dialog-host';
import { useToast } from '@/components/ui/toast/toast';
import { guestNumbersOf } from '@/contracts/conferences';
import { reasonOf } from '@/contracts/failures';
import type { ShownConference } from '@/src/domains/conferences/conferences.rules';
import { cancelConference } from '@/src/domains/conferences/conferences.service';
import { useAppDispatch } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { sayFailure } from '../conference.words';

/** A plan that is still waiting may have reached the server unanswered, so discarding it cancels it too. */
export function CancelButton({ conference }: { conference: ShownConference }): ReactNode {
  const { common, conferences: words } = useText();
  const dispatch = useAppDispatch();
  const dialogs = useDialogs();
  const toast = useToast();
  const { id, saved, participants } = conference;
  const label = saved ? words.cancel : common.discard;
  const cancelBody = guestNumbersOf(participants).length > 0 ? words.cancelBodyWithGuests : words.cancelBody;

  const cancel = async (): Promise<void> => {
    const question = saved ? { title: words.cancelTitle, body: cancelBody } : { title: words.discardTitle };
    const sure = await dialogs.confirm({
      ...question,
      confirmLabel: label,
      cancelLabel: words.keep,
      destructive: true,
    });
    if (!sure) return;
    await dispatch(cancelConference(id)).catch((error) =>
      toast({ fill: 'red', message: sayFailure(words, reasonOf(error)) }),
    );
  };

  return <Button look="outline" accent="red" icon="close-circle-outline" label={label} onPress={cancel} />;
}
