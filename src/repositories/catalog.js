import { getSetting, saveSettings } from './settings';
import { getCurrentInstant } from './time';

const EMPTY_CATALOG = { catalogVersion: 0, regions: [], plans: [], priceBands: [] };

// Queries run again after every commit, and a large catalogue is megabytes of JSON to parse.
let cachedDownload = null;

/**
 * Returns an empty catalogue, with version 0, before the first download. The result is shared, so
 * callers must not modify it.
 */
export async function getCatalog(store) {
  const downloadId = await getSetting(store, 'catalogDownloadId');
  if (downloadId === null) return EMPTY_CATALOG;
  if (cachedDownload?.downloadId !== downloadId) {
    cachedDownload = { downloadId, catalog: await getSetting(store, 'catalog') };
  }
  return cachedDownload.catalog;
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
  const catalogDownloadId = store.services.crypto.createUuid();
  return saveSettings(store, { catalog, catalogSummary, catalogDownloadId });
}

export function markCatalogChecked(store, summary) {
  return saveSettings(store, {
    catalogSummary: { ...summary, checkedAt: getCurrentInstant(store) },
  });
}
