import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import NativeDatePicker from '../../src/components/NativeDatePicker.js';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Opens the calendar and resolves the props that the platform's picker received. */
async function openCalendar(props) {
  await renderAsync(<NativeDatePicker label="Race date" date="2027-06-13" {...props} />);
  fireEvent.press(screen.getByRole('button', { name: 'Race date: Sunday 13 June 2027' }));
  return Platform.select({ ios: DateTimePicker, android: DateTimePickerAndroid.open }).mock
    .lastCall[0];
}

test('the calendar opens at the local date', async () => {
  const { value } = await openCalendar();
  expect(value).toEqual(new Date(2027, 5, 13, 12));
});

test('a selection late in the evening keeps its local date', async () => {
  const onChange = jest.fn();
  const { onValueChange } = await openCalendar({ onChange });
  onValueChange({}, new Date(2027, 5, 20, 23, 30));
  expect(onChange).toHaveBeenCalledWith('2027-06-20');
});

test('a minDate after maxDate becomes maxDate', async () => {
  const { minimumDate } = await openCalendar({ minDate: '2027-06-20', maxDate: '2027-06-13' });
  expect(minimumDate).toEqual(new Date(2027, 5, 13, 12));
});
