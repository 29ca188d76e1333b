import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTeam } from '../../src/services/teams.js';
import { openBackOffice } from './browser.js';

test('lists each team with its supervisors and member count', async () => {
  const { browser } = await openBackOffice();

  const page = await browser.open('/admin/teams');

  assert.deepEqual(page.listTexts('tbody tr'), [
    'Campinas Sandra Vieira 3 members Edit',
    'Santos Olga Prado 2 members Edit',
  ]);
});

test('creates a team', async () => {
  const { browser } = await openBackOffice();

  const page = await browser.submit('/admin/teams/new', { name: 'Norte' });

  assert.deepEqual(page.listTexts('tbody th'), ['Campinas', 'Norte', 'Santos']);
});

test('renames a team', async () => {
  const { browser, users } = await openBackOffice();
  const formPage = await browser.open(`/admin/teams/${users.rep.teamId}`);

  const page = await browser.submitEditForm(formPage, { name: 'Interior' });

  assert.deepEqual(page.listTexts('tbody th'), ['Interior', 'Santos']);
});

test("refuses another team's name", async () => {
  const { browser, users } = await openBackOffice();
  const formPage = await browser.open(`/admin/teams/${users.rep.teamId}`);

  const page = await browser.submitEditForm(formPage, { name: 'SANTOS' });

  assert.equal(page.getFieldError('name'), 'Another team has this name.');
});

test('deletes an empty team', async () => {
  const { browser, context } = await openBackOffice();
  const team = createTeam(context, null, { name: 'Norte' });

  const page = await browser.submit(`/admin/teams/${team.id}/delete`);

  assert.deepEqual(page.listTexts('tbody th'), ['Campinas', 'Santos']);
});

test('refuses to delete a team that has members', async () => {
  const { browser, users } = await openBackOffice();

  const page = await browser.submit(`/admin/teams/${users.rep.teamId}/delete`);

  assert.match(page.getText('[role=alert]'), /The team has members, so it was not deleted/);
});
