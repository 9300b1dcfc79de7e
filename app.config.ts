import type { ExpoConfig } from 'expo/config';

import englishTexts from './locales/en.json';

const APPLICATION_ID = 'app.hutline';
const LIGHT_BACKGROUND = '#f1e9da';
const DARK_BACKGROUND = '#1b1a17';

const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: 'Hutline',
  slug: 'hutline',
  scheme: 'hutline',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: { en: './locales/en.json', fr: './locales/fr.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon-foreground.png',
      backgroundImage: './assets/images/adaptive-icon-background.png',
      monochromeImage: './assets/images/adaptive-icon-monochrome.png',
    },
    config: googleMapsApiKey ? { googleMaps: { apiKey: googleMapsApiKey } } : undefined,
    permissions: [
      // expo-task-manager schedules persisted jobs, which crash without this permission.
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.POST_NOTIFICATIONS',
    ],
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-image',
    'expo-maps',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    './plugins/with-notifee',
    ['expo-localization', { supportedLocales: ['en', 'fr'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: englishTexts.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission:
          englishTexts.ios.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        // Never shown, but the App Store requires it because expo-location links Core Motion.
        motionUsagePermission: englishTexts.ios.NSMotionUsageDescription,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/images/notification-icon.png',
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { backgroundColor: DARK_BACKGROUND },
      },
    ],
  ],
  experiments: { reactCompiler: true },
  extra: {
    apiUrl: process.env.HUTLINE_API_URL,
    termsUrl: process.env.HUTLINE_TERMS_URL,
    hasGoogleMapsKey: Boolean(googleMapsApiKey),
  },
};

export default config;
