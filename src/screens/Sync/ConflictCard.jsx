import { Button } from '@components/atoms/Button';
import { Text } from '@components/atoms/Text';
import { FieldComparison } from '@components/molecules/FieldComparison';
import { useDateFormatters } from '@hooks/useDateFormatters';
import { useTeamMembers } from '@hooks/useTeamMembers';
import { useToast } from '@hooks/useToast';
import { useTranslation } from '@hooks/useTranslation';

import { ProblemActions, ProblemCard } from './ProblemCard';
import { describeDifferences } from './syncDescriptions';

function describeConflict(t, { kind, conflict }) {
  if (conflict.serverRecord?.deleted) return t('sync.conflict.deletedOnServer');
  return kind === 'delete' ? t('sync.conflict.deletedHere') : t('sync.conflict.changedOnBoth');
}

function FieldComparisons({ fields, item: { kind, conflict } }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatters();
  const { data: members = [] } = useTeamMembers();
  // Choosing a deleted side deletes the record, so its last values would mislead.
  const deletedTexts = {
    ...(kind === 'delete' && { localText: t('sync.conflict.deleted') }),
    ...(conflict.serverRecord?.deleted && { serverText: t('sync.conflict.deleted') }),
  };
  return describeDifferences({ t, formatDate, members }, fields, conflict).map((difference) => (
    <FieldComparison
      key={difference.field}
      difference={{ ...difference, ...deletedTexts }}
      localLabel={t('sync.conflict.mine')}
      serverLabel={t('sync.conflict.server')}
    />
  ));
}

export function ConflictCard({ item, resolution }) {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const { kind, conflict } = item;
  const serverOnlyFields = conflict.serverRecord?.deleted ? [] : conflict.serverOnlyFields;

  function chooseSide(side) {
    const onResolved = () => showSuccess(t(`sync.conflict.resolved.${side}`));
    resolution.resolveConflict(item, { side, onResolved });
  }

  return (
    <ProblemCard item={item} message={describeConflict(t, item)}>
      <FieldComparisons fields={conflict.disputedFields} item={item} />
      {serverOnlyFields.length > 0 && kind !== 'delete' && (
        <Text variant="caption">{t('sync.conflict.serverOnly')}</Text>
      )}
      <FieldComparisons fields={serverOnlyFields} item={item} />
      <ProblemActions>
        {['local', 'server'].map((side) => (
          <Button
            key={side}
            variant="outlined"
            label={t(`sync.conflict.choose.${side}`)}
            disabled={resolution.isResolving}
            onPress={() => chooseSide(side)}
          />
        ))}
      </ProblemActions>
    </ProblemCard>
  );
}
