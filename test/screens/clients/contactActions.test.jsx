import { screen } from '@testing-library/react-native';

import { pressButton } from '../../support/interactions';
import { renderClientDetail, setAppStates } from './support';

async function pressButtons(names) {
  for (const name of names) await pressButton(name);
}

test.each([
  [['Call'], '19900000142', 'tel:+5519900000142'],
  [['Call'], '351912345678', 'tel:+351912345678'],
  [['Message', 'WhatsApp'], '19900000142', 'whatsapp://send?phone=5519900000142'],
  [['Message', 'WhatsApp'], '3198765432', 'whatsapp://send?phone=553198765432'],
  [['Message', 'SMS'], '19900000142', 'sms:+5519900000142'],
])('%j for phone %s opens %s', async (buttonNames, phone, expectedUrl) => {
  const { services } = await renderClientDetail({ clientFields: { phone } });

  await pressButtons(buttonNames);

  expect(services.linking.openedUrls).toEqual([expectedUrl]);
});

test.each([
  [['Call'], 'Call'],
  [['Message', 'WhatsApp'], 'Message'],
])('returning from %j opens Log contact with the type %s', async (buttonNames, expectedType) => {
  const { services } = await renderClientDetail();
  await pressButtons(buttonNames);

  await setAppStates(services, 'inactive', 'background', 'active');

  expect(await screen.findByRole('radio', { name: expectedType })).toBeChecked();
});

test('a declined call does not open Log contact on a later return to the app', async () => {
  const { services } = await renderClientDetail();
  await pressButton('Call');
  await setAppStates(services, 'inactive', 'active');
  services.clock.advance(60_000);

  await setAppStates(services, 'background', 'active');

  expect(screen.getByLabelText('New simulation')).toBeOnTheScreen();
});

test('a phone without WhatsApp gets a message', async () => {
  const { services } = await renderClientDetail();
  services.linking.setUnhandledSchemes(['whatsapp']);

  await pressButtons(['Message', 'WhatsApp']);

  expect(await screen.findByText(/^WhatsApp is not installed/)).toBeOnTheScreen();
});
