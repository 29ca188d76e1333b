import { getCatalogSummary, markCatalogChecked, saveCatalog } from '@repositories/catalog';
import { listSaleIdsWithoutDocument, saveSaleDocument } from '@repositories/saleDocuments';
import { saveTeamMembers } from '@repositories/team';
import { getCurrentTimeMs } from '@repositories/time';

const SUPERVISOR_PREFETCH_MS = 90 * 24 * 60 * 60 * 1000;

export async function refreshTeam(store) {
  const isSupervisor = store.user.role === 'supervisor';
  await saveTeamMembers(store, isSupervisor ? await store.api.getTeamMembers() : []);
}

export async function refreshProfile(store) {
  await store.updateUser(await store.api.getProfile());
  await refreshTeam(store);
}

/** @param {boolean} isForced Downloads the catalogue even if its version has not changed. */
export async function refreshCatalog(store, isForced) {
  const summary = await getCatalogSummary(store);
  const catalog = await store.api.getCatalog(isForced ? null : summary?.catalogVersion);
  if (catalog) await saveCatalog(store, catalog);
  else if (summary) await markCatalogChecked(store, summary);
}

export async function downloadSaleDocument(store, saleId) {
  const document = await store.api.getSaleDocument(saleId);
  await saveSaleDocument(store, document);
  return document;
}

/** Downloads signed contracts for offline use, until `shouldYield` asks for the connection. */
export async function prefetchSaleDocuments(store, { reportProgress, shouldYield }) {
  const sinceMs = store.user.role === 'rep' ? 0 : getCurrentTimeMs(store) - SUPERVISOR_PREFETCH_MS;
  const saleIds = await listSaleIdsWithoutDocument(store, new Date(sinceMs).toISOString());
  for (const [index, saleId] of saleIds.entries()) {
    if (shouldYield()) return;
    reportProgress({ phase: 'documents', completedCount: index, totalCount: saleIds.length });
    try {
      await downloadSaleDocument(store, saleId);
    } catch (error) {
      // The sale left the user's scope after the pull. The next pull removes it.
      if (error.code !== 'not_found') throw error;
    }
  }
}
