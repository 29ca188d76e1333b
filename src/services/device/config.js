import Constants from 'expo-constants';

export const config = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  appVersion: Constants.expoConfig.version,
};
