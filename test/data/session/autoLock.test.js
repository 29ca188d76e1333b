import { MINUTE_MS } from '../../support/syncScenarios';
import { createSignedInPhone } from '../../support/testSession';

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

/** `elapsedMs` moves both the date and the monotonic time; `dateShiftMs` moves only the date. */
async function leaveApp({ state = 'background', elapsedMs = 0, dateShiftMs = 0 }) {
  const { appState, clock } = phone.services;
  appState.setState(state);
  clock.setNow(clock.getNow().getTime() + dateShiftMs);
  clock.advance(elapsedMs);
  appState.setState('active');
  await phone.flushTasks();
}

test('locks on a cold start', async () => {
  await phone.restart();

  expect(phone.getState().status).toBe('locked');
});

test('stays unlocked after two absences of 4 minutes', async () => {
  await leaveApp({ elapsedMs: 4 * MINUTE_MS });
  await leaveApp({ elapsedMs: 4 * MINUTE_MS });

  expect(phone.getState().status).toBe('unlocked');
});

test('stays unlocked beneath a system dialog', async () => {
  await leaveApp({ state: 'inactive', elapsedMs: 10 * MINUTE_MS });

  expect(phone.getState().status).toBe('unlocked');
});

test('locks after 5 minutes in the background', async () => {
  await leaveApp({ elapsedMs: 5 * MINUTE_MS });

  expect(phone.getState().status).toBe('locked');
});

test('locks after 5 minutes of sleep, which stops the monotonic time', async () => {
  await leaveApp({ dateShiftMs: 5 * MINUTE_MS });

  expect(phone.getState().status).toBe('locked');
});

test('locks when the clock is set back to before the app was left', async () => {
  await leaveApp({ dateShiftMs: -MINUTE_MS });

  expect(phone.getState().status).toBe('locked');
});

test('locks when the clock is set back so that 6 minutes look like 2', async () => {
  await leaveApp({ elapsedMs: 6 * MINUTE_MS, dateShiftMs: -4 * MINUTE_MS });

  expect(phone.getState().status).toBe('locked');
});

test('ends a session that is left for 5 minutes before it has a PIN', async () => {
  await phone.signIn(phone.server.users.teammate);

  await leaveApp({ elapsedMs: 5 * MINUTE_MS });

  expect(phone.getState().status).toBe('signedOut');
});

test('locks a session whose sign-in finished in the background', async () => {
  const { appState, clock } = phone.services;
  await phone.controller.returnToSignIn();
  appState.setState('background');
  await phone.signIn();

  clock.advance(5 * MINUTE_MS);
  appState.setState('active');
  await phone.flushTasks();

  expect(phone.getState().status).toBe('locked');
});
