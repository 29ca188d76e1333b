import { act, screen, waitFor } from '@testing-library/react-native';

import * as followUps from '@repositories/followUps';

import { pressButton, pressControl } from '../../support/interactions';
import { renderSignedInApp } from '../../support/renderApp';
import { insertFollowUp } from '../../support/serverHistory';
import { DAY_MS, MINUTE_MS } from '../../support/syncScenarios';
import { startTestServer } from '../../support/testServer';

async function renderFollowUpList(rowCount) {
  const server = await startTestServer();
  for (let index = 0; index < rowCount; index++) insertFollowUp(server, { followUpInMs: DAY_MS });
  const app = await renderSignedInApp({ server });
  await pressButton(`See all ${rowCount}`);
  await screen.findByRole('radio', { name: 'All' });
  return app;
}

function getListProps() {
  return screen.UNSAFE_getByProps({ onEndReachedThreshold: 1 }).props;
}

/** Starts a reload of the follow-ups, and returns the function that lets it finish. */
async function startSlowReload({ clock }) {
  const { listFollowUps } = followUps;
  let finishReload;
  const reloadDelay = new Promise((resolve) => (finishReload = resolve));
  const spy = jest
    .spyOn(followUps, 'listFollowUps')
    .mockImplementation((...parameters) => reloadDelay.then(() => listFollowUps(...parameters)));
  await act(async () => clock.advance(MINUTE_MS));
  await waitFor(() => expect(spy).toHaveBeenCalled());
  return finishReload;
}

afterEach(() => jest.restoreAllMocks());

test('loads the next page when the end is reached during a reload', async () => {
  const { services } = await renderFollowUpList(45);
  const finishReload = await startSlowReload(services);

  await act(async () => getListProps().onEndReached());
  finishReload();

  await waitFor(() => expect(getListProps().data).toHaveLength(45));
});

test('keeps its header mounted, and so scrolled, when a filter empties the list', async () => {
  await renderFollowUpList(1);
  const chip = screen.getByRole('radio', { name: 'All' });

  await pressControl('radio', 'Overdue (0)');

  await screen.findByText('Nothing is overdue');
  expect(chip).toBeOnTheScreen();
});
