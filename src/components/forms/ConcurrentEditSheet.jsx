import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@components/atoms/Button';
import { Text } from '@components/atoms/Text';
import { BottomSheet } from '@components/molecules/BottomSheet';
import { FieldComparison } from '@components/molecules/FieldComparison';
import { useTranslation } from '@hooks/useTranslation';
import { listFieldDifferences } from '@i18n/fieldValues';

/** Asks which values to save when a pull changed a field that the user also changed. */
export function ConcurrentEditSheet({ typedValues, concurrentEdit }) {
  const { t } = useTranslation();
  const { pulledValues, keepTypedValues, takePulledValues, cancelSave } = concurrentEdit;
  const differences = listFieldDifferences(t, Object.keys(pulledValues), typedValues, {
    ...typedValues,
    ...pulledValues,
  });

  useEffect(() => void Keyboard.dismiss(), []);

  return (
    <BottomSheet title={t('clients.concurrentEdit.title')} onClose={cancelSave}>
      <Text color="onSurfaceVariant">{t('clients.concurrentEdit.message')}</Text>
      {differences.map((difference) => (
        <FieldComparison
          key={difference.field}
          difference={difference}
          localLabel={t('clients.concurrentEdit.typed')}
          serverLabel={t('clients.concurrentEdit.pulled')}
        />
      ))}
      <Button label={t('clients.concurrentEdit.keepMine')} onPress={keepTypedValues} />
      <Button
        variant="outlined"
        label={t('clients.concurrentEdit.takeServer')}
        onPress={takePulledValues}
      />
    </BottomSheet>
  );
}
