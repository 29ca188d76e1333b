import { createObservableState } from '../observable';
import { createSessionStorage } from './sessionStorage';

const MAX_FAILURE_COUNT = 5;
const NO_FAILURES = { failureCount: 0, hasBiometricFailure: false };
const INITIAL_RECORD = {
  salt: null,
  pinHash: null,
  isPinForgotten: false,
  isBiometricsEnabled: false,
  ...NO_FAILURES,
};

function summarizeRecord({ pinHash, isBiometricsEnabled, failureCount, hasBiometricFailure }) {
  return {
    hasPin: pinHash !== null,
    isBiometricsEnabled,
    hasBiometricFailure,
    failureCount,
    remainingAttemptCount: MAX_FAILURE_COUNT - failureCount,
  };
}

/** Loads one user's PIN, biometrics setting and the failure counter that they share. */
export async function loadUnlockGuard(services, userId) {
  const { crypto } = services;
  const item = createSessionStorage(services).getUnlockItem(userId);
  let record = (await item.read()) ?? INITIAL_RECORD;
  const state = createObservableState(summarizeRecord(record));

  const hashPin = (pin, salt) => crypto.hashSha256(`${salt}:${pin}`);

  async function updateRecord(changes) {
    const updatedRecord = { ...record, ...changes };
    await item.write(updatedRecord);
    record = updatedRecord;
    state.updateState(summarizeRecord(record));
  }

  /** The result is stored before it is revealed, so terminating the app cannot undo a failure. */
  async function recordAttempt(isAccepted, failureDetails) {
    const failure = { ...failureDetails, failureCount: record.failureCount + 1 };
    await updateRecord(isAccepted ? NO_FAILURES : failure);
    return isAccepted;
  }

  return {
    getState: state.getState,
    subscribe: state.subscribe,
    isExhausted: () => record.failureCount >= MAX_FAILURE_COUNT,
    needsNewPin: () => record.pinHash === null || record.isPinForgotten,
    markPinForgotten: () => updateRecord({ isPinForgotten: true }),
    resetFailures: () => updateRecord(NO_FAILURES),
    verifyPin: async (pin) => recordAttempt((await hashPin(pin, record.salt)) === record.pinHash),
    recordBiometricAttempt: (isAccepted) =>
      recordAttempt(isAccepted, { hasBiometricFailure: true }),
    setBiometricsEnabled: (isBiometricsEnabled) => updateRecord({ isBiometricsEnabled }),
    async savePin(pin) {
      const salt = crypto.createRandomHex(16);
      await updateRecord({ salt, pinHash: await hashPin(pin, salt), isPinForgotten: false });
    },
  };
}
