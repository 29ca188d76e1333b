import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { installBackButton } from '../../support/backButton';
import { createFaultySqlite } from '../../support/faultySqlite';
import {
  openClient,
  openNewClientForm,
  saveForm,
  waitForClientDetail,
} from '../../support/flows/clients';
import { answerDialog, fillField, pressButton } from '../../support/interactions';
import { renderSignedInApp, restartApp } from '../../support/renderApp';
import { getFieldText, renderClientDetail, setAppStates } from './support';

function waitForDraftCount({ selectRows }, expectedCount) {
  return waitFor(() =>
    expect(selectRows('SELECT key FROM form_drafts')).toHaveLength(expectedCount),
  );
}

async function renderChangedForm(options) {
  const app = await renderClientDetail(options);
  await pressButton('Edit');
  await fillField('Street', 'Rua Nova');
  await waitForDraftCount(app, 1);
  return app;
}

test('an unfinished new client survives termination', async () => {
  const app = await renderSignedInApp();
  await openNewClientForm();
  await fillField('Birth date', '14/03');
  await waitForDraftCount(app, 1);

  await restartApp(app.services);
  await openNewClientForm();

  expect(await getFieldText('Birth date')).toBe('14/03');
});

test.each([
  ['Edit', 'Street'],
  ['Add dependent', 'Full name'],
  ['Log contact', 'Note'],
])('the "%s" form survives termination in the background', async (buttonName, fieldLabel) => {
  const { services, client } = await renderClientDetail();
  await pressButton(buttonName);
  await fillField(fieldLabel, 'Unfinished text');
  await setAppStates(services, 'background');

  await restartApp(services);
  await setAppStates(services, 'active');
  await openClient(client.name);
  await pressButton(buttonName);

  expect(await getFieldText(fieldLabel)).toBe('Unfinished text');
});

test('a restored contact keeps the type that its call preset', async () => {
  const app = await renderClientDetail();
  await pressButton('Call');
  await setAppStates(app.services, 'background', 'active');
  await fillField('Note', 'Unfinished text');
  await waitForDraftCount(app, 1);

  await restartApp(app.services);
  await openClient(app.client.name);
  await pressButton('Log contact');

  expect(await screen.findByRole('radio', { name: 'Call' })).toBeChecked();
});

test('"Start over" returns a restored form to the stored record', async () => {
  const app = await renderChangedForm();
  await restartApp(app.services);
  await openClient(app.client.name);
  await pressButton('Edit');

  await pressButton('Start over');
  await answerDialog('Discard');

  await waitForDraftCount(app, 0);
  expect(await getFieldText('Street')).toBe(app.client.street);
});

test('saving deletes the draft', async () => {
  const { selectRows } = await renderChangedForm();
  await fillField('Number', '77');

  await saveForm();

  expect(selectRows('SELECT * FROM form_drafts')).toEqual([]);
});

test('a failed save says so, and keeps the text and the draft', async () => {
  const sqlite = createFaultySqlite();
  const { selectRows } = await renderChangedForm({ services: { sqlite } });
  sqlite.setStatementHook((sql) => {
    if (sql.includes('INSERT INTO outbox')) throw new Error('database or disk is full');
  });

  await pressButton('Save');

  expect(await screen.findByText(/^That did not work/)).toBeOnTheScreen();
  expect(await getFieldText('Street')).toBe('Rua Nova');
  expect(selectRows('SELECT * FROM form_drafts')).toHaveLength(1);
});

test('"Keep editing" stays in a changed form', async () => {
  await renderChangedForm();

  await pressButton('Back');
  await answerDialog('Keep editing');

  expect(await getFieldText('Street')).toBe('Rua Nova');
});

test('"Discard" closes a changed form and deletes its draft', async () => {
  const { selectRows } = await renderChangedForm();

  await pressButton('Back');
  await answerDialog('Discard');

  await waitForClientDetail();
  expect(selectRows('SELECT * FROM form_drafts')).toEqual([]);
});

test('the iOS swipe asks before it closes a changed form', async () => {
  await renderChangedForm();
  const nativeScreen = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true }).at(-1);

  await fireEventAsync(nativeScreen, 'nativeDismissCancelled', {
    nativeEvent: { dismissCount: 1 },
  });

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test("Android's back button asks before it closes a changed form", async () => {
  const pressBackButton = installBackButton();
  await renderChangedForm();

  await pressBackButton();

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('an unchanged form closes without a question', async () => {
  await renderClientDetail();
  await pressButton('Edit');
  await screen.findByLabelText('Street');

  await pressButton('Back');

  expect(await waitForClientDetail()).toBeOnTheScreen();
});
