import { OptionSheet } from '@components/molecules/OptionSheet';
import { useConfirmation } from '@context/ConfirmationContext';
import { useClientReassignment } from '@hooks/useClientDetail';
import { useTeamMembers } from '@hooks/useTeamMembers';
import { useToast } from '@hooks/useToast';
import { useTranslation } from '@hooks/useTranslation';

export function ReassignmentSheet({ client, onClose }) {
  const { t } = useTranslation();
  const askConfirmation = useConfirmation();
  const { showSuccess } = useToast();
  const { data: members = [] } = useTeamMembers();
  const { runAction: reassignClients } = useClientReassignment();

  async function confirmReassignment(ownerId) {
    if (ownerId === client.ownerId) return;
    const repName = members.find((member) => member.id === ownerId).name;
    const isConfirmed = await askConfirmation({
      title: t('clients.reassignment.title', { repName }),
      message: t('clients.reassignment.message', { repName, name: client.name }),
      confirmLabel: t('clients.reassignment.confirm'),
    });
    if (!isConfirmed) return;
    const onSuccess = () => showSuccess(t('clients.reassignment.done', { repName }));
    await reassignClients({ clientIds: [client.id], ownerId }, { onSuccess });
  }

  return (
    <OptionSheet
      title={t('clients.reassignment.chooseRep')}
      options={members
        .filter((member) => member.active)
        .map(({ id, name }) => ({ value: id, label: name }))}
      value={client.ownerId}
      onSelect={confirmReassignment}
      onClose={onClose}
    />
  );
}
