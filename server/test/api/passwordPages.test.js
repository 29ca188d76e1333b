import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sendInvitation } from '../../src/services/passwordReset.js';
import { createBrowser } from '../admin/browser.js';
import { startApi } from '../support/apiClient.js';
import { readMailLink } from '../support/readMailLink.js';

const NEW_PASSWORD = 'uma senha bem nova';
const VALID_FIELDS = { password: NEW_PASSWORD, confirmation: NEW_PASSWORD };

/** Returns a signed-out browser and the `linkUrl` of an invitation. */
async function openSite(t, { userKey = 'rep', language = 'en' } = {}) {
  const { context, users, baseUrl } = await startApi(t);
  await sendInvitation(context, users[userKey], language);
  const { pathname, search } = readMailLink(context.mailer.messages.pop());
  return { context, browser: createBrowser(baseUrl), linkUrl: pathname + search };
}

for (const [language, expectedTitle] of [
  ['en', 'Choose your password'],
  ['pt-BR', 'Escolha sua senha'],
]) {
  test(`opens the form of a mail in ${language} in that language`, async (t) => {
    const { browser, linkUrl } = await openSite(t, { language });

    const page = await browser.open(linkUrl);

    assert.deepEqual(
      [page.getText('h1'), page.getValue('email')],
      [expectedTitle, 'rep@example.com'],
    );
  });
}

for (const [userKey, expectedText] of [
  ['rep', /Open the Soleira app/],
  ['admin', /Go to the back office/],
]) {
  test(`tells role ${userKey} where to sign in after saving`, async (t) => {
    const { browser, linkUrl } = await openSite(t, { userKey });
    await browser.open(linkUrl);

    const page = await browser.submit(linkUrl, VALID_FIELDS);

    assert.match(page.getText(), expectedText);
  });
}

for (const [field, value, expectedError] of [
  ['password', 'curta', 'Use at least 8 characters.'],
  ['password', 'x'.repeat(201), 'Use at most 200 characters.'],
  ['confirmation', 'outra senha', 'The passwords do not match. Type both again.'],
]) {
  test(`shows "${expectedError}" and keeps the link usable`, async (t) => {
    const { browser, linkUrl } = await openSite(t);
    await browser.open(linkUrl);

    const page = await browser.submit(linkUrl, { ...VALID_FIELDS, [field]: value });

    assert.equal(page.getFieldError(field), expectedError);
    assert.equal((await browser.open(linkUrl)).status, 200);
  });
}

test('offers a new link in place of a used one', async (t) => {
  const { browser, linkUrl } = await openSite(t);
  await browser.open(linkUrl);
  await browser.submit(linkUrl, VALID_FIELDS);

  const page = await browser.open(linkUrl);

  assert.equal(page.status, 410);
  assert.match(page.getText(), /Ask for a new link/);
});

test('treats a link without a token as expired', async (t) => {
  const { browser } = await openSite(t);

  assert.equal((await browser.open('/password')).status, 410);
});

for (const [email, expectedMailCount] of [
  ['admin@example.com', 1],
  ['unknown@example.com', 0],
]) {
  test(`confirms a request for ${email} without saying whether it has an account`, async (t) => {
    const { context, browser } = await openSite(t);
    await browser.open('/password/forgot?language=en');

    const page = await browser.submit('/password/forgot', { email });

    assert.equal(page.getText('h1'), 'Check your e-mail');
    assert.equal(context.mailer.messages.length, expectedMailCount);
  });
}

test('keeps a mistyped e-mail address beside its error', async (t) => {
  const { browser } = await openSite(t);
  await browser.open('/password/forgot?language=en');

  const page = await browser.submit('/password/forgot', { email: '"><b>admin' });

  assert.equal(page.getValue('email'), '"><b>admin');
  assert.match(page.getFieldError('email'), /Enter an e-mail/);
});
