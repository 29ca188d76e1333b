import { useEffect } from 'react';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { ConfirmationProvider } from '@components/organisms/ConfirmationProvider';
import { ErrorBoundary } from '@components/organisms/ErrorBoundary';
import { useServices } from '@context/ServicesContext';
import { useSession } from '@context/SessionContext';
import { StoreProvider } from '@context/StoreContext';
import { LockOverlay } from '@screens/Auth/LockOverlay';
import { SessionProgressScreen } from '@screens/Auth/SessionProgressScreen';
import { StorageErrorScreen } from '@screens/Auth/StorageErrorScreen';

import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

function SessionContent() {
  const { status, user, store } = useSession();
  if (status === 'signedOut') return <SignedOutNavigator />;
  if (status === 'failed') return <StorageErrorScreen />;
  if (!store) return <SessionProgressScreen isDeleting={status === 'deleting'} />;
  return (
    <StoreProvider key={user.id} store={store} user={user}>
      <LockOverlay>
        <ConfirmationProvider>
          <SignedInNavigator />
        </ConfirmationProvider>
      </LockOverlay>
    </StoreProvider>
  );
}

export function RootNavigator() {
  const { splashScreen, orientation, screenPrivacy } = useServices();
  const { colors } = useTheme();
  const isReady = useSession().status !== 'loading';

  useEffect(() => void orientation.lockPortrait(), [orientation]);
  useEffect(() => void screenPrivacy.enable(), [screenPrivacy]);

  useEffect(() => {
    if (isReady) splashScreen.hide();
  }, [isReady, splashScreen]);

  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <ErrorBoundary>
        <SessionContent />
      </ErrorBoundary>
    </View>
  );
}
