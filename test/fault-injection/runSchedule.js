import { checkConvergence } from './guarantees/convergence';
import { checkDurability, observeRestore, observeStatusConflicts } from './guarantees/durability';
import { checkReceipts, checkSignedSales } from './guarantees/idempotency';
import { checkIsolation } from './guarantees/isolation';
import { checkOverwrites, checkVersions } from './guarantees/lostUpdates';
import * as backOfficeActions from './model/backOfficeActions';
import { createLedger, observeProposalNumbers } from './model/ledger';
import { openPhone, PHONE_NAMES } from './model/phone';
import * as recordActions from './model/recordActions';
import * as syncCenterActions from './model/syncCenterActions';
import * as systemActions from './model/systemActions';

const ACTIONS = { ...recordActions, ...syncCenterActions, ...backOfficeActions, ...systemActions };
const MAX_SETTLE_ROUNDS = 8;

/** One family that two phones share, so that even a short schedule has concurrent changes. */
const INITIAL_STEPS = [
  ...['sync', 'addClient', 'addDependent', 'createProposal'].map((action) => ({
    action,
    phone: 'rep',
  })),
  ...PHONE_NAMES.map((phone) => ({ action: 'sync', phone })),
];

/** The sync engine treats whatever is thrown during a request as a network error. */
function throwCollectedError({ errors }) {
  if (errors.length > 0) throw errors[0];
}

async function runStep(world, { action, phone: phoneName, choice = 0, ...parameters }) {
  const phone = world.phones.find(({ name }) => name === phoneName);
  try {
    await ACTIONS[action]({ ...world, phone, choice, ...parameters });
  } finally {
    throwCollectedError(world);
  }
  observeProposalNumbers(world.ledger, phone);
  checkOverwrites(world);
}

function checkExchange(world, exchange) {
  checkIsolation(world, exchange);
  checkVersions(world, exchange);
  checkReceipts(world, exchange);
  observeStatusConflicts(world, exchange);
  observeRestore(world, exchange);
}

async function createWorld(server) {
  server.reset();
  const world = {
    server,
    phones: [],
    ledger: createLedger(),
    delayedRequests: [],
    errors: [],
    runStep: (step) => runStep(world, step),
    checkExchange: (exchange) => checkExchange(world, exchange),
  };
  for (const name of PHONE_NAMES) world.phones.push(await openPhone(world, name));
  return world;
}

/** With no more faults, every user syncs and works through the Sync center until it is empty. */
async function settleOutboxes(world) {
  for (let round = 0; round < MAX_SETTLE_ROUNDS; round += 1) {
    for (const phone of world.phones) {
      if (phone.isUpToDate()) continue;
      await runStep(world, { action: 'sync', phone: phone.name });
    }
    if (world.phones.every((phone) => phone.isUpToDate())) return;
    checkDurability(world);
    for (const { name } of world.phones)
      await runStep(world, { action: 'resolveAll', phone: name });
  }
  const outboxes = world.phones.map((phone) =>
    phone.listOperations().map(({ payload, ...row }) => row),
  );
  throw new Error(
    `outboxes are not empty after ${MAX_SETTLE_ROUNDS} rounds: ${JSON.stringify(outboxes)}`,
  );
}

export async function runSchedule(server, steps) {
  const world = await createWorld(server);
  try {
    for (const step of [...INITIAL_STEPS, ...steps]) await runStep(world, step);
    await settleOutboxes(world);
    checkDurability(world);
    checkSignedSales(world);
    checkConvergence(world);
  } finally {
    for (const phone of world.phones) await phone.store.close();
  }
}
