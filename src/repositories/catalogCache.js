import { getCatalog, getCatalogSummary } from './catalog';

const cacheEntriesByUser = new WeakMap();

/**
 * `getCatalog` for queries, which run again after every commit. A large catalogue is megabytes of
 * JSON, so it is read again only after a sync has downloaded or confirmed it.
 */
export async function getCachedCatalog(store) {
  const cacheKey = JSON.stringify(await getCatalogSummary(store));
  const cacheEntry = cacheEntriesByUser.get(store.user);
  if (cacheEntry?.cacheKey === cacheKey) return cacheEntry.catalog;

  const catalog = await getCatalog(store);
  cacheEntriesByUser.set(store.user, { cacheKey, catalog });
  return catalog;
}
