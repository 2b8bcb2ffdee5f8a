import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Page } from '@/components/ui/page/page';
import { useWidth } from '@/hooks/use-width.hook';
import { ColleaguePicker } from '@/src/domains/directory/components/colleague-picker';
import { useText } from '@/src/i18n/use-text.hook';

export function NewChatScreen(): ReactNode {
  const words = useText().chat;
  const navigation = useNavigation();
  const wide = useWidth() !== 'phone';

  const open = (peerId: string): void =>
    navigation.dispatch(
      wide
        ? StackActions.popTo('Tabs', { screen: 'Chat', params: { peerId } })
        : StackActions.replace('Conversation', { peerId }),
    );

  return (
    <Page title={words.newChat} subtitle={words.newChatHint} onBack={navigation.goBack} scrolls={false}>
      <ColleaguePicker onPick={({ id }) => open(id)} />
    </Page>
  );
}
