import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';

import { placeCall } from '@/src/domains/calling/calling.service';
import { SCREENS_WAIT_MS } from '@/src/domains/shared/create-store';

import { button, happen, showPhone, tap } from './show-phone';

const mockBadge = { crashes: false };
jest.mock('@/src/features/calls/components/quality-badge', () => ({
  QualityBadge(props) {
    if (mockBadge.crashes) throw new Error('The call screen crashed.');
    return jest.requireActual('@/src/features/calls/components/quality-badge').QualityBadge(props);
  },
}));

const shows = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const heading = (name) => expect(screen.getByRole('heading', { name })).toBeOnTheScreen();

async function talking() {
  const phone = await showPhone(() => null);
  const callId = await happen(() => phone.engine.incoming({ number: '2025550123' }));
  await tap('Answer');
  const emit = (event) => happen(() => phone.engine.emit({ callId, ...event }));
  return { phone, callId, emit, call: phone.engine.calls.get(callId) };
}

test('a caller is shown by their saved name, as private, or by their own words as plain text', async () => {
  const phone = await showPhone(() => null);
  for (const [peer, shown] of [
    [{ number: '2025550123', name: 'WIRELESS CALLER' }, 'Nora Quill'],
    [{ number: null, name: 'Anonymous' }, 'Private number'],
    [{ number: '299', name: '"Al" <b>\r\nCo' }, '"Al" <b> Co'],
  ]) {
    await happen(() => phone.engine.incoming(peer));
    heading(shown);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(`Incoming call, ${shown}`);
    await tap('Decline');
    expect(phone.engine.calls.size).toBe(0);
  }
});

test('timer, mute, hold, keys and end', async () => {
  const { call, phone } = await talking();
  await happen(() => {}, 1100);
  expect(screen.getByRole('timer')).toHaveTextContent('0:01');
  await tap('Mute', 'Hold');
  expect(call).toMatchObject({ muted: true, held: true });
  expect(button('Mute')).toBeSelected();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('On hold, Nora Quill');
  await tap('Resume', 'Keypad', '1', '1', '2', '3', '#');
  expect(call).toMatchObject({ muted: true, held: false, keys: '1123#' });
  expect(screen.queryByText(/1123/, { includeHiddenElements: true })).toBeNull();
  await tap('End');
  shows('Call ended');
  expect(phone.engine.calls.size).toBe(0);
});

test('Speaker is a switch, and a menu once there is a headset', async () => {
  const { phone } = await talking();
  await tap('Speaker');
  expect(button('Speaker')).toBeSelected();
  const available = ['earpiece', 'speaker', 'bluetooth'].map((kind) => ({ id: kind, kind, label: null }));
  await happen(() => phone.audio.setRoutes({ available, currentId: 'bluetooth' }));
  await tap('Bluetooth', 'Phone');
  expect(button('Speaker')).not.toBeSelected();
});

test('after a transfer, the last party’s name is not shown over the new number', async () => {
  const { emit } = await talking();
  await emit({ type: 'peerChanged', peer: { number: '201', name: null } });
  await emit({ type: 'peerChanged', peer: { number: '+14155550171', name: 'Ada Whitlock' } });
  heading('(415) 555-0171');
});

test('trouble is shown as it comes, and a lost call can be placed again with one tap', async () => {
  const { phone, emit } = await talking();
  await emit({ type: 'quality', quality: { lossPercent: 12, jitterMs: 5, roundTripMs: 40 } });
  shows('Poor quality');
  await emit({ type: 'silence', silent: true });
  shows(/No audio is coming through/);
  await emit({ type: 'peerChanged', peer: { number: '201', name: null } });
  heading('Ada Whitlock');
  await emit({ type: 'reconnecting', reconnecting: true });
  shows('Reconnecting');
  await emit({ type: 'failed', reason: 'network_lost' });
  await happen(() => {}, 10_000);
  shows('Connection lost');
  await tap('Call again');
  expect(phone.engine.dialled).toMatchObject([{ number: '201' }]);
  shows('Connecting');
  expect(button('Hold')).toBeDisabled();
});

test('call waiting, swap and an added call', async () => {
  const { phone } = await talking();
  await happen(() => phone.engine.incoming({ number: '201' }));
  shows('Answering puts your current call on hold.');
  await tap('Answer');
  heading('Ada Whitlock');
  shows('On hold');
  await tap('Swap');
  heading('Nora Quill');
  await tap('Add call', /Bruno Salcedo/);
  heading('Bruno Salcedo');
});

test('a tap on End that comes just after the other side hung up spares the held call', async () => {
  const { phone } = await talking();
  const second = await happen(() => phone.engine.incoming({ number: '201' }));
  await tap('Answer');
  await happen(() => phone.engine.end(second));
  await tap('End');
  expect(phone.engine.calls.size).toBe(1);
  await happen(() => {}, 1000);
  await tap('End');
  expect(phone.engine.calls.size).toBe(0);
});

test('a call whose screen keeps crashing can be ended, and the next one can be answered', async () => {
  const { phone, emit } = await talking();
  const logging = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  mockBadge.crashes = true;
  await emit({ type: 'quality', quality: { lossPercent: 0, jitterMs: 5, roundTripMs: 40 } });
  mockBadge.crashes = false;
  logging.mockRestore();
  shows('This screen ran into a problem');
  await tap('End');
  expect(phone.engine.calls.size).toBe(0);
  await happen(() => phone.engine.incoming());
  expect(button('Answer')).toBeOnTheScreen();
});

test('a transfer that finds its target busy, then one that is asked for first', async () => {
  const { phone, callId, emit } = await talking();
  phone.engine.agrees = false;
  await tap('Transfer', /Ada Whitlock/, 'Transfer now');
  shows('Transferring');
  await emit({ type: 'transferFailed', reason: 'busy' });
  shows('Not transferred: that line is busy.');
  shows('Active');

  phone.engine.agrees = true;
  await tap('Transfer', /Bruno Salcedo/, 'Ask first');
  expect(button('Complete transfer')).toBeDisabled();
  await happen(() => phone.engine.fail(phone.engine.dialled[0].callId, 'unavailable'));
  shows('Bruno Salcedo: Not available');
  await tap('Call again');
  const consult = phone.engine.dialled[1].callId;
  await happen(() => phone.engine.active(consult));
  await tap('Swap', 'Complete transfer');
  expect(phone.engine.transfers.at(-1)).toEqual({ callId, target: { callId: consult } });
  shows('Call transferred');
});

test('the back button closes the keys, then leaves the call running behind the call bar', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const back = () => happen(listen.mock.lastCall[1]);
  const phone = await showPhone(() => null);
  await happen(() => phone.engine.active(phone.dispatch(placeCall('201'))), SCREENS_WAIT_MS);
  await tap('Keypad');
  expect(await back()).toBe(true);
  expect(button('Mute')).toBeOnTheScreen();
  await back();
  expect(screen.queryByRole('button', { name: 'Mute' })).toBeNull();
  await tap('Return to call, Ada Whitlock, Active');
  heading('Ada Whitlock');
});
