import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { MomentInput } from '@/src/features/conferences/components/moment-input';

jest.mock('@react-native-community/datetimepicker', () =>
  require('react-native').Platform.OS === 'ios'
    ? jest.requireActual('@react-native-community/datetimepicker')
    : { DateTimePickerAndroid: { open: jest.fn() } },
);

test.each([
  ['date', '2027-03-13', '2027-03-14'],
  ['time', '02:30', '23:05'],
])('the system’s %s picker gives back only its own part of the wall clock', async (kind, value, expected) => {
  const picked = new Date(2027, 2, 14, 23, 5);
  const onChange = jest.fn();
  render(<MomentInput kind={kind} label="Start" value={value} invalid={false} onChange={onChange} />);
  const control = await screen.findByLabelText(/Start/);

  if (Platform.OS === 'ios') {
    fireEvent(control, 'change', { nativeEvent: { timestamp: picked.getTime() } });
  } else {
    DateTimePickerAndroid.open.mockImplementation(
      ({ mode, onValueChange }) => mode === kind && onValueChange({}, picked),
    );
    fireEvent.press(control);
  }
  expect(onChange.mock.calls).toEqual([[expected]]);
});
