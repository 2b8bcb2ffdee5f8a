import { createSelector } from '@reduxjs/toolkit';

import type { Client } from '@/contracts/clients';

import { selectClients } from '../mirror/mirror.selectors';
import type { RootState, Selector } from '../shared/store.types';
import { createSearch } from './search.rules';

export const clientSearch = createSearch<Client>(({ name, company, phones }) => ({
  name,
  company,
  numbers: phones.map((phone) => phone.number),
}));

export const selectSortedClients: Selector<Client[]> = createSelector([selectClients], (clients) =>
  clientSearch.sort(Object.values(clients)),
);

const selectNumberIndex = createSelector([selectClients], (clients) => {
  const index = new Map<string, Client[]>();
  for (const client of Object.values(clients)) {
    for (const { number } of client.phones) {
      const holders = index.get(number);
      if (holders) holders.push(client);
      else index.set(number, [client]);
    }
  }
  return index;
});

/** Where several clients share a number, the oldest has it, so that every device shows the same name. */
export function selectClientByNumber(
  state: RootState,
  number: string,
  exceptId?: string,
): Client | undefined {
  return selectNumberIndex(state)
    .get(number)
    ?.reduce<Client | undefined>(
      (oldest, client) =>
        client.id === exceptId || (oldest && oldest.createdAt <= client.createdAt) ? oldest : client,
      undefined,
    );
}
