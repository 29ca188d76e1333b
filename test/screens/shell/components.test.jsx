import { screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { openSignOut } from '../../support/flows/session';
import { pressButton, pressControl, selectOption } from '../../support/interactions';
import { renderSignedInApp, renderSignedOutApp } from '../../support/renderApp';

describe('a sheet', () => {
  beforeEach(async () => {
    await renderSignedInApp();
    await openSignOut();
  });

  test('hides the screen behind it from screen readers', () => {
    expect(screen.queryAllByRole('tab')).toHaveLength(0);
  });

  test('gives the screen back to them when it closes', async () => {
    await pressButton('Close');

    expect(screen.getAllByRole('tab')).toHaveLength(5);
  });
});

test('toasts stay above the keyboard', async () => {
  const selectOpenKeyboard = (selector) => selector({ isVisible: true, height: 300 });

  await useKeyboardState.withImplementation(selectOpenKeyboard, renderSignedOutApp);

  expect(screen.getByTestId('toast-host')).toHaveStyle({ bottom: 300 });
});

test("a choice does not shift the rows of a SelectField's wheel", async () => {
  await renderSignedInApp();
  await pressButton('New client');
  await selectOption('Sex', 'Female');

  await pressControl('combobox', 'Sex');

  const labels = screen.getByTestId('ios_picker').props.items.map(({ label }) => label);
  expect(labels).toEqual(['Choose…', 'Female', 'Male', 'Other']);
});

test('large text enlarges the fixed header less than the content', async () => {
  await renderSignedInApp();

  expect(screen.getByText(/^Hello, /)).toHaveProp('maxFontSizeMultiplier', 1.25);
  expect(screen.getByText('New client')).toHaveProp('maxFontSizeMultiplier', 1.6);
});
