import { Timestamp, type Firestore, type Query } from 'firebase-admin/firestore';

import { paths } from '@/contracts/paths';

/** The emulator enforces no index, so a test holds each of these against firestore.indexes.json. */
export const queries = {
  devicesOfCompany: (db: Firestore, tenantId: string): Query =>
    db.collection(paths.deviceBindings).where('tenantId', '==', tenantId),

  devicesOfHolder: (db: Firestore, uid: string): Query =>
    db.collection(paths.deviceBindings).where('uid', '==', uid),

  heartbeatsBetween: (db: Firestore, afterMs: number, untilMs: number): Query =>
    db
      .collection(paths.ownPresences)
      .where('heartbeatAt', '>', Timestamp.fromMillis(afterMs))
      .where('heartbeatAt', '<=', Timestamp.fromMillis(untilMs))
      .orderBy('heartbeatAt'),

  lastMessage: (db: Firestore, conversationId: string): Query =>
    db.collection(paths.messages(conversationId)).orderBy('sentAt', 'desc').limit(1),

  messagesSince: (db: Firestore, conversationId: string, senderId: string, fromMs: number): Query =>
    db
      .collection(paths.messages(conversationId))
      .where('senderId', '==', senderId)
      .where('sentAt', '>=', Timestamp.fromMillis(fromMs)),

  extensionShowing: (db: Firestore, tenantId: string, number: string): Query =>
    db.collection(paths.extensions(tenantId)).where('callerIdNumber', '==', number).limit(1),

  bookingsEndingBetween: (db: Firestore, tenantId: string, afterMs: number, beforeMs: number): Query =>
    db.collection(paths.bookings(tenantId)).where('endsAt', '>', afterMs).where('endsAt', '<', beforeMs),

  nextBookingOfRoom: (db: Firestore, tenantId: string, room: string, nowMs: number): Query =>
    db
      .collection(paths.bookings(tenantId))
      .where('room', '==', room)
      .where('endsAt', '>', nowMs)
      .orderBy('endsAt')
      .limit(1),

  newestNotice: (db: Firestore, uid: string): Query =>
    db.collection(paths.notices(uid)).orderBy('createdAt', 'desc').limit(1),

  conferencesOfHost: (db: Firestore, uid: string): Query =>
    db.collection(paths.conferences).where('hostId', '==', uid),

  begunConferences: (db: Firestore, nowMs: number): Query =>
    db
      .collection(paths.conferences)
      .where('status', 'in', ['scheduled', 'live'])
      .where('startAt', '<=', nowMs),
};
