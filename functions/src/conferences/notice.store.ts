import type { Transaction } from 'firebase-admin/firestore';

import { TIMING } from '@/contracts/limits';
import type { Notice } from '@/contracts/notices';
import { paths } from '@/contracts/paths';

import type { ServerContext } from '../core/context';
import { expiring, synced } from '../core/documents';

/** Written with the change that it tells of, so it is sent exactly once. */
export function writeNotice(
  context: ServerContext,
  transaction: Transaction,
  uid: string,
  notice: Notice,
): void {
  transaction.create(
    context.db.collection(paths.notices(uid)).doc(notice.id),
    synced(expiring(notice, notice.createdAt + TIMING.noticeMs)),
  );
}
