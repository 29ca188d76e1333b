import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';

// This must run at module scope: inside a component it can come after the automatic hide.
preventAutoHideAsync();

export const splashScreen = { hide: () => hideAsync() };
