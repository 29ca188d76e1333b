// Drives the real session controller without screens.
import { createSessionController } from '@services/auth/sessionController';

import { createHeadlessServices } from '../fakes/createHeadlessServices';
import { registerCleanup } from './cleanup';
import { buildServiceOverrides } from './testPhone';
import { PASSWORD, startTestServer } from './testServer';

export const PIN = '482916';
export const WRONG_PIN = '000000';

/** A cold start on the phone that `services` stands for. */
export async function startController(services) {
  const controller = createSessionController(services);
  registerCleanup(controller.close);
  await controller.restoreSession();
  return controller;
}

/** Returns an unlocked, synced phone. `restart` replaces its `controller`. */
export async function createSignedInPhone() {
  const server = await startTestServer();
  const services = createHeadlessServices(buildServiceOverrides(server));
  const phone = {
    server,
    services,
    controller: await startController(services),
    getState: () => phone.controller.getState(),
    getStore: () => phone.getState().store,
    getUnlockState: () => phone.getState().unlockGuard.getState(),
    syncNow: () => phone.getStore().syncEngine.syncNow(),
    signIn: (user = server.users.rep, options) =>
      phone.controller.signIn({ email: user.email, password: PASSWORD }, options),
    async restart() {
      await phone.controller.close();
      phone.controller = await startController(services);
    },
    async failUnlock(attemptCount) {
      for (let index = 0; index < attemptCount; index++) {
        await phone.controller.unlockWithPin(WRONG_PIN);
      }
    },
    /** Lets the controller finish reacting to an event. No fake service waits for a timer. */
    flushTasks: () => new Promise(setImmediate),
  };
  await phone.signIn();
  await phone.controller.savePin(PIN);
  await phone.controller.finishPinSetup();
  await phone.syncNow();
  return phone;
}

export function revokeAllSessions(server) {
  server.context.database.exec('DELETE FROM sessions');
}
