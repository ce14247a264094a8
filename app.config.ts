import type { ExpoConfig } from 'expo/config';

import englishLocale from './assets/locales/en.json';
import { version } from './package.json';

const APPLICATION_ID = 'app.ninekey.dialer';

/** The project template and the libraries declare these; the app uses none of them. */
const UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.VIBRATE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

/** Metro and the developer menu need these. Without INTERNET, ML Kit cannot send its metrics. */
const DEVELOPMENT_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

function getAdaptiveIcon(iconName: string): Record<string, string> {
  return {
    foregroundImage: `./assets/icons/${iconName}-foreground.png`,
    backgroundImage: `./assets/icons/${iconName}-background.png`,
    monochromeImage: './assets/icons/monochrome.png',
  };
}

const ALTERNATE_ICONS = ['Midnight', 'Paper', 'Sunrise'].map((name) => ({
  name,
  ios: `./assets/icons/${name.toLowerCase()}.png`,
  android: getAdaptiveIcon(name.toLowerCase()),
}));

/** Embedded as one family, so that a text style selects a face by `fontWeight`. */
const INTER_FACES = ['400Regular', '500Medium', '600SemiBold', '700Bold'].map((face) => ({
  path: `./node_modules/@expo-google-fonts/inter/${face}/Inter_${face}.ttf`,
  weight: Number.parseInt(face, 10),
}));

const PLUGINS: ExpoConfig['plugins'] = [
  // Without scene support, an app built with the current iOS toolchain crashes at launch.
  ['expo-build-properties', { ios: { enableSceneSupport: true } }],
  'expo-contacts',
  [
    'expo-camera',
    { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
  ],
  ['expo-image-picker', { microphonePermission: false }],
  ['expo-localization', { supportsRTL: false }],
  ['expo-alternate-app-icons', ALTERNATE_ICONS],
  [
    'expo-splash-screen',
    {
      image: './assets/splash/light.png',
      imageWidth: 180,
      backgroundColor: '#F5F6F8',
      dark: { image: './assets/splash/dark.png', backgroundColor: '#0D0F14' },
    },
  ],
  [
    'expo-font',
    {
      ios: { fonts: INTER_FACES.map((face) => face.path) },
      android: { fonts: [{ fontFamily: 'Inter', fontDefinitions: INTER_FACES }] },
    },
  ],
  // Registers the icon font at launch, so that no icon waits for it to load.
  '@react-native-vector-icons/material-design-icons',
];

/** A release build, unless APP_VARIANT is `development`. */
export default function createAppConfig(): ExpoConfig {
  const isDevelopment = process.env.APP_VARIANT === 'development';
  const applicationId = isDevelopment ? `${APPLICATION_ID}.dev` : APPLICATION_ID;

  return {
    name: 'Ninekey',
    slug: 'ninekey',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icons/classic.png',
    locales: {
      en: './assets/locales/en.json',
      'zh-Hans': './assets/locales/zh-Hans.json',
    },
    ios: {
      bundleIdentifier: applicationId,
      // Apple grants this entitlement on request, so development builds sign without it.
      // `accessesContactNotes` would have no effect: the expo-contacts plugin ignores it.
      entitlements: isDevelopment ? {} : { 'com.apple.developer.contacts.notes': true },
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        ...englishLocale.ios,
        CFBundleAllowMixedLocalizations: true,
        // Lets the telephony adapter tell a cancelled call prompt from a device that cannot call.
        LSApplicationQueriesSchemes: ['tel'],
      },
    },
    android: {
      package: applicationId,
      adaptiveIcon: getAdaptiveIcon('classic'),
      // A restored database would refer to another phone's contact ids.
      allowBackup: false,
      permissions: ['android.permission.CALL_PHONE'],
      blockedPermissions: [
        ...UNUSED_PERMISSIONS,
        ...(isDevelopment ? [] : DEVELOPMENT_PERMISSIONS),
      ],
    },
    plugins: PLUGINS,
  };
}
