import { paths } from '@/contracts/paths';
import { devContext } from '@/dev/emulators/dev-context';
import { EMULATORS } from '@/dev/emulators/emulator-settings';

import { bubble, chatWith, mark, send } from '../../support/app/chat-steps';
import { expect, test } from '../fixtures';

const { firestore } = EMULATORS.ports;

test('a message whose reply is lost is sent once and unmarked; one that is refused fails with a toast', async ({
  signedIn,
  company,
}) => {
  const [ada, bruno] = await Promise.all([signedIn(0), signedIn(1)]);
  for (const [phone, peer] of [
    [ada, bruno],
    [bruno, ada],
  ]) {
    await phone.openTab('Chat');
    await phone.button('New chat').click();
    await chatWith(phone, peer).click();
  }
  const toast = ada.page.getByText('The server refused a change');
  await send(ada, 'First');
  await expect(mark(ada, 'First')).toHaveAccessibleName('Read');

  // Chromium repeats a request whose connection closes unanswered, and the rules deny the repeat.
  ada.network.stall(firestore, ['received']);
  await send(ada, 'Second');
  await expect(bubble(bruno, 'Second')).toBeVisible();
  await send(ada, 'Third');
  ada.network.cut(firestore);
  await expect(mark(ada, 'Third')).toHaveAccessibleName('Read');
  for (const { page } of [ada, bruno]) await expect(page.getByRole('article')).toHaveCount(3);
  await expect(mark(ada, 'Second')).toHaveAccessibleName('Read');
  await expect(toast).toBeHidden();

  const brunosRow = devContext().db.doc(`${paths.directory(company.company.id)}/${bruno.uid}`);
  await ada.setOffline(true);
  await send(ada, 'Fourth');
  await brunosRow.update({ active: false });
  await ada.setOffline(false);
  await expect(toast).toBeVisible();
  await expect(mark(ada, 'Fourth')).toHaveAccessibleName('Failed');
  await ada.screenshots('message-refused');
});
