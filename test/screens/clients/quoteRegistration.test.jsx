import { screen } from '@testing-library/react-native';

import { buildBirthDate } from '../../../domain/test/builders';
import {
  fillClientForm,
  fillDependentForm,
  waitForClientDetail,
} from '../../support/flows/clients';
import { comparePlans, quoteAges } from '../../support/flows/simulation';
import { pressButton } from '../../support/interactions';
import { renderSignedInApp } from '../../support/renderApp';
import { getFieldText } from './support';

async function registerQuotedHolder(...dependentAges) {
  await renderSignedInApp();
  await quoteAges(38, ...dependentAges);
  await comparePlans('Vida Plena');
  await pressButton('Register client');
  await fillClientForm();
  await pressButton('Save');
  await screen.findByText(/^Quote · person 2 of/);
}

test('each further age gets an empty Dependent form', async () => {
  await registerQuotedHolder(7, 3);
  await fillDependentForm({ birthDate: buildBirthDate(7) });

  await pressButton('Save');

  expect(await screen.findByText('Quoted at 3 years.')).toBeOnTheScreen();
  expect(screen.getByText('Quote · person 3 of 3')).toBeOnTheScreen();
  expect(await getFieldText('Full name')).toBe('');
});

test('a birth date that differs from the quoted age is pointed out', async () => {
  await registerQuotedHolder(7);

  await fillDependentForm({ birthDate: buildBirthDate(9) });

  expect(await screen.findByText(/The price will follow this birth date/)).toBeOnTheScreen();
});

test('skipping the last person ends on the comparison, above Client detail', async () => {
  await registerQuotedHolder(7);

  await pressButton('Skip');
  await screen.findByLabelText('Create proposal');
  await pressButton('Back');

  expect(await waitForClientDetail()).toBeOnTheScreen();
});
