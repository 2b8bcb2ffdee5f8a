import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Page } from '@/components/ui/page/page';
import { ColleaguePicker } from '@/src/domains/directory/components/colleague-picker';
import { useOpenChat } from '@/src/domains/directory/components/use-open-chat.hook';
import { useText } from '@/src/i18n/use-text.hook';

export function NewChatScreen(): ReactNode {
  const words = useText().chat;
  const navigation = useNavigation();
  const openChat = useOpenChat();

  const open = (peerId: string): void => {
    navigation.goBack();
    openChat(peerId);
  };

  return (
    <Page title={words.newChat} subtitle={words.newChatHint} onBack={navigation.goBack} scrolls={false}>
      <ColleaguePicker onPick={({ id }) => open(id)} />
    </Page>
  );
}
