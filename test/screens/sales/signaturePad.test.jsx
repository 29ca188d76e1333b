import { screen, waitFor } from '@testing-library/react-native';

import { createFaultySqlite } from '../../support/faultySqlite';
import { drawStroke, signOnPad } from '../../support/flows/sales';
import { leaveAppFor } from '../../support/flows/session';
import { answerDialog, pressButton } from '../../support/interactions';
import { unlock } from '../../support/renderApp';
import { MINUTE_MS } from '../../support/syncScenarios';
import { PROPOSAL_NUMBER, renderSignaturePad } from './support';

test('refuses dots as a signature', async () => {
  const { getStatus } = await renderSignaturePad();
  await drawStroke([{ x: 50, y: 50 }]);
  await drawStroke([400, 404, 398, 403].map((x) => ({ x, y: 120 })));

  await pressButton('Sign contract');

  expect(await screen.findByText(/^A tap or a dot is not a signature/)).toBeOnTheScreen();
  expect(getStatus()).toBe('proposal');
});

test('refuses a capture that has no ink', async () => {
  const { services, getStatus } = await renderSignaturePad();
  services.signatureCapture.setHasInk(false);
  await drawStroke();

  await pressButton('Sign contract');

  expect(await screen.findByText(/^The signature came out blank/)).toBeOnTheScreen();
  expect(getStatus()).toBe('proposal');
});

test('Clear discards the strokes', async () => {
  await renderSignaturePad();
  await drawStroke();

  await pressButton('Clear');
  await pressButton('Sign contract');

  expect(await screen.findByText('Draw your signature first.')).toBeOnTheScreen();
});

test('is in landscape only while it is open', async () => {
  const { calls } = (await renderSignaturePad()).services.orientation;

  await pressButton('Close');

  await waitFor(() => expect(calls.slice(-2)).toEqual(['lockLandscape', 'lockPortrait']));
});

test('leaves without signing when the user confirms discarding the ink', async () => {
  await renderSignaturePad();
  await drawStroke();

  await pressButton('Close');
  await answerDialog('Discard');

  expect(await screen.findByText('Agree and sign')).toBeOnTheScreen();
});

test('keeps the ink when the user declines to leave', async () => {
  await renderSignaturePad();
  await drawStroke();

  await pressButton('Close');
  await answerDialog('Keep signing');
  await pressButton('Sign contract');

  expect(await screen.findByText('Contract signed')).toBeOnTheScreen();
});

test('keeps the ink while the app is locked', async () => {
  const { services } = await renderSignaturePad();
  await drawStroke();

  await leaveAppFor(services, 6 * MINUTE_MS);
  await unlock();
  await pressButton('Sign contract');

  expect(await screen.findByText('Contract signed')).toBeOnTheScreen();
});

test('keeps the ink after a failed save', async () => {
  const sqlite = createFaultySqlite();
  await renderSignaturePad({ sqlite });
  await drawStroke();
  sqlite.setStatementHook((sql) => {
    if (sql.includes('INTO sale_documents')) throw new Error('database or disk is full');
  });
  await pressButton('Sign contract');
  await screen.findByText(/^The contract could not be saved/);

  sqlite.setStatementHook(null);
  await pressButton('Sign contract');

  expect(await screen.findByText('Contract signed')).toBeOnTheScreen();
});

test('signs the sale even when no PDF can be created', async () => {
  const { services } = await renderSignaturePad();
  jest.spyOn(services.printer, 'createPdf').mockRejectedValue(new Error('printing failed'));

  await signOnPad();

  expect(await screen.findByText(PROPOSAL_NUMBER)).toBeOnTheScreen();
});

test('Done returns to the screen that preceded the sale', async () => {
  await renderSignaturePad();
  await signOnPad();

  await pressButton('Done');

  expect(await screen.findByLabelText('Search by client or number')).toBeOnTheScreen();
});
