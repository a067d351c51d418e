import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.tailwell';
const PRIMARY_COLOR = '#1D5A43';
const SPLASH_BACKGROUND_COLOR = '#E4F0E8';

const config: ExpoConfig = {
  name: 'Tailwell',
  slug: 'tailwell',
  version,
  scheme: 'tailwell',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: '#FFFFFF',
  primaryColor: PRIMARY_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: PRIMARY_COLOR },
    // The offline cache holds health records, which must not be copied to a cloud backup.
    allowBackup: false,
    // Without this permission, Android 12 and later may defer a scheduled notification.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      // The calendar plugin adds these two, but the system's event editor needs neither.
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
      // Expo's template adds this one, but the app never draws over other apps.
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-router',
    // The text is English, so a phone set to Arabic or Hebrew must not mirror the layout.
    ['expo-localization', { supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: SPLASH_BACKGROUND_COLOR },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: PRIMARY_COLOR }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Tailwell uses your location to find vets near you, or to place your clinic on the map.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Tailwell uses the photos you choose for your pets, questions and vet profile.',
        cameraPermission: 'Tailwell uses the camera to photograph your pet, a prescription or your licence.',
        microphonePermission: false,
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission: 'Tailwell adds a vet visit to your calendar when you ask it to.',
        remindersPermission: false,
      },
    ],
    [
      '@react-native-community/datetimepicker',
      {
        android: {
          datePicker: { colorAccent: { light: PRIMARY_COLOR } },
          timePicker: {
            headerBackground: { light: PRIMARY_COLOR },
            numbersSelectorColor: { light: PRIMARY_COLOR },
          },
        },
      },
    ],
    // The Google Maps SDK crashes when the manifest has no key. An invalid key only leaves the map blank.
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY || 'unset' }],
  ],
};

export default config;
