import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactNode } from 'react';

import { IconButton } from '@/components/ui/icon-button/icon-button';
import { Loading } from '@/components/ui/loading/loading';
import { Page } from '@/components/ui/page/page';
import { Touchable } from '@/components/ui/touchable/touchable';
import { usePlaceCall } from '@/src/domains/calling/components/use-place-call.hook';
import { selectCallScreenShown } from '@/src/domains/calling/calling.selectors';
import { PresenceAvatar } from '@/src/domains/directory/components/presence-avatar';
import { selectPresence } from '@/src/domains/directory/directory.selectors';
import { conversationClosed, conversationOpened } from '@/src/domains/messaging/messaging.slice';
import { useAppDispatch, useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { usePeer } from '../hooks/use-peer.hook';
import { Composer } from './composer';
import type { MessageListRef } from './message-list';
import { Messages } from './messages';

export function Conversation({ peerId, onBack }: { peerId: string; onBack?(): void }): ReactNode {
  const { common, chat, contacts } = useText();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { call, canCall } = usePlaceCall();
  const peer = usePeer(peerId);
  const { name, extension } = peer;
  const presence = useAppSelector((state) => selectPresence(state, peerId)?.state);
  const covered = useAppSelector(selectCallScreenShown);
  const listRef = useRef<MessageListRef>(null);
  // Opening finds the first unread message, where the list then starts.
  const [opened, setOpened] = useState(false);

  // Messages count as read only while they can be seen.
  useFocusEffect(
    useCallback(() => {
      if (covered) return;
      dispatch(conversationOpened(peerId));
      setOpened(true);
      return () => void dispatch(conversationClosed(peerId));
    }, [covered, dispatch, peerId]),
  );

  return (
    <Page
      title={name}
      subtitle={presence ? contacts.presence[presence] : extension && contacts.shortExtension(extension)}
      onBack={onBack}
      leading={
        <Touchable
          aria-label={chat.viewColleague}
          onPress={() => navigation.navigate('Colleague', { colleagueId: peerId }, { pop: true })}
        >
          <PresenceAvatar colleagueId={peerId} size={44} />
        </Touchable>
      }
      actions={
        !!extension && (
          <IconButton
            icon="call-outline"
            tone="brand"
            label={common.call}
            disabled={!canCall}
            onPress={() => call(extension, { peerName: name })}
          />
        )
      }
      scrolls={false}
    >
      {opened ? <Messages peer={peer} listRef={listRef} /> : <Loading />}
      <Composer peer={peer} onSent={() => listRef.current?.scrollToEnd({ animated: false })} />
    </Page>
  );
}
