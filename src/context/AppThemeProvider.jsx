import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { appThemes } from '@themes/appThemes';

import { usePreferences } from './PreferencesContext';

export function AppThemeProvider({ children }) {
  const { theme } = usePreferences().preferences;
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <PaperProvider theme={appThemes[theme === 'system' ? systemTheme : theme]}>
      {children}
    </PaperProvider>
  );
}
