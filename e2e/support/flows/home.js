/** Waits on Home or in the Sync center until a sync has succeeded and none is running. */
export async function waitForSync(page) {
  await page
    .getByText(/^(Synced|Sincronizado) \d/)
    .filter({ visible: true })
    .waitFor();
  await page
    .getByText(/^(Online|Conectado)$/)
    .filter({ visible: true })
    .waitFor();
}

/** Starts on any tab. */
export async function openSyncCenter(page) {
  await page.getByRole('tab', { name: /(Home|Início)$/ }).click();
  await page.getByRole('button', { name: /^(Sync center|Sincronização): / }).click();
}
