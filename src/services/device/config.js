import Constants from 'expo-constants';

export const config = {
  // Not process.env: Metro's cache can keep an address inlined by an earlier build.
  apiUrl: Constants.expoConfig.extra.apiUrl,
  appVersion: Constants.expoConfig.version,
};
