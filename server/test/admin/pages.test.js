import assert from 'node:assert/strict';
import { test } from 'node:test';
import pino from 'pino';
import { openBackOffice } from './browser.js';

for (const path of [
  'unknown',
  'sales/unknown',
  'clients/unknown',
  'users/unknown',
  'teams/unknown',
]) {
  test(`shows the not-found page for /admin/${path}`, async () => {
    const { browser } = await openBackOffice();

    const page = await browser.open(`/admin/${path}`);

    assert.equal(page.status, 404);
    assert.equal(page.getText('h1'), 'Page not found');
  });
}

test('shows an error page without technical details when the server fails', async () => {
  const { browser, context } = await openBackOffice({ logger: pino({ level: 'silent' }) });
  context.database.exec('DROP TABLE audit_entries');

  const page = await browser.open('/admin/audit');

  assert.equal(page.status, 500);
  assert.equal(page.getText('h1'), 'Something went wrong on the server');
  assert.doesNotMatch(page.html, /audit_entries/);
});

for (const [path, expectedTitle] of [
  ['sales', 'No sales yet'],
  ['sales?status=submitted', 'Nothing to decide'],
  ['sales?query=nobody', 'Nothing matches these filters'],
  ['clients', 'No clients yet'],
  ['clients/duplicates', 'No duplicate CPFs'],
]) {
  test(`shows "${expectedTitle}" for an empty /admin/${path}`, async () => {
    const { browser } = await openBackOffice();

    const page = await browser.open(`/admin/${path}`);

    assert.equal(page.getText('.empty-state strong'), expectedTitle);
  });
}

test('ignores a malformed page number and an unknown option', async () => {
  const { browser } = await openBackOffice();

  const page = await browser.open('/admin/users?page=-1e99&role=unknown');

  assert.equal(page.$('tbody tr').length, 6);
});

test('applies the last value of a repeated filter', async () => {
  const { browser } = await openBackOffice();

  const page = await browser.open('/admin/users?role=rep&role=admin');

  assert.deepEqual(page.listTexts('.row-link'), ['Alice Duarte']);
});

test('shows the first page instead of an empty state for a page past the end', async () => {
  const { browser } = await openBackOffice();

  const page = await browser.open('/admin/teams?page=2');

  assert.deepEqual(page.listTexts('tbody th'), ['Campinas', 'Santos']);
});

test('serves every style sheet and script that a page references', async () => {
  const { browser } = await openBackOffice();
  const { $ } = await browser.open('/admin');
  const urls = $('link, script')
    .toArray()
    .map(({ attribs }) => attribs.href ?? attribs.src);

  const statuses = new Set();
  for (const url of urls) statuses.add((await browser.agent.get(url)).status);

  assert.deepEqual(statuses, new Set([200]));
});

test('keeps the chosen theme', async () => {
  const { browser } = await openBackOffice();
  await browser.open('/admin?theme=dark');

  const { $ } = await browser.open('/admin/sales');

  assert.equal($('html').attr('data-theme'), 'dark');
});

test('shows a flash message once', async () => {
  const { browser } = await openBackOffice();
  const firstPage = await browser.submit('/admin/teams/new', { name: 'Norte' });

  const secondPage = await browser.open(firstPage.url);

  assert.equal(firstPage.getText('[role=status]'), 'Team Norte saved.');
  assert.equal(secondPage.getText('[role=status]'), '');
});
