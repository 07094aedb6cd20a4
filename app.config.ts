import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';
import manifest from './package.json';

const BUNDLE_ID = 'fr.maillon.app';
const BRAND_BLUE = '#1D4ED8';
const PAGE = '#F4F8FF';

const WHY_LOCATION = {
  fr: 'Maillon utilise votre position pour trouver le défibrillateur le plus proche et vous aider à dire aux secours où vous êtes.',
  en: 'Maillon uses your position to find the nearest defibrillator and to help you tell the emergency services where you are.',
};

const config: ExpoConfig = {
  name: 'Maillon',
  slug: 'maillon',
  scheme: 'maillon',
  version: manifest.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  icon: './assets/identity/icon.png',
  updates: { enabled: false },
  locales: {
    fr: { ios: { NSLocationWhenInUseUsageDescription: WHY_LOCATION.fr } },
    en: { ios: { NSLocationWhenInUseUsageDescription: WHY_LOCATION.en } },
  },
  ios: {
    bundleIdentifier: BUNDLE_ID,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: BUNDLE_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: BRAND_BLUE,
      foregroundImage: './assets/identity/android-foreground.png',
      monochromeImage: './assets/identity/android-monochrome.png',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-font',
      {
        fonts: ['Regular', 'SemiBold', 'Bold'].map(
          (weight) => `./assets/fonts/Inter-${weight}.ttf`,
        ),
      },
    ],
    ['expo-localization', { supportedLocales: ['fr', 'en'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: WHY_LOCATION.en,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/identity/notification.png', color: BRAND_BLUE }],
    [
      'expo-splash-screen',
      { image: './assets/identity/splash.png', imageWidth: 200, backgroundColor: PAGE },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY }],
  ],
};

/** expo-notifications always adds the push entitlement, which local reminders don't need. */
const withoutPush: ConfigPlugin = (base) =>
  withEntitlementsPlist(base, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

export default withoutPush(config);
