import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateField, TimeField } from './momentFields';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'Picker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('../Icon', () => ({ Icon: () => null }));
afterEach(() => jest.restoreAllMocks());

test('on iOS a picker opens in a sheet, and closing it takes the day it shows', () => {
  const onChange = jest.fn();
  render(<DateField label="Date" value="2027-03-12" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: /^Date, / }));
  const picker = screen.UNSAFE_getByType('Picker');
  expect(picker.props.value).toEqual(new Date(2027, 2, 12, 12));
  fireEvent(picker, 'valueChange', {}, new Date(2027, 2, 15, 23, 30));
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(onChange.mock.calls).toEqual([['2027-03-15']]);
  expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
});

test('on Android the system’s dialog gives the time', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const onChange = jest.fn();
  render(<TimeField label="Time" value={null} onChange={onChange} onClear={() => {}} />);
  fireEvent.press(screen.getByRole('button', { name: 'Time, None' }));
  const [[dialog]] = jest.mocked(DateTimePickerAndroid.open).mock.calls;
  expect([dialog.mode, dialog.value.getHours()]).toEqual(['time', 9]);
  dialog.onValueChange({}, new Date(2000, 0, 15, 7, 5));
  expect(onChange).toHaveBeenCalledWith('07:05');
});

test('only an optional field can be cleared', () => {
  const onClear = jest.fn();
  render(<TimeField label="Time" value="09:00" onChange={() => {}} onClear={onClear} />);
  fireEvent.press(screen.getByRole('button', { name: 'Clear time' }));
  expect(onClear).toHaveBeenCalled();
  screen.rerender(<TimeField label="Time" value="09:00" onChange={() => {}} />);
  expect(screen.queryByRole('button', { name: 'Clear time' })).toBeNull();
});
