import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

/** Does not await the handler's own promise, which may be waiting for the test's next step. */
function dispatchEvent(element, eventName, ...eventArguments) {
  return act(async () => void fireEvent(element, eventName, ...eventArguments));
}

export function pressElement(element) {
  return dispatchEvent(element, 'press');
}

/** Waits until the control is enabled, then presses it. */
export async function pressControl(role, name) {
  await pressElement(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function openTab(name) {
  return pressControl('tab', name);
}

export async function pressText(text) {
  await pressElement(await screen.findByText(text));
}

export async function answerDialog(buttonName) {
  const dialog = await screen.findByTestId('confirmation-dialog');
  await pressElement(within(dialog).getByRole('button', { name: buttonName }));
}

export async function fillField(label, text) {
  const input = await screen.findByLabelText(label);
  await dispatchEvent(input, 'changeText', text);
  await dispatchEvent(input, 'blur');
}

/** Chooses an option of a SelectField through the iOS picker. */
export async function selectOption(label, optionLabel) {
  await pressControl('combobox', label);
  const picker = await screen.findByTestId('ios_picker');
  const newIndex = picker.props.items.findIndex((item) => item.label === optionLabel);
  const newValue = picker.props.items[newIndex].value;
  await dispatchEvent(picker, 'change', { nativeEvent: { newIndex, newValue } });
  await pressElement(screen.getByTestId('done_button'));
  await waitUntilAbsent(() => screen.queryByTestId('ios_picker'));
}

/** Compares a boolean, because Jest takes seconds to format a failed match on an element. */
export function waitUntilAbsent(queryElement) {
  return waitFor(() => expect(queryElement() === null).toBe(true));
}
