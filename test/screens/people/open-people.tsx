import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { ChatScreen, ConversationScreen, NewChatScreen } from '@/src/features/chat';
import { ClientImportScreen, ClientScreen, ColleagueScreen, ContactsScreen } from '@/src/features/contacts';

import { createFakePorts, type FakePorts } from '../../fakes/fake-ports';
import { renderScreens } from '../../support/render-screens';
import { aColleague } from '../../support/sample-people';
import { startSignedIn } from '../../support/start-signed-in';

const SCREENS = {
  Contacts: ContactsScreen,
  Client: ClientScreen,
  ClientImport: ClientImportScreen,
  Colleague: ColleagueScreen,
  Chat: ChatScreen,
  NewChat: NewChatScreen,
  Conversation: ConversationScreen,
};

export const bruno = aColleague('Bruno Salcedo', '202');
export const chloe = aColleague('Chloé Marchetti', '203');

/** Opens one of the contacts and chat screens on a phone whose user has two colleagues. */
export async function openPeople(
  first: keyof typeof SCREENS,
  prepare?: (ports: FakePorts) => void,
  params?: object,
) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } });
  const ports = createFakePorts();
  ports.server.put('directory', bruno, chloe);
  prepare?.(ports);
  await renderScreens(await startSignedIn(ports), { [first]: SCREENS[first], ...SCREENS }, params);
  return ports;
}

/** Runs a step outside the screens, and lets what follows from it be drawn. */
export const happen = (step: () => unknown) => act(async () => void step());

/** Of several with one name, the last is in front. */
export async function press(name: string | RegExp, role = 'button', how = 'press') {
  const control = (await screen.findAllByRole(role, { name })).at(-1);
  await happen(() => fireEvent(control, how));
}

export const type = (label: string, text: string) =>
  happen(() => fireEvent.changeText(screen.getByLabelText(label), text));
