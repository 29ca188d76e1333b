import '../setup/mockNativeModules';

import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import '../../index';

const [RootComponent] = registerRootComponent.mock.lastCall;

test('opens on the Sign-in screen with the real adapters', async () => {
  render(<RootComponent />);

  expect(
    await screen.findByRole('button', { name: 'Sign in' }, { timeout: 30_000 }),
  ).toBeOnTheScreen();
});
