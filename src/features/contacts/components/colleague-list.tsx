import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/icon-button/icon-button';
import { SwipeRow } from '@/components/ui/swipe-row/swipe-row';
import type { Colleague } from '@/contracts/directory';
import { usePlaceCall } from '@/src/domains/calling/components/use-place-call.hook';
import { ColleagueRow } from '@/src/domains/directory/components/colleague-row';
import { NoColleagues } from '@/src/domains/directory/components/empty-list';
import { PeopleList } from '@/src/domains/directory/components/people-list';
import { useMatches } from '@/src/domains/directory/components/use-matches.hook';
import { useOpenChat } from '@/src/domains/directory/components/use-open-chat.hook';
import { colleagueSearch, selectSortedColleagues } from '@/src/domains/directory/directory.selectors';
import { useMenu } from '@/src/domains/shared/components/use-menu.hook';
import { useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import type { ContactListProps } from './contact-list.types';

export function ColleagueList({ query, openId, onOpen }: ContactListProps): ReactNode {
  const { common, contacts: words } = useText();
  const openChat = useOpenChat();
  const offer = useMenu();
  const { call, canCall } = usePlaceCall();
  const everyone = useAppSelector(selectSortedColleagues);
  const matches = useMatches(colleagueSearch, everyone, query);
  if (everyone.length === 0) return <NoColleagues />;

  const renderRow = (colleague: Colleague): ReactNode => {
    const { id, name, extension } = colleague;
    const ring = (): void => void call(extension, { peerName: name });
    const chat = (): void => openChat(id);
    const showMenu = (): Promise<void> =>
      offer({ title: name }, [
        canCall && { label: common.call, icon: 'call', accent: 'green', run: ring },
        { label: words.chat, icon: 'chatbubble', run: chat },
      ]);
    return (
      <SwipeRow action={{ icon: 'chatbubble', label: words.chat, fill: 'brand', run: chat }}>
        <ColleagueRow
          colleague={colleague}
          current={id === openId}
          onPress={() => onOpen(id)}
          onLongPress={showMenu}
          action={
            <IconButton
              icon="call-outline"
              tone="brand"
              label={words.callName(name)}
              disabled={!canCall}
              onPress={ring}
            />
          }
        />
      </SwipeRow>
    );
  };

  return (
    <PeopleList items={matches} query={query} initialOf={colleagueSearch.initialOf} renderRow={renderRow} />
  );
}
