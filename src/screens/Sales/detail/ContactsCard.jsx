import { useNavigation } from '@react-navigation/native';

import { Button } from '@components/atoms/Button';
import { Text } from '@components/atoms/Text';
import { SectionCard } from '@components/molecules/SectionCard';
import { HistoryTimeline } from '@components/organisms/HistoryTimeline';
import { useTranslation } from '@hooks/useTranslation';

export function ContactsCard({ detail: { sale, contacts } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const parameters = { clientId: sale.clientId, saleId: sale.id };
  return (
    <SectionCard title={t('sales.detail.contacts')}>
      {contacts.length > 0 ? (
        <HistoryTimeline entries={contacts} />
      ) : (
        <Text color="onSurfaceVariant">{t('sales.detail.noContacts')}</Text>
      )}
      <Button
        variant="outlined"
        icon="note-edit-outline"
        label={t('history.logContact')}
        onPress={() => navigation.navigate('LogContact', parameters)}
      />
    </SectionCard>
  );
}
