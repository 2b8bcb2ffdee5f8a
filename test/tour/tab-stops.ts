export async function keypadAndHistory({ button, field, openTab, stop, press, words }) {
  const { common, calls } = words;
  await stop('keypad-empty', calls.keypad.paste, { wide: true });
  await field(calls.keypad.number).fill('20');
  await stop('keypad-matches', 'Bruno');
  await field(calls.keypad.number).fill('4155550122');
  await stop('keypad', 'Marguerite');

  await openTab(common.tabs.Calls);
  await stop('history', 'Tomás', { wide: true });
  await button(calls.history.details).nth(1).click();
  await stop('call-details', calls.callAgain);
  await press(common.back);
}

export async function contacts({ field, openTab, stop, press, words }) {
  const { common, contacts: text } = words;
  await openTab(common.tabs.Contacts);
  await stop('colleagues', text.presence.on_call, { wide: true });
  await press(/^Chloé/);
  await stop('colleague', text.statusSince);
  await press(common.back);

  await openTab(text.clients);
  await stop('clients', 'Imogen');
  await press(/^Marguerite/);
  await stop('client', text.form.addPhone, { wide: true });
  await field(text.form.company).fill('Tidewater');
  await press(common.cancel);
  await stop('discard-changes', common.discardTitle);
  await press(common.discard);
}

export async function chat({ page, field, openTab, stop, press, words }) {
  const { common, chat: text } = words;
  await openTab(common.tabs.Chat);
  await stop('chats', 'They did.');
  await press(text.newChat);
  await stop('new-chat', 'Bruno');
  await press(/^Bruno/);
  for (const line of ['Calling her now.', 'Can you join the lease review tomorrow? I booked a room.']) {
    await field(text.message).fill(line);
    await press(text.send);
  }
  await page.getByRole('img', { name: text.marks.sent, exact: true }).nth(1).waitFor();
  await stop('conversation', 'I booked a room', { wide: true });
  await press(common.back);
}

export async function conferences({ page, openTab, stop, press, words }) {
  const { common, conferences: text } = words;
  await openTab(common.tabs.Conferences);
  await stop('conferences', 'Pier 9 planning', { wide: true });
  await press(/Tidewater lease review/);
  await stop('conference', text.access.invited);
  await press(text.edit);
  await stop('conference-form', text.editTitle);
  await press(text.addParticipants);
  await page.getByRole('checkbox').first().waitFor();
  await stop('conference-participants', text.done);
  await press(text.done);
  await press(common.cancel);
  await press(common.back);
}

export async function emptyTabs({ openTab, stop, setOffline, words }) {
  const { tabs } = words.common;
  await openTab(tabs.Calls);
  await stop('list-not-loaded', words.contacts.notLoaded);
  await setOffline(true);
  await setOffline(false);
  await stop('history-empty', words.calls.history.empty);
  await openTab(tabs.Contacts);
  await openTab(words.contacts.clients);
  await stop('clients-empty', words.contacts.noClients);
  await openTab(tabs.Chat);
  await stop('chats-empty', words.chat.empty, { wide: true });
  await openTab(tabs.Conferences);
  await stop('conferences-empty', words.conferences.empty.upcoming.title);
}
