// Syncs, and the faults of phones and server.
import assert from 'node:assert/strict';

import { getDatabaseName } from '@services/userStore';

import { chooseRecord, forgetChanges } from './ledger';

const DAY_MS = 24 * 60 * 60 * 1000;
const CLOCK_JUMPS_MS = [45 * DAY_MS, -45 * DAY_MS, DAY_MS, -DAY_MS, 600_000];
const OUTAGE_FAULTS = ['lostResponse', 'lostRequest', 'refusal'];

/** `faults[index]` applies to the cycle's request at that index. The user signs in after a 401. */
export async function sync({ phone, choice, faults = [] }) {
  const { syncNow, syncIfOnline } = phone.store.syncEngine;
  phone.faults = [...faults];
  const { errorCode } = await (choice < 40 ? syncNow() : syncIfOnline());
  phone.faults = [];
  assert.notEqual(errorCode, 'storage_error', `${phone.name}: sync threw an unexpected error`);
  if (errorCode === 'unauthorized') {
    await phone.signIn();
    await sync({ phone, choice });
  } else if (faults.length === 0) {
    assert.equal(errorCode, null, `${phone.name}: sync without faults failed with ${errorCode}`);
    phone.markSynced();
  }
}

/** Enough attempts for the first operations to be marked failed. */
export async function syncDuringOutage({ phone, choice }) {
  const faults = Array(10).fill({ name: OUTAGE_FAULTS[choice % OUTAGE_FAULTS.length] });
  for (let attempt = 0; attempt < 5; attempt += 1) await sync({ phone, choice: 0, faults });
}

export async function terminateDuringSync({ phone, statementCount }) {
  phone.store.services.sqlite.terminateAfter(statementCount);
  await phone.store.syncEngine.syncNow();
  await phone.restart();
}

/** A user with an empty outbox moves to a new phone, which has no operations to replay. */
export async function replacePhone({ ledger, phone }) {
  await sync({ phone, choice: 0 });
  if (phone.listOperations().length > 0) return;
  await phone.store.close();
  await phone.store.services.sqlite.deleteDatabase(getDatabaseName(phone.userId));
  phone.saleOnPad = null;
  await phone.signIn();
  await sync({ phone, choice: 0 });

  forgetChanges(ledger, (change) => change.phone === phone);
  for (const contract of ledger.contracts) contract.isFromOldPhone ||= contract.phone === phone;
}

export async function deliverDelayedRequests({ delayedRequests }) {
  for (const deliver of delayedRequests.splice(0)) await deliver();
}

/** The supervisor rejects a sale that their phone shows as submitted, which may be out of date. */
export async function decideSale({ phones, ledger, choice }) {
  const phone = phones.find(({ name }) => name === 'supervisor');
  const sales = phone.selectAll("SELECT id FROM sales WHERE status = 'submitted'");
  const sale = chooseRecord(ledger, sales, choice);
  if (!sale) return;
  try {
    await phone.store.api.decideSale({ saleId: sale.id, decision: 'reject', reason: 'Illegible' });
  } catch (error) {
    if (!error.isServerError) throw error;
  }
}

export function jumpClock({ phone, choice }) {
  phone.store.services.clock.shiftDate(CLOCK_JUMPS_MS[choice % CLOCK_JUMPS_MS.length]);
}

export function expireToken({ server, phone }) {
  const sql = "UPDATE sessions SET expiresAt = '2000-01-01T00:00:00.000Z' WHERE userId = ?";
  server.runStatement(sql, phone.userId);
}

export const restartPhone = ({ phone }) => phone.restart();
export const restartServer = ({ server }) => server.restart();
export const backUpServer = ({ server }) => server.backUp();
export const restoreServer = ({ server, choice }) => server.restore(choice);
