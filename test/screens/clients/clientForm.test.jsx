import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { buildClient } from '../../../domain/test/builders';
import { createFakeLocation } from '../../fakes/createFakeLocation';
import { pickDate } from '../../fakes/pickDate';
import { fillClientForm, openNewClientForm, saveForm } from '../../support/flows/clients';
import {
  answerDialog,
  fillField,
  pressButton,
  pressText,
  waitUntilAbsent,
} from '../../support/interactions';
import { renderSignedInApp } from '../../support/renderApp';
import { startTestServer } from '../../support/testServer';
import { getFieldText, renderClientDetail } from './support';

async function renderNewClientForm({ existingClient, services } = {}) {
  const server = await startTestServer();
  if (existingClient) server.insertClient(existingClient);
  const app = await renderSignedInApp({ server, services });
  await openNewClientForm();
  return app;
}

test('stores the masked fields as digits and a calendar date', async () => {
  const { selectRows } = await renderNewClientForm();
  const { id, ...fields } = buildClient({ email: null, number: 's/n' });

  await fillClientForm(fields);
  await saveForm();

  expect(selectRows('SELECT * FROM clients')).toMatchObject([fields]);
});

test('shows the CPF error at the eleventh digit, before the field is left', async () => {
  await renderNewClientForm();
  const input = await screen.findByLabelText('CPF');
  await fireEventAsync.changeText(input, '1234567890');
  expect(screen.queryByText(/CPF is not valid/)).toBeNull();

  await fireEventAsync.changeText(input, '123.456.789-00');

  expect(await screen.findByText(/CPF is not valid/)).toBeOnTheScreen();
});

test('shows the limit for a pasted note that is too long, before the field is left', async () => {
  await renderNewClientForm();

  await fireEventAsync.changeText(
    await screen.findByLabelText('Notes (optional)'),
    'a'.repeat(5001),
  );

  expect(await screen.findByText('Use at most 5,000 characters.')).toBeOnTheScreen();
});

test('a duplicate CPF leads to the existing client', async () => {
  await renderNewClientForm({ existingClient: { name: 'Vera Prado', taxId: '52998224725' } });
  await fillField('CPF', '529.982.247-25');

  await pressText('Open this client');
  await answerDialog('Discard');

  expect(await screen.findByRole('heading', { name: 'Vera Prado' })).toBeOnTheScreen();
});

test('a client stays editable when a synced client has the same CPF', async () => {
  const { selectRows } = await renderClientDetail({
    arrangeServer: (server, { taxId }) => server.insertClient({ name: 'Vera Prado', taxId }),
  });
  await pressButton('Edit');

  await fillField('Number', '77');
  await saveForm();

  expect(selectRows("SELECT name FROM clients WHERE number = '77'")).toEqual([
    { name: 'Marina Albuquerque' },
  ]);
});

test('the Save bar names the missing fields and reveals their errors', async () => {
  await renderNewClientForm();
  await fillField('Full name', 'Vera Prado');

  await pressButton(/^10 fields to go: CPF, Birth date, Sex, Phone/);

  expect(await screen.findAllByText('Fill in this field.')).toHaveLength(8);
});

test('the return key focuses the next field', async () => {
  await renderNewClientForm();

  await fireEventAsync(await screen.findByLabelText('Full name'), 'submitEditing');

  expect(TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label']).toBe('CPF');
});

test('a picked birth date appears with its age', async () => {
  await renderNewClientForm();

  await pressButton('Open calendar');
  await pickDate('1988-03-14');

  expect(await screen.findByText('38 years')).toBeOnTheScreen();
  expect(await getFieldText('Birth date')).toBe('14/03/1988');
});

test.each([
  ['Birth date', '31/02/1990', 'Enter a real date as DD/MM/YYYY.'],
  ['Birth date', '20/01/2027', 'The birth date cannot be in the future.'],
  ['Birth date', '01/06/2015', 'The holder must be 18 or older.'],
  ['Phone', '3232-1010', 'Enter at least 10 digits, with the area code.'],
  ['Phone', '+351 912 345 678', /^This is not a Brazilian number/],
])('%s "%s" gets a message at the field', async (label, text, expectedMessage) => {
  await renderNewClientForm();

  await fillField(label, text);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test("one tap reuses the previous client's address, except the number", async () => {
  await renderNewClientForm({
    existingClient: { street: 'Rua do Pomar', district: 'Centro', city: 'Valinhos' },
  });

  await pressText('Same street as the previous client');

  expect(await getFieldText('Street')).toBe('Rua do Pomar');
  expect(await getFieldText('District')).toBe('Centro');
  expect(await getFieldText('City')).toBe('Valinhos');
  expect(await getFieldText('Number')).toBe('');
});

describe('geotag', () => {
  test('is saved with the client', async () => {
    const location = createFakeLocation({ coordinates: { lat: -22.9, lng: -47.06 } });
    const { selectRows } = await renderClientDetail({ services: { location } });
    await pressButton('Edit');

    await pressButton('Save current location');
    await screen.findByText('Location saved');
    await saveForm();

    expect(selectRows('SELECT lat, lng FROM clients')).toEqual([{ lat: -22.9, lng: -47.06 }]);
  });

  test('keeps what is typed while the position is awaited', async () => {
    let resolvePosition;
    const getCoordinates = () => new Promise((resolve) => (resolvePosition = resolve));
    await renderNewClientForm({
      services: { location: { ...createFakeLocation(), getCoordinates } },
    });
    await pressButton('Save current location');
    await fillField('Full name', 'Vera Prado');

    await act(async () => resolvePosition({ lat: -22.9, lng: -47.06 }));

    await screen.findByText('Location saved');
    expect(await getFieldText('Full name')).toBe('Vera Prado');
  });

  test('is hidden once the permission is denied', async () => {
    await renderNewClientForm({
      services: { location: createFakeLocation({ requestResult: 'denied' }) },
    });

    await pressButton('Save current location');

    await waitUntilAbsent(() => screen.queryByText('Save current location'));
    expect(screen.queryByText('Location saved')).toBeNull();
  });

  test('reports a position that cannot be found', async () => {
    await renderNewClientForm({
      services: { location: createFakeLocation({ coordinates: null }) },
    });

    await pressButton('Save current location');

    expect(await screen.findByText(/^Your position was not found/)).toBeOnTheScreen();
  });
});
