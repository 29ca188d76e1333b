import { AppState } from 'react-native';

import { appState } from '@services/device/appState';

test.each([
  ['active', 'active'],
  ['background', 'background'],
  ['unknown', 'inactive'],
])('reports the state %s as %s', (state, expected) => {
  const listener = jest.fn();
  appState.subscribe(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  emitState(state);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('removes the native listener on unsubscribe', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = appState.subscribe(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalled();
});
