import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { StackRoutes } from '@/constants/routes';

import { Conversation } from '../components/conversation';

export function ConversationScreen(): ReactNode {
  const navigation = useNavigation();
  const { peerId } = useRoute<RouteProp<StackRoutes, 'Conversation'>>().params;
  return <Conversation key={peerId} peerId={peerId} onBack={navigation.goBack} />;
}
