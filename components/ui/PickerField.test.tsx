import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateField } from './DateField';
import { TimeField } from './TimeField';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'Wheels',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('./Sheet', () => ({ Sheet: 'Sheet' }));
jest.mock('./Icon', () => ({ Icon: 'Icon' }));

/** Opens the platform's picker and confirms `date`, or else what the picker opened on. */
function pick(label: string, date?: Date) {
  fireEvent.press(screen.getByRole('button', { name: label }));
  const picker =
    Platform.OS === 'android'
      ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0]
      : screen.UNSAFE_getByProps({ display: 'spinner' }).props;
  act(() => picker?.onValueChange({}, date ?? picker.value));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

test('a day is shown and confirmed as the same day', () => {
  const onChange = jest.fn();
  render(<DateField label="First day" value="2016-08-01" onChange={onChange} />);
  expect(screen.getByText('Aug 1, 2016')).toBeTruthy();
  pick('First day');
  expect(onChange).toHaveBeenLastCalledWith('2016-08-01');
});

test.each([0, 23])('a day picked at hour %i of the device stays that day', (hour) => {
  const onChange = jest.fn();
  render(<DateField label="First day" value="" onChange={onChange} />);
  pick('First day', new Date(2027, 2, 14, hour, 30));
  expect(onChange).toHaveBeenLastCalledWith('2027-03-14');
});

test('an empty field opens on a day that is on offer', () => {
  const onChange = jest.fn();
  render(<DateField label="Last day" value="" min="2999-01-05" onChange={onChange} />);
  pick('Last day');
  expect(onChange).toHaveBeenLastCalledWith('2999-01-05');
});

test('a time that daylight saving skips is kept', () => {
  const onChange = jest.fn();
  render(<TimeField label="Start" value="02:30" onChange={onChange} />);
  expect(screen.getByText('2:30 am')).toBeTruthy();
  pick('Start');
  expect(onChange).toHaveBeenLastCalledWith('02:30');
});
