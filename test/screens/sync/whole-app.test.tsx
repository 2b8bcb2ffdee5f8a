import { act, render, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import { Root } from '@/app/root';
// Loaded here, so that compiling it is not counted against the first wait.
import '@/app/shell/phone';
import { startRuntime } from '@/app/start-runtime';
import { THEMES } from '@/constants/theme';
import { conversationIdOf } from '@/contracts/messages';
import { selectUnreadTotal } from '@/src/domains/messaging/messaging.selectors';
import { draftChanged } from '@/src/domains/messaging/messaging.slice';

import { createFakeCallEngine } from '../../fakes/fake-call-engine';
import { createFakePorts } from '../../fakes/fake-ports';
import { aClient } from '../../support/sample-people';
import { startSignedIn } from '../../support/start-signed-in';
import { bruno, happen, press, type } from '../people/open-people';

const see = (text: string | RegExp) => screen.findByText(text);
const resize = (width: number) =>
  happen(() => Dimensions.set({ window: { width, height: 844, scale: 2, fontScale: 1 } }));

let ports, app;
async function start(run = startSignedIn) {
  app = await run(ports);
  render(<Root store={app.store} />);
  await see('Connected');
}
/** Android takes the screens down before it ends the app. */
async function restart() {
  await happen(screen.unmount);
  app.stop();
  ports.engine = createFakeCallEngine();
  await start(startRuntime);
}
function brunoSays(body: string) {
  const conversationId = conversationIdOf('me', bruno.id);
  const message = { id: body, conversationId, senderId: bruno.id, body, createdAt: Date.now() };
  return happen(() => ports.server.apply({ kind: 'message', message }));
}

beforeEach(async () => {
  await resize(390);
  ports = createFakePorts();
  ports.server.put('directory', bruno);
});
afterEach(() => app.stop());

test('an unsaved edit outlives a restart, beside what another device changed, until it is saved', async () => {
  const ana = aClient('Ana Ruiz', ['+12025550123']);
  const openAna = async () => {
    await press('Contacts', 'tab');
    await press('Clients', 'tab');
    await press(/^Ana Ruiz/);
  };
  ports.server.put('clients', ana);
  await start();
  await openAna();
  await type('Note', 'Wants a quote');
  await press('Add phone');
  await type('Phone 2', '202 555 0124');
  await happen(() => ports.server.put('clients', { ...ana, company: 'Globex' }));

  await restart();
  await openAna();
  await press('Save');
  expect(ports.server.records('clients')).toMatchObject([
    { note: 'Wants a quote', company: 'Globex', phones: [{}, { number: '+12025550124' }] },
  ]);

  await happen(() => ports.server.put('clients', { ...ana, note: 'Quote sent' }));
  await openAna();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Quote sent');
});

test('a half-planned conference outlives a restart, until it is discarded', async () => {
  const openForm = async () => {
    await press('Conferences', 'tab');
    await press('New conference');
  };
  await start();
  await openForm();
  await type('Title', 'Kickoff');
  await restart();
  await openForm();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Kickoff');

  await press('Cancel');
  await press('Discard');
  await openForm();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

test('with two panes, a conversation goes on being read after a tap on its notice', async () => {
  await resize(1200);
  await start();
  await brunoSays('One');
  await press(/^Chat/, 'tab');
  await press(/^Bruno Salcedo/);
  await happen(() => ports.device.setForeground(false));
  await brunoSays('Two');
  await happen(() => ports.push.respond({ action: 'open', notice: ports.push.notices[0].notice }));
  await happen(() => ports.device.setForeground(true));
  await brunoSays('Three');
  expect(selectUnreadTotal(app.store.getState())).toBe(0);
});

test('signing out warns of a draft', async () => {
  await start();
  await happen(() => app.store.dispatch(draftChanged({ peerId: bruno.id, text: 'Half a thought' })));
  await press('Settings');
  await press('Sign out');
  await see(/1 item has not been sent yet/);
});

test('the chosen theme outlives a restart', async () => {
  const ink = () => StyleSheet.flatten(screen.getByText('Connected').props.style).color;
  await start();
  expect(ink()).toBe(THEMES.light.colors.text.muted);
  await press('Settings');
  await press('Dark', 'radio');
  await restart();
  expect(ink()).toBe(THEMES.dark.colors.text.muted);
});

test('a second tab touches no stored data until the first has closed', async () => {
  const first = await startSignedIn(ports);
  first.stop();
  let closeFirst;
  ports.device.runAlone = (onWait) => new Promise((resolve) => ((closeFirst = resolve), onWait()));
  const read = jest.spyOn(ports.storage, 'get');
  app = startRuntime(ports);
  render(<Root store={app.store} />);
  await see('Longcord is open in another tab');
  expect(read).not.toHaveBeenCalled();

  await act(async () => closeFirst());
  await see('Connected');
});
