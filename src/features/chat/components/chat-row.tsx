import type { ReactNode } from 'react';

import { CountPill } from '@/components/ui/count-pill/count-pill';
import { Icon } from '@/components/ui/icon/icon';
import { ListRow } from '@/components/ui/list-row/list-row';
import { PresenceAvatar } from '@/src/domains/directory/components/presence-avatar';
import type { ChatSummary } from '@/src/domains/messaging/messaging.selectors';
import { useDates, useText } from '@/src/i18n/use-text.hook';

import { usePeer, type Peer } from '../hooks/use-peer.hook';
import { Mark } from './message-mark';

/** More than any row shows, and little enough for a screen reader. */
const PREVIEW_LENGTH = 100;

interface ChatRowProps {
  chat: ChatSummary;
  current: boolean;
  onOpen(peerId: string): void;
  onMenu(peer: Peer): void;
}

export function ChatRow({ chat, current, onOpen, onMenu }: ChatRowProps): ReactNode {
  const words = useText().chat;
  const dates = useDates();
  const { peerId, last, unread, draft } = chat;
  const peer = usePeer(peerId);

  // A draft gives way to what needs the user more.
  const showsDraft = draft.trim() !== '' && unread === 0 && last?.mark !== 'failed';
  const mark = !showsDraft && last?.own ? last.mark : null;
  const preview = (showsDraft ? words.draft(draft) : (last?.body ?? ''))
    .slice(0, PREVIEW_LENGTH)
    .replace(/\s+/g, ' ');
  const time = last ? dates.brief(last.at) : undefined;
  const spoken = [
    peer.name,
    unread > 0 && words.unreadCount(unread),
    preview,
    mark && words.marks[mark],
    time,
  ];

  return (
    <ListRow
      aria-label={spoken.filter(Boolean).join(', ')}
      leading={<PresenceAvatar colleagueId={peerId} />}
      title={peer.name}
      detail={preview}
      detailMark={showsDraft ? <Icon name="pencil" size={14} tone="amber" /> : mark && <Mark mark={mark} />}
      time={time}
      status={<CountPill count={unread} />}
      current={current}
      onPress={() => onOpen(peerId)}
      onLongPress={() => onMenu(peer)}
    />
  );
}
