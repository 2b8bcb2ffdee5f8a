import { conversationIdOf, peerIdOf, receiptIdOf } from '@/contracts/messages';
import {
  selectChatList,
  selectDraft,
  selectFirstUnreadId,
  selectThread,
  selectUnreadTotal,
} from '@/src/domains/messaging/messaging.selectors';
import { markRead, sendMessage } from '@/src/domains/messaging/messaging.service';
import {
  conversationClosed,
  conversationOpened,
  draftChanged,
} from '@/src/domains/messaging/messaging.slice';
import { selectOutboxItems } from '@/src/domains/outbox/outbox.selectors';
import { enqueue } from '@/src/domains/outbox/outbox.service';

import { createFakePorts } from '../../fakes/fake-ports';
import { aColleague } from '../../support/sample-people';
import { sampleSession } from '../../support/sample-session';
import { conversationEndingIn, messageFrom, settle, startPhone } from './phone';

const withAna = conversationIdOf('me', 'ana');

function anaSays(server, body: string) {
  server.apply({ kind: 'message', message: messageFrom('ana', body, Date.now()) });
  return server.records('messages').at(-1);
}
async function hears(phone, body: string) {
  const message = anaSays(phone.server, body);
  await settle();
  return message;
}
const ownReceipt = (phone) => phone.server.records('receipts').find(({ id }) => id === withAna);
const notices = (phone) => phone.push.notices.map(({ notice }) => `${notice.senderName}: ${notice.body}`);

test('either member finds the other in the id of their conversation', () => {
  expect([peerIdOf(withAna, 'me'), peerIdOf(withAna, 'ana')]).toEqual(['ana', 'me']);
});

test("a message goes from pending to read, by the peer's receipt", async () => {
  const phone = await startPhone();
  const release = phone.server.holdWrites();
  for (const body of ['one', 'two', 'three']) await phone.act(sendMessage('ana', body));
  expect(phone.thread('ana')).toEqual(['one: pending', 'two: pending', 'three: pending']);
  release();
  await settle();

  const [one, two] = phone.server.records('messages');
  const before = phone.read(selectThread, 'ana').messages;
  phone.server.put('receipts', {
    id: receiptIdOf(withAna, 'ana', 'me'),
    deliveredUpTo: two.sentAt,
    readUpTo: one.sentAt,
  });
  expect(phone.thread('ana')).toEqual(['one: read', 'two: delivered', 'three: sent']);
  expect(phone.read(selectThread, 'ana').messages[2]).toBe(before[2]);
});

test('a message is delivered on arrival, and read only while its conversation is on screen', async () => {
  const phone = await startPhone();
  const first = await hears(phone, 'one');
  const second = await hears(phone, 'two');
  expect([phone.read(selectUnreadTotal), ownReceipt(phone)]).toMatchObject([
    2,
    { deliveredUpTo: second.sentAt, readUpTo: 0 },
  ]);

  await phone.act(conversationOpened('ana'));
  expect([phone.read(selectUnreadTotal), ownReceipt(phone).readUpTo]).toEqual([0, second.sentAt]);

  phone.device.setForeground(false);
  const third = await hears(phone, 'three');
  expect([phone.read(selectUnreadTotal), ownReceipt(phone).readUpTo]).toEqual([1, second.sentAt]);
  phone.device.setForeground(true);
  await settle();
  expect([phone.read(selectFirstUnreadId, 'ana'), ownReceipt(phone).readUpTo]).toEqual([
    first.id,
    third.sentAt,
  ]);

  await phone.act(conversationClosed('ana'));
  await hears(phone, 'four');
  await phone.setOnline(false);
  await phone.act(markRead('ana'));
  await phone.restart();
  expect(phone.read(selectUnreadTotal)).toBe(0);
});

test("the server's count serves for a thread that is not on the phone, until it is read", async () => {
  const phone = await startPhone();
  await phone.rest();
  await phone.restart();
  phone.server.put(
    'conversations',
    conversationEndingIn({ ...messageFrom('ana', 'Mine', 50), senderId: 'me' }, 7),
  );
  expect(phone.read(selectUnreadTotal)).toBe(7);
  await phone.setOnline(false);
  await phone.act(conversationOpened('ana'));
  expect(phone.read(selectUnreadTotal)).toBe(0);
});

test('a refused receipt is dropped quietly, and not sent without end', async () => {
  const phone = await startPhone();
  phone.server.failWrites('denied');
  await hears(phone, 'one');
  expect([phone.server.tries.length, phone.read(selectOutboxItems), phone.alert()]).toEqual([
    2,
    [],
    undefined,
  ]);
});

test('the list holds chats begun offline and drafts, also after a restart', async () => {
  const phone = await startPhone();
  await hears(phone, 'Hello');
  await phone.setOnline(false);
  await phone.act(draftChanged({ peerId: 'bo', text: ' Sent offline ' }));
  await phone.act(sendMessage('bo', ' Sent offline '));
  await phone.act(draftChanged({ peerId: 'cy', text: 'Half a\nthought' }));
  await phone.restart();

  expect(phone.read(selectChatList)).toMatchObject([
    { peerId: 'cy', last: null, draft: 'Half a\nthought' },
    { peerId: 'bo', last: { body: 'Sent offline', mark: 'pending' }, draft: '' },
    { peerId: 'ana', last: { body: 'Hello', own: false }, unread: 1 },
  ]);
});

test('an old failed message neither hides a new one in the list nor holds its chat down', async () => {
  const phone = await startPhone();
  phone.server.failWrites((write) => (write.kind === 'message' ? 'denied' : null));
  await phone.act(sendMessage('ana', 'Failed'));
  phone.server.put('messages', messageFrom('bo', 'Later', Date.now() + 1000));
  phone.server.put('messages', messageFrom('ana', 'Newest', Date.now() + 2000));
  const previews = () => phone.read(selectChatList).map(({ last }) => last.body);
  expect(previews()).toEqual(['Newest', 'Later']);

  await phone.act(markRead('ana'));
  expect(previews()).toEqual(['Failed', 'Later']);
});

test('an app that ends before the outbox has a message still has its draft', async () => {
  const phone = await startPhone();
  await phone.act(draftChanged({ peerId: 'ana', text: 'Nearly sent' }));
  const { set } = phone.storage;
  phone.storage.set = (key, value) =>
    key.includes('/outbox/') ? new Promise(() => undefined) : set(key, value);
  void phone.store().dispatch(sendMessage('ana', 'Nearly sent'));
  await settle();
  expect([phone.read(selectDraft, 'ana'), phone.thread('ana')]).toEqual(['', []]);
  await phone.restart();
  expect(phone.read(selectDraft, 'ana')).toBe('Nearly sent');
});

describe('the notice of a message', () => {
  async function startWithAna(ports = createFakePorts()) {
    ports.server.put('directory', { ...aColleague('Ana Ruiz', '201'), id: 'ana' });
    const provisionedAt = Date.now() + 10;
    await settle(20);
    return startPhone(ports, { account: { ...sampleSession.account, provisionedAt } });
  }

  test('shows the newest one, leads to its conversation, and goes when that is read elsewhere', async () => {
    const phone = await startWithAna();
    await hears(phone, 'one');
    const { sentAt } = await hears(phone, 'two');
    await phone.act(sendMessage('ana', 'Mine'));
    expect([notices(phone), phone.push.notices[0].notice.peerId]).toEqual([['Ana Ruiz: two'], 'ana']);

    phone.server.apply({
      kind: 'receipt',
      conversationId: withAna,
      receipt: { deliveredUpTo: sentAt, readUpTo: sentAt },
    });
    expect(notices(phone)).toEqual([]);
  });

  test.each([
    [
      'the toggle is off',
      enqueue({ kind: 'settings', changes: { notifyMessages: false } }),
      enqueue({ kind: 'settings', changes: { notifyMessages: true } }),
    ],
    [
      'do-not-disturb is on',
      enqueue({ kind: 'presence', state: 'dnd' }),
      enqueue({ kind: 'presence', state: 'available' }),
    ],
    ['its conversation is on screen', conversationOpened('ana'), conversationClosed('ana')],
  ])('is not shown while %s, nor afterward', async (_while, begin, end) => {
    const phone = await startWithAna();
    const show = jest.spyOn(phone.push, 'show');
    await phone.act(begin);
    await hears(phone, 'one');
    await phone.act(end);
    expect(show).not.toHaveBeenCalled();
    await hears(phone, 'two');
    expect(notices(phone)).toEqual(['Ana Ruiz: two']);
  });

  test('is shown for an open conversation when the app is off screen', async () => {
    const phone = await startWithAna();
    await phone.act(conversationOpened('ana'));
    phone.device.setForeground(false);
    await hears(phone, 'one');
    expect(notices(phone)).toEqual(['Ana Ruiz: one']);
  });

  test('is shown once for what came while the app was closed, and not for what a new phone finds', async () => {
    const ports = createFakePorts();
    anaSays(ports.server, 'Before setup');
    const phone = await startWithAna(ports);
    expect(notices(phone)).toEqual([]);

    await phone.restart(() => anaSays(ports.server, 'While closed'));
    expect(notices(ports)).toEqual(['Ana Ruiz: While closed']);
    await phone.restart(() => (ports.push.notices = []));
    expect(notices(ports)).toEqual([]);
  });

  test('is shown for what comes after setup, though the network held up the first load', async () => {
    const ports = createFakePorts();
    ports.device.setOnline(false);
    const phone = await startWithAna(ports);
    await hears(phone, 'Welcome');
    await phone.setOnline(true);
    await settle();
    expect(notices(phone)).toEqual(['Ana Ruiz: Welcome']);
  });
});
