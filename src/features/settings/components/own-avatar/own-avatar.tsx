import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/avatar/avatar';
import { selectAccount } from '@/src/domains/account/account.selectors';
import { selectOnCall } from '@/src/domains/calling/calling.selectors';
import { PresenceDot } from '@/src/domains/directory/components/presence-dot';
import { selectChosenPresence } from '@/src/domains/mirror/mirror.selectors';
import { useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { selectOnline } from '@/src/domains/shared/surroundings.slice';

export function OwnAvatar({ size }: { size: number }): ReactNode {
  const { displayName } = useAppSelector(selectAccount);
  const presence = useAppSelector((state) => {
    if (!selectOnline(state)) return 'offline';
    return selectOnCall(state) ? 'on_call' : selectChosenPresence(state);
  });
  return <Avatar name={displayName} size={size} mark={<PresenceDot presence={presence} />} />;
}
