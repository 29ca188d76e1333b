import { useCallback, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { Button } from '@components/atoms/Button';
import { Text } from '@components/atoms/Text';
import { ConfirmationContext } from '@context/ConfirmationContext';
import { useStyles } from '@hooks/useStyles';
import { useTranslation } from '@hooks/useTranslation';
import { radius, spacing } from '@themes/metrics';

function ConfirmationDialog({ request, onAnswer }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = t('common.actions.cancel'),
    isDestructive,
  } = request;
  return (
    <Portal>
      <Modal
        visible
        onDismiss={() => onAnswer(false)}
        overlayAccessibilityLabel={t('common.actions.dismiss')}
        contentContainerStyle={styles.dialog}
      >
        <View
          role="alertdialog"
          aria-label={title}
          testID="confirmation-dialog"
          style={styles.content}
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
        </View>
      </Modal>
    </Portal>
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
      <Portal.Host>
        {children}
        {request && <ConfirmationDialog request={request} onAnswer={handleAnswer} />}
      </Portal.Host>
    </ConfirmationContext>
  );
}

const createStyles = ({ colors }) => ({
  dialog: {
    width: '88%',
    maxWidth: 400,
    alignSelf: 'center',
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.lg },
  actions: { gap: spacing.xs, marginTop: spacing.md },
});
