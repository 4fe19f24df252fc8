import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { openDialog, Wheel } from './dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

function openTimeDialog(respond) {
  DateTimePickerAndroid.open.mockImplementation(respond);
  return openDialog({ mode: 'time', value: '02:30', weekStart: 1 });
}

test('Android’s dialog gives back the time that it opened on', async () => {
  expect(await openTimeDialog(({ value, onValueChange }) => onValueChange({}, value))).toBe(
    '02:30',
  );
});

test('cancelling Android’s dialog gives null', async () => {
  expect(await openTimeDialog(({ onDismiss }) => onDismiss())).toBeNull();
});

test('a failure of Android’s dialog rejects', async () => {
  const opening = openTimeDialog(({ onError }) => onError(new Error('No activity')));

  await expect(opening).rejects.toThrow('No activity');
});

test('iOS’s wheel reports a date as text', () => {
  const onChange = jest.fn();
  render(<Wheel mode="date" value="2027-01-11" onChange={onChange} />);

  NativePicker.mock.lastCall[0].onValueChange({}, new Date('2027-03-14T12:00:00Z'));

  expect(onChange).toHaveBeenCalledWith('2027-03-14');
});
