import { screen } from '@testing-library/react-native';

import { cancelSale } from '@repositories/sales';
import { generateProposal } from '@services/documents/salePdfs';

import { buildTaxId } from '../../../domain/test/builders';
import { buildRaisedCatalog } from '../../support/catalogChanges';
import { drawStroke, openSignaturePad } from '../../support/flows/sales';
import { leaveAppFor } from '../../support/flows/session';
import { pressButton } from '../../support/interactions';
import { addProposal } from '../../support/localRecords';
import { unlock } from '../../support/renderApp';
import { syncApp } from '../../support/saleScenarios';
import { changeOnOtherPhone, DAY_MS } from '../../support/syncScenarios';
import { PROPOSAL_NUMBER, renderProposal, renderSignaturePad } from './support';

const CHANGE_MESSAGE = 'The proposal has just changed';

async function pullRaisedPrices(app) {
  app.server.publishCatalog(buildRaisedCatalog());
  await syncApp(app);
}

async function pullRegeneratedProposal(app) {
  app.server.publishCatalog(buildRaisedCatalog());
  await changeOnOtherPhone(app.server, 'supervisor', (store) =>
    generateProposal(store, { saleId: app.sale.id, language: 'en' }),
  );
  await syncApp(app);
}

async function pullCancellation(app) {
  await changeOnOtherPhone(app.server, 'supervisor', (store) => cancelSale(store, app.sale.id));
  await syncApp(app);
}

async function pullReassignment(app) {
  app.server.updateClient(app.sale.clientId, { ownerId: app.server.users.teammate.id });
  await syncApp(app);
}

describe('the terms', () => {
  test.each([
    ['new prices', pullRaisedPrices],
    ['a proposal regenerated on another phone', pullRegeneratedProposal],
  ])('cannot be accepted after a pull of %s', async (_change, pullChange) => {
    const app = await renderProposal(addProposal);
    await pressButton('Capture signature');
    await screen.findByText('Agree and sign');

    await pullChange(app);

    expect(await screen.findByText(CHANGE_MESSAGE)).toBeOnTheScreen();
    expect(screen.queryByText('Agree and sign')).not.toBeOnTheScreen();
  });
});

describe('a blank pad', () => {
  test.each([
    ['new prices', pullRaisedPrices],
    ['a cancellation', pullCancellation],
    ['a reassignment', pullReassignment],
  ])('closes after a pull of %s', async (_change, pullChange) => {
    const app = await renderSignaturePad();

    await pullChange(app);

    expect(await screen.findByText(CHANGE_MESSAGE)).toBeOnTheScreen();
  });

  test('closes when a birthday changes the price overnight', async () => {
    const dependent = { birthDate: '2008-01-20', taxId: buildTaxId(900) };
    const { services } = await renderProposal(addProposal, { dependent });
    await openSignaturePad();

    await leaveAppFor(services, DAY_MS);
    await unlock();

    expect(await screen.findByText(CHANGE_MESSAGE)).toBeOnTheScreen();
  });
});

describe('a pad with ink', () => {
  async function drawAndPull(pullChange) {
    const app = await renderSignaturePad();
    await drawStroke();
    await pullChange(app);
    return app;
  }

  test('signs its own total after a pull reprices the proposal', async () => {
    const { server, sale } = await drawAndPull(pullRegeneratedProposal);

    await pressButton('Sign contract');

    await screen.findByText(PROPOSAL_NUMBER);
    expect(server.findRecord('sale', sale.id).monthlyTotalCents).toBe(32000);
  });

  test('submits the sale after a pull removes its client', async () => {
    await drawAndPull(pullReassignment);

    await pressButton('Sign contract');

    expect(await screen.findByText(PROPOSAL_NUMBER)).toBeOnTheScreen();
  });

  test('keeps the contract after a pull cancels the sale', async () => {
    const { selectRows } = await drawAndPull(pullCancellation);

    await pressButton('Sign contract');

    expect(await screen.findByText('Saved, but not submitted')).toBeOnTheScreen();
    expect(selectRows("SELECT 1 FROM outbox WHERE kind = 'sign'")).toHaveLength(1);
  });

  test('closes when it is cleared after a pull of new prices', async () => {
    await drawAndPull(pullRaisedPrices);

    await pressButton('Clear');

    expect(await screen.findByText(CHANGE_MESSAGE)).toBeOnTheScreen();
  });
});
