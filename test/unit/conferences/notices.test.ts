import { selectSettings, selectSyncState } from '@/src/domains/mirror/mirror.selectors';

import { createFakePorts } from '../../fakes/fake-ports';
import { aConference, inMinutes } from '../../support/sample-conferences';
import { startSignedIn, until } from '../../support/start-signed-in';

const aNotice = (
  createdAt: number,
  conferenceId: string,
  kind = 'conference_invited',
  startAt = inMinutes(60),
) => ({
  id: `notice-${createdAt}`,
  title: 'Budget',
  hostName: 'Ada',
  ...{ createdAt, conferenceId, kind, startAt },
});

let ports, app;
beforeEach(() => void (ports = createFakePorts()));
afterEach(() => app.stop());

async function start() {
  app = await startSignedIn(ports);
  const collections = ['notices', 'settings', 'conferences'];
  await until(app.store, (state) => collections.every((name) => selectSyncState(state, name) === 'synced'));
}
const shown = () => ports.push.notices.map(({ notice }) => `${notice.conferenceId} ${notice.kind}`);
const setToggle = (notifyConferences: boolean) =>
  ports.server.put('settings', { id: 'settings', changes: { notifyConferences } });
const untilSeen = (createdAt: number) =>
  until(app.store, (state) => selectSettings(state).noticesSeenAt === createdAt);

test('notices that came while the app was closed show once: the latest of each conference that is still to come', async () => {
  ports.server.put('notices', [
    aNotice(3, 'a', 'conference_cancelled'),
    aNotice(1, 'a'),
    aNotice(2, 'b'),
    aNotice(4, 'yesterday', 'conference_invited', inMinutes(-24 * 60)),
  ]);
  await start();
  expect(shown()).toEqual(['a conference_cancelled', 'b conference_invited']);

  await untilSeen(4);
  app.stop();
  ports.push.notices = [];
  await start();
  expect(shown()).toEqual([]);
});

test('a notice that arrives after a newer one still shows', async () => {
  await start();
  ports.server.put('notices', aNotice(2, 'a'));
  await untilSeen(2);
  ports.server.put('notices', aNotice(1, 'b'));
  expect(shown()).toEqual(['a conference_invited', 'b conference_invited']);
});

test('with the toggle off nothing shows, and switching it on brings back only the reminders', async () => {
  setToggle(false);
  ports.server.put('notices', aNotice(1, 'budget'));
  ports.server.put('conferences', aConference());
  await start();
  expect(shown()).toEqual([]);
  setToggle(true);
  expect(shown()).toEqual(['budget conference_reminder']);
});

test('a reminder is set for when Join opens, follows a change, and goes with a cancellation', async () => {
  const [first, moved] = [aConference(), aConference({ startAt: inMinutes(120), title: 'Moved' })];
  const reminders = () =>
    ports.push.notices.map(({ notice, at }) => [notice.title, (notice.startAt - at) / 60_000]);
  ports.server.put('conferences', first, aConference({ id: 'open-already', startAt: inMinutes(5) }));
  await start();
  expect(reminders()).toEqual([['Budget', 10]]);

  ports.server.put('conferences', moved);
  expect(reminders()).toEqual([['Moved', 10]]);
  ports.server.put('conferences', { ...moved, status: 'cancelled' });
  expect(reminders()).toEqual([]);
});
