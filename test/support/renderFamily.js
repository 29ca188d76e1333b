import { act, screen } from '@testing-library/react-native';

import { buildDependent } from '../../domain/test/builders';
import { openClient } from './flows/clients';
import { pressButton } from './interactions';
import { buildPlanCatalog } from './planCatalog';
import { renderSignedInApp } from './renderApp';
import { startTestServer } from './testServer';

/** Signs in with `buildPlanCatalog` and the client Marina, 38, whose dependent is Davi, 7. */
export async function renderFamily({ catalog = buildPlanCatalog(), ...overrides } = {}) {
  const server = await startTestServer({ catalog });
  const client = server.insertClient(overrides.client);
  server.insertRecord('dependent', buildDependent({ clientId: client.id, ...overrides.dependent }));
  const app = await renderSignedInApp({ server });

  /** A reconnection starts a sync, whichever screen is open. */
  async function triggerSync() {
    await act(async () => app.services.network.setConnected(false));
    await act(async () => app.services.network.setConnected(true));
  }

  async function changeCatalog(overridesByPlanId) {
    server.publishCatalog(buildPlanCatalog(overridesByPlanId));
    await triggerSync();
  }

  return { ...app, client, triggerSync, changeCatalog };
}

/** `renderFamily`, continued to the client's Simulation screen. */
export async function renderSimulation(options) {
  const app = await renderFamily(options);
  await openClient(app.client.name);
  await pressButton('New simulation');
  return app;
}

/** Returns "name, price" for each plan card, in list order. */
export function listPlanPrices() {
  return screen
    .queryAllByRole('checkbox', { name: /Jequitibá Saúde/ })
    .map((card) => card.props.accessibilityLabel.replace(/( a month)?, Jequitibá.*/, ''))
    .map((label) => label.replace('\u00a0', ' '));
}
