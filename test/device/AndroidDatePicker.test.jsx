import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { AndroidDatePicker } from '@services/device/AndroidDatePicker';

import { buildDatePickerProps } from './buildDatePickerProps';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const getDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

test('passes the selected date to the latest onConfirm', () => {
  const latestProps = buildDatePickerProps();
  render(<AndroidDatePicker {...buildDatePickerProps()} />);
  screen.rerender(<AndroidDatePicker {...latestProps} />);

  getDialog().onValueChange({}, new Date(2027, 2, 1));

  expect(latestProps.onConfirm).toHaveBeenCalledWith(new Date(2027, 2, 1));
});

test('allows a birth date before 1970', () => {
  render(<AndroidDatePicker {...buildDatePickerProps({ maximumDate: new Date() })} />);

  expect(getDialog().minimumDate).toEqual(new Date(1900, 0, 1));
});

test('cancels when the dialog is dismissed', () => {
  const props = buildDatePickerProps();
  render(<AndroidDatePicker {...props} />);

  getDialog().onDismiss();

  expect(props.onCancel).toHaveBeenCalled();
});

test('does not reset the dialog on a re-render', () => {
  render(<AndroidDatePicker {...buildDatePickerProps()} />);

  screen.rerender(<AndroidDatePicker {...buildDatePickerProps({ value: new Date() })} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('closes the dialog when unmounted', () => {
  render(<AndroidDatePicker {...buildDatePickerProps({ mode: 'time' })} />);

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});
