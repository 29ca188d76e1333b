import { useNavigation } from '@react-navigation/native';
import { isBrazilianPhone } from '@soleira/domain';
import { useEffect, useRef } from 'react';

import { useServices } from '@context/ServicesContext';

import { useToast } from './useToast';
import { useTranslation } from './useTranslation';

// iOS asks before it dials. If the app is still in the foreground after this, the user declined.
const APP_SWITCH_TIMEOUT_MS = 30_000;

const CHANNELS = {
  call: { type: 'call', urlPrefix: 'tel:+' },
  whatsApp: { type: 'message', urlPrefix: 'whatsapp://send?phone=' },
  sms: { type: 'message', urlPrefix: 'sms:+' },
};

/**
 * A foreign number is stored with its country code, and a Brazilian one without. Any 10 digits count
 * as Brazilian, because WhatsApp still shows many mobile numbers without their ninth digit.
 */
function addCountryCode(phone) {
  return isBrazilianPhone(phone) || phone.length === 10 ? `55${phone}` : phone;
}

/** Each action takes `{ id, phone }`, opens another app, and opens Log contact on return. */
export function useContactActions() {
  const { appState, clock, linking } = useServices();
  const navigation = useNavigation();
  const { showErrorMessage } = useToast();
  const { t } = useTranslation();
  const pendingContact = useRef(null);

  useEffect(
    () =>
      appState.subscribe((state) => {
        const contact = pendingContact.current;
        if (state === 'background' && contact && clock.getNow().getTime() <= contact.deadlineMs) {
          contact.hasEnteredBackground = true;
        } else if (state === 'active' && contact?.hasEnteredBackground) {
          pendingContact.current = null;
          if (navigation.isFocused()) navigation.navigate('LogContact', contact.routeParams);
        }
      }),
    [appState, clock, navigation],
  );

  async function startContact(channel, { id, phone }) {
    const { type, urlPrefix } = CHANNELS[channel];
    pendingContact.current = {
      routeParams: { clientId: id, type },
      deadlineMs: clock.getNow().getTime() + APP_SWITCH_TIMEOUT_MS,
      hasEnteredBackground: false,
    };
    if (await linking.openUrl(urlPrefix + addCountryCode(phone))) return;
    pendingContact.current = null;
    showErrorMessage(t(`history.channelUnavailable.${channel}`));
  }

  return {
    startCall: (client) => startContact('call', client),
    startWhatsAppChat: (client) => startContact('whatsApp', client),
    startSms: (client) => startContact('sms', client),
  };
}
