import { Failure } from '@/contracts/failures';
import { writeSchema, type Write } from '@/contracts/writes';

import { selectIdentity } from '../account/account.selectors';
import type { Thunk } from '../shared/store.types';
import { authorOf } from './outbox.rules';
import { itemsDropped, retryAsked, writesOffered } from './outbox.slice';

/**
 * Resolves once the writes are stored on the device and shown as pending. It takes all of them or none,
 * and rejects with `storage_full`, `limit_reached`, `invalid_request` or `signed_out`.
 */
export const enqueue =
  (offered: Write | Write[]): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { uid } = selectIdentity(getState());
    const writes = [offered].flat().map((one) => {
      // What does not fit the schema now could not be read back after a restart.
      const { data: write, error } = writeSchema.safeParse(one);
      if (!write) throw new Failure('invalid_request', error.message);
      if ((authorOf(write) ?? uid) !== uid) throw new Failure('signed_out');
      return write;
    });

    let stored: Promise<void> | undefined;
    dispatch(writesOffered({ writes, answer: (promise) => void (stored = promise) }));
    if (!stored) throw new Failure('signed_out');
    await stored;
  };

export const retryWrite =
  (itemId: string): Thunk =>
  (dispatch) =>
    void dispatch(retryAsked(itemId));

export const discardWrite =
  (itemId: string): Thunk =>
  (dispatch) =>
    void dispatch(itemsDropped([itemId]));
