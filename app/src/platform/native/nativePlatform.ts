import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import * as Linking from 'expo-linking';
import * as SecureStore from 'expo-secure-store';

import { createCommonAdapters } from '../commonAdapters';
import type { Platform } from '../platform';
import type { KeyValueStorage, Unsubscribe } from '../servicePlatform';
import { readBuildConfig } from './buildConfig';
import { documentFiles } from './documentFiles';
import { pickImage } from './imagePicker';
import { deviceLocation } from './location';
import { selectMapSurface } from './mapSurfaces';
import { systemShareSheet } from './shareSheet';
import { systemDatePicker } from './SystemDatePicker';
import { recognizeText } from './textRecognition';

const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const secureStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};

async function readAssetAsBase64(assetModule: number): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(assetModule).downloadAsync();
  return new File(localUri ?? uri).base64();
}

function subscribeToLinks(listener: (url: string) => void): Unsubscribe {
  const launchUrl = Linking.getLinkingURL();
  if (launchUrl) listener(launchUrl);
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
}

export function createNativePlatform(): Platform {
  const { apiUrl, hasMapsKey } = readBuildConfig();
  return {
    ...createCommonAdapters(apiUrl),
    secureStorage,
    files: documentFiles,
    location: deviceLocation,
    shareSheet: systemShareSheet,
    datePicker: systemDatePicker,
    MapSurface: selectMapSurface(hasMapsKey),
    pickImage,
    recognizeText,
    readAssetAsBase64,
    subscribeToLinks,
    openSystemSettings: Linking.openSettings,
  };
}
