import type { Account } from '@/contracts/account';
import type { CallRecord } from '@/contracts/calls';
import type { Company } from '@/contracts/company';
import { toE164, toWireForm } from '@/contracts/dialling';
import type { HookReply, HookRequest } from '@/contracts/hook';
import { DAY_MS, SECOND_MS } from '@/contracts/limits';
import type { Notice } from '@/contracts/notices';
import { paths } from '@/contracts/paths';
import type { OwnPresence } from '@/contracts/presence';

import { writeNotice } from '../conferences/notice.store';
import type { ServerContext } from '../core/context';
import { readDocument, readDocuments, readQuery } from '../core/documents';
import { queries } from '../core/queries';
import { refundQuotas, spendQuotas } from '../core/rate-limit';
import { mayRing, spendTollCall } from '../tolls/toll.service';

async function readWishes(
  context: ServerContext,
  company: Company,
  uid: string,
): Promise<{ quiet: boolean; account: Account | null }> {
  const [presence, account] = await Promise.all([
    readDocument<OwnPresence<unknown>>(context, paths.ownPresence(uid)),
    company.features.mobileFallback ? readDocument<Account>(context, paths.account(uid)) : null,
  ]);
  return { quiet: presence?.state === 'dnd', account };
}

export async function decideRing(context: ServerContext, company: Company, uid: string): Promise<HookReply> {
  const { quiet, account } = await readWishes(context, company, uid);
  if (quiet) return { verdict: 'do_not_disturb' };
  return { verdict: account?.mobileNumber ? 'ring_or_mobile' : 'ring' };
}

/** A repeated question about one call is not counted again. */
async function payOnce(context: ServerContext, uid: string, call: string): Promise<boolean> {
  const firstAsk = [{ key: `mobile:${uid}:${call}`, limit: 1, windowMs: DAY_MS }];
  if (!(await spendQuotas(context, firstAsk)) || (await spendTollCall(context, uid))) return true;
  await refundQuotas(context, firstAsk);
  return false;
}

export async function decideMobile(
  context: ServerContext,
  company: Company,
  uid: string,
  { call }: HookRequest<'mobile'>,
): Promise<HookReply> {
  const { quiet, account } = await readWishes(context, company, uid);
  if (quiet) return { verdict: 'do_not_disturb' };
  const number = account?.mobileNumber;
  // The company's limits may have changed since the number was set.
  const allowed = number && (await mayRing(context, company, number)) && (await payOnce(context, uid, call));
  return allowed
    ? { verdict: 'dial', number: toWireForm(number, company), callerId: account.callerIdNumber }
    : { verdict: 'refuse' };
}

/** Leaves a notice, unless this call is already known: reported before, logged by the app, or deleted. */
export async function noteMissedCall(
  context: ServerContext,
  company: Company,
  uid: string,
  { call: id, from, name, reason, age, rang }: HookRequest<'missed'>,
): Promise<HookReply> {
  const startedAt = context.now() - age * SECOND_MS;
  const peerNumber = /^\+?\d+$/.test(from) ? (toE164(from, company.region) ?? from) : '';
  const call: CallRecord = {
    id,
    ownerId: uid,
    direction: 'in',
    peerNumber,
    peerName: peerNumber && name && name !== from ? name : null,
    state: 'missed',
    startedAt,
    answeredAt: null,
    endedAt: startedAt + Math.min(rang, age) * SECOND_MS,
    durationSec: 0,
    reason,
    quality: null,
  };

  const traces = [paths.notices, paths.calls, paths.tombstones].map((path) => `${path(uid)}/${id}`);
  await context.db.runTransaction(async (transaction) => {
    if ((await readDocuments(context, traces, transaction)).some(Boolean)) return;
    // The app takes only notices newer than its last, so reports that race must be stamped in the order stored.
    const [newest] = await readQuery<Notice>(queries.newestNotice(context.db, uid), transaction);
    const createdAt = Math.max(context.now(), (newest?.createdAt ?? 0) + 1);
    writeNotice(context, transaction, uid, { id, kind: 'missed_call', createdAt, call });
  });
  return { verdict: 'noted' };
}
