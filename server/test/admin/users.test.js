import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countOwnedClients } from '../../src/repositories/backOffice/clients.js';
import { findUserById } from '../../src/repositories/users.js';
import { updateAccount } from '../../src/services/backOffice/accounts.js';
import { reassignAllClients } from '../../src/services/backOffice/reassignment.js';
import { authenticateToken, createSession } from '../../src/services/sessions.js';
import { createUser } from '../../src/services/users.js';
import { insertClient } from '../support/operations.js';
import { openBackOffice } from './browser.js';

async function submitProfile(browser, { id }, changes) {
  return browser.submitEditForm(await browser.open(`/admin/users/${id}`), changes);
}

for (const [queryString, expectedNames] of [
  ['query=otavio', ['Otávio Reis']],
  ['team=santos', ['Olga Prado', 'Otávio Reis']],
  ['role=supervisor', ['Olga Prado', 'Sandra Vieira']],
  ['clients=owned', ['Renata Campos']],
  ['status=invited', []],
]) {
  test(`filters users by ${queryString}`, async () => {
    const { browser, context, users } = await openBackOffice();
    insertClient(context, users.rep);

    const page = await browser.open(`/admin/users?${queryString}`);

    assert.deepEqual(page.listTexts('.row-link'), expectedNames);
  });
}

test("changes a user's role and team", async () => {
  const { browser, context, users } = await openBackOffice();

  await submitProfile(browser, users.rep, { role: 'supervisor', teamName: 'Santos' });

  const { role, teamId } = findUserById(context.database, users.rep.id);
  assert.deepEqual({ role, teamId }, { role: 'supervisor', teamId: users.otherRep.teamId });
});

test('warns when a rep moves to a team with no supervisor', async () => {
  const { browser, users } = await openBackOffice();

  const page = await submitProfile(browser, users.rep, { teamName: 'Norte' });

  assert.match(page.getText('.banner'), /Norte has no active supervisor/);
});

test("refuses another user's e-mail", async () => {
  const { browser, users } = await openBackOffice();

  const page = await submitProfile(browser, users.rep, { email: 'TEAMMATE@example.com' });

  assert.equal(page.getFieldError('email'), 'Another user has this e-mail.');
});

test('refuses to make an owner of clients an admin', async () => {
  const { browser, context, users } = await openBackOffice();
  insertClient(context, users.rep);

  const page = await submitProfile(browser, users.rep, { role: 'admin' });

  assert.match(page.getFieldError('role'), /Reassign this user’s clients first/);
  assert.equal(findUserById(context.database, users.rep.id).role, 'rep');
});

test("revokes a phone's session when its user becomes an admin", async () => {
  const { browser, context, users } = await openBackOffice();
  const { token } = createSession(context, users.rep);

  await submitProfile(browser, users.rep, { role: 'admin' });

  assert.equal(authenticateToken(context, token), null);
});

test("refuses to change the last admin's role", async () => {
  const { browser, users } = await openBackOffice();

  const page = await submitProfile(browser, users.admin, { role: 'rep', teamName: 'Campinas' });

  assert.match(page.getFieldError('role'), /at least one active administrator/);
});

test('refuses to deactivate an admin while the only other one is still invited', async () => {
  const { browser, context, users } = await openBackOffice();
  createUser(context, null, { name: 'Bruna Dias', email: 'bruna@example.com', role: 'admin' });

  const page = await browser.submit(`/admin/users/${users.admin.id}/deactivate`);

  assert.match(page.getText('[role=alert]'), /at least one active administrator/);
});

test('lets an admin deactivate their own account when another admin is active', async () => {
  const { browser, context, users } = await openBackOffice();
  updateAccount(context, null, { ...users.supervisor, role: 'admin' });

  const page = await browser.submit(`/admin/users/${users.admin.id}/deactivate`);

  assert.equal(page.getText('h1'), 'Sign in');
});

test('reactivates a user without restoring their sessions', async () => {
  const { browser, context, users } = await openBackOffice();
  const { token } = createSession(context, users.rep);
  await browser.submit(`/admin/users/${users.rep.id}/deactivate`);

  await browser.submit(`/admin/users/${users.rep.id}/reactivate`);

  assert.equal(findUserById(context.database, users.rep.id).active, true);
  assert.equal(authenticateToken(context, token), null);
});

test("offers to reassign a deactivated user's clients", async () => {
  const { browser, context, users } = await openBackOffice();
  insertClient(context, users.rep);

  const page = await browser.submit(`/admin/users/${users.rep.id}/deactivate`);

  assert.equal(page.getText('.banner strong'), '1 client has no active rep');
  assert.equal(page.getText('.banner button'), 'Reassign clients');
});

test("reassigns all of a user's clients across several batches", async () => {
  const { browser, context, users } = await openBackOffice();
  for (let index = 0; index < 120; index += 1) insertClient(context, users.rep);

  const page = await browser.submit(`/admin/users/${users.rep.id}/reassign`, { newOwner: 'Tiago' });

  assert.equal(page.getText('.banner'), '120 clients reassigned to Tiago Moura.');
  assert.equal(countOwnedClients(context.database, users.teammate.id), 120);
});

test('ends two simultaneous reassignments in opposite directions', async () => {
  const { context, users } = await openBackOffice();
  insertClient(context, users.rep);
  const reassignClients = (formerOwner, newOwner) =>
    reassignAllClients(context, users.admin, {
      formerOwnerId: formerOwner.id,
      newOwnerId: newOwner.id,
    });

  const clientCounts = await Promise.all([
    reassignClients(users.rep, users.teammate),
    reassignClients(users.teammate, users.rep),
  ]);

  assert.deepEqual(clientCounts, [1, 1]);
});

test('refuses to reassign clients to their current owner', async () => {
  const { browser, context, users } = await openBackOffice();
  insertClient(context, users.rep);

  const page = await browser.submit(`/admin/users/${users.rep.id}/reassign`, {
    newOwner: 'Renata',
  });

  assert.equal(page.getFieldError('newOwner'), 'Choose someone other than the current rep.');
});
