import { completeFormDraft, findFormDraft, saveFormDraft } from '@repositories/formDrafts';

import { addClient } from '../../support/localRecords';
import { openTestStore } from '../../support/testPhone';
import { startTestServer } from '../../support/testServer';

const DRAFT = { changes: { name: 'Vera' }, initialValues: { name: '' } };

test('a refused save rolls back the deletion of its draft', async () => {
  const store = await openTestStore(await startTestServer());
  await saveFormDraft(store, { key: 'client:new', draft: DRAFT });

  const completion = completeFormDraft(store, {
    key: 'client:new',
    writeRecords: (store) => addClient(store, { name: '' }),
  });

  await expect(completion).rejects.toMatchObject({ code: 'invalid_payload' });
  expect(await findFormDraft(store, 'client:new')).toEqual(DRAFT);
});

test('no draft is stored for a client that is not on the phone', async () => {
  const store = await openTestStore(await startTestServer());

  await saveFormDraft(store, { key: 'client:removed', clientId: 'removed', draft: DRAFT });

  expect(await findFormDraft(store, 'client:removed')).toBeNull();
});
