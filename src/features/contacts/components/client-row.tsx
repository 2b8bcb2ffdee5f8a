import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/avatar/avatar';
import { Badge } from '@/components/ui/badge/badge';
import { IconButton } from '@/components/ui/icon-button/icon-button';
import { ListRow } from '@/components/ui/list-row/list-row';
import { SwipeRow } from '@/components/ui/swipe-row/swipe-row';
import type { Client } from '@/contracts/clients';
import { formatNumber } from '@/contracts/dialling';
import { selectRegion } from '@/src/domains/directory/directory.selectors';
import { selectUnsentFor } from '@/src/domains/outbox/outbox.selectors';
import { useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import type { ClientActions } from '../hooks/use-client-actions.hook';

interface ClientRowProps {
  client: Client;
  current: boolean;
  actions: ClientActions;
  onOpen(id: string): void;
}

export function ClientRow({ client, current, actions, onOpen }: ClientRowProps): ReactNode {
  const { common, contacts: words } = useText();
  const region = useAppSelector(selectRegion);
  const failed = useAppSelector((state) => selectUnsentFor(state, client.id)?.status === 'failed');

  return (
    <SwipeRow
      action={{ icon: 'trash', label: common.delete, fill: 'red', run: () => actions.remove(client) }}
    >
      <ListRow
        leading={<Avatar name={client.name} />}
        title={client.name}
        detail={client.company ?? formatNumber(client.phones[0]?.number ?? '', region)}
        status={failed && <Badge icon="alert-circle" accent="red" label={words.notSaved} />}
        current={current}
        onPress={() => onOpen(client.id)}
        onLongPress={() => actions.showMenu(client)}
        action={
          <IconButton
            icon="call-outline"
            tone="brand"
            label={words.callName(client.name)}
            disabled={!actions.canCall}
            onPress={() => actions.call(client)}
          />
        }
      />
    </SwipeRow>
  );
}
