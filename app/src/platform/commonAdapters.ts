import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { getRandomValues } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { v4 as createRandomUuid } from 'uuid';

import { expoSqlite } from './expoSqlite';
import { selectFormatLocale } from './formatLocale';
import { createNetInfoMonitor } from './netInfoMonitor';
import type { Platform } from './platform';

type CommonAdapters = Pick<
  Platform,
  'http' | 'sqlite' | 'settingsStorage' | 'network' | 'locale' | 'regionCurrency' | 'getTime' | 'generateId'
>;

/** Creates the adapters whose libraries run on every platform, so each entry point uses the real ones. */
export function createCommonAdapters(apiUrl: string): CommonAdapters {
  const [deviceLocale] = getLocales();
  return {
    http: axios.create({ baseURL: apiUrl }),
    sqlite: expoSqlite,
    settingsStorage: AsyncStorage,
    network: createNetInfoMonitor(apiUrl),
    locale: selectFormatLocale(deviceLocale),
    regionCurrency: deviceLocale.currencyCode,
    getTime: () => Date.now(),
    // Hermes has no global `crypto`.
    generateId: () => createRandomUuid({ random: getRandomValues(new Uint8Array(16)) }),
  };
}
