import { getOutdatedReason, isSameSelection, quoteSelection } from '@soleira/domain';

import { getCatalog } from './catalog';
import { getFamily } from './dependents';
import { selectRecords } from './records';

/**
 * @typedef {object} SavedSimulation A simulation record, checked against today's prices and people.
 * @property {string | null} outdatedReason
 * @property {string | null} regionName Null when the catalogue no longer has the region.
 * @property {{ id: string, name: string | null, totalCents: number }[]} plans The saved totals.
 * @property {object} pricedSelection The plans and people that can still be priced today.
 */

/** Returns the catalogue, the client, and the client's beneficiaries with today's ages. */
export async function getPricingInputs(store, clientId) {
  const { client, beneficiaries } = await getFamily(store, clientId);
  return { client, beneficiaries, catalog: await getCatalog(store) };
}

export function findRegionName(catalog, region) {
  return catalog.regions.find(({ code }) => code === region)?.name ?? null;
}

/** @returns {SavedSimulation} */
export function checkSimulation(simulation, inputs) {
  const { catalog } = inputs;
  const plans = simulation.planIds
    .filter((id) => simulation.totals[id])
    .map((id) => ({
      id,
      name: catalog.plans.find((plan) => plan.id === id)?.name ?? null,
      totalCents: simulation.totals[id],
    }));
  return {
    ...simulation,
    plans,
    regionName: findRegionName(catalog, simulation.region),
    outdatedReason: getOutdatedReason(simulation, inputs),
    pricedSelection: quoteSelection(simulation, inputs).pricedSelection,
  };
}

function listSimulations(store, clientId) {
  const clause = 'WHERE clientId = ? ORDER BY createdAt DESC, rowid DESC';
  return selectRecords(store, 'simulation', clause, [clientId]);
}

/** Returns the client's simulation of `pricedSelection` that is not outdated, or null. */
export async function findCurrentSimulation(store, pricedSelection, inputs) {
  const simulations = await listSimulations(store, inputs.client.id);
  const isCurrentMatch = (simulation) =>
    getOutdatedReason(simulation, inputs) === null &&
    isSameSelection(quoteSelection(simulation, inputs).pricedSelection, pricedSelection);
  return simulations.find(isCurrentMatch) ?? null;
}

/**
 * Lists current simulations, then outdated ones, each newest first. Records are insert-only, so
 * this list is where a re-run replaces its original.
 *
 * @returns {Promise<SavedSimulation[]>}
 */
export async function listSavedSimulations(store, clientId) {
  const records = await listSimulations(store, clientId);
  if (records.length === 0) return [];
  const inputs = await getPricingInputs(store, clientId);
  const simulations = records.map((record) => checkSimulation(record, inputs));
  const currentFirst = [
    ...simulations.filter(({ outdatedReason }) => outdatedReason === null),
    ...simulations.filter(({ outdatedReason }) => outdatedReason !== null),
  ];
  const findFirstEquivalent = ({ pricedSelection }) =>
    currentFirst.find((other) => isSameSelection(other.pricedSelection, pricedSelection));
  return currentFirst.filter((simulation) => findFirstEquivalent(simulation) === simulation);
}
