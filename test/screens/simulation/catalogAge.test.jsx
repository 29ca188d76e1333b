import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { getDatabaseName } from '@services/userStore';

import { findPlanCard, quoteAges } from '../../support/flows/simulation';
import { waitUntilAbsent } from '../../support/interactions';
import { renderSignedInApp, restartApp } from '../../support/renderApp';

const NOTICE_TITLE = 'Prices may be out of date';

/** Edits the stored time, because advancing the clock that far would end the session. */
async function renderQuoteWithCatalogAge(ageDays) {
  const app = await renderSignedInApp();
  const { sqlite, clock } = app.services;
  await app.setOnline(false);
  sqlite
    .getRawDatabase(getDatabaseName(app.user.id))
    .prepare("UPDATE settings SET value = json_set(value, '$.checkedAt', ?) WHERE key = ?")
    .run(subDays(clock.getNow(), ageDays).toISOString(), 'catalogSummary');
  await restartApp(app.services);
  await quoteAges(38);
  await findPlanCard('Vida Plena');
  return app;
}

test('a catalogue checked 31 days ago shows a warning', async () => {
  await renderQuoteWithCatalogAge(31);

  expect(await screen.findByText(/last checked 31 days ago/)).toBeOnTheScreen();
});

test('a catalogue checked 30 days ago shows no warning', async () => {
  await renderQuoteWithCatalogAge(30);

  expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
});

test('a sync that finds the same catalogue removes the warning', async () => {
  const { setOnline } = await renderQuoteWithCatalogAge(31);
  await screen.findByText(NOTICE_TITLE);

  await setOnline(true);

  await waitUntilAbsent(() => screen.queryByText(NOTICE_TITLE));
});
