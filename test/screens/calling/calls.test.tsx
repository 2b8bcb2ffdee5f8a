import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { selectUnseenMissedCount } from '@/src/domains/history/history.selectors';
import { CallsScreen } from '@/src/features/calls';

import { CLIENT_NUMBER, portsWithPeople } from '../../support/calling-phone';
import { aCall } from '../../support/sample-calls';
import { button, happen, showPhone, tap } from './show-phone';

const talked = { state: 'ended', reason: 'hung_up', answeredAt: 1, durationSec: 151 };
const quality = { lossPercent: 0.4, jitterMs: 12, roundTripMs: 85 };
const CALLS = [
  aCall('a', { startedAt: 4000, direction: 'out', peerNumber: '+442079460018', ...talked, quality }),
  aCall('b', { startedAt: 3000, reason: 'phone_unreachable' }),
  aCall('c', { startedAt: 2000, peerNumber: '', reason: 'do_not_disturb' }),
  aCall('d', { startedAt: 1000, peerNumber: '201', state: 'ended', reason: 'answered_elsewhere' }),
];

function showCalls(calls = CALLS, width = 390) {
  Dimensions.set({ window: { width, height: 844, scale: 1, fontScale: 1 } });
  const ports = portsWithPeople();
  ports.server.put('calls', calls);
  return showPhone(CallsScreen, { ports });
}

const rows = () => screen.queryAllByText(/^(Missed|Incoming|Outgoing) · /).map((row) => row.props.children);

test('it lists calls newest first with their reasons, filters the missed, and marks them seen', async () => {
  const phone = await showCalls();
  const missed = ['Missed · Phone unreachable', 'Missed · Do not disturb'];
  expect(rows()).toEqual(['Outgoing · 2:31', ...missed, 'Incoming · Answered elsewhere']);
  await happen(() => fireEvent.press(screen.getByRole('tab', { name: 'Missed' })));
  expect(rows()).toEqual(missed);
  expect(phone.select(selectUnseenMissedCount)).toBe(0);
  await tap(/Nora Quill/);
  expect(phone.engine.dialled).toMatchObject([{ number: CLIENT_NUMBER }]);
});

test('a private number opens its details, with the reason and no call-back', async () => {
  const phone = await showCalls();
  await tap(/Private number/);
  expect(screen.getByText(/because Do not disturb was on/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Call back|Save as client/ })).toBeNull();
  expect(phone.engine.dialled).toEqual([]);
});

test('a long press deletes, and Undo brings the call back', async () => {
  await showCalls();
  await happen(() => fireEvent(button(/Nora Quill/), 'longPress'));
  expect(screen.queryByText('Nora Quill')).toBeNull();
  await tap('Undo');
  expect(screen.getByText('Nora Quill')).toBeOnTheScreen();
});

test('when wide, details stand beside the list, and an unknown number can be saved', async () => {
  const phone = await showCalls(CALLS, 1100);
  const open = (row) =>
    happen(() => fireEvent.press(screen.getAllByRole('button', { name: 'Call details' })[row]));
  await open(1);
  expect(screen.getByText(/closed, paused or offline/)).toBeOnTheScreen();
  await open(0);
  expect(rows()).toHaveLength(4);
  expect(screen.getByText(/Good quality\s0.4% loss, 12 ms jitter, 85 ms round trip/)).toBeOnTheScreen();
  await happen(() => phone.device.setOnline(false));
  expect(button('Call again')).toBeDisabled();
  await tap('Save as client');
  expect(phone.navigation.getCurrentRoute()).toMatchObject({
    name: 'Client',
    params: { number: '+442079460018' },
  });
});

test('with no calls it says so, and voicemail is one tap away', async () => {
  const phone = await showCalls([]);
  expect(screen.getByText('No calls yet')).toBeOnTheScreen();
  await happen(() => phone.engine.emitLine({ type: 'voicemail', unheard: 2 }));
  expect(screen.getByText('2 new voicemails')).toBeOnTheScreen();
  await tap('Listen');
  expect(phone.engine.dialled).toMatchObject([{ number: '*97' }]);
});

test('of 10,000 calls it draws only a screenful', async () => {
  await showCalls(Array.from({ length: 10_000 }, (_, index) => aCall(`c${index}`, { startedAt: index })));
  expect(rows().length).toBeGreaterThan(5);
  expect(rows().length).toBeLessThan(40);
});
