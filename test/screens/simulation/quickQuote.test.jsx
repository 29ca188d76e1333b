import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { buildBirthDate, buildTaxId } from '../../../domain/test/builders';
import { fillClientForm, fillDependentForm } from '../../support/flows/clients';
import {
  choosePlan,
  comparePlans,
  findPlanCard,
  quoteAges,
  togglePlans,
} from '../../support/flows/simulation';
import { fillField, pressButton, selectOption } from '../../support/interactions';
import { restartApp } from '../../support/renderApp';
import { listPlanPrices, renderFamily } from '../../support/renderFamily';

async function registerQuotedFamily({ holderAge }) {
  await pressButton('Register client');
  await fillClientForm({
    name: 'Paula Reis',
    taxId: buildTaxId(7),
    birthDate: buildBirthDate(holderAge),
  });
  await pressButton('Save');
  await screen.findByRole('combobox', { name: 'Relationship' });
  await fillDependentForm({ name: 'Bento Reis' });
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Create proposal' });
}

describe('prices', () => {
  test('come from ages alone while offline', async () => {
    const { setOnline } = await renderFamily();
    await setOnline(false);

    await quoteAges(38, 41, 7);

    expect(await findPlanCard('Vida Plena')).toHaveTextContent(/R\$ 570,00/);
  });

  test('include a baby aged 0 and skip an empty field', async () => {
    await renderFamily();

    await quoteAges(38, '', 0);

    expect(await findPlanCard('Vida Plena')).toHaveTextContent(/R\$ 320,00/);
  });

  test('cover up to 11 people', async () => {
    await renderFamily();

    await quoteAges(38, ...Array(10).fill(7));

    expect(await findPlanCard('Vida Plena')).toHaveTextContent(/R\$ 1\.220,00/);
    expect(screen.queryByLabelText('Age of dependent 11')).toBeNull();
  });

  test('are hidden while an age is invalid', async () => {
    await renderFamily();

    await quoteAges(38, '2,5');

    expect(screen.getByText('Enter each age in whole years, from 0 to 120.')).toBeOnTheScreen();
    expect(listPlanPrices()).toEqual([]);
  });

  test('use the last region after a restart', async () => {
    const { services, selectRows } = await renderFamily();
    await quoteAges(38);
    await selectOption('Region', 'Jundiaí');
    const lastRegionSql = "SELECT 1 FROM settings WHERE key = 'lastRegion'";
    await waitFor(() => expect(selectRows(lastRegionSql)).toHaveLength(1));

    await restartApp(services);
    await quoteAges(38);

    expect(await findPlanCard('Vida Plena')).toHaveTextContent(/R\$ 440,00/);
  });
});

describe('an age field', () => {
  test('stops selecting its text once it has the focus', async () => {
    await renderFamily();
    await quoteAges(38);

    await fireEventAsync(screen.getByLabelText("Holder's age"), 'focus');

    expect(screen.getByLabelText("Holder's age")).toHaveProp('selectTextOnFocus', false);
  });

  test("labels the iOS number pad's button with the app's text", async () => {
    await renderFamily();

    await quoteAges(38);

    expect(screen.getByLabelText("Holder's age")).toHaveProp(
      'inputAccessoryViewButtonLabel',
      'Done',
    );
  });
});

describe('selection', () => {
  test('survives retyping the only age', async () => {
    await renderFamily();
    await quoteAges(38);
    await togglePlans('Vida Plena');

    await fillField("Holder's age", '');
    await fillField("Holder's age", '41');

    expect(await findPlanCard('Vida Plena')).toBeChecked();
  });

  test('is reset, with the ages, by Clear quote', async () => {
    await renderFamily();
    await quoteAges(38, 7);
    await togglePlans('Vida Plena');

    await pressButton('Clear quote');
    await quoteAges(41);

    const planCard = await findPlanCard('Vida Plena');
    expect(planCard).not.toBeChecked();
    expect(planCard).toHaveTextContent(/R\$ 250,00/);
  });

  test('can be compared and shared without a client', async () => {
    const { services } = await renderFamily();
    await quoteAges(38, 7);
    await comparePlans('Vida Leve', 'Vida Plena');

    await pressButton('Share comparison');
    await pressButton('PDF');

    await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
    expect(services.sharing.sharedFiles[0]).toMatchObject({
      uri: expect.stringMatching(/Plan-comparison\.pdf$/),
      html: expect.stringContaining('256,00'),
    });
  });
});

describe('registration', () => {
  test('needs an adult holder', async () => {
    await renderFamily();
    await quoteAges(17, 38);

    await comparePlans('Vida Plena');

    expect(screen.getByText(/The holder must be 18 or older/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Register client' })).toBeNull();
  });

  test('keeps the region, the compared plans and the chosen one', async () => {
    await renderFamily();
    await quoteAges(38, 7);
    await selectOption('Region', 'Jundiaí');
    await comparePlans('Vida Leve', 'Vida Plena');
    await choosePlan('Vida Plena');

    await registerQuotedFamily({ holderAge: 38 });

    expect(screen.getByRole('radio', { name: /^Vida Plena, R\$ 640,00/ })).toBeChecked();
    expect(screen.getByRole('radio', { name: /^Vida Leve, R\$ 512,00/ })).not.toBeChecked();
  });

  test('prices the registered birth date, not the quoted age', async () => {
    await renderFamily();
    await quoteAges(38, 7);
    await comparePlans('Vida Plena');

    await registerQuotedFamily({ holderAge: 39 });

    expect(screen.getByRole('radio', { name: /^Vida Plena, R\$ 350,00/ })).toBeChecked();
  });
});
