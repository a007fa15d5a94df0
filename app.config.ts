// Expo transpiles only this file; the hook lets it load the TypeScript files in plugins/.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { BLOCKED_PERMISSIONS, REQUIRED_PERMISSIONS } from './plugins/androidPermissions';

const APPLICATION_ID = 'app.sotto.ringer';

const feedbackEmail = process.env.FEEDBACK_EMAIL || undefined;
if (process.env.NODE_ENV === 'production' && !feedbackEmail) {
  throw new Error('FEEDBACK_EMAIL must be set for a production build; see .env.example');
}

const config: ExpoConfig = {
  name: 'Sotto',
  slug: 'sotto',
  scheme: 'sotto',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    permissions: REQUIRED_PERMISSIONS,
    blockedPermissions: BLOCKED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      backgroundImage: './assets/icons/adaptive-background.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
    },
  },
  ios: { bundleIdentifier: APPLICATION_ID },
  extra: { feedbackEmail },
  plugins: [
    // At target 37, Android 17 ignores ringer writes from a service that was started at boot.
    ['expo-build-properties', { android: { minSdkVersion: 29, targetSdkVersion: 36 } }],
    ['expo-notifications', { icon: './assets/icons/notification.png' }],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash-light.png',
        imageWidth: 180,
        backgroundColor: '#f5f7ff',
        dark: { image: './assets/icons/splash-dark.png', backgroundColor: '#0a0a14' },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY }],
    './plugins/withDataExtractionDisabled.ts',
    './plugins/withFirebaseAutoInitDisabled.ts',
    './plugins/withReleaseSigning.ts',
  ],
};

export default config;
