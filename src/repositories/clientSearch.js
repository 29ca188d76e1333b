import { normalizeText, splitSearchTerms } from '@soleira/domain';

import { buildSyncStateSql, JSON_LIST } from './sql';

/** Every column of the condition is in the index `clients_by_name`. */
function buildFilterSql({ searchText = '', citySpellings, ownerId }) {
  const filters = [
    ...splitSearchTerms(searchText).map((term) => ['instr(searchText, ?) > 0', term]),
    citySpellings && [`city IN ${JSON_LIST}`, JSON.stringify(citySpellings)],
    ownerId && ['ownerId = ?', ownerId],
  ].filter(Boolean);
  return {
    condition: ['deleted = 0', ...filters.map(([sql]) => sql)].join(' AND '),
    parameters: filters.map(([, parameter]) => parameter),
  };
}

/** Returns one page of list rows, by name. */
export function searchClients({ database }, { limit, offset, ...filters }) {
  const { condition, parameters } = buildFilterSql(filters);
  return database.selectAll(
    `SELECT id, name, city, ownerId, ${buildSyncStateSql('clients.id')} AS syncState,
       (SELECT count(*) FROM dependents
        WHERE clientId = clients.id AND dependents.deleted = 0) AS dependentCount,
       (SELECT status FROM visible_sales
        WHERE clientId = clients.id ORDER BY createdAt DESC LIMIT 1) AS latestSaleStatus
     FROM clients WHERE ${condition} ORDER BY sortName, searchText LIMIT ? OFFSET ?`,
    [...parameters, limit, offset],
  );
}

export async function countClients({ database }, filters) {
  const { condition, parameters } = buildFilterSql(filters);
  const sql = `SELECT count(*) AS clientCount FROM clients WHERE ${condition}`;
  return (await database.selectOne(sql, parameters)).clientCount;
}

/**
 * Returns `{ key, name, spellings, clientCount }` for each city, most clients first. Spellings that
 * differ only by case or accent are one city, named after the most frequent of them.
 */
export async function listClientCities({ database }) {
  // Ties prefer mixed case, then accents: "Jundiaí" over "JUNDIAI", "jundiaí" and "Jundiai".
  const rows = await database.selectAll(
    `SELECT city, count(*) AS clientCount FROM clients WHERE deleted = 0 GROUP BY city
     ORDER BY clientCount DESC, city IN (upper(city), lower(city)), city DESC`,
  );
  const citiesByKey = new Map();
  for (const { city: spelling, clientCount } of rows) {
    const key = normalizeText(spelling);
    const city = citiesByKey.get(key) ?? { key, name: spelling, spellings: [], clientCount: 0 };
    city.spellings.push(spelling);
    city.clientCount += clientCount;
    citiesByKey.set(key, city);
  }
  return [...citiesByKey.values()].sort(
    (first, second) => second.clientCount - first.clientCount || (first.key < second.key ? -1 : 1),
  );
}
