import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { serverTimestamp, Timestamp } from 'firebase/firestore';

import { conversationIdOf } from '@/contracts/messages';
import { EMULATORS } from '@/dev/emulators/emulator-settings';
import { logins } from '@/dev/logins.json';
import { revokeDevice } from '@/functions/src/devices/device.service';

import { bindPhone } from '../../support/bind-phone';
import { context, newCompany } from '../support/server';

let environment;
afterAll(() => environment.cleanup());

/** Everyone whom the rules must tell apart, each with a database of their own, and a sound sample of each write. */
export async function gatherActors() {
  environment = await initializeTestEnvironment({ projectId: EMULATORS.projectId });
  const [company, otherCompany] = await Promise.all([newCompany(), newCompany()]);
  const bind = async (seeded, place) => (await bindPhone(seeded, logins[place].extension)).identity;
  const identities = {
    owner: await bind(company, 0),
    peer: await bind(company, 1),
    colleague: await bind(company, 2),
    outsider: await bind(otherCompany, 0),
    revoked: await bind(company, 0),
  };
  await revokeDevice(context, identities.revoked.deviceId);

  const signedIn = Object.entries(identities).map(([name, { uid, ...claims }]) => [
    name,
    environment.authenticatedContext(uid, claims).firestore(),
  ]);
  const as = { ...Object.fromEntries(signedIn), nobody: environment.unauthenticatedContext().firestore() };

  const { uid, tenantId, deviceId } = identities.owner;
  const chat = conversationIdOf(uid, identities.peer.uid);
  const memberIds = chat.split('_');
  const now = serverTimestamp();
  const samples = {
    presence: () => ({
      tenantId,
      state: 'busy',
      updatedAt: now,
      heartbeatAt: now,
      onCall: { [deviceId]: now },
    }),
    settings: () => ({ notifyMessages: false, syncedAt: now }),
    client: (id) => ({
      id,
      ownerId: uid,
      name: 'Kenji',
      company: null,
      phones: [{ label: 'Work', number: '+15035550163' }],
      email: null,
      note: null,
      createdAt: 1,
      updatedAt: 2,
      syncedAt: now,
    }),
    call: (id) => ({
      id,
      ownerId: uid,
      direction: 'in',
      peerNumber: '',
      peerName: null,
      state: 'missed',
      startedAt: 1,
      answeredAt: null,
      endedAt: 2,
      durationSec: 0,
      reason: 'not_answered',
      quality: null,
      syncedAt: now,
    }),
    tombstone: () => ({ collection: 'clients', syncedAt: now, expiresAt: Timestamp.now() }),
    message: (id) => ({
      id,
      conversationId: chat,
      senderId: uid,
      body: 'Hello',
      createdAt: 1,
      status: 'pending',
      memberIds,
      sentAt: now,
    }),
    receipt: () => ({ deliveredUpTo: 20, readUpTo: 10, memberIds, syncedAt: now }),
  };
  return { as, identities, company, uid, tenantId, deviceId, chat, memberIds, samples };
}

/** Any error but the rules' refusal fails the test. */
export function isAllowed(attempt: Promise<unknown>) {
  return attempt.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );
}
