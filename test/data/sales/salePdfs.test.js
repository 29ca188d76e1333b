import { getSaleDetail } from '@repositories/saleDetails';
import { getOrCreatePdf } from '@services/documents/salePdfs';

import { addClient, addSignedSale } from '../../support/localRecords';
import { arrangePhone, editClient } from '../../support/syncScenarios';

async function arrangeContract(clientOverrides) {
  const { server, store } = await arrangePhone();
  const client = await addClient(store, clientOverrides);
  const { id: saleId } = await addSignedSale(store, client);
  async function getPdfUri(kind = 'contract') {
    const detail = await getSaleDetail(store, { saleId, language: 'en' });
    return getOrCreatePdf(store, { ...detail, kind });
  }
  return { ...store.services, server, store, client, saleId, getPdfUri };
}

test("stores a PDF in its client's directory", async () => {
  const { store, client, getPdfUri } = await arrangeContract();

  expect(await getPdfUri()).toContain(`/documents/${store.user.id}/${client.id}/`);
});

test('reuses a PDF whose content has not changed', async () => {
  const { printer, getPdfUri } = await arrangeContract();
  await getPdfUri();

  await getPdfUri();

  expect(printer.createdPdfs).toHaveLength(1);
});

test('creates a PDF again when its file is absent', async () => {
  const { files, getPdfUri } = await arrangeContract();
  await getPdfUri();

  await files.deleteDirectory('documents');

  expect(files.readFile(await getPdfUri())).toContain('Marina Albuquerque');
});

test.each(['proposal', 'contract'])("the %s's PDF gets the server's number", async (kind) => {
  const { server, store, files, saleId, getPdfUri } = await arrangeContract();
  await getPdfUri(kind);

  await store.syncEngine.syncNow();

  const html = files.readFile(await getPdfUri(kind));
  expect(html).toContain(server.findRecord('sale', saleId).proposalNo);
  expect(html).not.toContain('Pending number');
});

test('the numbered PDF replaces the pending one', async () => {
  const { store, files, getPdfUri } = await arrangeContract();
  await getPdfUri();
  await store.syncEngine.syncNow();

  const uri = await getPdfUri();

  expect(files.listUris()).toEqual([uri]);
  expect(uri).toMatch(/\/contract-marina-albuquerque-2027-\d{8}\.pdf$/);
});

test.each([
  ["João D'Ávila", 'contract-joao-davila.pdf'],
  ['Ana / Paula 100%', 'contract-ana-paula-100.pdf'],
  ['李明', 'contract.pdf'],
  ['a'.repeat(200), `contract-${'a'.repeat(60)}.pdf`],
])('derives a portable file name from holder name %#', async (name, expectedFileName) => {
  const { getPdfUri } = await arrangeContract({ name });

  expect((await getPdfUri()).split('/').at(-1)).toBe(expectedFileName);
});

test('an edit to the client does not change the contract', async () => {
  const { store, client, files, getPdfUri } = await arrangeContract();

  await editClient(store, client, { name: 'Marina Prado' });

  expect(files.readFile(await getPdfUri())).toContain('Marina Albuquerque');
});
