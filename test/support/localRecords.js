// Arranges records on a phone through its real repositories.
import { createClient } from '@repositories/clients';
import { createDependent, getFamily } from '@repositories/dependents';
import { getRecord } from '@repositories/records';
import { buildCurrentSnapshot, createDraftSale, saveProposal } from '@repositories/sales';
import { signSale } from '@repositories/signedSales';
import { createSimulation } from '@repositories/simulations';

import {
  buildClient,
  buildDependent,
  buildTaxId,
  SIGNATURE_PNG_BASE64,
} from '../../domain/test/builders';

let clientCount = 0;

export function addClient(store, overrides) {
  return createClient(store, buildClient({ taxId: buildTaxId(++clientCount), ...overrides }));
}

export function addDependent(store, client, overrides) {
  return createDependent(store, { clientId: client.id, values: buildDependent(overrides) });
}

export async function addSimulation(
  store,
  client,
  { planIds = ['vida-plena'], region = 'campinas' } = {},
) {
  const { beneficiaries } = await getFamily(store, client.id);
  const beneficiaryIds = beneficiaries.map((beneficiary) => beneficiary.id);
  return createSimulation(store, { clientId: client.id, region, planIds, beneficiaryIds });
}

export async function addDraft(store, client, selection) {
  const simulation = await addSimulation(store, client, selection);
  return createDraftSale(store, { simulationId: simulation.id, planId: simulation.planIds[0] });
}

export async function addProposal(store, client, selection) {
  const sale = await addDraft(store, client, selection);
  const snapshot = await buildCurrentSnapshot(store, { sale, language: 'en' });
  return saveProposal(store, { saleId: sale.id, snapshot });
}

export async function signProposal(store, sale, signature = SIGNATURE_PNG_BASE64) {
  await signSale(store, { sale, signature });
  return getRecord(store, 'sale', sale.id);
}

export async function addSignedSale(store, client, selection) {
  return signProposal(store, await addProposal(store, client, selection));
}
