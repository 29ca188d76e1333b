import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { buildCatalog, buildDependent, buildPlan } from '../../../domain/test/builders.js';
import { updateAccount } from '../../src/services/backOffice/accounts.js';
import { decideSale } from '../../src/services/sales.js';
import { createUser } from '../../src/services/users.js';
import { insertClient, insertRecord, insertSubmittedSale } from '../support/operations.js';
import { createBrowser, openBackOffice, signInAs } from './browser.js';

const MARKUP = `"'></textarea><marquee>`;

const PAGE_PATHS = [
  '/',
  '/sales',
  '/sales?query=:markup&user=:markup',
  '/sales/verify?code=:markup',
  '/sales/verify?code=:contentHash',
  '/sales/:saleId',
  '/sales/:saleId/document',
  '/clients',
  '/clients/duplicates',
  '/clients/:clientId',
  '/clients/:clientId/edit',
  '/users',
  '/users/invite',
  '/users/:userId',
  '/teams',
  '/teams/new',
  '/teams/:teamId',
  '/audit',
];

const FORM_PATHS = [
  '/sales/export',
  '/sales/:saleId/decision',
  '/clients/:clientId/edit',
  '/clients/:clientId/reassign',
  '/users/invite',
  '/users/:userId',
  '/users/:userId/invitation',
  '/users/:userId/deactivate',
  '/users/:userId/reactivate',
  '/users/:userId/reassign',
  '/teams/new',
  '/teams/:teamId',
  '/teams/:teamId/delete',
];

/** Returns a back office in which every text that a user can enter is `MARKUP`. */
async function openBackOfficeWithMarkup() {
  const catalog = buildCatalog({ plans: [buildPlan({ name: MARKUP, operator: MARKUP })] });
  const backOffice = await openBackOffice({ catalog });
  const { context, users } = backOffice;
  updateAccount(context, null, { ...users.admin, name: MARKUP });
  const rep = createUser(context, null, {
    name: MARKUP,
    email: `${MARKUP}@example.com`,
    role: 'rep',
    teamName: MARKUP,
  });
  const client = insertClient(context, rep, { name: MARKUP, city: MARKUP, notes: MARKUP });
  insertRecord(context, rep, 'dependent', buildDependent({ clientId: client.id, name: MARKUP }));
  const sale = insertSubmittedSale(context, rep, { client });
  decideSale(context, users.admin, { saleId: sale.id, decision: 'reject', reason: MARKUP });
  insertSubmittedSale(context, rep);

  const parameters = {
    ...sale,
    saleId: sale.id,
    userId: rep.id,
    teamId: rep.teamId,
    markup: MARKUP,
  };
  const resolvePath = (path) =>
    `/admin${path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(parameters[name]))}`;
  return { ...backOffice, resolvePath };
}

describe('each route', () => {
  let app, browser, resolvePath;
  before(async () => {
    ({ app, browser, resolvePath } = await openBackOfficeWithMarkup());
  });

  for (const path of [...PAGE_PATHS, '/suggestions/users']) {
    test(`GET ${path} requires a session`, async () => {
      const page = await createBrowser(app).open(resolvePath(path));

      assert.equal(page.getText('h1'), 'Sign in');
    });
  }

  for (const path of PAGE_PATHS) {
    test(`GET ${path} escapes user text`, async () => {
      const page = await browser.open(resolvePath(path));

      assert.equal(page.status, 200);
      assert.match(page.html, /&lt;marquee&gt;/);
      assert.doesNotMatch(page.html, /<marquee>/);
    });
  }

  for (const path of FORM_PATHS) {
    test(`POST ${path} requires a session`, async () => {
      const page = await createBrowser(app).submit(resolvePath(path));

      assert.match(page.getText(), /Your session ended/);
    });
  }

  for (const path of [...FORM_PATHS, '/sign-in', '/sign-out']) {
    test(`POST ${path} requires the CSRF token`, async () => {
      const page = await browser.submit(resolvePath(path), { csrfToken: '' });

      assert.equal(page.status, 403);
      assert.equal(page.getText('h1'), 'This form has expired');
    });
  }
});

test("refuses another session's CSRF token", async () => {
  const { app, browser, users } = await openBackOffice();
  const otherBrowser = createBrowser(app);
  await signInAs(otherBrowser, users.admin);

  const page = await browser.submit('/admin/teams/new', {
    name: 'Norte',
    csrfToken: otherBrowser.csrfToken,
  });

  assert.equal(page.status, 403);
});

test('requires the CSRF token in a multipart form', async () => {
  const { browser } = await openBackOffice();
  const file = { content: 'plan', fileName: 'prices.csv' };

  const page = await browser.upload('/admin/catalog/import', file, { csrfToken: '' });

  assert.equal(page.status, 403);
});

test('allows a page no inline or remote content', async () => {
  const { browser } = await openBackOffice();

  const { headers } = await browser.open('/admin');

  const directives = headers['content-security-policy'].split(';');
  const sources = directives.flatMap((directive) => directive.split(' ').slice(1));
  assert.ok(directives.includes("default-src 'none'"));
  assert.deepEqual(new Set(sources), new Set(["'none'", "'self'"]));
});

test('forbids caching of pages', async () => {
  const { browser } = await openBackOffice();

  const { headers } = await browser.open('/admin/clients');

  assert.equal(headers['cache-control'], 'no-store');
});
