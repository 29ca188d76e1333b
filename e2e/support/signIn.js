import { DEV_PASSWORD } from '../../dev/server/accounts.mjs';

export async function signIn(page, account) {
  await page.getByLabel('E-mail', { exact: true }).fill(account.email);
  await page.getByLabel(/^(Password|Senha)$/).fill(DEV_PASSWORD);
  await page.getByRole('button', { name: /^(Sign in|Entrar)$/ }).click();
  await page.getByRole('tablist').waitFor();
}
