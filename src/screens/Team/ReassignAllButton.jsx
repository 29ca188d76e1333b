import { useState } from 'react';

import { Button } from '@components/atoms/Button';
import { OptionSheet } from '@components/molecules/OptionSheet';
import { useConfirmation } from '@context/ConfirmationContext';
import { useReassignAllClients } from '@hooks/useTeamActivity';
import { useTeamMembers } from '@hooks/useTeamMembers';
import { useToast } from '@hooks/useToast';
import { useTranslation } from '@hooks/useTranslation';

export function ReassignAllButton({ member }) {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const askConfirmation = useConfirmation();
  const { data: members = [] } = useTeamMembers();
  const { runAction, isRunning } = useReassignAllClients();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const candidates = members.filter(({ id, active }) => active && id !== member.id);

  async function reassignClients(ownerId) {
    const { name } = candidates.find(({ id }) => id === ownerId);
    const isConfirmed = await askConfirmation({
      title: t('team.reassign.confirmTitle', { count: member.clientCount }),
      message: t('team.reassign.confirmMessage', { formerName: member.name, name }),
      confirmLabel: t('team.reassign.confirm'),
    });
    if (!isConfirmed) return;
    runAction(
      { formerOwnerId: member.id, ownerId },
      { onSuccess: (count) => showSuccess(t('team.reassign.done', { count, name })) },
    );
  }

  return (
    <>
      <Button
        variant="outlined"
        icon="account-switch-outline"
        label={t('team.reassign.action')}
        disabled={candidates.length === 0}
        isLoading={isRunning}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('team.reassign.chooseOwner')}
          options={candidates.map(({ id, name }) => ({
            value: id,
            label: name,
            icon: 'account-outline',
          }))}
          onSelect={reassignClients}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
