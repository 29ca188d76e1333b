import { NavigationContext } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';

import { Button } from '@components/atoms/Button';
import { Text } from '@components/atoms/Text';
import { PortalModal, PortalModalHost } from '@components/molecules/PortalModal';
import { ConfirmationContext } from '@context/ConfirmationContext';
import { useStyles } from '@hooks/useStyles';
import { useTranslation } from '@hooks/useTranslation';
import { radius, spacing } from '@themes/metrics';

const MAX_DIALOG_WIDTH = 400;

function ConfirmationDialog({ request, onAnswer }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  // On iOS, Paper applies `width` and `maxWidth` to different views, so the size is computed here.
  const size = { width: Math.min(width * 0.88, MAX_DIALOG_WIDTH), maxHeight: height * 0.85 };
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = t('common.actions.cancel'),
    isDestructive,
  } = request;
  return (
    <PortalModal onClose={() => onAnswer(false)} contentContainerStyle={styles.dialog}>
      <ScrollView
        role="alertdialog"
        aria-label={title}
        testID="confirmation-dialog"
        alwaysBounceVertical={false}
        style={size}
        contentContainerStyle={styles.content}
      >
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="onSurfaceVariant">{message}</Text>
        <View style={styles.actions}>
          <Button
            label={confirmLabel}
            isDestructive={isDestructive}
            onPress={() => onAnswer(true)}
          />
          {cancelLabel && (
            <Button variant="text" label={cancelLabel} onPress={() => onAnswer(false)} />
          )}
        </View>
      </ScrollView>
    </PortalModal>
  );
}

export function ConfirmationProvider({ children }) {
  const [request, setRequest] = useState(null);

  const askConfirmation = useCallback((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ ...options, resolve }));
  }, []);

  function handleAnswer(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={askConfirmation}>
      <PortalModalHost>
        {children}
        {request && (
          <NavigationContext value={request.navigation}>
            <ConfirmationDialog request={request} onAnswer={handleAnswer} />
          </NavigationContext>
        )}
      </PortalModalHost>
    </ConfirmationContext>
  );
}

const createStyles = ({ colors }) => ({
  dialog: {
    alignSelf: 'center',
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.lg },
  actions: { gap: spacing.xs, marginTop: spacing.md },
});
