import { Button } from '@components/atoms/Button';
import { Text } from '@components/atoms/Text';
import { FieldComparison } from '@components/molecules/FieldComparison';
import { useDateFormatters } from '@hooks/useDateFormatters';
import { useDiscardChanges, useKeepLocalChanges } from '@hooks/useSyncCenter';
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

export function ConflictCard({ item }) {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const keepAction = useKeepLocalChanges();
  const discardAction = useDiscardChanges();
  const { id, kind, conflict } = item;

  function keepLocalVersion() {
    keepAction.runAction(
      { entityId: id, serverVersion: conflict.serverRecord?.version },
      { onSuccess: () => showSuccess(t('sync.conflict.keptMine')) },
    );
  }

  function takeServerVersion() {
    discardAction.runAction(id, { onSuccess: () => showSuccess(t('sync.conflict.tookServer')) });
  }

  return (
    <ProblemCard item={item} message={describeConflict(t, item)}>
      <FieldComparisons fields={conflict.disputedFields} conflict={conflict} />
      {conflict.serverOnlyFields.length > 0 && kind !== 'delete' && (
        <Text variant="caption">{t('sync.conflict.serverOnly')}</Text>
      )}
      <FieldComparisons fields={conflict.serverOnlyFields} conflict={conflict} />
      <ProblemActions>
        <Button variant="outlined" label={t('sync.conflict.keepMine')} onPress={keepLocalVersion} />
        <Button
          variant="outlined"
          label={t('sync.conflict.takeServer')}
          onPress={takeServerVersion}
        />
      </ProblemActions>
    </ProblemCard>
  );
}
