import { cancelSale } from '@repositories/sales';
import { proposePlan } from '@repositories/simulationDrafts';
import { saveSimulation } from '@repositories/simulations';

import { arrangeFamily } from './arrangeFamily';

function buildInput(client, { planIds = ['vida-plena', 'leve'], ...overrides } = {}) {
  const selection = { region: 'campinas', planIds };
  return { clientId: client.id, selection, planId: planIds[0], ...overrides };
}

describe('saveSimulation', () => {
  test("stores today's totals, which reach the server", async () => {
    const { server, store, client } = await arrangeFamily();

    const { id } = await saveSimulation(store, buildInput(client));
    await store.syncEngine.syncNow();

    expect(server.findRecord('simulation', id)).toMatchObject({
      beneficiaryAges: [38, 7],
      totals: { 'vida-plena': 32000, leve: 25600 },
    });
  });

  test('returns the existing simulation for the same selection in another order', async () => {
    const { store, client } = await arrangeFamily();
    const first = await saveSimulation(store, buildInput(client));

    const second = await saveSimulation(
      store,
      buildInput(client, { planIds: ['leve', 'vida-plena'] }),
    );

    expect(second.id).toBe(first.id);
  });

  test('does not reuse an outdated simulation', async () => {
    const { store, client, changeCatalog } = await arrangeFamily();
    await saveSimulation(store, buildInput(client));
    await changeCatalog({ leve: { priceFactor: 2 } });

    const simulation = await saveSimulation(store, buildInput(client));

    expect(simulation.totals.leve).toBe(64000);
  });

  test('refuses totals that differ from expectedTotals', async () => {
    const { store, client, changeCatalog } = await arrangeFamily();
    const input = buildInput(client, { expectedTotals: { 'vida-plena': 32000, leve: 25600 } });
    await changeCatalog({ leve: { priceFactor: 2 } });

    await expect(saveSimulation(store, input)).rejects.toMatchObject({
      code: 'simulation_outdated',
    });
  });

  test('refuses a selection in which no plan has a price', async () => {
    const { store, client } = await arrangeFamily();
    const input = buildInput(client, { planIds: ['adulto'] });

    await expect(saveSimulation(store, input)).rejects.toMatchObject({ code: 'plan_unavailable' });
  });
});

describe('proposePlan', () => {
  test('creates a draft linked to the simulation and the previous sale', async () => {
    const { store, client } = await arrangeFamily();
    const simulation = await saveSimulation(store, buildInput(client));
    const previousSaleId = store.services.crypto.createUuid();

    const sale = await proposePlan(store, buildInput(client, { previousSaleId }));

    expect(sale).toMatchObject({
      status: 'draft',
      monthlyTotalCents: 32000,
      simulationId: simulation.id,
      previousSaleId,
    });
  });

  test('saves no simulation when the plan has no price', async () => {
    const { store, client, countRows } = await arrangeFamily();
    const input = buildInput(client, { planIds: ['adulto', 'leve'] });

    await expect(proposePlan(store, input)).rejects.toMatchObject({ code: 'plan_unavailable' });

    expect(await countRows('simulations')).toBe(0);
  });

  test('returns the open draft when the same plan is proposed again', async () => {
    const { store, client } = await arrangeFamily();
    const first = await proposePlan(store, buildInput(client));

    const second = await proposePlan(store, buildInput(client));

    expect(second.id).toBe(first.id);
  });

  test('creates a new draft when the earlier one was cancelled', async () => {
    const { store, client, countRows } = await arrangeFamily();
    await cancelSale(store, (await proposePlan(store, buildInput(client))).id);

    await proposePlan(store, buildInput(client));

    expect(await countRows('sales')).toBe(2);
  });
});
