import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getAccount } from '../../src/services/backOffice/accounts.js';
import { openBackOffice } from './browser.js';

/** Opens the forms of a rep and of the rep's team. Each is stale once it has been submitted. */
async function openForms() {
  const { browser, context, users } = await openBackOffice();
  return {
    browser,
    userPage: await browser.open(`/admin/users/${users.rep.id}`),
    teamPage: await browser.open(`/admin/teams/${users.rep.teamId}`),
    getStoredAccount: () => getAccount(context.database, users.rep.id),
  };
}

test('does not undo a role change when a stale form is saved', async () => {
  const { browser, userPage, getStoredAccount } = await openForms();
  await browser.submitEditForm(userPage, { role: 'supervisor' });

  await browser.submitEditForm(userPage, { name: 'Renata Lima' });

  assert.equal(getStoredAccount().role, 'supervisor');
});

test('shows the role that was saved meanwhile', async () => {
  const { browser, userPage } = await openForms();
  await browser.submitEditForm(userPage, { role: 'supervisor' });

  const page = await browser.submitEditForm(userPage, { name: 'Renata Lima' });

  assert.deepEqual(page.listTexts('#concurrent-changes tbody tr'), ['Role Supervisor No change']);
});

test("keeps both admins' changes when a user is saved again after a conflict", async () => {
  const { browser, userPage, getStoredAccount } = await openForms();
  await browser.submitEditForm(userPage, { role: 'supervisor' });
  const conflictPage = await browser.submitEditForm(userPage, { name: 'Renata Lima' });

  await browser.submitEditForm(conflictPage);

  const { name, role } = getStoredAccount();
  assert.deepEqual({ name, role }, { name: 'Renata Lima', role: 'supervisor' });
});

test('still detects a concurrent edit of a user after a validation error', async () => {
  const { browser, userPage } = await openForms();
  const errorPage = await browser.submitEditForm(userPage, { name: '' });
  await browser.submitEditForm(userPage, { role: 'supervisor' });

  const page = await browser.submitEditForm(errorPage, { name: 'Renata Lima' });

  assert.equal(page.status, 409);
});

test('accepts a form that is submitted twice', async () => {
  const { browser, userPage } = await openForms();
  await browser.submitEditForm(userPage, { role: 'supervisor' });

  const page = await browser.submitEditForm(userPage, { role: 'supervisor' });

  assert.equal(page.getText('.banner'), 'User saved.');
});

test('keeps a user in a team that was renamed while the form was open', async () => {
  const { browser, userPage, teamPage, getStoredAccount } = await openForms();
  await browser.submitEditForm(teamPage, { name: 'Interior' });

  await browser.submitEditForm(userPage, { name: 'Renata Lima' });

  assert.equal(getStoredAccount().teamName, 'Interior');
});

test("does not overwrite a team's new name", async () => {
  const { browser, teamPage, getStoredAccount } = await openForms();
  await browser.submitEditForm(teamPage, { name: 'Interior' });

  await browser.submitEditForm(teamPage, { name: 'Norte' });

  assert.equal(getStoredAccount().teamName, 'Interior');
});

test('renames a team when it is saved again after a conflict', async () => {
  const { browser, teamPage, getStoredAccount } = await openForms();
  await browser.submitEditForm(teamPage, { name: 'Interior' });
  const conflictPage = await browser.submitEditForm(teamPage, { name: 'Norte' });

  await browser.submitEditForm(conflictPage);

  assert.equal(getStoredAccount().teamName, 'Norte');
});
