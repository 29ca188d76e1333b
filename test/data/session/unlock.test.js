import { addClient } from '../../support/localRecords';
import { MINUTE_MS } from '../../support/syncScenarios';
import { createSignedInPhone, PIN, revokeAllSessions, WRONG_PIN } from '../../support/testSession';

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

describe('PIN', () => {
  test('is not stored as typed', async () => {
    const { secureStore } = phone.services;

    const values = await Promise.all(secureStore.listKeys().map(secureStore.getItem));

    expect(values.join()).not.toContain(`"${PIN}"`);
  });

  test('a session whose PIN was never created is not restored', async () => {
    await phone.signIn(phone.server.users.teammate);

    await phone.restart();

    expect(phone.getState().status).toBe('signedOut');
  });

  test('an abandoned PIN reset keeps the previous PIN', async () => {
    await phone.signIn(phone.server.users.rep, { resetsPin: true });
    await phone.restart();

    expect(await phone.controller.unlockWithPin(PIN)).toBe(true);
  });

  test('finishing a PIN set-up does not open an app that locked meanwhile', async () => {
    await phone.signIn(phone.server.users.rep, { resetsPin: true });
    phone.services.appState.setState('background');
    phone.services.clock.advance(5 * MINUTE_MS);
    phone.services.appState.setState('active');

    await phone.controller.finishPinSetup();

    expect(phone.getState().status).toBe('locked');
  });
});

describe('a password reset from "Forgot PIN"', () => {
  beforeEach(async () => {
    await phone.restart();
    const { email } = phone.server.users.rep;
    await phone.controller.requestPasswordReset({ email, language: 'en' });
  });

  test('asks for a new PIN at the sign-in that follows the revoked session', async () => {
    revokeAllSessions(phone.server);
    await phone.syncNow();
    await phone.restart();

    await phone.signIn();

    expect(phone.getState().status).toBe('pinSetup');
  });

  test('keeps the app locked until that sign-in', async () => {
    await phone.restart();

    expect(phone.getState().status).toBe('locked');
  });

  test('does not affect a sign-in after the new PIN is saved', async () => {
    await phone.signIn();
    await phone.controller.savePin(PIN);

    await phone.signIn();

    expect(phone.getState().status).toBe('unlocked');
  });
});

describe('failure counter', () => {
  beforeEach(() => phone.restart());

  test('survives a restart', async () => {
    await phone.failUnlock(3);

    await phone.restart();

    expect(phone.getUnlockState().remainingAttemptCount).toBe(2);
  });

  test('is reset by the right PIN on the last attempt', async () => {
    await phone.failUnlock(4);

    await phone.controller.unlockWithPin(PIN);

    expect(phone.getState().isLocked).toBe(false);
    expect(phone.getUnlockState().remainingAttemptCount).toBe(5);
  });

  test('is reset by a password sign-in', async () => {
    await phone.failUnlock(4);

    await phone.signIn();

    expect(phone.getUnlockState().remainingAttemptCount).toBe(5);
  });

  test.each([
    ['failed', 3],
    ['cancelled', 4],
  ])(
    'after a wrong PIN, a %s biometric prompt leaves %i attempts',
    async (result, expectedCount) => {
      await phone.failUnlock(1);
      phone.services.biometrics.setResult(result);

      await phone.controller.unlockWithBiometrics({});

      expect(phone.getUnlockState().remainingAttemptCount).toBe(expectedCount);
    },
  );

  test.each([PIN, WRONG_PIN])(
    'reveals no result for PIN %s if it cannot be stored',
    async (pin) => {
      jest
        .spyOn(phone.services.secureStore, 'setItem')
        .mockRejectedValue(new Error('disk is full'));

      await expect(phone.controller.unlockWithPin(pin)).rejects.toThrow('disk is full');

      expect(phone.getState().isLocked).toBe(true);
    },
  );
});

describe('fifth failure', () => {
  let client;

  beforeEach(async () => {
    await phone.restart();
    await phone.syncNow();
    // The phone reports no connection, so only a forced sync reaches the server.
    phone.services.network.setConnected(false);
    client = await addClient(phone.getStore());
  });

  test('syncs once more before it deletes the data', async () => {
    await phone.failUnlock(5);

    expect(phone.server.findRecord('client', client.id)).toMatchObject({ name: client.name });
    expect(phone.services.sqlite.listDatabaseNames()).toEqual([]);
  });

  test('reports the items that an unreachable server could not take', async () => {
    phone.server.setMode('offline');

    await phone.failUnlock(5);

    expect(phone.getState().notice).toEqual({ reason: 'deleted', unsyncedCount: 1 });
  });

  test('can be a biometric one', async () => {
    await phone.failUnlock(4);
    phone.services.biometrics.setResult('failed');

    await phone.controller.unlockWithBiometrics({});

    expect(phone.services.sqlite.listDatabaseNames()).toEqual([]);
  });

  test('deletes the data even if the last sync gets a 401', async () => {
    revokeAllSessions(phone.server);

    await phone.failUnlock(5);
    await phone.flushTasks();

    expect(phone.getState().notice.reason).toBe('deleted');
    expect(phone.services.sqlite.listDatabaseNames()).toEqual([]);
  });

  test('allows no sixth attempt during the last sync', async () => {
    await phone.failUnlock(4);
    const { unlockWithPin } = phone.controller;

    await Promise.all([unlockWithPin(WRONG_PIN), unlockWithPin(PIN)]);

    expect(phone.getState().status).toBe('signedOut');
    expect(phone.services.secureStore.listKeys()).toEqual([]);
  });

  test('deletes the data at the next start if the app is terminated during the last sync', async () => {
    jest.spyOn(phone.getStore().syncEngine, 'syncNow').mockRejectedValue(new Error('terminated'));
    await phone.failUnlock(5);

    await phone.restart();

    expect(phone.getState().notice).toEqual({ reason: 'deleted', unsyncedCount: 0 });
    expect(phone.services.sqlite.listDatabaseNames()).toEqual([]);
  });
});
