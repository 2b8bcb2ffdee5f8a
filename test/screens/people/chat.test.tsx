import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';

import { DAY_MS, MINUTE_MS } from '@/contracts/limits';
import { conversationIdOf, receiptIdOf } from '@/contracts/messages';

import { bruno, chloe, happen, openPeople, press, type } from './open-people';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const noon = new Date().setHours(12, 0, 0, 0) - DAY_MS;
const conversationId = conversationIdOf('me', bruno.id);
const from = (peer, body: string, sentAt = noon) => ({
  id: `${peer.id}-${sentAt}`,
  conversationId: conversationIdOf('me', peer.id),
  senderId: peer.id,
  body,
  createdAt: sentAt,
  sentAt,
});
const openConversation = (...messages) =>
  openPeople('Conversation', ({ server }) => server.put('messages', messages), { peerId: bruno.id });
const mark = (name: string) => screen.findByRole('img', { name });
const sentBodies = (server) => server.writes.flatMap((write) => write.message?.body ?? []);

async function send(text: string) {
  await type('Message', text);
  await press('Send');
}

afterEach(() => jest.useRealTimers());

test('a first chat starts from the empty list, and its message earns each mark', async () => {
  const { server, device } = await openPeople('Chat');
  expect(await screen.findByText('Start a chat with a colleague')).toBeOnTheScreen();
  await press('New chat');
  await press(/^Bruno Salcedo/);
  await type('Message', ' \n ');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();

  await happen(() => device.setOnline(false));
  await send('Hello');
  await mark('Pending');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  await happen(() => device.setOnline(true));
  await mark('Sent');

  const [{ sentAt }] = server.records('messages');
  const id = receiptIdOf(conversationId, bruno.id, 'me');
  await happen(() => server.put('receipts', { id, deliveredUpTo: sentAt, readUpTo: 0 }));
  await mark('Delivered');
  await happen(() => server.put('receipts', { id, deliveredUpTo: sentAt, readUpTo: sentAt }));
  await mark('Read');

  await type('Message', 'Half a\nthought');
  await press('Back');
  expect(screen.getByText('Draft: Half a thought')).toBeOnTheScreen();
});

test('a long thread that is unread from its start offers the way to its end before any scrolling', async () => {
  await openConversation(from(bruno, 'One'), from(bruno, 'Two', noon + 1));
  const toNewest = () => screen.queryByRole('button', { name: 'Go to the newest message' });
  const first = await screen.findByText('One');
  fireEvent(screen.getByLabelText('Messages'), 'layout', { nativeEvent: { layout: { height: 700 } } });
  fireEvent(first, 'contentSizeChange', 390, 700);
  expect(toNewest()).toBeNull();
  fireEvent(first, 'contentSizeChange', 390, 3000);
  expect(toNewest()).toBeOnTheScreen();
});

test('failed messages stay, to be retried by a tap or discarded', async () => {
  const { server } = await openConversation();
  server.failWrites('denied');
  await send('Keep me');
  await send('Drop me');
  expect(await screen.findAllByRole('img', { name: 'Failed' })).toHaveLength(2);

  server.failWrites(null);
  await press(/^Options for/);
  await press('Discard');
  await press('Not sent. Tap to retry');
  await mark('Sent');
  expect(sentBodies(server)).toEqual(['Keep me']);
  expect(screen.queryByText('Drop me')).toBeNull();
  await press('Undo');
  expect(screen.getByText('Drop me')).toBeOnTheScreen();
});

test('a message that is too long, or finds no storage, is refused and stays in the input', async () => {
  const { server, storage } = await openConversation();
  const longest = '😀'.repeat(1000);
  await send(`${longest}!`);
  expect(screen.getByText(/Shorten this one by 1,/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(`${longest}!`);

  storage.capacity = 0;
  await send(longest);
  expect(await screen.findByText(/Free some space and send again/)).toBeOnTheScreen();
  storage.capacity = Infinity;
  await press('Send');
  await mark('Sent');
  expect(sentBodies(server)).toEqual([longest]);
});

test('unread chats are counted, filtered and searched, and open at a rule under their day', async () => {
  await openPeople('Chat', ({ server }) => {
    server.put(
      'messages',
      from(bruno, 'Seen', noon - DAY_MS),
      from(bruno, 'One'),
      from(bruno, 'Two', noon + 1),
      from(chloe, 'Lunch?'),
    );
    server.put('receipts', { id: conversationId, deliveredUpTo: noon - DAY_MS, readUpTo: noon - DAY_MS });
  });
  await type('Search chats', 'chloe');
  expect(screen.queryByText('Bruno Salcedo')).toBeNull();
  await press(/^Chloé Marchetti, 1 unread, Lunch\?, Yesterday/, 'button', 'longPress');
  await press('Mark as read');
  await press('Clear');
  await press('Unread', 'tab');
  expect(screen.queryByText('Chloé Marchetti')).toBeNull();

  await press(/^Bruno Salcedo, 2 unread, Two/);
  for (const text of ['Seen', 'Yesterday', 'New messages', 'One', 'Two'])
    expect(await screen.findByText(text)).toBeOnTheScreen();
  await press('Back');
  expect(screen.getByText('Nothing unread')).toBeOnTheScreen();
});

test('older messages are fetched page by page, and their absence is explained offline', async () => {
  const history = Array.from({ length: 1050 }, (_, at) => from(bruno, `Line ${at}`, noon + at));
  const { server, device } = await openPeople(
    'Conversation',
    (ports) => {
      ports.server.put('messages', history);
      ports.server.put('receipts', {
        id: conversationId,
        deliveredUpTo: noon + DAY_MS,
        readUpTo: noon + DAY_MS,
      });
    },
    { peerId: bruno.id },
  );
  await happen(() => device.setOnline(false));
  expect(screen.getByText('Older messages load when you are online.')).toBeOnTheScreen();
  await happen(() => device.setOnline(true));

  jest.spyOn(server.sync, 'loadOlder').mockRejectedValueOnce(new Error('lost'));
  await press('Older messages');
  await press('Older messages did not load. Try again');
  expect(screen.queryByRole('button', { name: /^Older messages/ })).toBeNull();
});

test('a message that arrives under the call screen is not read until it can be seen', async () => {
  const { server, engine } = await openConversation();
  await happen(() => engine.incoming());
  await happen(() => server.put('messages', from(bruno, 'Pick up')));
  expect(server.records('receipts')).toMatchObject([{ deliveredUpTo: noon, readUpTo: 0 }]);
  await happen(() => engine.end([...engine.calls.keys()][0], 'caller_hung_up'));
  expect(server.records('receipts')).toMatchObject([{ readUpTo: noon }]);
});

test('text can be copied, a link opens, and a number asks before anything is dialled', async () => {
  const body = 'Ring 203 or (202) 555-0177, see www.example.com.';
  const { engine } = await openConversation(from(bruno, body));
  await press(/^Options for the message from Bruno/);
  await press('Copy');
  expect(setStringAsync).toHaveBeenCalledWith(body);

  const openURL = jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('no browser'));
  await press('www.example.com', 'link');
  expect(openURL).toHaveBeenCalledWith('https://www.example.com');
  expect(screen.getByText('No app on this device opens that link.')).toBeOnTheScreen();

  await press('203', 'link');
  expect(screen.getByText('Chloé Marchetti')).toBeOnTheScreen();
  expect(engine.dialled).toEqual([]);
  await press('Call');
  expect(engine.dialled).toMatchObject([{ number: '203' }]);

  await press('(202) 555-0177', 'link');
  await press('Save as client');
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('(202) 555-0177');
});

test('a colleague who left keeps their messages, and can no longer be written to or called', async () => {
  const { server } = await openConversation(from(bruno, 'Goodbye'));
  await happen(() => server.put('directory', { ...bruno, active: false }));
  expect(screen.getByText('Goodbye')).toBeOnTheScreen();
  expect(screen.getByText(/no longer in the directory/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Send|Call)$/ })).toBeNull();
});

test('what was today becomes yesterday on a screen that stays open past midnight', async () => {
  jest.useFakeTimers({ now: noon });
  await openConversation(from(bruno, 'See you tomorrow'));
  expect(await screen.findByText('Today')).toBeOnTheScreen();

  jest.setSystemTime(noon + DAY_MS);
  await happen(() => jest.advanceTimersByTime(MINUTE_MS));
  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});
