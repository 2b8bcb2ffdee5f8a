import type { FailureReason } from '@/contracts/failures';
import { LIMITS, SECOND_MS } from '@/contracts/limits';
import { mergeCall, mergeClient, mergeReceipt, mergeSettings } from '@/contracts/merges';
import type { OutboxItem } from '@/contracts/stored-sync';
import { targetOf, type Write } from '@/contracts/writes';

const LONGEST_PAUSE_MS = 30 * SECOND_MS;

export function inOrder(items: OutboxItem[]): OutboxItem[] {
  return [...items].sort((one, other) => one.order - other.order);
}

export function recordKeyOf(write: Write): string {
  const { collection, id } = targetOf(write);
  return `${collection}/${id}`;
}

/** Lanes do not wait for each other, so an import never holds up a chat. */
export function laneOf(write: Write): string {
  return write.kind === 'message' ? write.message.conversationId : targetOf(write).collection;
}

/** Whether signing out should warn of it. */
export function wouldBeMissed({ kind }: Write): boolean {
  return kind !== 'receipt' && kind !== 'settings' && kind !== 'presence';
}

/** Null for a write that does not name its author. */
export function authorOf(write: Write): string | null {
  if (write.kind === 'message') return write.message.senderId;
  if (write.kind === 'client') return write.client.ownerId;
  return write.kind === 'call' ? write.call.ownerId : null;
}

/** Two writes to one record become one, so that retrying the older can never undo the newer. */
export function combine(held: Pick<OutboxItem, 'write' | 'status'> | undefined, newer: Write): Write {
  const older = held?.write;
  // A record whose delete failed is back on screen, where it can be edited.
  if (older?.kind === 'delete' && held?.status !== 'failed') return older;
  if (older?.kind === 'client' && newer.kind === 'client') {
    const changed = [...new Set([...older.changed, ...newer.changed])];
    return { ...newer, client: mergeClient(older.client, newer), changed };
  }
  if (older?.kind === 'call' && newer.kind === 'call') {
    return { ...newer, call: mergeCall(older.call, newer.call) };
  }
  if (older?.kind === 'receipt' && newer.kind === 'receipt') {
    return { ...newer, receipt: mergeReceipt(older.receipt, newer.receipt) };
  }
  if (older?.kind === 'settings' && newer.kind === 'settings') {
    return { ...newer, changes: mergeSettings(older.changes, newer.changes) };
  }
  return newer;
}

/** The server understood the write and said no. */
export function isRefusal(reason: FailureReason): boolean {
  return reason !== 'unreachable' && reason !== 'signed_out' && reason !== 'unexpected';
}

export function pauseAfter(failures: number): number {
  return Math.min(SECOND_MS * 3 ** (failures - 1), LONGEST_PAUSE_MS);
}

/** What follows a failed try, given the reasons why the item's earlier tries failed. */
export function afterFailure(
  write: Write,
  reason: FailureReason,
  earlier: FailureReason[],
): 'again' | 'later' | 'fail' {
  // A write that was stored is denied when the network repeats it, and the second try finds that out.
  if (reason === 'denied') return earlier.at(-1) === 'denied' ? 'fail' : 'again';
  if (isRefusal(reason)) return 'fail';

  // A message that is late should say so. Anything else can wait for as long as the server is away.
  const counts = (one: FailureReason): boolean =>
    one === 'unexpected' || (one === 'unreachable' && write.kind === 'message');
  return [...earlier, reason].filter(counts).length >= LIMITS.sendTries ? 'fail' : 'later';
}
