import { getSavedComparison } from '@repositories/comparisons';
import { deleteDependent } from '@repositories/dependents';
import { listSavedSimulations } from '@repositories/savedSimulations';
import { rerunSimulation } from '@repositories/simulations';

import { addSimulation } from '../../support/localRecords';
import { arrangeFamily } from './arrangeFamily';

async function arrangeSimulation(dependentOverrides) {
  const family = await arrangeFamily(dependentOverrides);
  const { store, client } = family;
  const simulation = await addSimulation(store, client, { planIds: ['leve', 'vida-plena'] });
  const listOutdatedReasons = async () =>
    (await listSavedSimulations(store, client.id)).map(({ outdatedReason }) => outdatedReason);
  return { ...family, simulation, listOutdatedReasons };
}

test('a new catalogue makes a simulation outdated', async () => {
  const { changeCatalog, listOutdatedReasons } = await arrangeSimulation();

  await changeCatalog({ leve: { priceFactor: 2 } });

  expect(await listOutdatedReasons()).toEqual(['catalog_changed']);
});

test('removing a beneficiary makes a simulation outdated', async () => {
  const { store, dependent, listOutdatedReasons } = await arrangeSimulation();

  await deleteDependent(store, dependent.id);

  expect(await listOutdatedReasons()).toEqual(['beneficiary_removed']);
});

test.each([
  ['into another band', '2008-01-20', 'age_band_changed'],
  ['within a band', '2010-01-20', null],
])('a birthday %s, born %s, gives outdatedReason %s', async (_case, birthDate, expectedReason) => {
  const { store, listOutdatedReasons } = await arrangeSimulation({
    birthDate,
    taxId: '52998224725',
  });

  store.services.clock.setNow('2027-01-21T15:00:00Z');

  expect(await listOutdatedReasons()).toEqual([expectedReason]);
});

test('the comparison of an outdated simulation has no quotes', async () => {
  const { store, simulation, changeCatalog } = await arrangeSimulation();
  await changeCatalog({ leve: { priceFactor: 2 } });

  const comparison = await getSavedComparison(store, { simulationId: simulation.id });

  expect(Object.keys(comparison)).toEqual(['outdatedSimulation']);
});

test('a re-run leaves out removed people and withdrawn plans', async () => {
  const { store, dependent, simulation, changeCatalog } = await arrangeSimulation();
  await deleteDependent(store, dependent.id);
  await changeCatalog({ leve: { active: false } });

  const { totals } = await rerunSimulation(store, simulation.id);

  expect(totals).toEqual({ 'vida-plena': 22000 });
});

test('a re-run replaces its original in the list', async () => {
  const { store, simulation, changeCatalog, listOutdatedReasons } = await arrangeSimulation();
  await changeCatalog({ leve: { active: false } });

  await rerunSimulation(store, simulation.id);

  expect(await listOutdatedReasons()).toEqual([null]);
});

test('different selections are all listed, newest first', async () => {
  const { store, client, simulation } = await arrangeSimulation();
  const newerSimulation = await addSimulation(store, client, { planIds: ['familia'] });

  const simulations = await listSavedSimulations(store, client.id);

  expect(simulations.map(({ id }) => id)).toEqual([newerSimulation.id, simulation.id]);
});
