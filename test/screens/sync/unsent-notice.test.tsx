import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { selectClients } from '@/src/domains/mirror/mirror.selectors';
import { UnsentNotice } from '@/src/domains/outbox/components/unsent-notice';
import { enqueue } from '@/src/domains/outbox/outbox.service';

import { renderScreens } from '../../support/render-screens';
import { aClient } from '../../support/sample-people';
import { startSignedIn } from '../../support/start-signed-in';

const acme = aClient('Acme', ['+12025550111']);

async function press(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

test('a refused change can be discarded, brought back, and sent again', async () => {
  const app = await startSignedIn();
  const { server } = app.ports;
  await renderScreens(app, { Client: () => <UnsentNotice recordId={acme.id} /> });
  server.failWrites('denied');
  await act(() => app.store.dispatch(enqueue({ kind: 'client', client: acme, changed: ['name'] })));

  await press('Discard');
  expect(selectClients(app.store.getState())).toEqual({});
  await press('Undo');
  server.failWrites(null);
  await press('Try again');
  await waitFor(() => expect(server.records('clients')).toEqual([acme]));
  expect(screen.queryByRole('button')).toBeNull();
});
