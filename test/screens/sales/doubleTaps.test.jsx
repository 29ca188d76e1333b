import { act, fireEvent, screen } from '@testing-library/react-native';

import { waitForSaleDetail } from '../../support/flows/sales';
import { openTab, pressButton } from '../../support/interactions';
import { addDraft } from '../../support/localRecords';
import { renderAppWithSale } from '../../support/saleScenarios';
import { renderProposal } from './support';

async function doubleTapButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

test('a double tap on a sale opens one screen', async () => {
  await renderAppWithSale(addDraft);
  await openTab('Sales');

  await doubleTapButton(/Marina Albuquerque/);
  await waitForSaleDetail();
  await pressButton('Back');

  expect(screen.getByLabelText('Search by client or number')).toBeOnTheScreen();
});

test('a double tap on Back closes one screen', async () => {
  await renderProposal(addDraft);
  await screen.findByText('Generate proposal PDF');

  await doubleTapButton('Back');

  expect(screen.getByText('Continue sale')).toBeOnTheScreen();
});
