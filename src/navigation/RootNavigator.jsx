import { useEffect } from 'react';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { ConfirmationProvider } from '@components/organisms/ConfirmationProvider';
import { ErrorBoundary } from '@components/organisms/ErrorBoundary';
import { useServices } from '@context/ServicesContext';
import { useSession } from '@context/SessionContext';
import { StoreProvider } from '@context/StoreContext';

import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

export function RootNavigator() {
  const { splashScreen, orientation } = useServices();
  const { colors } = useTheme();
  const { status, user, store } = useSession();
  const isReady = status !== 'restoring';

  useEffect(() => void orientation.lockPortrait(), [orientation]);

  useEffect(() => {
    if (isReady) splashScreen.hide();
  }, [isReady, splashScreen]);

  if (!isReady) return null;
  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <ErrorBoundary>
        {store ? (
          <StoreProvider key={user.id} store={store} user={user}>
            <ConfirmationProvider>
              <SignedInNavigator />
            </ConfirmationProvider>
          </StoreProvider>
        ) : (
          <SignedOutNavigator />
        )}
      </ErrorBoundary>
    </View>
  );
}
