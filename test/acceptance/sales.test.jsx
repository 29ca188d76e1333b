import { screen, waitFor } from '@testing-library/react-native';

import { openClient } from '../support/flows/clients';
import {
  generateProposal,
  openProposal,
  openSale,
  openSignaturePad,
  rejectSale,
  signOnPad,
  waitForSaleDetail,
} from '../support/flows/sales';
import { proposePlan } from '../support/flows/simulation';
import { fillField, pressButton } from '../support/interactions';
import { addProposal, addSignedSale } from '../support/localRecords';
import { renderApp, renderSignedInApp, terminateApp, unlock } from '../support/renderApp';
import { renderAppWithSale } from '../support/saleScenarios';
import { startTestServer } from '../support/testServer';

test('acceptance 6: an offline proposal shows "Pending number" and gets its number on reconnect', async () => {
  const server = await startTestServer();
  const client = server.insertClient();
  const { services, setOnline, selectRows } = await renderSignedInApp({ server });
  const { previews } = services.printer;
  await setOnline(false);

  await openClient(client.name);
  await proposePlan();
  await generateProposal();
  await pressButton('Preview proposal');
  await waitFor(() => expect(previews).toHaveLength(1));
  expect(previews[0].html).toContain('Pending number');

  await openSignaturePad();
  await signOnPad();
  expect(screen.getByText('Saved on this phone')).toBeOnTheScreen();

  await setOnline(true);
  await screen.findByText('Received by the office');
  const [sale] = selectRows('SELECT id, status, proposalNo FROM sales');
  expect(sale).toMatchObject({
    status: 'submitted',
    proposalNo: expect.stringMatching(/^2027-\d{8}$/),
  });
  expect(server.findRecord('sale', sale.id)).toMatchObject({ ...sale });
  expect(screen.getByText(sale.proposalNo)).toBeOnTheScreen();

  await pressButton('Preview contract');
  await waitFor(() => expect(previews).toHaveLength(2));
  expect(previews[1].html).toContain(sale.proposalNo);
});

test('acceptance 7: signing requires a signature, and a signed sale cannot be edited', async () => {
  const { setOnline, selectRows } = await renderAppWithSale(addProposal);
  await setOnline(false);
  await openProposal();
  await openSignaturePad();

  await pressButton('Sign contract');
  expect(await screen.findByText('Draw your signature first.')).toBeOnTheScreen();
  expect(selectRows('SELECT status FROM sales')).toEqual([{ status: 'proposal' }]);

  await signOnPad();
  await pressButton('View sale');
  await waitForSaleDetail();
  expect(selectRows('SELECT status FROM sales')).toEqual([{ status: 'signed' }]);
  const editingControls = /Continue sale|Cancel sale|Start date|Payment day/;
  expect(screen.queryByRole('button', { name: editingControls })).not.toBeOnTheScreen();
});

test('acceptance 8: a rejection requires a reason, which the rep sees after sync', async () => {
  const reason = 'The birth date differs from the document.';
  const { server, sale, services: repServices } = await renderAppWithSale(addSignedSale);
  await terminateApp(repServices);
  const supervisorApp = await renderSignedInApp({ server, user: server.users.supervisor });
  await openSale();

  await rejectSale('  ');
  expect(await screen.findByText('Give a reason for the rejection.')).toBeOnTheScreen();
  expect(server.findRecord('sale', sale.id).status).toBe('submitted');

  await fillField('Reason for rejection', reason);
  await pressButton('Reject sale');
  await screen.findByText('Sale rejected');
  await terminateApp(supervisorApp.services);
  await renderApp(repServices);
  await unlock();
  await openSale();
  expect(await screen.findByText(reason)).toBeOnTheScreen();
  expect(screen.getAllByText('Rejected')[0]).toBeOnTheScreen();
});
