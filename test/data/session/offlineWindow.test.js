import { addClient } from '../../support/localRecords';
import { respondWith } from '../../support/serverFaults';
import { DAY_MS, MINUTE_MS } from '../../support/syncScenarios';
import { createSignedInPhone } from '../../support/testSession';

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
  phone.services.network.setConnected(false);
});

async function advanceTime(durationMs) {
  phone.services.clock.advance(durationMs);
  await phone.flushTasks();
}

function shiftDate(offsetMs) {
  const { clock } = phone.services;
  clock.setNow(clock.getNow().getTime() + offsetMs);
}

test('the session is usable just before 7 days', async () => {
  await advanceTime(7 * DAY_MS - 5 * MINUTE_MS);

  expect(phone.getState().status).toBe('unlocked');
});

test('the session expires after 7 days while the app stays open', async () => {
  await advanceTime(7 * DAY_MS);

  expect(phone.getState()).toMatchObject({ status: 'signedOut', notice: { reason: 'expired' } });
});

test('the session expires after 7 days with the app closed', async () => {
  await phone.controller.close();
  await advanceTime(7 * DAY_MS);

  await phone.restart();

  expect(phone.getState()).toMatchObject({ status: 'signedOut', notice: { reason: 'expired' } });
});

test('an authenticated response restarts the window, also for the next cold start', async () => {
  await advanceTime(6 * DAY_MS);
  await phone.syncNow();
  await phone.controller.close();
  await advanceTime(6 * DAY_MS);

  await phone.restart();

  expect(phone.getState().status).toBe('locked');
});

test('a captive portal does not restart the window', async () => {
  await advanceTime(6 * DAY_MS);
  phone.server.setMode(respondWith(200, '<html>Welcome</html>'));
  await phone.syncNow();

  await advanceTime(DAY_MS);

  expect(phone.getState().status).toBe('signedOut');
});

test('setting the clock back does not extend the window', async () => {
  await advanceTime(3 * DAY_MS);
  shiftDate(-3 * DAY_MS);
  await phone.restart();

  await advanceTime(4 * DAY_MS);

  expect(phone.getState().status).toBe('signedOut');
});

test('correcting a clock that was a day ahead keeps the session', async () => {
  shiftDate(DAY_MS);
  await phone.restart();
  shiftDate(-DAY_MS);

  await phone.restart();

  expect(phone.getState().status).toBe('locked');
});

test('work from an expired session syncs after the next sign-in', async () => {
  const client = await addClient(phone.getStore());
  await advanceTime(7 * DAY_MS);

  await phone.signIn();
  await phone.syncNow();

  expect(phone.server.findRecord('client', client.id)).toMatchObject({ name: client.name });
});

test('the reason for signing in again survives a restart', async () => {
  await addClient(phone.getStore());
  await advanceTime(7 * DAY_MS);

  await phone.restart();

  expect(phone.getState().notice).toEqual({
    reason: 'expired',
    email: phone.server.users.rep.email,
    unsyncedCount: 1,
  });
});
