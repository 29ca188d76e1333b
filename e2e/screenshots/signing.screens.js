import { DEV_ACCOUNTS } from '../../dev/server/accounts.mjs';
import { triggerSync } from '../support/controls.js';
import {
  acceptTerms,
  confirmSignature,
  drawSignature,
  generateProposal,
  openTerms,
} from '../support/flows/sales.js';
import { cancelSale, insertLargeProposal, LONG_NAME } from '../support/serverRecords.js';
import { test } from './saleFixtures.js';

test('draft to numbered contract', async ({ page, sales, captureScreen, t }) => {
  await sales.openList(DEV_ACCOUNTS.rep);
  await sales.openSale(t('common.status.draft'));
  await captureScreen('sale-draft');
  await page.context().setOffline(true);
  await sales.clickButton(t('sales.detail.continue'));
  await captureScreen('proposal-draft');
  await sales.clickButton(t('common.fields.paymentDay'));
  await captureScreen('proposal-payment-day');
  await sales.clickOption(t('sales.paymentDay', { day: 5 }));
  await generateProposal(page);
  await sales.waitForToast(t('sales.proposal.generated'));
  await captureScreen('proposal');
  await openTerms(page);
  await captureScreen('proposal-terms');

  await acceptTerms(page);
  await sales.clickButton(t('sales.signature.sign'));
  await captureScreen('signature-required', { isLandscape: true });
  await drawSignature(page);
  await captureScreen('signature', { isLandscape: true });
  await sales.clickButton(t('common.actions.close'));
  await captureScreen('signature-discard', { isLandscape: true });
  await sales.clickButton(t('sales.signature.discard.keep'));
  await confirmSignature(page);
  await captureScreen('signed-offline');
  await page.context().setOffline(false);
  await page.getByText(t('sales.signed.submitted.title')).waitFor();
  await captureScreen('signed-numbered');
  await sales.clickButton(t('sales.viewSale'));
  await captureScreen('sale-submitted');
  await sales.scrollTo(t('sales.detail.signature'));
  await captureScreen('sale-submitted-contract');
});

test.describe('proposal cancelled on another phone', () => {
  test.beforeEach(async ({ page, server, sales, t }) => {
    insertLargeProposal(server);
    await sales.openList(DEV_ACCOUNTS.rep);
    await sales.openSale(LONG_NAME);
    await sales.clickButton(t('sales.detail.continue'));
    await openTerms(page);
  });

  test('before the signature', async ({ page, server, sales, captureScreen, t }) => {
    await sales.scrollTo(t('sales.terms.bands'));
    await captureScreen('proposal-terms-bands');
    cancelSale(server, LONG_NAME);
    await triggerSync(page);
    await page.getByText(t('sales.unsignable.title')).waitFor();
    await captureScreen('proposal-just-changed');
    await sales.clickButton(t('sales.unsignable.action'));
    await captureScreen('proposal-closed');
  });

  test('after the signature', async ({ page, server, sales, captureScreen, t }) => {
    await acceptTerms(page);
    await drawSignature(page);
    await captureScreen('signature-portrait');
    cancelSale(server, LONG_NAME);
    await confirmSignature(page);
    await page.getByText(t('sales.signed.blocked.title')).waitFor();
    await captureScreen('signed-blocked');
    await sales.clickButton(t('sales.viewSale'));
    await captureScreen('sale-conflict');
  });
});
