import { getSetting, saveSettings } from './settings';
import { getCurrentInstant } from './time';

const EMPTY_CATALOG = { catalogVersion: 0, regions: [], plans: [], priceBands: [] };

/** Returns an empty catalogue, with version 0, before the first download. */
export async function getCatalog(store) {
  return (await getSetting(store, 'catalog')) ?? EMPTY_CATALOG;
}

/**
 * Describes the catalogue without parsing it. Returns null before the first download.
 *
 * @returns {Promise<{ catalogVersion: number, planCount: number, checkedAt: string } | null>}
 */
export function getCatalogSummary(store) {
  return getSetting(store, 'catalogSummary');
}

export function saveCatalog(store, catalog) {
  const catalogSummary = {
    catalogVersion: catalog.catalogVersion,
    planCount: catalog.plans.filter((plan) => plan.active).length,
    checkedAt: getCurrentInstant(store),
  };
  return saveSettings(store, { catalog, catalogSummary });
}

export function markCatalogChecked(store, summary) {
  return saveSettings(store, {
    catalogSummary: { ...summary, checkedAt: getCurrentInstant(store) },
  });
}
