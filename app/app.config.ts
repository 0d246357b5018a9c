import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.waypurse';
const CAMERA_TEXT = 'Waypurse uses the camera to scan receipts and companions’ QR codes.';
const MAPS_KEYS = { android: process.env.GOOGLE_MAPS_ANDROID_KEY, ios: process.env.GOOGLE_MAPS_IOS_KEY };

/** Expo sets NODE_ENV when it bundles a release. Xcode sets CONFIGURATION when it embeds this config. */
function isReleaseBuild(): boolean {
  return process.env.NODE_ENV === 'production' || process.env.CONFIGURATION === 'Release';
}

/** Only a release requires the address here. A development build checks it at launch. */
function readApiUrl(): string {
  const url = (process.env.WAYPURSE_API_URL ?? '').trim().replace(/\/+$/, '');
  if (isReleaseBuild() && !/^https:\/\/[^/\s]\S*$/.test(url)) {
    throw new Error(
      `A release build needs WAYPURSE_API_URL set to the server's https address, but it is "${url}".`,
    );
  }
  return url;
}

/** A function, because Expo caches this module and first loads it before it sets NODE_ENV and reads `.env`. */
export default function createConfig(): ExpoConfig {
  return {
    name: 'Waypurse',
    slug: 'waypurse',
    version: '1.0.0',
    scheme: 'waypurse',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    experiments: { reactCompiler: true },
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    extra: {
      apiUrl: readApiUrl(),
      hasMapsKey: { android: Boolean(MAPS_KEYS.android), ios: Boolean(MAPS_KEYS.ios) },
    },
    ios: {
      bundleIdentifier: APP_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      // Plain http is for a development server on the local network only.
      infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
    },
    android: {
      package: APP_ID,
      // Receipts stay on the phone, and everything else comes back from the server.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: '#CC4A28',
      },
      // Libraries declare these. WRITE_EXTERNAL_STORAGE stays, because the camera needs it up to Android 9.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.RECORD_AUDIO',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
      ],
    },
    plugins: [
      'expo-sqlite',
      // The text is English, so a phone set to Arabic or Hebrew must not mirror the screens and the keypad.
      ['expo-localization', { supportsRTL: false }],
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
        { androidGoogleMapsApiKey: MAPS_KEYS.android, iosGoogleMapsApiKey: MAPS_KEYS.ios },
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
}
