export { ChatScreen } from './screens/chat.screen';
export { ConversationScreen } from './screens/conversation.screen';
export { NewChatScreen } from './screens/new-chat.screen';
