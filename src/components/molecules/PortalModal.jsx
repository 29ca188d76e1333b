import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useTranslation } from '@hooks/useTranslation';

const SetModalCountContext = createContext(null);

/** Draws PortalModals above `children`, which it hides from screen readers while one is open. */
export function PortalModalHost({ children }) {
  const [modalCount, setModalCount] = useState(0);
  return (
    <SetModalCountContext value={setModalCount}>
      <Portal.Host>
        <View collapsable={false} aria-hidden={modalCount > 0} style={styles.fill}>
          {children}
        </View>
      </Portal.Host>
    </SetModalCountContext>
  );
}

/**
 * A modal that is open while mounted. It renders in a portal rather than a native modal, so the lock
 * screen covers it, and its children have no navigation context.
 */
export function PortalModal({ onClose, ...modalProps }) {
  const { t } = useTranslation();
  const navigation = use(NavigationContext);
  const setModalCount = use(SetModalCountContext);

  useEffect(() => {
    setModalCount((count) => count + 1);
    return () => setModalCount((count) => count - 1);
  }, [setModalCount]);

  // A tapped reminder opens another screen, which the modal would otherwise cover.
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);

  return (
    <Portal>
      <Animated.View entering={FadeIn.duration(150)} style={styles.fill}>
        <Modal
          visible
          onDismiss={onClose}
          overlayAccessibilityLabel={t('common.actions.dismiss')}
          {...modalProps}
        />
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
