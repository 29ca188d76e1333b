import { DEV_ACCOUNTS, DEV_PASSWORD } from '../../dev/server/accounts.mjs';

const CATALOG_HEADER =
  'Plano;Operadora;Cobertura;Acomodação;Coparticipação;Carência (dias);Rede;Região;' +
  '0 a 18;19 a 23;24 a 28;29 a 33;34 a 38;39 a 43;44 a 48;49 a 53;54 a 58;59 ou mais';

/** Submits the form that holds the field `fieldName`, in either language. */
export async function submitFormOf(page, fieldName) {
  const form = page.locator('form', { has: page.locator(`[name=${fieldName}]`) });
  await Promise.all([page.waitForEvent('load'), form.locator('button.primary').click()]);
}

export async function signInToBackOffice(page, server, password = DEV_PASSWORD) {
  await page.goto(`${server.url}/admin`);
  await page.locator('[name=email]').fill(DEV_ACCOUNTS.admin.email);
  await page.locator('[name=password]').fill(password);
  await submitFormOf(page, 'password');
}

/** Imports a file that gives the seeded plan Vida Plena `price` in every band of Campinas. */
export async function importFlatPrice(page, server, price) {
  const row = `Vida Plena;Jequitibá Saúde;Completa;Apartamento;Sim;90;710;Campinas${`;${price}`.repeat(10)}`;
  const buffer = Buffer.from(`${CATALOG_HEADER}\r\n${row}\r\n`);
  await page.goto(`${server.url}/admin/catalog/import`);
  await page
    .locator('[name=file]')
    .setInputFiles({ name: 'tabela.csv', mimeType: 'text/csv', buffer });
  await submitFormOf(page, 'file');
}
