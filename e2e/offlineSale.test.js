import { DEV_ACCOUNTS } from '../dev/server/accounts.mjs';
import { listPageSizes, printPdf } from './support/documents.js';
import { expect, test } from './support/fixtures.js';
import { addDependent, registerClient } from './support/flows/clients.js';
import { waitForSync } from './support/flows/home.js';
import { signContract } from './support/flows/sales.js';
import { proposePlan } from './support/flows/simulation.js';
import { signIn } from './support/signIn.js';

function buildBirthDate(age) {
  return `${new Date().getFullYear() - age}-01-01`;
}

async function openContract(page) {
  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Preview contract' }).click();
  return popupPromise;
}

test('a family registered and signed offline becomes a numbered contract', async ({
  page,
  openApp,
  server,
}, testInfo) => {
  const saveScreenshot = (name) => page.screenshot({ path: testInfo.outputPath(`${name}.png`) });
  const saleStatement = server.context.database.prepare(
    'SELECT sales.* FROM sales JOIN clients ON clients.id = clientId WHERE clients.name = ?',
  );
  const findServerSale = () => saleStatement.get('Zuleica Prado');

  await test.step('sign in and lose the connection', async () => {
    await openApp();
    await signIn(page, DEV_ACCOUNTS.newRep);
    await waitForSync(page);
    await page.context().setOffline(true);
    await expect(page.getByText('Offline.', { exact: true })).toBeVisible();
    await saveScreenshot('1-offline');
  });

  await test.step('register a family', async () => {
    await registerClient(page, { name: 'Zuleica Prado', birthDate: buildBirthDate(36) });
    await addDependent(page, { name: 'Davi Prado', birthDate: buildBirthDate(7) });
    await expect(page.getByText('Davi Prado')).toBeVisible();
    await saveScreenshot('2-family');
  });

  await test.step('propose a plan and sign', async () => {
    await proposePlan(page, 'Vida Plena');
    await expect(page.getByRole('button', { name: 'Generate proposal PDF' })).toBeVisible();
    await saveScreenshot('3-proposal');
    await signContract(page);
    await saveScreenshot('4-signed');
    const contract = await openContract(page);
    await expect(contract.getByText('Pending number')).toBeVisible();
    await contract.close();
    expect(findServerSale()).toBeUndefined();
  });

  await test.step('reconnect', async () => {
    await page.context().setOffline(false);
    await expect
      .poll(findServerSale)
      .toMatchObject({ status: 'submitted', monthlyTotalCents: 38631 + 22460, reviewFlags: '[]' });
    await expect(page.getByText(findServerSale().proposalNo)).toBeVisible();
  });

  await test.step('open the numbered contract', async () => {
    const contract = await openContract(page);
    await expect(contract.getByText(findServerSale().proposalNo)).toBeVisible();
    const pdf = await printPdf(contract, testInfo.outputPath('contract.pdf'));
    expect(new Set(listPageSizes(pdf))).toEqual(new Set(['595x842']));
    await contract.close();

    await page.getByRole('button', { name: 'View sale' }).click();
    await expect(
      page.getByText('Submitted', { exact: true }).filter({ visible: true }).first(),
    ).toBeVisible();
    await saveScreenshot('5-submitted');
  });
});
