import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { biometrics } from '@services/device/biometrics';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const PROMPT = { promptMessage: 'Unlock Soleira', cancelLabel: 'Use PIN' };

test.each([
  ['SECRET', false],
  ['BIOMETRIC_WEAK', false],
  ['BIOMETRIC_STRONG', true],
])('at enrolment level %s, isAvailable is %s', async (level, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);

  expect(await biometrics.isAvailable()).toBe(expected);
});

test.each([
  [{ success: true }, 'success'],
  [{ error: 'authentication_failed' }, 'failed'],
  [{ error: 'lockout' }, 'failed'],
  [{ error: 'user_cancel' }, 'cancelled'],
  [{ error: 'system_cancel' }, 'cancelled'],
  [{ error: 'timeout' }, 'cancelled'],
])('reports %j as %s', async (result, expected) => {
  authenticateAsync.mockResolvedValue(result);

  expect(await biometrics.authenticate(PROMPT)).toBe(expected);
});

test("does not accept the phone's passcode", async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  await biometrics.authenticate(PROMPT);

  expect(authenticateAsync.mock.lastCall[0]).toMatchObject({
    ...PROMPT,
    disableDeviceFallback: true,
  });
});
