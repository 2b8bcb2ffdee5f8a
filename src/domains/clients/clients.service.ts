import type { Client, ClientDetails } from '@/contracts/clients';
import { Failure } from '@/contracts/failures';
import { LIMITS } from '@/contracts/limits';
import type { Write } from '@/contracts/writes';
import type { AddressBookEntry } from '@/src/ports/device.port';

import { selectAccount, selectCompany } from '../account/account.selectors';
import { selectClients } from '../mirror/mirror.selectors';
import { enqueue } from '../outbox/outbox.service';
import type { Thunk } from '../shared/store.types';
import { creationOf, editOf } from './clients.rules';
import { planImport, type Skip } from './import.rules';

export type { AddressBookEntry };

export interface ImportReport {
  added: number;
  merged: number;
  skipped: Skip[];
}

const prepareAdditions =
  (additions: ClientDetails[]): Thunk<Write[]> =>
  (_dispatch, getState, { device }) => {
    const room = LIMITS.clients - Object.keys(selectClients(getState())).length;
    if (additions.length > Math.max(room, 0)) throw new Failure('limit_reached');
    const ownerId = selectAccount(getState()).id;
    return additions.map((details) => creationOf(details, device.newId(), ownerId, Date.now()));
  };

/** `opened` is the client as the form first showed it. One that was deleted meanwhile is added anew. */
export const saveClient =
  (details: ClientDetails, opened?: Client): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const current = opened && selectClients(getState())[opened.id];
    const writes = current
      ? editOf(current, opened, details, Date.now())
      : dispatch(prepareAdditions([details]));
    if (writes) await dispatch(enqueue(writes));
  };

export const deleteClient = (id: string): Thunk<Promise<void>> =>
  enqueue({ kind: 'delete', collection: 'clients', id });

export const readAddressBook = (): Thunk<Promise<AddressBookEntry[]>> => (_dispatch, _getState, ports) =>
  ports.addressBook.read();

/** All or nothing. `plainLabel` goes on a phone that the address book gives no label. */
export const importClients =
  (entries: readonly AddressBookEntry[], plainLabel: string): Thunk<Promise<ImportReport>> =>
  async (dispatch, getState) => {
    // Repeats can be merged only with clients that have arrived.
    if (getState().mirror.clients.cursor === null) throw new Failure('unreachable');
    const clients = Object.values(selectClients(getState()));
    const { added, extended, ...report } = planImport(
      entries,
      clients,
      selectCompany(getState()),
      plainLabel,
    );
    const writes = [
      ...dispatch(prepareAdditions(added)),
      ...extended.flatMap(({ client, details }) => editOf(client, client, details, Date.now()) ?? []),
    ];
    if (writes.length > 0) await dispatch(enqueue(writes));
    return { ...report, added: added.length };
  };
