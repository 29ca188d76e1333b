import { addClient, addDependent } from '../../support/localRecords';
import { buildPlanCatalog } from '../../support/planCatalog';
import { openTestStore } from '../../support/testPhone';
import { startTestServer } from '../../support/testServer';

/** Opens a store with `buildPlanCatalog`, a client aged 38 and a dependent aged 7. */
export async function arrangeFamily(dependentOverrides) {
  const server = await startTestServer({ catalog: buildPlanCatalog() });
  const store = await openTestStore(server);
  const client = await addClient(store);
  const dependent = await addDependent(store, client, dependentOverrides);

  async function changeCatalog(overridesByPlanId) {
    server.publishCatalog(buildPlanCatalog(overridesByPlanId));
    await store.syncEngine.syncNow();
  }

  async function countRows(table) {
    return (await store.database.selectOne(`SELECT count(*) AS rowCount FROM ${table}`)).rowCount;
  }

  return { server, store, client, dependent, changeCatalog, countRows };
}
