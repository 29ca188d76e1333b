import { screen } from '@testing-library/react-native';

import { buildBirthDate, buildCatalog } from '../../domain/test/builders';
import { comparePlans, findPlanCard } from '../support/flows/simulation';
import { pressElement } from '../support/interactions';
import { renderSimulation } from '../support/renderFamily';

const BAND_KEY = { planId: 'vida-plena', region: 'campinas' };
const CHILD_BAND = { ...BAND_KEY, minAge: 0, maxAge: 18, monthlyCents: 10000 };
const ADULT_BAND = { ...BAND_KEY, minAge: 19, maxAge: 23, monthlyCents: 15000 };

const FAMILY = {
  client: { birthDate: buildBirthDate(20) },
  dependent: { birthDate: buildBirthDate(5) },
};

test('acceptance 4: ages 20 and 5 on bands of 150.00 and 100.00 total 250.00', async () => {
  const catalog = buildCatalog({ priceBands: [CHILD_BAND, ADULT_BAND] });
  await renderSimulation({ ...FAMILY, catalog });
  expect(await findPlanCard('Vida Plena')).toHaveTextContent(/R\$ 250,00/);

  await comparePlans('Vida Plena');

  expect(screen.getByLabelText('Vida Plena, Marina · 19–23: R$ 150,00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Vida Plena, Davi · 0–18: R$ 100,00')).toBeOnTheScreen();
  expect(screen.getByText('R$ 250,00')).toBeOnTheScreen();
});

test('acceptance 5: a plan with no band for a dependent shows "No price for age" and cannot be proposed', async () => {
  await renderSimulation({ ...FAMILY, catalog: buildCatalog({ priceBands: [ADULT_BAND] }) });
  const planCard = await findPlanCard('Vida Plena');

  await pressElement(planCard);

  expect(planCard).toHaveTextContent(/No price for age 5 in this region/);
  expect(planCard).not.toBeChecked();
  expect(screen.getByRole('button', { name: 'Compare' })).toBeDisabled();
});
