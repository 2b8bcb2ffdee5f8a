import { CLIENT_FIELDS, type Client } from '@/contracts/clients';
import { MINUTE_MS } from '@/contracts/limits';
import { conversationIdOf, type Message } from '@/contracts/messages';
import { selectThread } from '@/src/domains/messaging/messaging.selectors';
import { selectLatestAlert } from '@/src/domains/shared/alerts.slice';

import { createFakePorts } from '../../fakes/fake-ports';
import { startSignedIn } from '../../support/start-signed-in';

const stops: (() => void)[] = [];

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-04T09:00:00Z') }));
afterEach(() => {
  stops.splice(0).forEach((stop) => stop());
  jest.useRealTimers();
});

/** Runs all that is due within the time. The default is shorter than any pause between tries. */
export const settle = (ms = 100) => jest.advanceTimersByTimeAsync(ms);

/** The whole app over fakes and a fake clock. */
export async function startPhone(ports = createFakePorts(), firstSession = {}) {
  let app = await startSignedIn(ports, firstSession);
  stops.push(() => app.stop());
  await settle();

  const phone = {
    ...ports,
    store: () => app.store,
    read: (selector, ...rest) => selector(app.store.getState(), ...rest),
    thread: (peerId: string) =>
      phone
        .read(selectThread, peerId)
        .messages.map(({ body, mark, own }) => (own ? `${body}: ${mark}` : body)),
    alert: () => phone.read(selectLatestAlert)?.code,
    async act(action) {
      await app.store.dispatch(action);
      await settle(0);
    },
    async setOnline(online: boolean) {
      ports.server.setSync(online ? 'up' : 'silent');
      ports.device.setOnline(online);
      await settle(0);
    },
    /** Lets the server's clock pass the overlap, so that what is held is not read again. */
    async rest() {
      await settle(0);
      ports.server.passTime(5 * MINUTE_MS);
      await settle(0);
    },
    stop: () => app.stop(),
    async restart(whileClosed = () => undefined as unknown, session = {}) {
      app.stop();
      await whileClosed();
      app = await startSignedIn(ports, session);
      await settle();
    },
  };
  return phone;
}

export const times = <Value>(length: number, make: (at: number) => Value) =>
  Array.from({ length }, (_, at) => make(at));

export const save = (client: Client, changed = [...CLIENT_FIELDS]) => ({
  kind: 'client' as const,
  client,
  changed,
});

export const messageFrom = (senderId: string, body: string, sentAt: number): Message => ({
  id: `${senderId}-${body.replace(/\W/g, '-')}`,
  conversationId: conversationIdOf('me', senderId),
  senderId,
  body,
  createdAt: sentAt,
  sentAt,
});

export const conversationEndingIn = (last: Message, unread: number) => ({
  id: last.conversationId,
  tenantId: 'tenant-1',
  memberIds: last.conversationId.split('_'),
  lastMessageAt: last.sentAt,
  lastMessage: last,
  unreadCounts: { me: unread },
});

export const storedSize = (storage, part = '') =>
  [...storage.values].reduce((sum, [key, value]) => sum + (key.includes(part) ? value.length : 0), 0);
