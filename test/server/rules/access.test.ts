import { randomUUID } from 'node:crypto';

import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  where,
} from 'firebase/firestore';

import { paths } from '@/contracts/paths';

import { context } from '../support/server';
import { gatherActors, isAllowed } from './actors';

const OWNER = ['owner'];
const MEMBERS = ['owner', 'peer'];
const COMPANY = ['owner', 'peer', 'colleague'];
let scene;

beforeAll(async () => {
  scene = await gatherActors();
  await scene.company.setupCode(scene.identities.peer.extension);
});

/** Those of the six who are allowed. `prepare` restores the document before each. */
async function whoMay(attempt, prepare?) {
  const allowed = [];
  for (const [name, db] of Object.entries(scene.as)) {
    await prepare?.();
    if (await isAllowed(attempt(db))) allowed.push(name);
  }
  return allowed;
}

const parentOf = (path) => path.slice(0, path.lastIndexOf('/'));
const firstOf = async (path) => (await context.db.collection(path).limit(1).get()).docs[0].ref.path;

describe('what the server writes, nobody else can', () => {
  const made = async (path, fields = {}) => (await context.db.doc(path).set(fields)) && path;

  test.each([
    ['a phone system', () => paths.phoneSystem(scene.company.domain), [], []],
    ['a company', () => paths.tenant(scene.tenantId), COMPANY, []],
    ['an extension', () => firstOf(paths.extensions(scene.tenantId)), [], []],
    ['a booking', () => made(`${paths.bookings(scene.tenantId)}/one`), [], []],
    ['a directory row', () => `${paths.directory(scene.tenantId)}/${scene.uid}`, COMPANY, COMPANY],
    ['shown presence', () => made(`${paths.shownPresence(scene.tenantId)}/${scene.uid}`), COMPANY, COMPANY],
    ['an account', () => paths.account(scene.uid), OWNER, []],
    ['a device', () => `${paths.devices(scene.uid)}/${scene.deviceId}`, OWNER, OWNER],
    ['a notice', () => made(`${paths.notices(scene.uid)}/one`), OWNER, OWNER],
    ['a conversation', () => `${paths.conversations}/${scene.chat}`, MEMBERS, []],
    [
      'a conference',
      () => made(`${paths.conferences}/${randomUUID()}`, { hostId: scene.uid, memberIds: scene.memberIds }),
      MEMBERS,
      [],
    ],
    [
      'a SIP secret',
      () => `${paths.sipSecrets}/${scene.tenantId}_${scene.identities.owner.extension}`,
      [],
      [],
    ],
    ['a setup token', () => firstOf(paths.setupTokens), [], []],
    ['a counter of guesses', () => made(`${paths.rateLimits}/one`), [], []],
    ['a device binding', () => `${paths.deviceBindings}/${scene.deviceId}`, [], []],
    ["the key's fingerprint", () => paths.sealingKey, [], []],
    ['a collection that we do not have', () => `${paths.account(scene.uid)}/messages/one`, [], []],
  ])('%s', async (_name, find, get, list) => {
    const path = await find();
    const forged = { role: 'administrator', plan: 'premium', callerIdNumber: '+12025550111' };
    expect({
      get: await whoMay((db) => getDocFromServer(doc(db, path))),
      list: await whoMay((db) => getDocsFromServer(collection(db, parentOf(path)))),
      create: await whoMay((db) => setDoc(doc(db, parentOf(path), randomUUID()), forged)),
      update: await whoMay((db) => setDoc(doc(db, path), forged, { merge: true })),
      delete: await whoMay((db) => deleteDoc(doc(db, path))),
    }).toEqual({ get, list, create: [], update: [], delete: [] });
  });
});

describe('what a user writes, only its owner can', () => {
  const own = { get: OWNER, list: OWNER, create: OWNER, update: OWNER, delete: [] };
  const shared = { ...own, get: MEMBERS, list: MEMBERS };

  test.each([
    ['presence', () => paths.ownPresence(scene.uid), { ...own, list: [] }],
    ['settings', () => paths.settings(scene.uid), { ...own, list: [] }],
    ['client', () => `${paths.clients(scene.uid)}/one`, { ...own, delete: OWNER }],
    ['call', () => `${paths.calls(scene.uid)}/one`, { ...own, delete: OWNER }],
    ['tombstone', () => `${paths.tombstones(scene.uid)}/one`, own],
    ['message', () => `${paths.messages(scene.chat)}/one`, { ...shared, update: [] }],
    ['receipt', () => `${paths.receipts(scene.chat)}/${scene.uid}`, shared],
  ])('%s', async (kind, find, expected) => {
    const path = find();
    const write = (db) => setDoc(doc(db, path), scene.samples[kind]('one'));
    const get = (db) => getDocFromServer(doc(db, path));
    const absent = () => context.db.doc(path).delete();
    const present = async () => (await context.db.doc(path).get()).exists || write(scene.as.owner);

    expect(await whoMay(get)).toEqual(expected.get);
    expect({
      create: await whoMay(write, absent),
      update: await whoMay(write, present),
      get: await whoMay(get),
      list: await whoMay((db) => getDocsFromServer(collection(db, parentOf(path)))),
      delete: await whoMay((db) => deleteDoc(doc(db, path)), present),
    }).toEqual(expected);
  });
});

test.each([
  ['conversations', collection],
  ['conferences', collection],
  ['messages', collectionGroup],
  ['receipts', collectionGroup],
])('a user can list only the %s that they are a member of', async (name, source) => {
  const ofOwner = where('memberIds', 'array-contains', scene.uid);
  expect(await whoMay((db) => getDocsFromServer(query(source(db, name), ofOwner)))).toEqual(OWNER);
  expect(await whoMay((db) => getDocsFromServer(source(db, name)))).toEqual([]);
});

test('a revoked phone can see that its device document is gone, and cannot put it back', async () => {
  const own = doc(scene.as.revoked, paths.devices(scene.uid), scene.identities.revoked.deviceId);
  expect((await getDocFromServer(own)).exists()).toBe(false);
  expect(await isAllowed(setDoc(own, { platform: 'web', createdAt: 1 }))).toBe(false);
});
