import { getClientDirectory } from '@repositories/documentFiles';
import { findRecord } from '@repositories/records';
import { createSessionStorage } from '@services/auth/sessionStorage';
import { getDatabaseName } from '@services/userStore';

import { addClient } from '../../support/localRecords';
import { DAY_MS } from '../../support/syncScenarios';
import { createSignedInPhone } from '../../support/testSession';

let phone;
let services;
let rep;

beforeEach(async () => {
  phone = await createSignedInPhone();
  services = phone.services;
  rep = phone.server.users.rep;
  services.network.setConnected(false);
});

function addDocument() {
  const path = `${getClientDirectory(phone.getStore(), 'client-id')}/contract.pdf`;
  return services.files.moveFile(services.files.writeCacheFile('contract.pdf', 'PDF'), path);
}

function addReminder() {
  const at = new Date(services.clock.getNow().getTime() + DAY_MS).toISOString();
  return services.notifications.replaceReminders([{ id: 'reminder-id', at }]);
}

describe('sign-out', () => {
  test('deletes the database, secrets, documents, print cache and reminders', async () => {
    await addDocument();
    await addReminder();
    services.files.writeCacheFile('comparison.pdf', 'PDF');

    await phone.controller.signOut(0);

    expect(services.sqlite.listDatabaseNames()).toEqual([]);
    expect(services.secureStore.listKeys()).toEqual([]);
    expect(services.files.listUris()).toEqual([]);
    expect(services.notifications.getScheduled()).toEqual([]);
  });

  test('refuses to lose more items than the user confirmed', async () => {
    await addClient(phone.getStore());
    await addClient(phone.getStore());

    await expect(phone.controller.signOut(1)).rejects.toMatchObject({ code: 'unsynced_items' });

    expect(phone.getState().status).toBe('unlocked');
  });

  test("keeps another user's database and documents", async () => {
    await addDocument();
    await phone.signIn(phone.server.users.teammate);

    await phone.controller.signOut(0);

    expect(services.sqlite.listDatabaseNames()).toEqual([getDatabaseName(rep.id)]);
    expect(services.files.listUris()).toHaveLength(1);
  });

  test('a profile that arrives afterwards is not stored', async () => {
    const store = phone.getStore();
    await phone.controller.signOut(0);

    await store.updateUser({ ...rep, name: 'Renata Lima' });

    expect(services.secureStore.listKeys()).toEqual([]);
  });

  test('no timer stores anything afterwards', async () => {
    await phone.controller.signOut(0);

    services.clock.advance(DAY_MS);
    services.appState.setState('background');

    expect(services.secureStore.listKeys()).toEqual([]);
  });
});

describe('an interrupted deletion', () => {
  beforeEach(async () => {
    await addDocument();
    jest.spyOn(services.files, 'deleteDirectory').mockRejectedValueOnce(new Error('terminated'));
    await phone.controller.signOut(0);
  });

  test('is reported', () => {
    expect(phone.getState()).toMatchObject({ status: 'failed', errorCode: 'deletion_incomplete' });
  });

  test('resumes at the next start', async () => {
    await phone.restart();

    expect(services.files.listUris()).toEqual([]);
    expect(services.sqlite.listDatabaseNames()).toEqual([]);
    expect(services.secureStore.listKeys()).toEqual([]);
  });

  test('never deletes the work of a later sign-in', async () => {
    await phone.signIn();
    const client = await addClient(phone.getStore());

    await phone.restart();
    await phone.signIn();

    expect(await findRecord(phone.getStore(), 'client', client.id)).toMatchObject({
      id: client.id,
    });
  });
});

describe('an iOS reinstall, which keeps only the keychain', () => {
  async function reinstallApp() {
    await phone.controller.close();
    await services.sqlite.deleteDatabase(getDatabaseName(rep.id));
    await phone.restart();
  }

  test('discards a token that has no database', async () => {
    await reinstallApp();

    expect(phone.getState().status).toBe('signedOut');
    expect(services.secureStore.listKeys()).toEqual([]);
  });

  test('asks for a new PIN when only the key and the PIN remain', async () => {
    await phone.controller.returnToSignIn();
    await reinstallApp();

    await phone.signIn();

    expect(phone.getState().status).toBe('pinSetup');
  });
});

test('each user has a different database key', async () => {
  const { teammate } = phone.server.users;
  const readKey = (user) => createSessionStorage(services).getDatabaseKeyItem(user.id).read();

  await phone.signIn(teammate);

  expect(await readKey(teammate)).toMatch(/^[0-9a-f]{64}$/);
  expect(await readKey(teammate)).not.toBe(await readKey(rep));
});

test("a second user gets none of the first user's reminders", async () => {
  await addReminder();

  await phone.signIn(phone.server.users.teammate);

  expect(services.notifications.getScheduled()).toEqual([]);
});

test('a database whose key is missing is not replaced', async () => {
  await createSessionStorage(services).getDatabaseKeyItem(rep.id).delete();

  await phone.signIn();

  expect(phone.getState()).toMatchObject({ status: 'failed', errorCode: 'database_unavailable' });
  expect(services.sqlite.listDatabaseNames()).toEqual([getDatabaseName(rep.id)]);
});

test('a changed role is still known after an offline restart', async () => {
  phone.server.context.database
    .prepare("UPDATE users SET role = 'supervisor' WHERE id = ?")
    .run(rep.id);
  await phone.syncNow();

  await phone.restart();

  expect(phone.getState().user.role).toBe('supervisor');
});
