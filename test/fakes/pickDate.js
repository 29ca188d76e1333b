import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

/** Confirms `text` in the open FakeDatePicker: `2027-03-01` for a date, `14:30` for a time. */
export async function pickDate(text) {
  fireEvent.changeText(await screen.findByTestId('date-picker-input'), text);
  await fireEventAsync.press(screen.getByTestId('date-picker-confirm'));
}
