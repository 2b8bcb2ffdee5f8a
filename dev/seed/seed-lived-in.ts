import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { Timestamp, type WriteBatch } from 'firebase-admin/firestore';

import type { CallRecord } from '@/contracts/calls';
import type { Client } from '@/contracts/clients';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/contracts/limits';
import { conversationIdOf } from '@/contracts/messages';
import { paths } from '@/contracts/paths';
import { writeWelcomes } from '@/admin/welcome/write-welcomes';
import { saveConference } from '@/functions/src/conferences/conference.service';
import { recomputeConversation } from '@/functions/src/conversations/conversation.service';
import { synced } from '@/functions/src/core/documents';
import { listExtensions } from '@/functions/src/extensions/extension.store';

import { devContext } from '../emulators/dev-context';
import devLogins from '../logins.json';
import { CALLS, CHATS, CLIENTS, CONFERENCES } from './sample-data';
import { seedCompany, type SeededCompany } from './seed-company';

const WELCOME_FOLDER = path.join(__dirname, '..', '.build', 'welcome');
const HOUR_MS = 60 * MINUTE_MS;
const BETWEEN_LINES_MS = 3 * MINUTE_MS;

type UidAt = (place: number) => string;

const ago = (minutes: number): number => Date.now() - minutes * MINUTE_MS;

function put(batch: WriteBatch, collection: string, id: string, fields: object): void {
  batch.set(devContext().db.collection(collection).doc(id), fields);
}

function seedOwnRecords(batch: WriteBatch, ownerId: string): void {
  const createdAt = Date.now() - 30 * DAY_MS;
  for (const sample of CLIENTS) {
    const phones = Object.entries(sample.phones).map(([label, number]) => ({ label, number }));
    const blank = { id: randomUUID(), ownerId, company: null, email: null, note: null };
    const client: Client = { ...blank, ...sample, phones, createdAt, updatedAt: createdAt };
    put(batch, paths.clients(ownerId), client.id, synced(client));
  }
  for (const { minutesAgo, seconds = 0, ...sample } of CALLS) {
    const startedAt = ago(minutesAgo);
    const rangUntil = startedAt + 6 * SECOND_MS;
    const call: CallRecord = {
      ...sample,
      id: randomUUID(),
      ownerId,
      peerName: null,
      startedAt,
      answeredAt: seconds > 0 ? rangUntil : null,
      endedAt: rangUntil + seconds * SECOND_MS,
      durationSec: seconds,
      quality: seconds > 0 ? { lossPercent: 0.2, jitterMs: 6, roundTripMs: 48 } : null,
    };
    put(batch, paths.calls(ownerId), call.id, synced(call));
  }
  // The sample invitations are old news, not a burst of notices at the first start.
  batch.set(devContext().db.doc(paths.settings(ownerId)), synced({ noticesSeenAt: Date.now() }));
}

function seedChats(batch: WriteBatch, uidAt: UidAt): string[] {
  return CHATS.map(({ between, minutesAgo, lines }) => {
    const [first, second] = [uidAt(between[0]), uidAt(between[1])];
    const conversationId = conversationIdOf(first, second);
    const memberIds = [first, second].sort();
    const lastAt = ago(minutesAgo);

    lines.forEach((body, index) => {
      const createdAt = lastAt - (lines.length - 1 - index) * BETWEEN_LINES_MS;
      const message = {
        id: randomUUID(),
        conversationId,
        senderId: index % 2 ? second : first,
        body,
        createdAt,
      };
      const stored = { ...message, memberIds, status: 'pending', sentAt: Timestamp.fromMillis(createdAt) };
      put(batch, paths.messages(conversationId), message.id, stored);
    });
    const receipt = synced({ memberIds, deliveredUpTo: lastAt, readUpTo: lastAt - 1 });
    for (const uid of memberIds) put(batch, paths.receipts(conversationId), uid, receipt);
    return conversationId;
  });
}

async function seedConferences(tenantId: string, uidAt: UidAt): Promise<void> {
  const thisHour = Math.floor(Date.now() / HOUR_MS) * HOUR_MS;
  const lastWeek = { ...devContext(), now: () => thisHour - 7 * DAY_MS };
  for (const { host, invited, inHours, ...sample } of CONFERENCES) {
    const participants = invited.map((place) => ({ colleagueId: uidAt(place) }));
    const plan = {
      ...sample,
      id: randomUUID(),
      startAt: thisHour + inHours * HOUR_MS,
      participants,
      pin: null,
    };
    await saveConference(lastWeek, { uid: uidAt(host), tenantId }, plan);
  }
}

/** Puts something on every tab. The last login has nothing, for the empty states. */
export async function addSampleData({ company, people }: SeededCompany): Promise<void> {
  const context = devContext();
  const uidAt: UidAt = (place) => people[place]!.uid;

  const batch = context.db.batch();
  for (const { uid } of people.slice(0, -1)) seedOwnRecords(batch, uid);
  const conversationIds = seedChats(batch, uidAt);
  await batch.commit();

  await Promise.all([
    ...conversationIds.map((id) => recomputeConversation(context, id)),
    seedConferences(company.id, uidAt),
  ]);
}

/** The company of logins.json, with its sample data and its welcome messages. */
export async function seedLivedInCompany(options: {
  socketUrl: string;
  domain?: string;
}): Promise<SeededCompany & { welcomeFolder: string }> {
  const context = devContext();
  const seeded = await seedCompany({ domain: devLogins.domain, ...options });
  const holders = await listExtensions(context, seeded.company.id);
  await Promise.all([
    addSampleData(seeded),
    writeWelcomes(context, seeded, holders, { folder: WELCOME_FOLDER, language: 'en' }),
  ]);
  return { ...seeded, welcomeFolder: WELCOME_FOLDER };
}
