export function pressControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).click();
}

export function pressButton(page, name) {
  return pressControl(page, 'button', name);
}

/** A reconnection starts a sync, whichever screen is open. */
export async function triggerSync(page) {
  await page.context().setOffline(true);
  await page.context().setOffline(false);
}
