import { formatVerificationCode } from '@soleira/domain';

import { importFlatPrice, signInToBackOffice, submitFormOf } from './backOffice.js';
import { expect } from './fixtures.js';

const PASTED_GRID = '0 a 18\t210,00\t305,50\n19 a 58\t380,00\t512,90\n59 ou +\t940,00\t1.280,00';

function listPathsByPageName({ database }) {
  const selectRow = (sql) => database.prepare(sql).get();
  const sale = selectRow(
    "SELECT * FROM sales WHERE status = 'submitted' ORDER BY beneficiaryCount DESC",
  );
  const findSaleId = (status) => selectRow(`SELECT id FROM sales WHERE status = '${status}'`).id;
  const { catalogVersion } = selectRow('SELECT catalogVersion FROM catalog_versions');
  return {
    overview: '',
    sales: '/sales',
    'sales-no-results': '/sales?query=zzz',
    'sale-submitted': `/sales/${sale.id}`,
    'sale-rejected': `/sales/${findSaleId('rejected')}`,
    'sale-draft': `/sales/${findSaleId('draft')}`,
    'sale-verification': `/sales/verify?code=${formatVerificationCode(sale.contentHash)}`,
    clients: '/clients',
    'client-duplicates': '/clients/duplicates',
    client: `/clients/${sale.clientId}`,
    'client-form': `/clients/${sale.clientId}/edit`,
    catalog: '/catalog',
    'catalog-plan': '/catalog/plans/plan-5',
    'catalog-plan-form': '/catalog/plans/plan-5/edit',
    'catalog-price-form': '/catalog/plans/plan-5/prices?region=campinas',
    'catalog-regions': '/catalog/regions',
    'catalog-region-form': '/catalog/regions/new',
    'catalog-terms': '/catalog/terms',
    'catalog-versions': '/catalog/versions',
    'catalog-version': `/catalog/versions/${catalogVersion}`,
    'catalog-import': '/catalog/import',
    'catalog-paste': '/catalog/paste',
    'catalog-review-empty': '/catalog/review',
    users: '/users',
    user: `/users/${sale.ownerId}`,
    'user-invitation': '/users/invite',
    teams: '/teams',
    'team-form': '/teams/new',
    audit: '/audit',
  };
}

async function visitPublicPages(page, server, inspectPage) {
  await signInToBackOffice(page, server, 'wrong password');
  await inspectPage('sign-in-error');

  await page.goto(`${server.url}/password/forgot`);
  await inspectPage('password-request');
  await page.locator('[name=email]').fill('renata@example.com');
  await submitFormOf(page, 'email');
  await inspectPage('password-sent');

  const [resetUrl] = server.context.mailer.messages.at(-1).text.match(/http\S+/);
  await page.goto(resetUrl);
  await inspectPage('password-form');
  await page.locator('[name=password]').fill('new password');
  await page.locator('[name=confirmation]').fill('new password');
  await submitFormOf(page, 'password');
  await inspectPage('password-saved');
  await page.goto(resetUrl);
  await inspectPage('password-expired');
}

async function visitCatalogSteps(page, server, inspectPage) {
  await page.goto(`${server.url}/admin/catalog/paste`);
  await page.locator('[name=text]').fill(PASTED_GRID);
  await submitFormOf(page, 'text');
  await inspectPage('catalog-paste-mapping');

  await importFlatPrice(page, server, '1.234');
  await inspectPage('catalog-import-errors');
  await importFlatPrice(page, server, '250,00');
  await inspectPage('catalog-import-result');
  await page.goto(`${server.url}/admin/catalog/review`);
  await inspectPage('catalog-review');
}

async function visitUserStates(page, server, inspectPage) {
  const { database } = server.context;
  const { id } = database.prepare("SELECT id FROM users WHERE role = 'rep'").get();
  await page.goto(`${server.url}/admin/users/${id}`);
  await page.locator('[data-open-dialog=deactivate-dialog]').click();
  await inspectPage('user-deactivation');
  await page.keyboard.press('Escape');

  database.prepare("UPDATE users SET role = 'supervisor' WHERE id = ?").run(id);
  await submitFormOf(page, 'teamName');
  await inspectPage('user-conflict');
}

/** Opens every server-rendered page in turn, and calls `inspectPage(name)` on each. */
export async function visitBackOfficePages(page, server, inspectPage) {
  await page.setViewportSize({ width: 1440, height: 900 });
  await visitPublicPages(page, server, inspectPage);
  await signInToBackOffice(page, server);
  for (const [name, path] of Object.entries(listPathsByPageName(server.context))) {
    const response = await page.goto(`${server.url}/admin${path}`);
    expect(response.status(), name).toBe(200);
    await inspectPage(name);
  }
  await page.goto(`${server.url}/admin/missing`);
  await inspectPage('not-found');
  await visitCatalogSteps(page, server, inspectPage);
  await visitUserStates(page, server, inspectPage);
}
