import { act, screen } from '@testing-library/react-native';

import { saveForm } from '../../support/flows/clients';
import { pressButton, pressControl, waitUntilAbsent } from '../../support/interactions';
import { renderSignedInApp } from '../../support/renderApp';
import { insertFollowUp } from '../../support/serverHistory';
import { DAY_MS, MINUTE_MS } from '../../support/syncScenarios';
import { startTestServer } from '../../support/testServer';

/** The notification permission is never granted in these tests. */
async function renderFollowUps(offsetsByName) {
  const server = await startTestServer();
  for (const [name, followUpInMs] of Object.entries(offsetsByName)) {
    insertFollowUp(server, { name, followUpInMs });
  }
  return renderSignedInApp({ server });
}

test('Home lists overdue, today and upcoming follow-ups', async () => {
  await renderFollowUps({ Carlos: -DAY_MS, Helena: 30 * MINUTE_MS, Bruno: DAY_MS });

  expect(await screen.findByText('Overdue · Yesterday')).toBeVisible();
  expect(screen.getByText(/^Today, /)).toBeVisible();
  expect(screen.getByText(/^Tomorrow, /)).toBeVisible();
});

test('a follow-up becomes overdue while Home is open', async () => {
  const { services } = await renderFollowUps({ Helena: 5 * MINUTE_MS });
  await screen.findByText(/^Today, /);

  await act(async () => services.clock.advance(6 * MINUTE_MS));

  expect(await screen.findByText('Overdue · Today')).toBeVisible();
});

test('the call button dials the client', async () => {
  const { services } = await renderFollowUps({ Helena: DAY_MS });

  await pressButton('Call Helena');

  expect(services.linking.openedUrls).toEqual(['tel:+5519900000142']);
});

test('logging a contact completes the follow-up', async () => {
  await renderFollowUps({ Helena: DAY_MS });

  await pressButton('Log contact with Helena');
  await pressControl('radio', 'Interested');
  await saveForm();

  expect(await screen.findByText('No open follow-ups')).toBeVisible();
});

test('the full list has the follow-ups that Home omits', async () => {
  await renderFollowUps({ Carlos: DAY_MS, Helena: 2 * DAY_MS, Bruno: 3 * DAY_MS });

  await pressButton('See all 3');

  expect(await screen.findByText('Bruno')).toBeVisible();
});

test('the full list filters by group', async () => {
  await renderFollowUps({ Carlos: -DAY_MS, Bruno: DAY_MS });
  await pressButton('See all 2');

  await pressControl('radio', 'Upcoming (1)');

  await waitUntilAbsent(() => screen.queryByText('Carlos'));
  expect(screen.getByText('Bruno')).toBeVisible();
});
