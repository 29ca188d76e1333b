import { execFileSync } from 'node:child_process';

// The native settings after every config plugin has run.
const { android, ios } = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        GOOGLE_MAPS_API_KEY: 'maps-key',
      },
    },
  ),
)._internal.modResults;

describe('Android', () => {
  const { manifest } = android.manifest;
  const [application] = manifest.application;

  test('builds SQLite with SQLCipher', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'expo.sqlite.useSQLCipher',
      value: 'true',
    });
  });

  test('disables backups', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('declares only the permissions in use', () => {
    const permissionNames = manifest['uses-permission']
      .filter((element) => element.$['tools:node'] !== 'remove')
      .map((element) => element.$['android:name'].replace('android.permission.', ''));

    expect(permissionNames.toSorted()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  test('starts in portrait', () => {
    expect(application.activity[0].$['android:screenOrientation']).toBe('portrait');
  });

  test('receives the Google Maps key', () => {
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'maps-key' },
    });
  });
});

describe('iOS', () => {
  test('builds SQLite with SQLCipher', () => {
    expect(ios.podfileProperties['expo.sqlite.useSQLCipher']).toBe('true');
  });

  test('has no push entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  test('describes only the permissions in use', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.toSorted()).toEqual([
      'NSFaceIDUsageDescription',
      // expo-dev-client adds this one and removes it from release builds.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
  });

  test('refuses plain HTTP on the internet', () => {
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('starts in portrait', () => {
    expect(ios.infoPlist.EXDefaultScreenOrientationMask).toBe('UIInterfaceOrientationMaskPortrait');
  });

  test('supports landscape for the signature pad', () => {
    expect(ios.infoPlist.UISupportedInterfaceOrientations).toContain(
      'UIInterfaceOrientationLandscapeRight',
    );
  });

  test('registers the icon font', () => {
    expect(ios.infoPlist.UIAppFonts).toContain('MaterialDesignIcons.ttf');
  });
});
