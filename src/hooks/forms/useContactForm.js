import { validateContactForm } from '@soleira/domain';

import { useServices } from '@context/ServicesContext';
import { findOpenFollowUp } from '@repositories/clientDetail';
import { createHistoryEntry } from '@repositories/historyEntries';
import { getRecord } from '@repositories/records';

import { usePermission } from '../usePermission';
import { useDraftForm } from './useDraftForm';
import { useFormSource } from './useFormSource';

export function useContactFormSource({ clientId, saleId, type = 'visit' }) {
  return useFormSource(`contact:${saleId ?? clientId}`, async (store) => ({
    clientId,
    saleId,
    clientName: (await getRecord(store, 'client', clientId)).name,
    openFollowUp: await findOpenFollowUp(store, clientId),
    values: { type, outcome: null, text: '', followUpAt: null },
  }));
}

export function useContactForm(source, { onSaved }) {
  const { clientId, saleId } = source;
  const { clock, notifications } = useServices();
  const { permission, requestPermission } = usePermission(notifications);
  const form = useDraftForm({
    source,
    presetFields: ['type'],
    validate: (values) => validateContactForm({ ...values, at: clock.getNow().toISOString() }),
    // Reminders are scheduled right after the commit, so the permission must be settled before it.
    prepareSave: (values) => values.followUpAt && requestPermission(),
    saveRecord: (store, { values }) => createHistoryEntry(store, { ...values, clientId, saleId }),
    onSaved,
  });
  return { ...form, canRemind: permission !== null && permission !== 'denied' };
}
