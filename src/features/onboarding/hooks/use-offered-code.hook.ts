import { useEffect, useEffectEvent } from 'react';

import { useDialogs } from '@/components/ui/dialog/dialog-host';
import { selectCodeOffer } from '@/src/domains/account/account.selectors';
import { codeOffered, type CodeOffer } from '@/src/domains/account/account.slice';
import { previewSetup } from '@/src/domains/account/setup.service';
import { useAppDispatch, useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import type { SetupForm } from './use-setup-form.hook';

/** Submits a scanned code at once, and a linked one when the user has seen whose it is and agreed. */
export function useOfferedCode(form: SetupForm): void {
  const words = useText().onboarding.setup;
  const dispatch = useAppDispatch();
  const dialogs = useDialogs();
  const offer = useAppSelector(selectCodeOffer);

  const take = useEffectEvent(async ({ code, source }: CodeOffer) => {
    dispatch(codeOffered(null));
    if (source === 'link') {
      const offerAgain = (): void => void dispatch(codeOffered({ code, source }));
      const holder = await form.attempt(() => dispatch(previewSetup(code)), offerAgain);
      const agreed =
        holder &&
        (await dialogs.confirm({
          title: words.linkTitle(holder.companyName),
          body: words.linkBody(holder.displayName, code.ext, code.domain),
          confirmLabel: words.linkConfirm,
        }));
      if (!agreed) return;
    }
    form.submitCode(code);
  });

  useEffect(() => {
    if (offer) void take(offer);
  }, [offer]);
}
