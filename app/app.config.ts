import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.waypurse';
const CAMERA_TEXT = 'Waypurse uses the camera to scan receipts and companions’ QR codes.';

/** Reads the server's address. Expo sets NODE_ENV to "production" when it builds a release. */
function readApiUrl(): string {
  const url = (process.env.WAYPURSE_API_URL ?? '').replace(/\/+$/, '');
  if (process.env.NODE_ENV === 'production' && !/^https:\/\/[^/\s]+/.test(url)) {
    throw new Error(
      `A release build needs WAYPURSE_API_URL set to the server's https address, but it is "${url}".`,
    );
  }
  if (!/^https?:\/\/[^/\s]+/.test(url)) {
    throw new Error(
      `WAYPURSE_API_URL must be the server's address, such as https://api.example.com, but it is "${url}".`,
    );
  }
  return url;
}

const config: ExpoConfig = {
  name: 'Waypurse',
  slug: 'waypurse',
  version: '1.0.0',
  scheme: 'waypurse',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: { apiUrl: readApiUrl() },
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    // Receipts stay on the phone, and everything else comes back from the server.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#CC4A28',
    },
    blockedPermissions: ['android.permission.RECORD_AUDIO'],
  },
  plugins: [
    'expo-sqlite',
    'expo-localization',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-camera',
      { cameraPermission: CAMERA_TEXT, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_TEXT,
        photosPermission: 'Waypurse reads the receipt picture that you choose.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Waypurse uses your position to put an expense on the trip map.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 128,
        backgroundColor: '#FAFAF8',
        dark: { backgroundColor: '#0F0F14' },
      },
    ],
  ],
};

export default config;
