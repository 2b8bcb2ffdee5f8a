import { isAndroid, moveApp, phone, tap } from './support';
import { nativeMedia } from './support/webrtc-module';

import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { DOMAINS } from '@/app/domains';
import { realPorts } from '@/app/real-ports';
import { Root } from '@/app/root';
// The app loads this later, and would show a fault in it only as a crash screen.
import '@/app/shell/phone';
import { startRuntime } from '@/app/start-runtime';
import { noticeWordingWiring } from '@/app/wiring/notice-wording.wiring';

import { createFakeBackend } from '../fakes/fake-backend';
import { createScriptedPeer } from '../support/engine/scripted-peer';
import { provisionReply } from '../support/sample-provisioning';
import { sdpOf } from '../unit/sip/support/fake-webrtc';

jest.useFakeTimers();
configure({ asyncUtilTimeout: 4000 });

const peer = createScriptedPeer((hasCome) => waitFor(() => expect(hasCome()).toBe(true)));
const sockets = [];
globalThis.WebSocket = class {
  receive = peer.connect((data) => setTimeout(() => this.onmessage?.({ data })));
  constructor() {
    sockets.push(this);
    setTimeout(() => this.onopen());
  }
  send = (text: string) => this.receive(text);
  close() {}
};

const server = createFakeBackend();
const { line, sipLogin } = provisionReply;
const account = { ...provisionReply.account, extension: peer.login.extension };
server.answer('provision', () => ({ ...provisionReply, account }));
server.answer('lineSettings', () => line);

const ports = { ...realPorts({}), backend: async () => server };
const runtime = startRuntime(ports, [noticeWordingWiring, ...DOMAINS]);
afterAll(runtime.stop);

async function press(name: string | RegExp) {
  const [button] = await screen.findAllByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}
const type = (label: string, text: string) => fireEvent.changeText(screen.getByLabelText(label), text);
const until = (read, expected) => waitFor(() => expect(read()).toEqual(expected));
const sounds = () => [...phone.sounds];
const sentTracks = () => [...nativeMedia.sending.values()].filter(Boolean);
const serviceTypes = () => phone.service?.android.foregroundServiceTypes.length;

async function setUp() {
  Object.assign(phone.grants, { microphone: 'undecided', notifications: 'undecided' });
  await act(async () => moveApp('active'));
  await press('Accept');
  type('Server domain', account.domain);
  type('Extension number', account.extension);
  type('Password', sipLogin.password);
  await press('Submit');
  await press(/microphone/i);
  await press(/notifications/i);
  await press('Continue');
  await screen.findByText('Connected');

  expect(JSON.stringify([...phone.keychain])).toContain(sipLogin.password);
  expect([nativeMedia.microphones.size, phone.wakeLock]).toEqual([0, isAndroid]);
}

async function placeCall() {
  type('Number', '202');
  await press('Call');
  const invite = await peer.next({ method: 'INVITE' });
  peer.reply(invite, 180);
  await until(sounds, ['ringback']);
  peer.reply(invite, 200, { body: sdpOf() });
  await screen.findByText('Active');
  await until(() => [sentTracks(), sounds(), phone.callSession], [['microphone'], [], true]);
  expect(serviceTypes()).toBe(isAndroid ? 2 : undefined);

  await press('End');
  await peer.next({ method: 'BYE' });
  await until(
    () => [nativeMedia.microphones.size, phone.callSession, phone.overLockScreen],
    [0, false, false],
  );
  expect(serviceTypes()).toBe(isAndroid ? 1 : undefined);
}

async function answerFromNotification() {
  await act(async () => moveApp('background'));
  const call = peer.newDialog();
  const response = call.send('INVITE', { body: sdpOf() });
  await until(() => [phone.tray.size, sounds()], [1, ['ringtone']]);
  const [notification] = phone.tray.values();
  expect([notification.title, phone.overLockScreen]).toEqual(['Bruno', isAndroid]);

  await act(() => tap(notification, 'answer').then(() => moveApp('active')));
  expect(await response()).toMatchObject({ status: 200 });
  call.send('ACK');
  await screen.findByText('Active');
  await until(() => [sentTracks(), sounds(), phone.tray.size], [['microphone'], [], 0]);
  expect(serviceTypes()).toBe(isAndroid ? 2 : undefined);

  await call.ask('BYE');
  await until(() => [nativeMedia.microphones.size, phone.callSession], [0, false]);
}

/** A suspended app's socket dies without a word. */
async function returnAfterSuspension() {
  const registrations = () => peer.seen({ method: 'REGISTER' }).length;
  const before = registrations();
  await act(async () => moveApp('background'));
  sockets.at(-1).send = () => undefined;
  await act(async () => moveApp('active'));
  await until(registrations, before + 1);
  await screen.findByText('Connected');
}

test('the app goes from License to a call each way on its native adapters', async () => {
  render(<Root store={runtime.store} />);
  await setUp();
  await placeCall();
  await answerFromNotification();
  await returnAfterSuspension();
}, 300_000);
