import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

/** A clinic that publishes the app sets its own. */
const appId = process.env.APP_ID ?? 'org.example.therapistfinder';

const faceIDPermission = 'Open the app lock with Face ID instead of your PIN.';

export default {
  name: 'Therapist Finder',
  slug: 'therapist-finder',
  scheme: 'therapist-finder',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: appId, supportsTablet: true },
  android: {
    package: appId,
    // Libraries and Expo's template ask for these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      backgroundImage: './assets/adaptive-background.png',
      monochromeImage: './assets/adaptive-monochrome.png',
    },
  },
  web: { bundler: 'metro', output: 'single' },
  experiments: { reactCompiler: true },
  plugins: [
    './plugins/with-no-cloud-backup',
    [
      'expo-audio',
      { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-splash-screen',
      {
        imageWidth: 180,
        // Always dark: the system draws it before the app can say which theme was chosen.
        image: './assets/splash.png',
        backgroundColor: '#141816',
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification.png', color: '#4A7860', enableRemoteNotifications: false },
    ],
    // The app is in English, so a phone in Arabic or Hebrew must not mirror it, PIN pad included.
    ['expo-localization', { supportsRTL: false }],
    // Both plugins write this text, and `false` on either would remove it.
    ['expo-secure-store', { faceIDPermission }],
    ['expo-local-authentication', { faceIDPermission }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose a photo for your therapist profile.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
  ],
} satisfies ExpoConfig;
