import NetInfo from '@react-native-community/netinfo';

import { network } from '@services/device/network';

const [configuration] = NetInfo.configure.mock.lastCall;

test('disables the reachability probe', () => {
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reads the refreshed state %p as %p', async (isConnected, expected) => {
  NetInfo.refresh.mockResolvedValue({ isConnected });

  expect(await network.isConnected()).toBe(expected);
});

test('reports a lost connection to subscribers', () => {
  const listener = jest.fn();
  network.subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState({ isConnected: false });

  expect(listener).toHaveBeenCalledWith(false);
});
