const { version } = require('./package.json');

const APPLICATION_ID = 'br.com.soleira.app';
const BUILD_NUMBER = 1;
const BRAND_COLOR = '#003F75';
const DARK_BRAND_COLOR = '#0B2238';

const PERMISSION_TEXTS = {
  en: {
    NSFaceIDUsageDescription: 'Soleira uses Face ID to unlock the app without your PIN.',
    NSLocationWhenInUseUsageDescription:
      "Soleira uses your location only when you choose to mark a client's address on the map.",
  },
  'pt-BR': {
    NSFaceIDUsageDescription: 'O Soleira usa o Face ID para desbloquear o app sem o seu PIN.',
    NSLocationWhenInUseUsageDescription:
      'O Soleira usa a sua localização apenas quando você escolhe marcar o endereço de um cliente no mapa.',
  },
};

// Libraries and the project template declare these. DETECT_SCREEN_CAPTURE must stay:
// expo-screen-capture registers its callback at launch, which throws without the permission.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

function assertHttpsApiUrl(apiUrl) {
  if (!URL.canParse(apiUrl) || !apiUrl.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// URL in a release build, received ${JSON.stringify(apiUrl)}`,
    );
  }
}

module.exports = function createAppConfig() {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  const googleMapsKey = process.env.GOOGLE_MAPS_API_KEY;

  // The Expo CLI sets NODE_ENV to production whenever it compiles a release bundle.
  if (process.env.NODE_ENV === 'production') assertHttpsApiUrl(apiUrl);

  return {
    name: 'Soleira',
    slug: 'soleira',
    version,
    icon: './assets/icon.png',
    primaryColor: BRAND_COLOR,
    userInterfaceStyle: 'automatic',
    orientation: 'portrait',
    locales: { en: { ios: PERMISSION_TEXTS.en }, 'pt-BR': { ios: PERMISSION_TEXTS['pt-BR'] } },
    extra: { apiUrl, hasGoogleMapsKey: Boolean(googleMapsKey) },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: String(BUILD_NUMBER),
      requireFullScreen: true,
      infoPlist: {
        ...PERMISSION_TEXTS.en,
        // Plain HTTP is allowed only on the local network, for the development server.
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
        // The signature pad needs landscape. `initialOrientation` keeps other screens in portrait.
        UISupportedInterfaceOrientations: [
          'UIInterfaceOrientationPortrait',
          'UIInterfaceOrientationLandscapeLeft',
          'UIInterfaceOrientationLandscapeRight',
        ],
      },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: BUILD_NUMBER,
      // A restored backup would hold an encrypted database without its key.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: BRAND_COLOR,
      },
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    },
    plugins: [
      // Modifications run in reverse order, so this must precede expo-notifications.
      './plugins/withoutPushEntitlement',
      './plugins/withoutIosBackup',
      '@react-native-vector-icons/material-design-icons',
      'expo-local-authentication',
      ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
      [
        'expo-location',
        {
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
      ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
      'expo-secure-store',
      [
        'expo-splash-screen',
        {
          image: './assets/adaptive-icon.png',
          imageWidth: 240,
          backgroundColor: BRAND_COLOR,
          dark: { image: './assets/adaptive-icon.png', backgroundColor: DARK_BRAND_COLOR },
        },
      ],
      ['expo-sqlite', { useSQLCipher: true, enableFTS: false }],
      ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
    ],
  };
};
