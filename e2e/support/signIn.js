import { DEV_PASSWORD } from '../../dev/server/accounts.mjs';

export const PIN = '482916';

export async function enterPin(page, pin) {
  await page.getByRole('img', { name: /^0 (of|de) 6/ }).waitFor();
  const keypad = page.getByTestId('keypad');
  for (const digit of pin) await keypad.getByLabel(digit, { exact: true }).click();
}

export async function submitCredentials(page, { email, password = DEV_PASSWORD }) {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel(/^(Password|Senha)$/).fill(password);
  await page.getByRole('button', { name: /^(Sign in|Entrar)$/ }).click();
}

/** Signs in for the first time on this phone. The preview must have no `biometrics` parameter. */
export async function signIn(page, account) {
  await submitCredentials(page, account);
  await enterPin(page, PIN);
  await enterPin(page, PIN);
  await page.getByRole('tablist').waitFor();
}

export async function unlock(page) {
  await enterPin(page, PIN);
  await page.getByTestId('keypad').waitFor({ state: 'detached' });
}

export async function restartApp(page) {
  await page.reload();
  await unlock(page);
}
