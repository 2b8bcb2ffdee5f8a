import { useNavigation } from '@react-navigation/native';

import { useWidth } from '@/hooks/use-width.hook';

/** Opens the conversation with a colleague: beside the list when there is room, and never twice in the stack. */
export function useOpenChat(): (peerId: string) => void {
  const navigation = useNavigation();
  const wide = useWidth() !== 'phone';
  return (peerId) => {
    if (wide) navigation.navigate('Tabs', { screen: 'Chat', params: { peerId } }, { pop: true });
    else navigation.navigate('Conversation', { peerId }, { pop: true });
  };
}
