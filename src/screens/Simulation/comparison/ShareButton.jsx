import { useState } from 'react';

import { IconButton } from '@components/atoms/IconButton';
import { OptionSheet } from '@components/molecules/OptionSheet';
import { useComparisonSharing } from '@hooks/useComparisonSharing';
import { useTranslation } from '@hooks/useTranslation';

export function ShareButton({ comparison }) {
  const { t } = useTranslation();
  const { runAction, isRunning } = useComparisonSharing(comparison);
  const [isOpen, setIsOpen] = useState(false);
  const options = [
    {
      value: 'pdf',
      icon: 'file-pdf-box',
      label: t('simulation.share.pdf'),
      subtitle: t('simulation.share.pdfHint'),
    },
    {
      value: 'text',
      icon: 'message-text-outline',
      label: t('simulation.share.text'),
      subtitle: t('simulation.share.textHint'),
    },
  ];
  return (
    <>
      <IconButton
        icon="share-variant-outline"
        color="onAppBar"
        label={t('simulation.share.title')}
        isLoading={isRunning}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('simulation.share.title')}
          options={options}
          onSelect={runAction}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
