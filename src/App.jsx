import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '@components/organisms/ToastHost';
import { AppThemeProvider } from '@context/AppThemeProvider';
import { PreferencesProvider } from '@context/PreferencesContext';
import { ServicesContext } from '@context/ServicesContext';
import { SessionProvider } from '@context/SessionContext';
import { RootNavigator } from '@navigation/RootNavigator';
import { fontAssets } from '@themes/typography';

/** @param {object} props.services The device services; see `services/device/deviceServices.js`. */
export default function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  if (!areFontsLoaded && !fontError) return null;
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <PreferencesProvider>
              <SessionProvider>
                <AppThemeProvider>
                  <StatusBar style="light" />
                  <RootNavigator />
                  <ToastHost />
                </AppThemeProvider>
              </SessionProvider>
            </PreferencesProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
