import { screen } from '@testing-library/react-native';

import { buildBirthDate, buildClient, buildDependent } from '../../../domain/test/builders';
import { addDependent, fillDependentForm, saveForm } from '../../support/flows/clients';
import { answerDialog, fillField, pressButton, pressText } from '../../support/interactions';
import { renderClientDetail } from './support';

function renderClientWithDependents(dependentCount) {
  return renderClientDetail({
    arrangeServer(server, client) {
      for (let index = 1; index <= dependentCount; index++) {
        server.insertRecord(
          'dependent',
          buildDependent({ clientId: client.id, name: `Filho ${index}` }),
        );
      }
    },
  });
}

test('a child is added without a CPF and listed with the age', async () => {
  await renderClientDetail();

  await addDependent({ birthDate: buildBirthDate(7), taxId: null });

  expect(await screen.findByText('Child · 7 years')).toBeOnTheScreen();
});

test('an adult cannot be saved without a CPF', async () => {
  await renderClientDetail();
  await pressButton('Add dependent');

  await fillDependentForm({ birthDate: buildBirthDate(18), taxId: null });

  expect(await screen.findByText('A CPF is required from age 18.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Save')).toBeDisabled();
});

test("a dependent cannot be saved with the holder's CPF", async () => {
  await renderClientDetail();
  await pressButton('Add dependent');

  await fillDependentForm({ taxId: buildClient().taxId });

  expect(
    await screen.findByText('This CPF belongs to someone else in this family.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Save')).toBeDisabled();
});

test('an edit appears on Client detail', async () => {
  await renderClientWithDependents(1);
  await pressText('Filho 1');

  await fillField('Full name', 'Bento Albuquerque');
  await saveForm();

  expect(await screen.findByText('Bento Albuquerque')).toBeOnTheScreen();
});

test('a dependent is removed after one confirmation, even from a changed form', async () => {
  const { selectRows } = await renderClientWithDependents(1);
  await pressText('Filho 1');
  await fillField('Full name', 'Bento');

  await pressButton('Remove dependent');
  await answerDialog('Remove dependent');

  expect(await screen.findByText(/^Add a spouse/)).toBeOnTheScreen();
  expect(selectRows('SELECT deleted FROM dependents')).toEqual([{ deleted: 1 }]);
});

test('the tenth dependent replaces Add with the limit', async () => {
  await renderClientWithDependents(9);

  await addDependent();

  expect(await screen.findByText('A client can have at most 10 dependents.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Add dependent')).toBeNull();
});
