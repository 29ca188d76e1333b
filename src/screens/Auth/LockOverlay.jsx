import { useEffect } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import Toast from 'react-native-toast-message';

import { BrandMark } from '@components/atoms/BrandMark';
import { useSession } from '@context/SessionContext';
import { useAppState } from '@hooks/useAppState';
import { useHardwareBack } from '@hooks/useHardwareBack';
import { useStyles } from '@hooks/useStyles';

import { LockScreen } from './LockScreen';
import { PinSetupScreen } from './PinSetupScreen';

function LockCover({ children }) {
  const styles = useStyles(createStyles);

  useHardwareBack(BackHandler.exitApp);

  useEffect(() => {
    Keyboard.dismiss();
    // Toasts are drawn above the lock, and one may name a client.
    Toast.hide();
  }, []);

  return <View style={styles.cover}>{children}</View>;
}

/** The phone draws a returning app before JavaScript can lock it, so this is its first frame. */
function BackgroundCover() {
  const styles = useStyles(createStyles);
  if (useAppState() !== 'background') return null;
  return (
    <View testID="background-cover" style={[styles.cover, styles.backgroundCover]}>
      <BrandMark size={88} />
    </View>
  );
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
      {isLocked && (
        <LockCover>{status === 'pinSetup' ? <PinSetupScreen /> : <LockScreen />}</LockCover>
      )}
      {!isLocked && <BackgroundCover />}
    </>
  );
}

const createStyles = ({ colors }) => ({
  app: { flex: 1 },
  lockedApp: { pointerEvents: 'none' },
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.background },
  backgroundCover: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.appBar,
  },
});
