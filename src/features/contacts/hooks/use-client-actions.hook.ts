import { useNavigation } from '@react-navigation/native';

import { useDialogs } from '@/components/ui/dialog/dialog-host';
import { useToast } from '@/components/ui/toast/toast';
import type { Client } from '@/contracts/clients';
import { formatNumber } from '@/contracts/dialling';
import { usePlaceCall } from '@/src/domains/calling/components/use-place-call.hook';
import { deleteClient } from '@/src/domains/clients/clients.service';
import { selectRegion } from '@/src/domains/directory/directory.selectors';
import { useFailureWords } from '@/src/domains/shared/components/use-failure-words.hook';
import { useMenu } from '@/src/domains/shared/components/use-menu.hook';
import { useAppDispatch, useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

export interface ClientActions {
  canCall: boolean;
  /** Asks which phone when there are several. */
  call(client: Pick<Client, 'name' | 'phones'>): Promise<void>;
  edit(client: Client): void;
  /** Asks first. True once the client is gone. */
  remove(client: Client): Promise<boolean>;
  showMenu(client: Client): Promise<void>;
}

export function useClientActions(): ClientActions {
  const { common, contacts: words } = useText();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const offer = useMenu();
  const toast = useToast();
  const explain = useFailureWords(words.failures);
  const { call: dial, canCall } = usePlaceCall();
  const region = useAppSelector(selectRegion);

  const call: ClientActions['call'] = async ({ name, phones }) => {
    const choices = phones.map(({ label, number }) => ({
      label: `${label} · ${formatNumber(number, region)}`,
      value: number,
    }));
    const number =
      phones.length > 1 ? await dialogs.choose({ title: words.callName(name), choices }) : phones[0]?.number;
    if (number) await dial(number, { peerName: name });
  };

  const edit: ClientActions['edit'] = ({ id }) => navigation.navigate('Client', { clientId: id });

  const remove: ClientActions['remove'] = async ({ id, name }) => {
    const question = { title: words.deleteTitle(name), body: words.deleteBody };
    if (!(await dialogs.confirm({ ...question, confirmLabel: common.delete, destructive: true })))
      return false;
    try {
      await dispatch(deleteClient(id));
      return true;
    } catch (error) {
      toast({ fill: 'red', message: explain(error) });
      return false;
    }
  };

  const showMenu: ClientActions['showMenu'] = (client) =>
    offer({ title: client.name }, [
      canCall && { label: common.call, icon: 'call', accent: 'green', run: () => call(client) },
      { label: words.edit, icon: 'create-outline', run: () => edit(client) },
      {
        label: common.delete,
        icon: 'trash-outline',
        look: 'outline',
        accent: 'red',
        run: () => remove(client),
      },
    ]);

  return { canCall, call, edit, remove, showMenu };
}
