import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { IconButton } from '@components/atoms/IconButton';
import { OptionSheet } from '@components/molecules/OptionSheet';
import { useConfirmation } from '@context/ConfirmationContext';
import { useCurrentUser } from '@context/StoreContext';
import { useClientDeletion } from '@hooks/useClientDetail';
import { useToast } from '@hooks/useToast';
import { useTranslation } from '@hooks/useTranslation';

import { ReassignmentSheet } from './ReassignmentSheet';

export function ClientMenu({ client, hasSignedSale }) {
  const { t, translateError } = useTranslation();
  const navigation = useNavigation();
  const askConfirmation = useConfirmation();
  const { showSuccess } = useToast();
  const { role } = useCurrentUser();
  const deletion = useClientDeletion();
  const [openSheet, setOpenSheet] = useState(null);

  function showDeletionRefusal() {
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

  function handleMenuAction(action) {
    if (action === 'reassign') setOpenSheet('reassignment');
    else if (hasSignedSale) showDeletionRefusal();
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
      {openSheet === 'reassignment' && (
        <ReassignmentSheet client={client} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}
