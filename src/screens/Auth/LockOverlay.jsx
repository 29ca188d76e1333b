import { useEffect } from 'react';
import { Keyboard, View } from 'react-native';
import Toast from 'react-native-toast-message';

import { useSession } from '@context/SessionContext';
import { useHardwareBack } from '@hooks/useHardwareBack';
import { useStyles } from '@hooks/useStyles';

import { LockScreen } from './LockScreen';
import { PinSetupScreen } from './PinSetupScreen';

function Cover({ children }) {
  const styles = useStyles(createStyles);

  useHardwareBack();

  useEffect(() => {
    Keyboard.dismiss();
    // Toasts are drawn above the lock, and one may name a client.
    Toast.hide();
  }, []);

  return <View style={styles.cover}>{children}</View>;
}

/** Covers `children` while the app is locked. They stay mounted, so unsaved input survives. */
export function LockOverlay({ children }) {
  const styles = useStyles(createStyles);
  const { status, isLocked } = useSession();
  return (
    <>
      {/* If this view were flattened while unlocked, locking would re-parent the native screens. */}
      <View
        testID="signed-in-app"
        collapsable={false}
        aria-hidden={isLocked}
        style={[styles.app, isLocked && styles.lockedApp]}
      >
        {children}
      </View>
      {isLocked && <Cover>{status === 'pinSetup' ? <PinSetupScreen /> : <LockScreen />}</Cover>}
    </>
  );
}

const createStyles = ({ colors }) => ({
  app: { flex: 1 },
  lockedApp: { pointerEvents: 'none' },
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.background },
});
