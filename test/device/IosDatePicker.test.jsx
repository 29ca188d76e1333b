import { fireEvent, render, screen } from '@testing-library/react-native';

import { IosDatePicker } from '@services/device/IosDatePicker';

import { buildDatePickerProps } from './buildDatePickerProps';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const SELECTED_DATE = new Date(2027, 2, 1);

const selectDate = (date) => fireEvent(screen.getByTestId('date-picker'), 'valueChange', {}, date);
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('confirms the selected date', () => {
  const props = buildDatePickerProps();
  render(<IosDatePicker {...props} />);

  selectDate(SELECTED_DATE);
  pressButton('OK');

  expect(props.onConfirm.mock.calls).toEqual([[SELECTED_DATE]]);
});

test('discards the selection on cancel', () => {
  const props = buildDatePickerProps();
  render(<IosDatePicker {...props} />);

  selectDate(SELECTED_DATE);
  pressButton('Cancel');

  expect(props.onCancel).toHaveBeenCalled();
  expect(props.onConfirm).not.toHaveBeenCalled();
});

test.each([
  ['minimumDate', new Date(2030, 0, 1)],
  ['maximumDate', new Date(1965, 0, 1)],
])('confirms %s when the initial value is beyond it', (limitName, limit) => {
  const props = buildDatePickerProps({ [limitName]: limit });
  render(<IosDatePicker {...props} />);

  pressButton('OK');

  expect(props.onConfirm).toHaveBeenCalledWith(limit);
});
