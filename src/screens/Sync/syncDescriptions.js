import { formatMoney } from '@soleira/domain';

import { describeHistoryEntry, joinPhrases } from '@i18n/descriptions';
import { listFieldDifferences } from '@i18n/fieldValues';

/** The compared fields that a client's or dependent's form does not have. */
const FORMATTERS_BY_FIELD = {
  ownerId: (ownerId, { t, members }) =>
    members.find(({ id }) => id === ownerId)?.name ?? t('sync.conflict.otherRep'),
  status: (status, { t }) => t(`common.status.${status}`),
  planName: (planName) => planName,
  beneficiaryIds: (ids, { t }) => t('common.beneficiaryCount', { count: ids.length }),
  monthlyTotalCents: formatMoney,
  startDate: (startDate, { formatDate }) => formatDate(startDate),
  paymentDay: String,
};

export function describeChange(t, item) {
  const { entity, kind, saleStatus, newOwnerId, clientName } = item;
  switch (entity) {
    case 'client':
      return t(`sync.change.client.${kind === 'update' && newOwnerId ? 'reassign' : kind}`);
    case 'dependent':
      return joinPhrases(t(`sync.change.dependent.${kind}`), clientName);
    case 'simulation':
      return t('sync.change.simulation');
    case 'sale':
      if (kind === 'sign') return t('sync.change.contract');
      return joinPhrases(t('sync.change.sale'), saleStatus && t(`common.status.${saleStatus}`));
    default:
      return joinPhrases(
        item.type === 'status_change' && t('sync.change.history'),
        describeHistoryEntry(t, item),
      );
  }
}

export function describeSubject(t, { dependentName, clientName }) {
  return dependentName ?? clientName ?? t('sync.absentClient');
}

export function describeFailure({ t, translateError }, { state, attempts, lastError }) {
  const reason = translateError(lastError);
  if (state !== 'failed' || attempts === 0) return reason;
  return `${t('sync.failure.attemptCount', { count: attempts })} ${reason}`;
}

/** @param {{ t: Function, formatDate: Function, members: object[] }} context */
export function describeDifferences(context, fields, { localRecord, serverRecord }) {
  const { t } = context;
  const formFields = fields.filter((field) => !FORMATTERS_BY_FIELD[field]);
  const otherFields = fields.filter((field) => FORMATTERS_BY_FIELD[field]);
  return [
    ...listFieldDifferences(t, formFields, localRecord, serverRecord),
    ...otherFields.map((field) => ({
      field,
      label: t(`sync.fields.${field}`, { defaults: [{ scope: `common.fields.${field}` }] }),
      localText: FORMATTERS_BY_FIELD[field](localRecord[field], context),
      serverText: FORMATTERS_BY_FIELD[field](serverRecord[field], context),
    })),
  ];
}
