import { load } from 'cheerio';
import supertest from 'supertest';
import { createApp } from '../../src/app.js';
import { createTestContext, PASSWORD, seedTestData } from '../support/createTestContext.js';

function parsePage({ status, headers, text }) {
  const $ = load(text ?? '');
  const listTexts = (selector) =>
    $(selector)
      .toArray()
      .map((element) => $(element).text().replace(/\s+/g, ' ').trim());
  return {
    status,
    headers,
    html: text,
    $,
    listTexts,
    getText: (selector = 'main') => listTexts(selector).join(' '),
    getValue: (name) => $(`[name="${name}"]`).val(),
    getFieldError: (name) => $(`[name="${name}"]`).closest('.field').find('.field-error').text(),
  };
}

/** An HTTP client that keeps cookies, follows redirects and posts the last page's CSRF token. */
export function createBrowser(app, { language = 'en' } = {}) {
  const agent = supertest.agent(app).set('Accept-Language', language);
  const browser = {
    agent,
    csrfToken: null,
    open: async (url) => loadPage(await agent.get(url), url),
    async submit(url, fields) {
      const body = { csrfToken: browser.csrfToken, ...fields };
      return loadPage(await agent.post(url).type('form').send(body), url);
    },
    /** Submits the edit form of `page` as it was rendered, with `changes` applied. */
    submitEditForm(page, changes) {
      const fields = new URLSearchParams(page.$('form[data-warn-unsaved]').serialize());
      return browser.submit(page.url, { ...Object.fromEntries(fields), ...changes });
    },
    async upload(url, { content, fileName }, fields) {
      const request = agent.post(url).field({ csrfToken: browser.csrfToken, ...fields });
      return loadPage(await request.attach('file', Buffer.from(content), fileName), url);
    },
  };

  function loadPage(response, url) {
    if (response.redirect) return browser.open(response.headers.location);
    const page = { ...parsePage(response), url };
    browser.csrfToken = page.getValue('csrfToken') ?? browser.csrfToken;
    return page;
  }

  return browser;
}

export async function signInAs(browser, { email }, password = PASSWORD) {
  await browser.open('/admin/sign-in');
  return browser.submit('/admin/sign-in', { email, password });
}

/** Returns a seeded server and a browser that is not signed in. */
export function createBackOffice({ language, catalog, ...overrides } = {}) {
  const context = createTestContext(overrides);
  const seed = seedTestData(context, { catalog });
  const app = createApp(context);
  return { ...seed, context, app, browser: createBrowser(app, { language }) };
}

/** Returns a seeded server and a browser that is signed in as its admin. */
export async function openBackOffice(options) {
  const backOffice = createBackOffice(options);
  await signInAs(backOffice.browser, backOffice.users.admin);
  return backOffice;
}
