import { FilterChip } from '@components/molecules/FilterChip';
import { useCurrentUser } from '@context/StoreContext';
import { useTeamMembers } from '@hooks/useTeamMembers';
import { useTranslation } from '@hooks/useTranslation';

/** A supervisor's filter by team member. It renders nothing for a rep. */
export function RepFilter({ ownerId, onChange }) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const { data: members = [] } = useTeamMembers();
  if (role !== 'supervisor') return null;
  return (
    <FilterChip
      label={t('common.repFilter.title')}
      anyLabel={t('common.repFilter.all')}
      options={members.map(({ id, name }) => ({ value: id, label: name }))}
      value={ownerId}
      onChange={onChange}
    />
  );
}
