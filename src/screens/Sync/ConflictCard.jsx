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

function FieldComparisons({ fields, conflict }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatters();
  const { data: members = [] } = useTeamMembers();
  return describeDifferences({ t, formatDate, members }, fields, conflict).map((difference) => (
    <FieldComparison
      key={difference.field}
      difference={difference}
      localLabel={t('sync.conflict.mine')}
      serverLabel={t('sync.conflict.server')}
    />
  ));
}

export function ConflictCard({ item, resolution }) {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const { kind, conflict } = item;

  function chooseSide(side) {
    const onResolved = () => showSuccess(t(`sync.conflict.resolved.${side}`));
    resolution.resolveConflict(item, { side, onResolved });
  }

  return (
    <ProblemCard item={item} message={describeConflict(t, item)}>
      <FieldComparisons fields={conflict.disputedFields} conflict={conflict} />
      {conflict.serverOnlyFields.length > 0 && kind !== 'delete' && (
        <Text variant="caption">{t('sync.conflict.serverOnly')}</Text>
      )}
      <FieldComparisons fields={conflict.serverOnlyFields} conflict={conflict} />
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
