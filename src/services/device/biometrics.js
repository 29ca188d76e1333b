import * as LocalAuthentication from 'expo-local-authentication';

// Failures count towards deleting the local data, so only a rejected face or finger is one.
// Every other error (dismissal, timeout, an incoming call, a busy sensor) is a cancellation.
const FAILURE_ERRORS = ['authentication_failed', 'lockout'];

export const biometrics = {
  async isAvailable() {
    const level = await LocalAuthentication.getEnrolledLevelAsync();
    return level === LocalAuthentication.SecurityLevel.BIOMETRIC_STRONG;
  },

  /** @returns {Promise<'success' | 'failed' | 'cancelled'>} */
  async authenticate({ promptMessage, cancelLabel }) {
    const result = await LocalAuthentication.authenticateAsync({
      promptMessage,
      cancelLabel,
      biometricsSecurityLevel: 'strong',
      // The fallback is the app's PIN, never the phone's passcode.
      disableDeviceFallback: true,
      fallbackLabel: '',
    });
    if (result.success) return 'success';
    return FAILURE_ERRORS.includes(result.error) ? 'failed' : 'cancelled';
  },
};
