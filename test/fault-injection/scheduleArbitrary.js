// A step names an action, the phone that performs it, and a `choice` that selects its target.
import fc from 'fast-check';

import { NETWORK_FAULTS } from './model/network';
import { PHONE_NAMES } from './model/phone';

const USER_ACTION_WEIGHTS = {
  addClient: 3,
  editClient: 8,
  deleteClient: 1,
  addDependent: 2,
  editDependent: 3,
  deleteDependent: 1,
  logContact: 2,
  createProposal: 3,
  editSale: 1,
  cancelSale: 2,
  openSignaturePad: 2,
  signSale: 6,
  reassignClient: 2,
  keepMine: 4,
  discard: 3,
  editClientInBackOffice: 3,
  reassignClientInBackOffice: 3,
  decideSaleInBackOffice: 1,
  changeTeam: 1,
  changePrices: 1,
  jumpClock: 2,
};

const SYSTEM_ACTION_WEIGHTS = {
  decideSale: 1,
  restartPhone: 1,
  replacePhone: 1,
  restartServer: 1,
  backUpServer: 2,
  restoreServer: 3,
  expireToken: 1,
  deliverDelayedRequests: 2,
};

function buildStepArbitrary(action, fields = {}) {
  const model = { action, phone: fc.constantFrom(...PHONE_NAMES), choice: fc.nat(59), ...fields };
  return fc.noBias(fc.record(model));
}

function buildActionArbitrary(weights) {
  return fc.oneof(
    ...Object.entries(weights).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })),
  );
}

const userStep = buildStepArbitrary(buildActionArbitrary(USER_ACTION_WEIGHTS));
const systemStep = buildStepArbitrary(buildActionArbitrary(SYSTEM_ACTION_WEIGHTS));

/** `concurrentStep` runs after the server has handled the request and before the phone knows. */
const requestFault = fc.record(
  { name: fc.constantFrom(...Object.keys(NETWORK_FAULTS)), concurrentStep: userStep },
  { requiredKeys: ['name'] },
);

const step = fc.oneof(
  { weight: 52, arbitrary: userStep },
  { weight: 12, arbitrary: systemStep },
  { weight: 16, arbitrary: buildStepArbitrary(fc.constant('sync')) },
  {
    weight: 12,
    arbitrary: buildStepArbitrary(fc.constant('sync'), {
      faults: fc.array(requestFault, { minLength: 1, maxLength: 3 }),
    }),
  },
  { weight: 4, arbitrary: buildStepArbitrary(fc.constant('syncDuringOutage')) },
  {
    weight: 4,
    arbitrary: buildStepArbitrary(fc.constant('terminateDuringSync'), {
      statementCount: fc.integer({ min: 8, max: 70 }),
    }),
  },
);

export const scheduleArbitrary = fc.noBias(fc.array(step, { maxLength: 60, size: 'max' }));
