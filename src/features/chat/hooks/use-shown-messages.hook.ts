import { useMemo, useState } from 'react';

import { selectFirstUnreadId, type Thread } from '@/src/domains/messaging/messaging.selectors';
import { loadOlder } from '@/src/domains/messaging/messaging.service';
import { useAppDispatch, useAppSelector } from '@/src/domains/shared/components/use-store.hook';

/** FlashList takes seconds to start far down a long list, so it gets a thread's end first and more on scroll. */
const STEP = 60;

interface ShownMessages extends Omit<Thread, 'loaded'> {
  /** Its index in `messages`. */
  firstUnread: number | undefined;
  /** Takes them from the phone while it has more, then from the server. */
  showOlder(): void;
}

export function useShownMessages(peerId: string, { messages: all, older }: Thread): ShownMessages {
  const dispatch = useAppDispatch();
  const firstUnreadId = useAppSelector((state) => selectFirstUnreadId(state, peerId));
  const unreadAt = firstUnreadId ? all.findLastIndex(({ id }) => id === firstUnreadId) : -1;

  const stepBefore = (index: number): string | undefined => all[index - STEP]?.id;
  const [oldestId, setOldestId] = useState(() => stepBefore(unreadAt < 0 ? all.length : unreadAt));
  const start = oldestId
    ? Math.max(
        0,
        all.findLastIndex(({ id }) => id === oldestId),
      )
    : 0;

  return {
    messages: useMemo(() => all.slice(start), [all, start]),
    older: start > 0 ? 'more' : older,
    firstUnread: unreadAt < start ? undefined : unreadAt - start,
    showOlder() {
      setOldestId(stepBefore(start));
      if (start < STEP) void dispatch(loadOlder(peerId));
    },
  };
}
