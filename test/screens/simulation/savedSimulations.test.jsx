import { screen } from '@testing-library/react-native';

import { comparePlans, findPlanCard } from '../../support/flows/simulation';
import { pressButton, pressText } from '../../support/interactions';
import { renderSimulation } from '../../support/renderFamily';

const ROW_TITLE = 'Vida Leve, Vida Plena';

/** Saves a simulation and returns to Client detail. */
async function renderSavedSimulation() {
  const app = await renderSimulation();
  await comparePlans('Vida Leve', 'Vida Plena');
  await pressButton('Save simulation');
  await screen.findByText('Simulation saved');
  await pressButton('Back');
  await pressButton('Back');
  await screen.findByText(ROW_TITLE);
  return app;
}

async function renderOutdatedSimulation(overridesByPlanId = { leve: { priceFactor: 0.9 } }) {
  const app = await renderSavedSimulation();
  await app.changeCatalog(overridesByPlanId);
  await screen.findByText('Outdated');
  return app;
}

test('Client detail shows a saved simulation with its lowest total', async () => {
  await renderSavedSimulation();

  expect(screen.getByText('From R$ 256,00 a month')).toBeOnTheScreen();
});

test('a current simulation opens ready to be proposed', async () => {
  await renderSavedSimulation();

  await pressText(ROW_TITLE);

  expect(await screen.findByRole('button', { name: 'Create proposal' })).toBeEnabled();
});

test('an outdated simulation shows the reason in place of its total', async () => {
  await renderOutdatedSimulation();

  expect(screen.getByText('The plan catalogue has changed.')).toBeOnTheScreen();
  expect(screen.queryByText(/256,00/)).toBeNull();
});

test('an outdated simulation cannot be proposed', async () => {
  await renderOutdatedSimulation();

  await pressText(ROW_TITLE);

  expect(await screen.findByText('Run it again before creating a proposal.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Create proposal' })).toBeNull();
});

test('one tap re-runs an outdated simulation and shows the old and new totals', async () => {
  await renderOutdatedSimulation();

  await pressButton('Run again');

  const expectedLabel = 'Vida Leve: before R$ 256,00, now R$ 288,00';
  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('a simulation re-run from its own screen is proposed at the new total', async () => {
  const { selectRows } = await renderOutdatedSimulation();
  await pressText(ROW_TITLE);
  await screen.findByText('Previous totals');

  await pressButton('Run again');
  await pressButton('Create proposal');

  await screen.findByRole('heading', { name: 'Proposal' });
  expect(selectRows('SELECT monthlyTotalCents FROM sales')).toEqual([{ monthlyTotalCents: 28800 }]);
});

test('a simulation whose plans were all withdrawn leads to the plan list', async () => {
  await renderOutdatedSimulation({ leve: { active: false }, 'vida-plena': { active: false } });

  await pressButton('Choose other plans');

  expect(await findPlanCard('Família Mais')).toBeOnTheScreen();
});
