// First, since it sets the SDK up.
import { runPhone } from './running-phone';

import { isDeepStrictEqual } from 'node:util';

import fc from 'fast-check';

import { CLIENT_FIELDS } from '@/contracts/clients';
import { MINUTE_MS } from '@/contracts/limits';
import { conversationIdOf } from '@/contracts/messages';
import { paths } from '@/contracts/paths';
import { sendMessage } from '@/src/domains/messaging/messaging.service';
import { selectClients } from '@/src/domains/mirror/mirror.selectors';
import { selectOutboxItems } from '@/src/domains/outbox/outbox.selectors';
import { enqueue, retryWrite } from '@/src/domains/outbox/outbox.service';
import { selectOnline } from '@/src/domains/shared/surroundings.slice';

import { aClient } from '../../support/sample-people';
import { context, newCompany, untilDocument } from '../support/server';
import { openFaultyLink } from './faulty-link';

const MARKER = 'typed-by-the-user';
const STEPS = 200;
const SEED = 20270104;

const weighted = (weights: Record<string, number>, numRuns: number) =>
  fc.sample(
    fc.oneof(
      ...Object.entries(weights).map(([value, weight]) => ({ arbitrary: fc.constant(value), weight })),
    ),
    { seed: SEED + numRuns, numRuns, unbiased: true },
  );

const trueNow = Date.now;
let link, sender, peer;

beforeEach(async () => {
  link = await openFaultyLink(MARKER);
  const company = await newCompany();
  const [one, other] = company.people;
  [sender, peer] = await Promise.all([
    runPhone(company, one.extension, link.port),
    runPhone(company, other.extension),
  ]);
});
afterEach(() => {
  Date.now = trueNow;
  link.close();
});

const messagesPath = () => paths.messages(conversationIdOf(sender.uid, peer.uid));
const bodiesOn = (phone, other) => phone.thread(other).map(({ body }) => body);
const pendingOn = (state) => selectOutboxItems(state).filter(({ status }) => status === 'pending');

test('200 messages and 200 client edits come through cuts, lost replies, restarts and a wrong clock', async () => {
  const faults = weighted({ none: 92, 'request lost': 3, 'reply lost': 5 }, 2000);
  const events = weighted({ none: 88, cut: 4, offline: 4, restart: 4 }, STEPS);
  link.nextFault = () => faults.shift();
  // A phone often learns of a new network just after the old one fails, and then does not sit out its pause.
  const changeNetwork = () => sender.read(selectOnline) && sender.ports.device.setOnline(true);
  link.onCut = () => faults.length % 5 > 0 && setTimeout(changeNetwork, 20);

  let clockError = 10 * MINUTE_MS;
  Date.now = () => trueNow() + clockError;
  const typed = [];
  const clients = {};
  for (const [step, event] of events.entries()) {
    const text = `${MARKER} ${step}`;
    const first = aClient(`Client ${step % 23}`, ['+12025550111'], { ownerId: sender.uid });
    const field = ['name', 'company', 'note'][step % 3];
    const changed = clients[first.id] ? [field] : [...CLIENT_FIELDS];
    clients[first.id] = { ...first, ...clients[first.id], [field]: text, updatedAt: Date.now() };
    typed.push(text);
    await sender.dispatch(sendMessage(peer.uid, text));
    await sender.dispatch(enqueue({ kind: 'client', client: clients[first.id], changed }));

    if (event === 'offline') sender.ports.device.setOnline(false);
    if (event === 'offline' || event === 'cut') link.cut();
    if (event === 'restart') {
      clockError = -clockError;
      await sender.restart();
    }
    if (step % 5 === 4 && !sender.read(selectOnline)) sender.ports.device.setOnline(true);
    await sender.until((state) => !selectOnline(state) || pendingOn(state).length < 6);
  }
  await sender.until((state) => state.outbox.restored && pendingOn(state).length === 0);
  Date.now = trueNow;

  // One that failed three times let the next ones pass, as it should. The user's tap sends it last.
  link.nextFault = () => 'none';
  const failed = sender.read(selectOutboxItems);
  failed.forEach(({ id }) => sender.dispatch(retryWrite(id)));
  await sender.until((state) => selectOutboxItems(state).length === 0);
  await sender.until(() => sender.thread(peer).filter(({ mark }) => mark === 'delivered').length === STEPS);

  const stored = (await context.db.collection(messagesPath()).orderBy('sentAt').get()).docs.map((one) =>
    one.get('body'),
  );
  const unfailed = (bodies) =>
    bodies.filter((body) => !failed.some(({ write }) => write.message.body === body));
  expect([...stored].sort()).toEqual([...typed].sort());
  expect(unfailed(stored)).toEqual(unfailed(typed));
  expect(failed.length).toBeLessThan(10);
  expect([bodiesOn(sender, peer), bodiesOn(peer, sender)]).toEqual([stored, stored]);

  const { docs } = await context.db.collection(paths.clients(sender.uid)).get();
  expect(docs).toHaveLength(23);
  expect(Object.fromEntries(docs.map((one) => [one.id, one.data()]))).toMatchObject(clients);
  await sender.until((state) => isDeepStrictEqual(selectClients(state), clients));

  const restarts = events.filter((event) => event === 'restart').length;
  expect(Math.min(link.faults['reply lost'], link.faults['request lost'], restarts)).toBeGreaterThanOrEqual(
    5,
  );
}, 300_000);

test('a message that was stored, though every try seemed to fail, loses its failed mark unasked', async () => {
  link.echoWaitMs = 0;
  link.nextFault = () => {
    link.down = true;
    return 'reply lost';
  };
  await sender.dispatch(sendMessage(peer.uid, MARKER));
  await sender.until(() => sender.thread(peer)[0].mark === 'failed');
  await untilDocument(`${messagesPath()}/${sender.thread(peer)[0].id}`, Boolean);

  link.down = false;
  sender.ports.device.setOnline(true);
  await sender.until(
    (state) => sender.thread(peer)[0].mark === 'delivered' && selectOutboxItems(state).length === 0,
  );
  expect([bodiesOn(sender, peer), bodiesOn(peer, sender)]).toEqual([[MARKER], [MARKER]]);
  expect(link.faults).toEqual({ 'request lost': 0, 'reply lost': 1 });
});
