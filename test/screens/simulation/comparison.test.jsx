import { screen, waitFor } from '@testing-library/react-native';

import {
  buildCatalog,
  buildPlan,
  buildPriceBands,
  buildTaxId,
} from '../../../domain/test/builders';
import { choosePlan, comparePlans } from '../../support/flows/simulation';
import { pressButton, pressControl } from '../../support/interactions';
import { renderSimulation } from '../../support/renderFamily';

async function renderComparison(options) {
  const app = await renderSimulation(options);
  await comparePlans('Vida Leve', 'Família Mais');
  return app;
}

async function createProposal() {
  await pressButton('Create proposal');
  await screen.findByText('Generate proposal PDF');
}

describe('table', () => {
  test('marks the best values in words', async () => {
    await renderComparison();

    const bestCells = screen.getAllByLabelText(/, Best of these plans$/);

    expect(bestCells.map((cell) => cell.props['aria-label'])).toEqual([
      'Família Mais, Co-payment: None, Best of these plans',
      'Família Mais, Waiting period: 90 days, Best of these plans',
      'Família Mais, Network: 1,250 providers, Best of these plans',
    ]);
  });

  test('starts with the cheapest plan chosen', async () => {
    await renderComparison();

    const name = 'Vida Leve, R$ 256,00 a month, Lowest price';

    expect(screen.getByRole('radio', { name })).toBeChecked();
  });

  test("shows each plan's own age band when the bands differ", async () => {
    const catalog = buildCatalog({
      plans: [buildPlan(), buildPlan({ id: 'dental', name: 'Sorriso' })],
      priceBands: [
        ...buildPriceBands(),
        { planId: 'dental', region: 'campinas', minAge: 0, maxAge: 999, monthlyCents: 3000 },
      ],
    });
    await renderSimulation({ catalog });

    await comparePlans('Sorriso', 'Vida Plena');

    expect(screen.getByLabelText('Sorriso, Davi: R$ 30,00, Ages 0+')).toBeOnTheScreen();
    expect(screen.getByLabelText('Vida Plena, Davi: R$ 100,00, Ages 0–18')).toBeOnTheScreen();
  });

  test("shows the date and the chosen plan's new total before a band change", async () => {
    await renderComparison({ dependent: { birthDate: '2008-03-01', taxId: buildTaxId(1) } });

    await choosePlan('Família Mais');

    const expectedText = 'Davi turns 19 on 1 March 2027: the monthly total becomes R$ 555,00.';
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('a catalogue change on the open screen', () => {
  test('shows the old and new totals', async () => {
    const { changeCatalog } = await renderComparison();

    await changeCatalog({ leve: { priceFactor: 2 } });

    const expectedLabel = 'Vida Leve: before R$ 256,00, now R$ 640,00';
    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test.each([
    ['is withdrawn', { active: false }],
    ['loses a band', { minAge: 19 }],
  ])('asks for another choice when the chosen plan %s', async (_case, planOverrides) => {
    const { changeCatalog } = await renderComparison();

    await changeCatalog({ leve: planOverrides });

    expect(await screen.findByText('Choose a plan that has a price.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create proposal' })).toBeDisabled();
  });

  test('leads to the plan list when every plan is withdrawn', async () => {
    const { changeCatalog } = await renderComparison();
    await changeCatalog({ leve: { active: false }, familia: { active: false } });

    await pressButton('Choose other plans');

    expect(await screen.findByText('0 of 3')).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  test('sends a named PDF while offline', async () => {
    const { services, setOnline } = await renderComparison();
    await setOnline(false);

    await pressButton('Share comparison');
    await pressButton('PDF');

    await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
    expect(services.sharing.sharedFiles[0]).toMatchObject({
      uri: expect.stringMatching(/Plan-comparison\.pdf$/),
      html: expect.stringContaining('480,00'),
    });
  });

  test('sends plain text', async () => {
    const { services } = await renderComparison();

    await pressButton('Share comparison');
    await pressButton('Text');

    expect(services.sharing.sharedTexts).toEqual([
      expect.stringContaining('Vida Leve (Jequitibá Saúde)\nR$ 256,00 a month'),
    ]);
  });
});

describe('saving', () => {
  test('a selection that is already saved cannot be saved again', async () => {
    await renderComparison();
    await pressButton('Save simulation');
    await screen.findByText('Simulation saved');

    await pressButton('Back');
    await pressButton('Compare');

    expect(await screen.findByRole('button', { name: 'Simulation saved' })).toBeDisabled();
  });

  test('Create proposal uses the simulation that was just saved', async () => {
    const { selectRows } = await renderComparison();
    await pressButton('Save simulation');

    await createProposal();

    const [{ simulationId }] = selectRows('SELECT simulationId FROM sales');
    expect(selectRows('SELECT id FROM simulations')).toEqual([{ id: simulationId }]);
  });

  test('Create proposal drafts the chosen plan for the selected people', async () => {
    const { selectRows } = await renderSimulation();
    await pressControl('checkbox', 'Davi, 7');
    await comparePlans('Vida Leve', 'Família Mais');
    await choosePlan('Família Mais');

    await createProposal();

    expect(selectRows('SELECT planName, monthlyTotalCents FROM sales')).toEqual([
      { planName: 'Família Mais', monthlyTotalCents: 33000 },
    ]);
  });

  test('going back from the proposal skips the simulation screens', async () => {
    await renderComparison();
    await createProposal();

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'New simulation' })).toBeOnTheScreen();
  });
});
