import fc from 'fast-check';

import { joinLines, readLines, writeLine } from '@/contracts/stored-lines';
import { draftSchema } from '@/contracts/stored-sync';
import { selectDraft, selectThread } from '@/src/domains/messaging/messaging.selectors';
import { loadOlder, sendMessage } from '@/src/domains/messaging/messaging.service';
import { conversationOpened, draftChanged } from '@/src/domains/messaging/messaging.slice';
import { selectCalls, selectClients } from '@/src/domains/mirror/mirror.selectors';
import { selectOutboxItems } from '@/src/domains/outbox/outbox.selectors';
import { enqueue } from '@/src/domains/outbox/outbox.service';
import { accountKey } from '@/src/domains/shared/storage-keys';

import { aCall } from '../../support/sample-calls';
import { aClient } from '../../support/sample-people';
import { messageFrom, save, settle, startPhone, storedSize, times } from './phone';

const seed = 20270104;
const clients = times(40, (at) => aClient(`Client ${at}`, ['+12025550111']));
const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

async function livedIn(history = 40) {
  const phone = await startPhone();
  phone.server.put('clients', clients);
  phone.server.put(
    'calls',
    times(history, (at) => aCall(`c${at}`, { startedAt: 1 + at })),
  );
  phone.server.put(
    'messages',
    times(history, (at) => messageFrom('ana', `Old ${at}`, 1 + at)),
  );
  await phone.rest();
  await phone.setOnline(false);
  return phone;
}

/** Cuts a stretch out of a text, or its whole end, and puts something else there. */
const damage = fc.record({
  at: fc.nat(),
  length: fc.constantFrom(0, 1, 7, 400, Infinity),
  filler: fc.oneof(fc.constantFrom('', '\n', '\0\0\0', '9'), fc.string({ unit: 'binary' }), fc.json()),
});
function damaged(text: string, { at, length, filler }) {
  const start = at % (text.length + 1);
  return text.slice(0, start) + filler + text.slice(start + length);
}

test('stored lines come back as written, and damage is noticed and invents nothing', () => {
  const drafts = fc.array(fc.record({ peerId: fc.uuid(), body: fc.string({ unit: 'binary' }) }));
  fc.assert(
    fc.property(drafts, damage, (written, harm) => {
      const text = joinLines(written.map(writeLine));
      expect(readLines(draftSchema, text)).toEqual({ condition: 'whole', values: written });
      fc.pre(damaged(text, harm) !== text);
      const { condition, values } = readLines(draftSchema, damaged(text, harm));
      expect(written).toEqual(condition === 'whole' ? values : expect.arrayContaining(values));
    }),
    { seed, numRuns: 500 },
  );
});

test('after any damage each unsent item is sent intact or its loss is told, and the mirror heals', async () => {
  const harms = fc.array(
    fc.tuple(
      fc.constantFrom('outbox', 'drafts', 'mirror', 'mirror/cursors', 'mirror/calls', 'mirror/messages'),
      fc.nat(),
      damage,
    ),
    { minLength: 1, maxLength: 4 },
  );
  await fc.assert(
    fc.asyncProperty(harms, async (list) => {
      const phone = await livedIn(10);
      const typed = ['one', 'two', 'three'];
      for (const body of typed) await phone.act(sendMessage('bo', body));
      await phone.act(
        enqueue(clients.slice(0, 3).map((client) => save({ ...client, note: 'Edited' }, ['note']))),
      );
      await phone.act(draftChanged({ peerId: 'cy', text: 'Draft' }));

      await phone.restart(() => {
        for (const [name, which, harm] of list) {
          const keys = [...phone.storage.values.keys()].filter((key) =>
            key.startsWith(accountKey('me', name)),
          );
          const key = keys[which % keys.length];
          phone.storage.values.set(key, damaged(phone.storage.values.get(key), harm));
        }
      });
      await phone.setOnline(true);
      await phone.act(conversationOpened('ana'));

      const sent = phone.server.writes.flatMap((write) => write.message?.body ?? []);
      const edits = phone.server.records('clients').filter(({ note }) => note === 'Edited');
      expect(sent).toEqual(typed.filter((body) => sent.includes(body)));
      const allKept = sent.length + edits.length === 6 && phone.read(selectDraft, 'cy') === 'Draft';
      expect(allKept || phone.alert() === 'unsentDamaged').toBe(true);

      await phone.setOnline(false);
      await phone.restart();
      expect(phone.read(selectClients)).toEqual(byId(phone.server.records('clients')));
      expect(phone.read(selectCalls)).toEqual(byId(phone.server.records('calls')));
      expect([phone.thread('ana').length, phone.alert()]).toEqual([10, undefined]);
      phone.stop();
    }),
    { seed, numRuns: 30 },
  );
});

test('however little room is left, a message is kept or refused aloud, and the mirror heals', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 0, max: 50 }),
      fc.array(fc.integer({ min: 1, max: 2000 }), { minLength: 2, maxLength: 8 }),
      async (thousands, lengths) => {
        const phone = await livedIn();
        phone.storage.capacity = thousands * 1000;
        phone.device.setOnline(true);
        phone.server.setSync('up');
        const release = phone.server.holdWrites();
        const accepted = [];
        for (const [at, length] of lengths.entries()) {
          const body = String(at).repeat(length);
          phone.server.put('clients', { ...clients[at], note: body });
          phone.server.remove('clients', clients[at + 10].id);
          await phone.act(sendMessage('bo', body)).then(
            () => accepted.push(`${body}: sent`),
            (error) =>
              expect([error.reason, phone.read(selectDraft, 'bo')]).toEqual([
                'storage_full',
                expect.stringContaining(body),
              ]),
          );
          await phone.rest();
        }
        await phone.restart(release);
        expect(phone.thread('bo')).toEqual(accepted);
        expect(phone.read(selectClients)).toEqual(byId(phone.server.records('clients')));
        phone.stop();
      },
    ),
    { seed, numRuns: 20 },
  );
});

test('a full device gives up its oldest history for a message, and scrolling fetches that again', async () => {
  const phone = await livedIn(300);
  phone.storage.capacity = storedSize(phone.storage);
  await phone.act(sendMessage('ana', 'New'));
  await phone.restart();

  expect(phone.thread('ana').slice(-2)).toEqual(['Old 299', 'New: pending']);
  expect(phone.thread('ana')).not.toContain('Old 0');
  expect(Object.keys(phone.read(selectClients))).toHaveLength(40);

  await phone.setOnline(true);
  while (phone.read(selectThread, 'ana').older === 'more') await phone.act(loadOlder('ana'));
  expect(phone.thread('ana')).toEqual([...times(300, (at) => `Old ${at}`), 'New: sent']);
});

test('an import that does not fit is refused whole, and costs nothing that was there', async () => {
  const phone = await livedIn();
  await phone.act(sendMessage('ana', 'Kept'));
  phone.storage.capacity = 80_000;
  const many = times(500, (at) => save(aClient(`New ${at}`, ['+12025550111'])));
  await expect(phone.act(enqueue(many))).rejects.toMatchObject({ reason: 'storage_full' });
  await settle();
  await phone.restart();
  expect([phone.read(selectOutboxItems).length, phone.read(selectClients)]).toEqual([1, byId(clients)]);
});

test('a draft that cannot be stored is told of', async () => {
  const phone = await startPhone();
  phone.storage.capacity = 0;
  await phone.act(draftChanged({ peerId: 'ana', text: 'No room' }));
  expect([phone.read(selectDraft, 'ana'), phone.alert()]).toEqual(['No room', 'draftNotStored']);
});

test.each(['get', 'keys'])(
  'when storage fails to %s, that is told, and the next start finds all again',
  async (method) => {
    const phone = await livedIn();
    await phone.act(sendMessage('bo', 'one'));
    const working = phone.storage[method];
    const failing = (key?) =>
      key && !/\/(outbox|mirror|drafts)/.test(key) ? working(key) : Promise.reject(new Error('I/O'));
    await phone.restart(() => (phone.storage[method] = failing));
    expect([phone.thread('bo'), phone.alert()]).toEqual([[], 'unsentDamaged']);
    await phone.restart(() => (phone.storage[method] = working));
    expect([phone.thread('bo'), phone.read(selectClients)]).toEqual([['one: pending'], byId(clients)]);
  },
);

test('an outbox page from a newer version of the app is told of and left as it is', async () => {
  const phone = await startPhone();
  const [key, page] = [accountKey('me', 'outbox/newer'), `${writeLine({ v: 2 })}\nanything`];
  await phone.restart(() => phone.storage.values.set(key, page));
  await phone.act(sendMessage('ana', 'one'));
  expect([phone.storage.values.get(key), phone.alert()]).toEqual([page, 'unsentDamaged']);
});

// On iOS a large value is a file of its own, which can go while its key stays.
test('an outbox page that is listed but gone is told of, once', async () => {
  const phone = await startPhone();
  await phone.restart(() => phone.storage.values.set(accountKey('me', 'outbox/gone'), null));
  expect(phone.alert()).toBe('unsentDamaged');
  await phone.restart();
  expect(phone.alert()).toBeUndefined();
});
