import { openProposal, openSignaturePad } from '../../support/flows/sales';
import { addProposal } from '../../support/localRecords';
import { renderAppWithSale } from '../../support/saleScenarios';

export const PROPOSAL_NUMBER = /^2027-\d{8}$/;

export async function renderProposal(addSale, options) {
  const app = await renderAppWithSale(addSale, options);
  await openProposal();
  return app;
}

export async function renderSignaturePad(services) {
  const app = await renderProposal(addProposal, { services });
  await openSignaturePad();
  return { ...app, getStatus: () => app.selectRows('SELECT status FROM sales')[0].status };
}
