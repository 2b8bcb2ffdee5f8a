import { startRuntime } from '@/app/start-runtime';
import { Failure } from '@/contracts/failures';
import { writeSetupLink } from '@/contracts/setup-code';
import { PREFERENCES_KEY, SECRET_KEYS, SESSION_KEY } from '@/src/domains/account/account-keys';
import {
  selectAccount,
  selectCodeOffer,
  selectLineSettings,
  selectStage,
} from '@/src/domains/account/account.selectors';
import { changePreferences, changeSession, setMobileNumber } from '@/src/domains/account/session.service';
import { setUpExtension } from '@/src/domains/account/setup.service';
import { signOut } from '@/src/domains/account/sign-out.service';
import { sendMessage } from '@/src/domains/messaging/messaging.service';
import { selectUnsentCount } from '@/src/domains/outbox/outbox.selectors';
import { createFakePorts } from '@/test/fakes/fake-ports';
import { aColleague } from '@/test/support/sample-people';
import { provisionReply } from '@/test/support/sample-provisioning';
import { startSignedIn, until } from '@/test/support/start-signed-in';

import versionOne from '../../cases/stored-account-v1.json';

const credentials = { domain: 'pbx.example.com', extension: '204', proof: { token: 'one-time' } };
const settle = () => jest.advanceTimersByTimeAsync(0);
let app: Awaited<ReturnType<typeof startSignedIn>>;

async function start(ports = createFakePorts()) {
  app?.stop();
  app = { ...startRuntime(ports), ports };
  await settle();
}
const stage = () => selectStage(app.store.getState());

async function setUp(reply = provisionReply) {
  app.ports.server.answer('provision', () => reply);
  await app.store.dispatch(setUpExtension(credentials));
  await app.store.dispatch(changeSession({ permissionsSeen: true }));
  await settle();
}

async function withUnsentMessage() {
  app = await startSignedIn();
  app.ports.device.setOnline(false);
  await app.store.dispatch(sendMessage('peer', 'Typed on the train'));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => app.stop());

it('passes the gates in order, and a restart with no network is still signed in', async () => {
  await start();
  expect(stage()).toBe('license');
  await app.store.dispatch(changePreferences({ licenseAcceptedAt: 1234 }));
  expect(stage()).toBe('setup');
  await setUp();
  const { ports } = app;
  expect(ports.server.requests[0].request).toMatchObject({ ...credentials, licenseAcceptedAt: 1234 });
  expect(JSON.stringify([...ports.storage.values, app.store.getState()])).not.toContain(
    provisionReply.sipLogin.password,
  );

  ports.device.setOnline(false);
  await start({ ...ports, backend: () => new Promise(() => undefined) });
  expect(stage()).toBe('phone');
});

it('repeats a setup whose reply was lost with the same device secret, also after a restart', async () => {
  await start();
  await app.store.dispatch(changePreferences({ licenseAcceptedAt: 1 }));
  await expect(app.store.dispatch(setUpExtension(credentials))).rejects.toMatchObject({
    reason: 'unreachable',
  });
  await start(app.ports);
  await setUp();
  const [first, second] = app.ports.server.requests;
  expect(second).toEqual(first);
});

it('signs out offline, leaves nothing, and tells the server once there is a network', async () => {
  await withUnsentMessage();
  const { ports } = app;
  const deviceSecret = ports.secrets.values.get(SECRET_KEYS.device);
  await ports.sharing.shareFile({ name: 'plan.ics', mimeType: 'text/calendar', content: 'PIN' });
  ports.server.answer('releaseDevice', () => Promise.reject(new Failure('unreachable')));
  await app.store.dispatch(signOut());
  await jest.advanceTimersByTimeAsync(60_000);

  expect(stage()).toBe('setup');
  expect([ports.engine.registration, ports.push.token, ports.sharing.files]).toEqual([null, null, []]);
  expect([...ports.storage.values.keys()]).toEqual([PREFERENCES_KEY]);
  expect([...ports.secrets.values.keys()]).toEqual([SECRET_KEYS.retiredDevices]);
  expect(JSON.stringify(app.store.getState())).not.toMatch(/Typed on the train|Sam Rivera/);

  const released = jest.fn();
  ports.server.answer('releaseDevice', released);
  ports.device.setOnline(true);
  await settle();
  expect(released.mock.calls).toEqual([[{ deviceSecret }]]);
  expect(ports.secrets.values.size).toBe(0);
});

it('sends nothing of one user as the next', async () => {
  await withUnsentMessage();
  await app.store.dispatch(signOut());
  app.ports.device.setOnline(true);
  await setUp({ ...provisionReply, account: { ...provisionReply.account, id: 'next' } });
  await jest.advanceTimersByTimeAsync(60_000);
  expect(app.ports.server.tries).toEqual([]);
});

it('does not give one user’s mobile number to the next when the reply is late', async () => {
  app = await startSignedIn();
  let reply: (value: null) => void;
  app.ports.server.answer('setMobileNumber', () => new Promise((resolve) => (reply = resolve)));
  const saved = app.store.dispatch(setMobileNumber('+12025550199'));
  await app.store.dispatch(signOut());
  const account = { ...provisionReply.account, id: 'next' };
  await setUp({ ...provisionReply, account, deviceId: 'next-device' });
  reply(null);
  await saved;
  expect(selectAccount(app.store.getState())).toEqual(account);
});

it('follows a setup link though the stored session could not be read', async () => {
  const ports = createFakePorts();
  ports.storage.get = () => Promise.reject(new Error('The database is locked.'));
  await start(ports);
  const code = { v: 1, domain: 'pbx.example.com', ext: '204', token: 'one-time' } as const;
  ports.device.openLink(writeSetupLink(code));
  expect(selectCodeOffer(app.store.getState())).toEqual({ code, source: 'link' });
  expect(app.store.getState().alerts.latest).toEqual({ code: 'unexpected' });
});

it('wipes itself when the server says that it was revoked', async () => {
  await withUnsentMessage();
  app.ports.server.emitSession({ type: 'revoked' });
  await until(app.store, (state) => selectStage(state) === 'setup');
  expect([...app.ports.storage.values.keys()]).toEqual([PREFERENCES_KEY]);
  expect(app.store.getState().alerts.latest).toEqual({ code: 'deviceRevoked' });
});

it('keeps unsent items through a damaged session, for the same user', async () => {
  await withUnsentMessage();
  app.ports.storage.values.set(SESSION_KEY, '{"v":1,"acc');
  await start(app.ports);
  expect(stage()).toBe('setup');
  await setUp();
  expect(selectUnsentCount(app.store.getState())).toBe(1);
});

it('gives a new holder of the extension nothing that is on the phone', async () => {
  await withUnsentMessage();
  const reply = { ...provisionReply, account: { ...provisionReply.account, id: 'next' } };
  await expect(setUp(reply)).rejects.toMatchObject({ reason: 'signed_out' });
  expect([...app.ports.storage.values.keys()]).toEqual([PREFERENCES_KEY]);
});

it('keeps the last line settings while the server is away, and takes new ones when it is back', async () => {
  app = await startSignedIn();
  await settle();
  expect(app.ports.engine.registration.socketUrl).toBe(provisionReply.line.socketUrl);

  const moved = { ...provisionReply.line, socketUrl: 'wss://moved.example.com/ws' };
  app.ports.server.answer('lineSettings', () => moved);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(selectLineSettings(app.store.getState())).toEqual(moved);
  expect(app.ports.engine.registration.socketUrl).toBe(moved.socketUrl);
});

it('opens what format version 1 stored, whole', async () => {
  const ports = createFakePorts();
  for (const [key, value] of Object.entries(versionOne)) ports.storage.values.set(key, JSON.stringify(value));
  await start(ports);
  const { account, preferences } = app.store.getState();
  expect([preferences, account.session]).toEqual(Object.values(versionOne));
});

it('is present, sees others and can be revoked, though the backend’s code did not load at first', async () => {
  const ports = createFakePorts();
  const { backend } = ports;
  ports.server.put('directory', aColleague('Ada Whitlock', '201'));
  ports.backend = () => Promise.reject(new Failure('unreachable'));
  app = await startSignedIn(ports);
  await settle();
  ports.backend = backend;
  await jest.advanceTimersByTimeAsync(20_000);
  expect([ports.server.beats.length, ports.server.presenceWatches.length]).toEqual([1, 1]);
  ports.server.emitSession({ type: 'revoked' });
  await settle();
  expect(stage()).toBe('setup');
});
