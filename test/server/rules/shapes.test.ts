import { randomUUID } from 'node:crypto';

import { deleteField, doc, serverTimestamp, setDoc, Timestamp } from 'firebase/firestore';

import { callRecordSchema, endReasonField } from '@/contracts/calls';
import { clientSchema } from '@/contracts/clients';
import { DAY_MS, LIMITS } from '@/contracts/limits';
import { conversationIdOf } from '@/contracts/messages';
import { paths } from '@/contracts/paths';
import { CHOSEN_PRESENCES } from '@/contracts/presence';
import { DEFAULT_SETTINGS } from '@/contracts/settings';
import { removeExtension } from '@/functions/src/extensions/holder.service';

import { context } from '../support/server';
import { gatherActors, isAllowed } from './actors';

const tomorrow = Timestamp.fromMillis(Date.now() + DAY_MS);
const phone = { label: 'Work', number: '+15035550163' };
const text = (length) => 'ñ'.repeat(length);
let scene;

beforeAll(async () => (scene = await gatherActors()));

/** The owner writes a sound document with some changes. An undefined field is left out. */
function accepts(kind, changes, { id = randomUUID(), chat = scene.chat } = {}) {
  const { uid } = scene;
  const path = {
    presence: paths.ownPresence(uid),
    settings: paths.settings(uid),
    client: `${paths.clients(uid)}/${id}`,
    call: `${paths.calls(uid)}/${id}`,
    tombstone: `${paths.tombstones(uid)}/${id}`,
    message: `${paths.messages(chat)}/${id}`,
    receipt: `${paths.receipts(chat)}/${uid}`,
  }[kind];
  const fields = Object.entries({ ...scene.samples[kind](id), ...changes }).filter(
    ([, value]) => value !== undefined,
  );
  return isAllowed(setDoc(doc(scene.as.owner, path), Object.fromEntries(fields)));
}

async function accepted(kind, attempts) {
  const passed = [];
  for (const changes of attempts) if (await accepts(kind, changes)) passed.push(changes);
  return passed;
}

test.each(['presence', 'settings', 'client', 'call', 'tombstone', 'message', 'receipt'])(
  '%s: an extra field is refused, and so is any field of the wrong type',
  async (kind) => {
    const mistyped = Object.keys(scene.samples[kind]()).map((field) => ({ [field]: [true] }));
    expect(await accepted(kind, [{}, { role: 'administrator' }, ...mistyped])).toEqual([{}]);
  },
);

test.each(['client', 'call', 'tombstone', 'message', 'receipt'])(
  '%s: no field may be missing',
  async (kind) => {
    const lacking = Object.keys(scene.samples[kind]()).map((field) => ({ [field]: undefined }));
    expect(await accepted(kind, lacking)).toEqual([]);
  },
);

test.each([
  ['message', 'body', LIMITS.messageLength, text],
  ['message', 'body', LIMITS.messageLength / 2, (count) => '😀'.repeat(count)],
  ['client', 'name', LIMITS.nameLength, text],
  ['client', 'company', LIMITS.nameLength, text],
  ['client', 'email', LIMITS.emailLength, text],
  ['client', 'note', LIMITS.noteLength, text],
  ['client', 'phones', LIMITS.phonesPerClient, (count) => Array(count).fill(phone)],
  ['client', 'phones', LIMITS.labelLength, (length) => [{ ...phone, label: text(length) }]],
  ['call', 'peerNumber', LIMITS.dialledLength, text],
  ['call', 'peerName', LIMITS.nameLength, text],
])("%s: %s has the contracts' limit of %i", async (kind, field, limit, sized) => {
  expect(await accepts(kind, { [field]: sized(limit) })).toBe(true);
  expect(await accepts(kind, { [field]: sized(limit + 1) })).toBe(false);
});

test('every field and choice of the contracts is accepted', async () => {
  for (const [kind, schema] of Object.entries({ client: clientSchema, call: callRecordSchema })) {
    expect(Object.keys(scene.samples[kind]()).sort()).toEqual(
      [...Object.keys(schema.shape), 'syncedAt'].sort(),
    );
  }
  const attempts = {
    settings: [DEFAULT_SETTINGS],
    presence: CHOSEN_PRESENCES.map((state) => ({ state })),
    call: [
      ...callRecordSchema.shape.state.options.map((state) => ({ state })),
      ...endReasonField.options.map((reason) => ({ reason })),
      { direction: 'out', answeredAt: 1, quality: { lossPercent: 0.5, jitterMs: 3, roundTripMs: 40 } },
    ],
  };
  for (const [kind, sound] of Object.entries(attempts)) expect(await accepted(kind, sound)).toEqual(sound);
});

test('forged senders, owners, marks and times are refused', async () => {
  const { peer, colleague, outsider } = scene.identities;
  const forgeries = {
    message: [
      { senderId: peer.uid },
      { id: 'another' },
      { conversationId: 'another' },
      { memberIds: [scene.uid, colleague.uid].sort() },
      { status: 'read' },
      { sentAt: tomorrow },
      { body: '' },
      { createdAt: -1 },
    ],
    client: [
      { ownerId: peer.uid },
      { id: 'another' },
      { syncedAt: tomorrow },
      { name: '' },
      { phones: [] },
      { phones: [{ ...phone, extra: 1 }] },
      { phones: [phone, phone, phone, phone, { ...phone, number: '555' }] },
    ],
    call: [{ ownerId: peer.uid }, { state: 'lost' }, { durationSec: -1 }, { quality: { note: text(9) } }],
    tombstone: [{ collection: 'devices' }, { syncedAt: tomorrow }],
    presence: [
      { tenantId: outsider.tenantId },
      { state: 'on_call' },
      { heartbeatAt: tomorrow },
      { onCall: { [scene.deviceId]: tomorrow } },
      { onCall: { [peer.deviceId]: serverTimestamp() } },
    ],
  };
  for (const [kind, forged] of Object.entries(forgeries)) expect(await accepted(kind, forged)).toEqual([]);
  expect(await accepts('message', {}, { id: 'x'.repeat(101) })).toBe(false);
});

test('a receipt moves only forward, and never into the future', async () => {
  const forward = [{}, { deliveredUpTo: 30, readUpTo: 30 }, { deliveredUpTo: 30, readUpTo: 30 }];
  expect(await accepted('receipt', forward)).toEqual(forward);
  const wrong = [
    { deliveredUpTo: 30, readUpTo: 29 },
    { deliveredUpTo: 30, readUpTo: 31 },
    { deliveredUpTo: tomorrow.toMillis(), readUpTo: 30 },
    { deliveredUpTo: 30, readUpTo: 30, memberIds: [scene.uid, scene.identities.colleague.uid] },
  ];
  expect(await accepted('receipt', wrong)).toEqual([]);
});

test('a conversation takes two colleagues of one company, under their one id', async () => {
  const [, , colleague, leaver] = scene.company.people;
  await removeExtension(context, scene.tenantId, leaver.extension);
  const writesTo = (chat) =>
    accepts('message', { conversationId: chat, memberIds: chat.split('_') }, { chat });
  const foreign = conversationIdOf(scene.uid, scene.identities.outsider.uid);

  expect({
    colleague: await writesTo(conversationIdOf(scene.uid, colleague.uid)),
    leaver: await writesTo(conversationIdOf(scene.uid, leaver.uid)),
    outsider: await writesTo(foreign),
    receiptToOutsider: await accepts('receipt', { memberIds: foreign.split('_') }, { chat: foreign }),
    oneself: await writesTo(conversationIdOf(scene.uid, scene.uid)),
    reversed: await writesTo([...scene.memberIds].reverse().join('_')),
    three: await writesTo(`${scene.chat}_${colleague.uid}`),
  }).toEqual({
    colleague: true,
    leaver: false,
    outsider: false,
    receiptToOutsider: false,
    oneself: false,
    reversed: false,
    three: false,
  });
});

test('a first heartbeat needs no state, and a device can set and clear its call mark', async () => {
  const { uid, tenantId, deviceId } = scene.identities.colleague;
  for (const mark of [deleteField(), serverTimestamp(), deleteField()]) {
    const beat = { tenantId, heartbeatAt: serverTimestamp(), onCall: { [deviceId]: mark } };
    expect(
      await isAllowed(setDoc(doc(scene.as.colleague, paths.ownPresence(uid)), beat, { merge: true })),
    ).toBe(true);
  }
});
