import { fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { SCREENS_WAIT_MS } from '@/src/domains/shared/create-store';
import { KeypadScreen } from '@/src/features/keypad';

import { CLIENT_NUMBER } from '../../support/calling-phone';
import { button, happen, showPhone, tap } from './show-phone';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const field = () => screen.getByLabelText('Number');
const type = (text) => happen(() => fireEvent.changeText(field(), text));

test('keys sound, ready the engine, and edit at the cursor', async () => {
  const phone = await showPhone(KeypadScreen);
  expect(screen.getByText('Caller ID (202) 555-0104')).toBeOnTheScreen();
  const before = phone.engine.preparations;
  fireEvent(button('0'), 'longPress');
  await tap('4', '2', '0');
  fireEvent(field(), 'selectionChange', { nativeEvent: { selection: { start: 2, end: 2 } } });
  await tap('5', 'Delete digit', '4');
  expect(field()).toHaveDisplayValue('+4420');
  expect(phone.audio.keys.join('')).toBe('+42054');
  expect(phone.engine.preparations).toBeGreaterThan(before);
  fireEvent(button('Delete digit'), 'longPress');
  expect(field()).toHaveDisplayValue('');
});

test('it says what the number will reach, and suggests contacts', async () => {
  const phone = await showPhone(KeypadScreen);
  for (const [typed, reached] of [
    ['299', 'Extension 299'],
    ['*97', 'Voicemail'],
    ['*21', 'Service code'],
    ['911', 'Emergency number'],
    ['011442079460018', 'United Kingdom · +44 20 7946 0018'],
  ]) {
    await type(typed);
    expect(screen.getByText(reached)).toBeOnTheScreen();
  }
  await type('555012');
  await tap(/Nora Quill/);
  expect(screen.getByText('Nora Quill · (202) 555-0123')).toBeOnTheScreen();
  expect(phone.engine.dialled).toEqual([]);

  await type('202 555 0177');
  await tap('Save as client');
  expect(phone.navigation.getCurrentRoute()).toMatchObject({
    name: 'Client',
    params: { number: '+12025550177' },
  });
});

test('Call does nothing when empty, keeps a bad number, and Redial brings back the last good one', async () => {
  const phone = await showPhone(KeypadScreen);
  await type('555 0123');
  await tap('Call');
  expect(screen.getByText(/not a number that can be called/)).toBeOnTheScreen();
  expect(field()).toHaveDisplayValue('555 0123');

  await type('2025550123,4321');
  await tap('Call', 'End');
  await happen(() => {}, 1000);
  await tap('Call');
  expect(phone.engine.dialled).toMatchObject([{ number: CLIENT_NUMBER }]);
  await tap('Redial');
  expect(field()).toHaveDisplayValue('(202) 555-0123');
});

test('a double tap types a key twice, but does not go on from Call to End', async () => {
  const phone = await showPhone(KeypadScreen);
  const tapAt = (name, timestamp) =>
    happen(
      () => void fireEvent.press(button(name), { nativeEvent: { pageX: 195, pageY: 720, timestamp } }),
      SCREENS_WAIT_MS,
    );
  await tapAt('2', 0);
  await tapAt('2', 150);
  await tapAt('Call', 1000);
  await tapAt('End', 1150);
  expect(phone.engine.dialled).toMatchObject([{ number: '22' }]);
  expect(phone.engine.calls.size).toBe(1);
  await tapAt('End', 2000);
  expect(phone.engine.calls.size).toBe(0);
});

test('a link or a paste fills the field and never dials', async () => {
  const phone = await showPhone(KeypadScreen, { params: { number: '911' } });
  expect(field()).toHaveDisplayValue('911');
  await type('');
  getStringAsync.mockResolvedValueOnce('no digits').mockResolvedValueOnce(' 202-555-0123\n');
  await tap('Paste');
  expect(screen.getByText(/no number to paste/)).toBeOnTheScreen();
  await tap('Paste');
  expect(field()).toHaveDisplayValue('202-555-0123');
  expect([phone.engine.dialled, phone.device.dialled]).toEqual([[], []]);
});

test('offline only an emergency number can be called', async () => {
  const phone = await showPhone(KeypadScreen);
  await happen(() => phone.device.setOnline(false));
  await type('201');
  expect(button('Call')).toBeDisabled();
  await type('911');
  await tap('Call');
  expect(phone.device.dialled).toEqual(['911']);
});

test('an emergency number that is also an extension offers both', async () => {
  const phone = await showPhone(KeypadScreen);
  await type('112');
  await tap('Call', 'Call emergency services');
  await type('112');
  await tap('Call', 'Call Inés Duarte');
  expect(phone.device.dialled).toEqual(['112']);
  expect(phone.engine.dialled).toMatchObject([{ number: '112', callerIdNumber: null }]);
});
