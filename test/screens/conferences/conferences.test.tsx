import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { Failure } from '@/contracts/failures';
import { saveConference } from '@/src/domains/conferences/conferences.service';
import { networkChanged } from '@/src/domains/shared/surroundings.slice';
import { ConferenceEditScreen, ConferenceScreen, ConferencesScreen } from '@/src/features/conferences';

import { createFakePorts } from '../../fakes/fake-ports';
import { renderScreens } from '../../support/render-screens';
import { aConference, inMinutes } from '../../support/sample-conferences';
import { aColleague } from '../../support/sample-people';
import { sampleCompany } from '../../support/sample-session';
import { startSignedIn } from '../../support/start-signed-in';

const SCREENS = {
  Tabs: ConferencesScreen,
  Conference: ConferenceScreen,
  ConferenceEdit: ConferenceEditScreen,
};
const button = (name) => screen.getByRole('button', { name });
const press = (name, role = 'button') =>
  act(async () => void fireEvent.press(screen.getAllByRole(role, { name }).at(-1)));
const type = (label: string, text: string) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } }));

async function open(conferences = [], company = sampleCompany) {
  const ports = createFakePorts();
  ports.server.put('directory', aColleague('Bruno Salcedo', '202'));
  ports.server.put('conferences', conferences);
  ports.server.answer('saveConference', aConference);
  const app = await startSignedIn(ports, { company });
  return { ...app, ...(await renderScreens(app, SCREENS)) };
}

test('the form names what is missing, refuses an emergency number, and saves what the pickers give', async () => {
  const { ports, navigation } = await open();
  expect(await screen.findByText('Nothing scheduled')).toBeOnTheScreen();
  await press('New conference');
  await press('Save');
  expect(screen.getByText('Enter a title')).toBeOnTheScreen();
  expect(screen.getByText('Add at least one participant')).toBeOnTheScreen();

  await type('Title', 'Kickoff');
  await press('Add participants');
  await press(/Bruno/, 'checkbox');
  await type('Search a name or type a number', '911');
  await press(/Use this number/);
  expect(screen.getByText('An emergency number cannot be invited.')).toBeOnTheScreen();
  // As an iPhone's address book copies it.
  await type('Search a name or type a number', '\u202d(415) 555\u20110170\u202c');
  await press(/Use this number/);
  await act(async () => navigation.goBack());
  await press('Cancel');
  await press('Keep editing');

  const start = new Date(new Date().getFullYear() + 1, 0, 20, 9, 5);
  for (const label of ['Start date', 'Start time']) {
    await act(async () => fireEvent(screen.getByLabelText(label), 'valueChange', {}, start));
  }
  await press('1 h', 'radio');
  await type('PIN (optional)', '0042');
  await press('Save');

  expect(await screen.findByText('8001')).toBeOnTheScreen();
  expect(button('Join')).toBeDisabled();
  expect(ports.server.writes.at(-1).plan).toMatchObject({
    title: 'Kickoff',
    startAt: start.getTime(),
    durationMin: 60,
    pin: '0042',
    participants: [{ colleagueId: 'ext-202' }, { number: '+14155550170' }],
  });
});

test('a change made offline waits, and a refused one stays to be edited, retried or discarded', async () => {
  const { ports, store } = await open([aConference({ startAt: inMinutes(5) })]);
  ports.server.answer('saveConference', () => Promise.reject(new Failure('no_room_free')));
  await act(async () => store.dispatch(networkChanged(false)));
  expect(button('Join Budget')).toBeDisabled();

  await press(/Hosted by you/);
  await press('Edit');
  await type('Title', 'Longer budget');
  await press('Save');
  expect(screen.getByText('Waiting to be sent')).toBeOnTheScreen();

  await act(async () => store.dispatch(networkChanged(true)));
  expect(await screen.findByText(/No room is free/)).toBeOnTheScreen();
  await press('Edit');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Longer budget');
  await press('Cancel');
  await press('Try again');
  expect(ports.server.tries).toHaveLength(2);
  await press('Discard');
  expect(screen.getByText('Budget')).toBeOnTheScreen();
  expect(button('Join')).toBeEnabled();
});

test('discarding a conference that is already on its way calls it off', async () => {
  const { ports, store } = await open();
  ports.server.answer('cancelConference', ({ id }) => aConference({ id, status: 'cancelled' }));
  const release = ports.server.holdWrites();
  await act(() => store.dispatch(saveConference(aConference())));
  await press(/Hosted by you/);
  await press('Discard');
  await press('Discard');
  expect(screen.getByText('Nothing scheduled')).toBeOnTheScreen();

  await act(async () => release());
  expect(ports.server.records('conferences')).toMatchObject([{ status: 'cancelled' }]);
});

test('the host shares the invitation, cancels after a question, and schedules it again without its PIN', async () => {
  const conference = aConference({ pin: '0042' });
  const { ports } = await open([conference]);
  ports.server.answer('cancelConference', () => ({ ...conference, status: 'cancelled' }));
  await press(/Hosted by you/);
  expect(screen.getByText(/Anyone else needs the PIN/)).toBeOnTheScreen();
  await press('Share invitation');
  expect(ports.sharing.texts).toEqual([expect.stringContaining(',,8001#,,0042#')]);

  await press('Cancel conference');
  expect(ports.server.writes).toEqual([]);
  await press('Cancel conference');
  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Join|Edit|Share/ })).toBeNull();

  await press('Schedule again');
  await press('Save');
  expect(ports.server.records('conferences')).toMatchObject([
    { title: 'Budget', status: 'cancelled' },
    { title: 'Budget', status: 'scheduled', participants: conference.participants, pin: null },
  ]);
});

test('the form stops at a colleague who has left, before the server has to refuse it', async () => {
  const participants = [{ colleagueId: 'ext-202' }, { colleagueId: 'ext-204' }];
  const { ports } = await open([aConference({ participants })]);
  await press(/Hosted by you/);
  await press('Edit');
  await act(async () => ports.server.put('directory', aColleague('Dev Rao', '204', false)));
  await press('Save');
  expect(screen.getByText('Remove anyone who is no longer at the company')).toBeOnTheScreen();
  expect(ports.server.writes).toEqual([]);

  await press('Remove Dev Rao');
  await press('Save');
  expect(ports.server.writes.at(-1).plan.participants).toEqual([{ colleagueId: 'ext-202' }]);
});

test('an invitee to a plain room is promised no lock, cannot change it, and joins without typing the PIN', async () => {
  const invited = aConference({
    hostId: 'ext-202',
    participants: [{ colleagueId: 'me' }],
    startAt: inMinutes(-5),
    pin: '00731',
  });
  const { ports } = await open([invited], {
    ...sampleCompany,
    features: { dialplan: false, guestDialOut: false, mobileFallback: false },
  });
  await press(/Hosted by Bruno Salcedo/);
  expect(screen.getByText(/cannot keep anyone out/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Edit|Cancel|Share/ })).toBeNull();

  await press('Join');
  await press('Join');
  expect(ports.engine.dialled).toMatchObject([{ number: '8001' }]);
  const [{ callId }] = ports.engine.dialled;
  await act(async () => ports.engine.end(callId, 'peer_hung_up'));
  expect(ports.server.records('calls')).toMatchObject([{ peerNumber: '8001', peerName: 'Budget' }]);
});
