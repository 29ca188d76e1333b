import { CONTACT_TYPES } from '@soleira/domain';

import { AppError } from '@services/errors';

import { reassignClients } from './clients';
import { getPeriod, listClosedSalesTrend, summarizeClosedSalesByOwner } from './saleStatistics';
import { JSON_LIST } from './sql';
import { listTeamMembers } from './team';
import { getCurrentTimeMs } from './time';
import { runTransaction } from './transaction';

const STALE_SYNC_MS = 3 * 24 * 60 * 60 * 1000;
const EMPTY_TOTALS = { saleCount: 0, beneficiaryCount: 0, monthlyTotalCents: 0 };

function countEntriesByAuthor({ database }, { authorIds, period }) {
  const countEntries = `SELECT count(*) FROM history_entries
    WHERE authorId = author.value AND at >= ? AND at < ?`;
  return database.selectAll(
    `SELECT author.value AS ownerId,
       (${countEntries} AND type IN ${JSON_LIST}) AS contactCount,
       (${countEntries} AND type = 'status_change' AND outcome = 'proposal') AS proposalCount
     FROM json_each(?) AS author`,
    [...period, JSON.stringify(CONTACT_TYPES), ...period, JSON.stringify(authorIds)],
  );
}

function countClientsByOwner({ database }) {
  return database.selectAll(
    'SELECT ownerId, count(*) AS clientCount FROM clients WHERE deleted = 0 GROUP BY ownerId',
  );
}

async function listMemberActivity(store, month) {
  const period = getPeriod('month', month);
  const members = await listTeamMembers(store);
  const authorIds = members.map((member) => member.id);
  const rowLists = await Promise.all([
    countEntriesByAuthor(store, { authorIds, period }),
    summarizeClosedSalesByOwner(store, period),
    countClientsByOwner(store),
  ]);
  const staleBefore = new Date(getCurrentTimeMs(store) - STALE_SYNC_MS).toISOString();
  return members.map((member) =>
    Object.assign(
      { ...member, ...EMPTY_TOTALS, clientCount: 0 },
      { isSyncStale: (member.lastSyncAt ?? '') < staleBefore },
      ...rowLists.map((rows) => rows.find(({ ownerId }) => ownerId === member.id)),
    ),
  );
}

/** Supervisors and deactivated reps are listed only if they have clients or work in the month. */
function isListed({ active, role, clientCount, contactCount, proposalCount, saleCount }) {
  return (active && role === 'rep') || clientCount + contactCount + proposalCount + saleCount > 0;
}

/**
 * Returns the team's monthly trend and its members' figures, highest value first.
 *
 * @param {string} month Any calendar date in the month.
 */
export async function getTeamActivity(store, month) {
  const members = (await listMemberActivity(store, month)).filter(isListed);
  return {
    members: members.sort((first, second) => second.monthlyTotalCents - first.monthlyTotalCents),
    monthlyTrend: await listClosedSalesTrend(store, { unit: 'month', lastDate: month }),
  };
}

export async function getMemberActivity(store, { memberId, month }) {
  const member = (await listMemberActivity(store, month)).find(({ id }) => id === memberId);
  if (!member) throw new AppError('record_not_found', `member ${memberId} is not in the team`);
  const trendQuery = { unit: 'month', lastDate: month, ownerId: memberId };
  return { member, monthlyTrend: await listClosedSalesTrend(store, trendQuery) };
}

/** @returns {Promise<number>} The number of reassigned clients. */
export function reassignAllClients(store, { formerOwnerId, ownerId }) {
  return runTransaction(store, async (store) => {
    const clients = await store.database.selectAll(
      'SELECT id FROM clients WHERE ownerId = ? AND deleted = 0',
      [formerOwnerId],
    );
    await reassignClients(store, { clientIds: clients.map(({ id }) => id), ownerId });
    return clients.length;
  });
}
