import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { IconButton } from '@components/atoms/IconButton';
import { OptionSheet } from '@components/molecules/OptionSheet';
import { useConfirmation } from '@context/ConfirmationContext';
import { useCurrentUser } from '@context/StoreContext';
import { useClientDeletion, useClientReassignment } from '@hooks/useClientDetail';
import { useTeamMembers } from '@hooks/useTeamMembers';
import { useToast } from '@hooks/useToast';
import { useTranslation } from '@hooks/useTranslation';

export function ClientMenu({ client, hasSignedSale }) {
  const { t, translateError } = useTranslation();
  const navigation = useNavigation();
  const askConfirmation = useConfirmation();
  const { showSuccess } = useToast();
  const { role } = useCurrentUser();
  const { data: members = [] } = useTeamMembers();
  const deletion = useClientDeletion();
  const reassignment = useClientReassignment();
  const [openSheet, setOpenSheet] = useState(null);

  function explainRefusal() {
    askConfirmation({
      title: t('clients.deletion.refusedTitle'),
      message: translateError('client_has_signed_sale'),
      confirmLabel: t('common.actions.close'),
      cancelLabel: null,
    });
  }

  async function confirmDeletion() {
    const isConfirmed = await askConfirmation({
      title: t('clients.deletion.title', { name: client.name }),
      message: t('clients.deletion.message'),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deletion.runAction(client.id, {
      onSuccess() {
        showSuccess(t('clients.deletion.done'));
        navigation.popToTop();
      },
    });
  }

  async function confirmReassignment(ownerId) {
    if (ownerId === client.ownerId) return;
    const repName = members.find((member) => member.id === ownerId).name;
    const isConfirmed = await askConfirmation({
      title: t('clients.reassignment.title', { repName }),
      message: t('clients.reassignment.message', { repName, name: client.name }),
      confirmLabel: t('clients.reassignment.confirm'),
    });
    if (!isConfirmed) return;
    reassignment.runAction(
      { clientIds: [client.id], ownerId },
      { onSuccess: () => showSuccess(t('clients.reassignment.done', { repName })) },
    );
  }

  function handleMenuAction(action) {
    if (action === 'reassign') setOpenSheet('owners');
    else if (hasSignedSale) explainRefusal();
    else confirmDeletion();
  }

  const menuOptions = [
    role === 'supervisor' && {
      value: 'reassign',
      label: t('clients.reassignment.action'),
      icon: 'account-switch-outline',
    },
    { value: 'delete', label: t('clients.deletion.action'), icon: 'trash-can-outline' },
  ].filter(Boolean);

  return (
    <>
      <IconButton
        icon="dots-vertical"
        color="onAppBar"
        label={t('common.actions.more')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <OptionSheet
          title={t('common.actions.more')}
          options={menuOptions}
          onSelect={handleMenuAction}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'owners' && (
        <OptionSheet
          title={t('clients.reassignment.chooseRep')}
          options={members
            .filter((member) => member.active)
            .map(({ id, name }) => ({ value: id, label: name }))}
          value={client.ownerId}
          onSelect={confirmReassignment}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
