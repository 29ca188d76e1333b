import { useNavigation } from '@react-navigation/native';
import { formatPhone } from '@soleira/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { OptionSheet } from '@components/molecules/OptionSheet';
import { useContactActions } from '@hooks/useContactActions';
import { useTranslation } from '@hooks/useTranslation';
import { spacing } from '@themes/metrics';

import { AppBarButton } from './AppBarButton';

const MESSAGE_OPTIONS = [
  { value: 'whatsApp', label: 'WhatsApp', icon: 'whatsapp' },
  { value: 'sms', label: 'SMS', icon: 'message-text-outline' },
];

export function ContactButtons({ client }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { startCall, startWhatsAppChat, startSms } = useContactActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={styles.row}>
      <AppBarButton
        icon="phone-outline"
        label={t('clients.detail.call')}
        onPress={() => startCall(client)}
      />
      <AppBarButton
        icon="message-text-outline"
        label={t('clients.detail.message')}
        onPress={() => setIsSheetOpen(true)}
      />
      <AppBarButton
        icon="note-edit-outline"
        label={t('clients.detail.logContact')}
        aria-label={t('history.logContact')}
        onPress={() => navigation.navigate('LogContact', { clientId: client.id })}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('clients.detail.messageTitle', { phone: formatPhone(client.phone) })}
          options={MESSAGE_OPTIONS}
          onSelect={(channel) => (channel === 'sms' ? startSms(client) : startWhatsAppChat(client))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
