/** Posts a form of `page` with the values that it shows, except for `changes`. */
export function submitForm(browser, page, changes, selector = 'form.card') {
  const form = page.$(selector).first();
  const fields = Object.fromEntries(form.serializeArray().map(({ name, value }) => [name, value]));
  return browser.submit(form.attr('action') ?? page.url, { ...fields, ...changes });
}

export async function openAndSubmit(browser, url, changes) {
  return submitForm(browser, await browser.open(url), changes);
}
