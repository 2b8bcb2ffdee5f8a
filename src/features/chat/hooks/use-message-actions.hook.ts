import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import { useMemo } from 'react';
import { Linking } from 'react-native';
import { useStore } from 'react-redux';

import { useToast } from '@/components/ui/toast/toast';
import { formatNumber } from '@/contracts/dialling';
import { usePlaceCall } from '@/src/domains/calling/components/use-place-call.hook';
import { selectPersonByNumber, selectRegion } from '@/src/domains/directory/directory.selectors';
import type { ChatMessage } from '@/src/domains/messaging/messaging.selectors';
import { useDiscard } from '@/src/domains/outbox/components/use-discard.hook';
import { retryWrite } from '@/src/domains/outbox/outbox.service';
import { useMenu } from '@/src/domains/shared/components/use-menu.hook';
import { useAppDispatch } from '@/src/domains/shared/components/use-store.hook';
import type { RootState } from '@/src/domains/shared/store.types';
import { useText } from '@/src/i18n/use-text.hook';

import type { MessagePart } from '../message-parts.rules';

export interface MessageActions {
  retry(message: ChatMessage): void;
  showMenu(message: ChatMessage): Promise<void>;
  /** Opens a link. A number is never dialled by the tap alone: it gets a menu. */
  follow(part: MessagePart): Promise<void>;
}

export function useMessageActions(): MessageActions {
  const { common, chat: words } = useText();
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const discard = useDiscard();
  const offer = useMenu();
  const toast = useToast();
  const { call, canCall } = usePlaceCall();

  // The same actions each time, so that a new message draws only its own row.
  return useMemo(() => {
    const copy = async (text: string): Promise<void> => {
      const copied = await setStringAsync(text);
      toast(copied ? { fill: 'green', message: words.copied } : { fill: 'red', message: words.notCopied });
    };
    const copying = { label: words.copy, icon: 'copy-outline' } as const;

    const offerNumber = (number: string): Promise<void> => {
      const person = selectPersonByNumber(store.getState(), number);
      const title = formatNumber(number, selectRegion(store.getState()));
      return offer({ title, body: person?.name }, [
        canCall && { label: common.call, icon: 'call', accent: 'green', run: () => call(number) },
        !person && {
          label: words.saveAsClient,
          icon: 'person-add-outline',
          run: () => navigation.navigate('Client', { number }),
        },
        { ...copying, run: () => copy(title) },
      ]);
    };

    const retry: MessageActions['retry'] = ({ itemId }) => void (itemId && dispatch(retryWrite(itemId)));

    return {
      retry,
      showMenu(message) {
        const { id, body, mark } = message;
        const failed = mark === 'failed';
        return offer({ title: words.message }, [
          failed && { label: common.retry, icon: 'refresh', run: () => retry(message) },
          { ...copying, run: () => copy(body) },
          failed && {
            label: common.discard,
            icon: 'trash-outline',
            look: 'outline',
            accent: 'red',
            run: () => discard(id),
          },
        ]);
      },
      async follow({ url, number }) {
        if (number) await offerNumber(number);
        if (url) await Linking.openURL(url).catch(() => toast({ fill: 'red', message: words.notOpened }));
      },
    };
  }, [call, canCall, common, discard, dispatch, navigation, offer, store, toast, words]);
}
