import { Button } from '@components/atoms/Button';
import { useConfirmation } from '@context/ConfirmationContext';
import { useDiscardChanges, usePreviewDiscard } from '@hooks/useSyncCenter';
import { useToast } from '@hooks/useToast';
import { useTranslation } from '@hooks/useTranslation';
import { joinPhrases } from '@i18n/descriptions';

import { describeChange, describeSubject } from './syncDescriptions';

function describeLoss(t, item, countsByEntity) {
  const otherRecords = Object.entries(countsByEntity).map(([entity, count]) =>
    t(`sync.discard.recordCount.${entity}`, { count }),
  );
  const sentences = [
    item.kind === 'create' ? t('sync.discard.newRecord') : t('sync.discard.changedRecord'),
    otherRecords.length > 0 && t('sync.discard.otherRecords', { records: otherRecords.join(', ') }),
  ];
  const subject = joinPhrases(describeChange(t, item), describeSubject(t, item));
  return `${subject}\n\n${sentences.filter(Boolean).join(' ')}`;
}

export function DiscardButton({ item }) {
  const { t, translateError } = useTranslation();
  const { showSuccess } = useToast();
  const askConfirmation = useConfirmation();
  const previewAction = usePreviewDiscard();
  const discardAction = useDiscardChanges();

  async function confirmDiscard({ isProtected, countsByEntity }) {
    if (isProtected) {
      await askConfirmation({
        title: t('sync.discard.protectedTitle'),
        message: translateError('signed_sale_protected'),
        confirmLabel: t('common.actions.close'),
        cancelLabel: null,
      });
      return;
    }
    const isConfirmed = await askConfirmation({
      title: t('sync.discard.title'),
      message: describeLoss(t, item, countsByEntity),
      confirmLabel: t('common.actions.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await discardAction.runAction(item.id, {
      onSuccess: () => showSuccess(t('sync.discard.done')),
    });
  }

  return (
    <Button
      variant="text"
      isDestructive
      label={t('common.actions.discard')}
      onPress={() => previewAction.runAction(item.id, { onSuccess: confirmDiscard })}
    />
  );
}
