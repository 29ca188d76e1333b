import { cancelSale } from '@repositories/sales';
import { generateProposal } from '@services/documents/salePdfs';

import { addDraft, addProposal, addSignedSale, signProposal } from '../../support/localRecords';
import { arrangeSyncedSale } from '../../support/syncScenarios';

async function listRecordedStatuses({ database }) {
  const entries = await database.selectAll(
    "SELECT outcome FROM history_entries WHERE type = 'status_change' ORDER BY outcome",
  );
  return entries.map((entry) => entry.outcome);
}

test('each transition from draft to approved writes one history entry', async () => {
  const { server, store, sale } = await arrangeSyncedSale(addSignedSale);

  server.decideSale({ saleId: sale.id, decision: 'approve' });
  await store.syncEngine.syncNow();

  expect(await listRecordedStatuses(store)).toEqual(
    ['draft', 'proposal', 'signed', 'submitted', 'approved'].sort(),
  );
});

test('a cancellation writes a history entry', async () => {
  const { store, sale } = await arrangeSyncedSale(addDraft);

  await cancelSale(store, sale.id);

  expect(await listRecordedStatuses(store)).toEqual(['cancelled', 'draft']);
});

test('regenerating a proposal writes no second entry', async () => {
  const { store, sale } = await arrangeSyncedSale(addProposal);

  await generateProposal(store, { saleId: sale.id, language: 'pt-BR' });

  expect(await listRecordedStatuses(store)).toEqual(['draft', 'proposal']);
});

test.each(['name', 'birthDate'])('refuses to sign for a beneficiary with no %s', async (field) => {
  const { store, sale } = await arrangeSyncedSale(addProposal);
  const snapshot = JSON.parse(sale.snapshot);
  snapshot.beneficiaries[0][field] = null;

  const signing = signProposal(store, { ...sale, snapshot: JSON.stringify(snapshot) });

  await expect(signing).rejects.toMatchObject({
    details: { fieldErrors: { [`beneficiaries.0.${field}`]: 'required' } },
  });
});
