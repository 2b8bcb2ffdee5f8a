import { LIMITS } from '@/contracts/limits';
import { importClients, saveClient } from '@/src/domains/clients/clients.service';
import { selectClients, selectSyncState } from '@/src/domains/mirror/mirror.selectors';

import { createFakePorts } from '../../fakes/fake-ports';
import { aClient, anEntry } from '../../support/sample-people';
import { startSignedIn, until } from '../../support/start-signed-in';

test('at the limit, additions are refused whole and edits still go through', async () => {
  const clients = Array.from({ length: LIMITS.clients - 1 }, (_, at) =>
    aClient(`Client ${at}`, ['+12025550123']),
  );
  const ports = createFakePorts();
  ports.server.put('clients', clients);
  const { store, stop } = await startSignedIn(ports);
  await until(store, (state) => selectSyncState(state, 'clients') === 'synced');
  const entries = [anEntry('Ana', ['2025550101']), anEntry('Ben', ['2025550102'])];
  const refusal = { reason: 'limit_reached' };

  await expect(store.dispatch(importClients(entries, 'Other'))).rejects.toMatchObject(refusal);
  await expect(store.dispatch(importClients(entries.slice(1), 'Other'))).resolves.toMatchObject({ added: 1 });
  await expect(store.dispatch(saveClient(clients[0]))).rejects.toMatchObject(refusal);
  await store.dispatch(saveClient({ ...clients[0], company: 'Acme' }, clients[0]));

  const held = selectClients(store.getState());
  stop();
  expect(Object.keys(held)).toHaveLength(LIMITS.clients);
  expect(held[clients[0].id].company).toBe('Acme');
});

test('an import is refused while the clients that it may repeat have not arrived', async () => {
  const ports = createFakePorts();
  ports.server.put('clients', aClient('Ana', ['+12025550101']));
  ports.server.setSync('failing');
  const { store, stop } = await startSignedIn(ports);
  await until(store, (state) => selectSyncState(state, 'clients') === 'failed');

  const importing = store.dispatch(importClients([anEntry('Ana', ['2025550101'])], 'Other'));
  await expect(importing.finally(stop)).rejects.toMatchObject({ reason: 'unreachable' });
});
