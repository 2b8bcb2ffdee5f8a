import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabRoutes = {
  /** `number` fills the field; it never dials. */
  Keypad: { number?: string } | undefined;
  Calls: undefined;
  Contacts: undefined;
  /** `peerId` is the conversation beside the list, when wide. */
  Chat: { peerId?: string } | undefined;
  Conferences: undefined;
};

export type StackRoutes = {
  License: undefined;
  Setup: undefined;
  Scanner: undefined;
  CameraDenied: undefined;
  Permissions: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  CallDetail: { callId: string };
  /** Without `clientId` it adds a client, starting from `number` when given. */
  Client: { clientId?: string; number?: string } | undefined;
  ClientImport: undefined;
  Colleague: { colleagueId: string };
  NewChat: undefined;
  Conversation: { peerId: string };
  Conference: { conferenceId: string };
  ConferenceEdit: { conferenceId?: string } | undefined;
  Settings: undefined;
  MobileFallback: undefined;
  LineTest: undefined;
  NewPassword: undefined;
  Agreement: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
