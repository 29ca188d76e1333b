import { screen } from '@testing-library/react-native';

import { buildCatalog, buildDependent, buildPlan } from '../../../domain/test/builders';
import { findPlanCard, togglePlans } from '../../support/flows/simulation';
import { pressButton, pressControl, selectOption } from '../../support/interactions';
import { listPlanPrices, renderSimulation } from '../../support/renderFamily';

async function setFilter(filterName, optionName) {
  await pressButton(filterName);
  await pressControl('radio', optionName);
}

describe('plan list', () => {
  test('shows every total, cheapest first and unpriced plans last', async () => {
    await renderSimulation();

    await findPlanCard('Adulto');

    expect(listPlanPrices()).toEqual([
      'Consulta, R$ 160,00',
      'Vida Leve, R$ 256,00',
      'Vida Plena, R$ 320,00',
      'Família Mais, R$ 480,00',
      'Adulto, No price for age 7 in this region',
    ]);
  });

  test('mounts only part of a list of 200 plans', async () => {
    const plans = Array.from({ length: 200 }, (_item, index) =>
      buildPlan({ id: `plan-${index}`, name: `Plan ${index}` }),
    );
    await renderSimulation({ catalog: buildCatalog({ plans }) });

    await findPlanCard('Plan 0');

    expect(listPlanPrices().length).toBeLessThan(30);
  });

  test('offers a download when the phone has no catalogue', async () => {
    const { server } = await renderSimulation({ catalog: null });
    await screen.findByText('No plans on this phone yet');
    server.publishCatalog(buildCatalog());

    await pressButton('Download plans');

    expect(await findPlanCard('Vida Plena')).toBeOnTheScreen();
  });

  test('says when the region has no plans', async () => {
    const regions = [...buildCatalog().regions, { code: 'santos', name: 'Santos' }];
    await renderSimulation({ catalog: buildCatalog({ regions }) });

    await selectOption('Region', 'Santos');

    expect(await screen.findByText('No plans in this region')).toBeOnTheScreen();
  });

  test("starts in the region of the client's city", async () => {
    await renderSimulation({ client: { city: 'jundiai' } });

    expect(await findPlanCard('Vida Plena')).toHaveTextContent(/R\$ 640,00/);
  });
});

describe('beneficiaries', () => {
  test('deselecting a dependent reprices the plans', async () => {
    await renderSimulation();

    await pressControl('checkbox', 'Davi, 7');

    expect(await findPlanCard('Vida Plena')).toHaveTextContent(/R\$ 220,00/);
  });

  test('the holder cannot be deselected', async () => {
    await renderSimulation();

    await pressControl('checkbox', 'Marina, 38');

    expect(await screen.findByText('The holder is always included.')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Marina, 38' })).toBeChecked();
  });

  test('a dependent who arrives by sync is selected and priced', async () => {
    const { server, client, triggerSync } = await renderSimulation();
    server.insertRecord('dependent', buildDependent({ clientId: client.id, name: 'Lia Souza' }));

    await triggerSync();

    expect(await screen.findByRole('checkbox', { name: 'Lia, 7' })).toBeChecked();
    expect(await findPlanCard('Vida Plena')).toHaveTextContent(/R\$ 420,00/);
  });
});

describe('filters', () => {
  test.each([
    ['Coverage', 'Outpatient', 'Consulta, R$ 160,00'],
    ['Room', 'Ward', 'Vida Leve, R$ 256,00'],
    ['Co-payment', 'No co-payment', 'Família Mais, R$ 480,00'],
  ])('%s set to %s leaves %s', async (filterName, optionName, expectedPlan) => {
    await renderSimulation();

    await setFilter(filterName, optionName);

    expect(listPlanPrices()).toEqual([expectedPlan]);
  });

  test('can be cleared when no plan matches', async () => {
    await renderSimulation();
    await setFilter('Coverage', 'Dental');
    await screen.findByText('No plans match these filters');

    await pressButton('Clear filters');

    expect(await findPlanCard('Vida Plena')).toBeOnTheScreen();
  });

  test('never hide a selected plan', async () => {
    await renderSimulation();
    await togglePlans('Vida Plena');

    await setFilter('Room', 'Ward');

    expect(await findPlanCard('Vida Plena')).toBeChecked();
  });
});

describe('selection', () => {
  test('refuses a fourth plan with a message', async () => {
    await renderSimulation();

    await togglePlans('Consulta', 'Vida Leve', 'Vida Plena', 'Família Mais');

    expect(await screen.findByText(/You can compare up to 3 plans/)).toBeOnTheScreen();
    expect(await findPlanCard('Família Mais')).not.toBeChecked();
  });

  test('drops a plan that has no price for an added person', async () => {
    await renderSimulation();
    await pressControl('checkbox', 'Davi, 7');
    await togglePlans('Adulto', 'Vida Plena');

    await pressControl('checkbox', 'Davi, 7');

    expect(await findPlanCard('Adulto')).not.toBeChecked();
    expect(screen.getByText('1 of 3')).toBeOnTheScreen();
  });

  test('drops a plan that the new region does not sell', async () => {
    await renderSimulation();
    await pressControl('checkbox', 'Davi, 7');
    await togglePlans('Adulto', 'Vida Plena');

    await selectOption('Region', 'Jundiaí');

    expect(await screen.findByText('1 of 3')).toBeOnTheScreen();
    expect(await findPlanCard('Vida Plena')).toBeChecked();
  });

  test('drops a plan that a new catalogue withdraws', async () => {
    const { changeCatalog } = await renderSimulation();
    await togglePlans('Vida Leve');

    await changeCatalog({ leve: { active: false } });

    expect(await screen.findByText('0 of 3')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Compare' })).toBeDisabled();
  });
});
