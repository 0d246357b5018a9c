import { createCommonAdapters } from '@waypurse/app/src/platform/commonAdapters';
import type { Platform } from '@waypurse/app/src/platform/platform';
import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';

import { CalendarPicker } from './CalendarPicker';
import { addAirplaneMode, addDiskFaults, addHttpFaults } from './faults';
import { indexedDbFiles } from './files';
import { pickImage } from './imagePicker';
import { LeafletMapSurface } from './LeafletMapSurface';
import { subscribeToLinks } from './links';
import { browserLocation } from './location';
import { dialogShareSheet } from './shareSheet';
import { addExclusiveLocking } from './sqlite';
import { recognizeText } from './textRecognition';

async function readAssetAsBase64(assetModule: number): Promise<string> {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  const bytes = new Uint8Array(await response.arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

export function createBrowserPlatform(apiUrl: string): Platform {
  // expo-camera's QR reader loads its WebAssembly from a CDN unless it is given a local copy.
  prepareZXingModule({ overrides: { locateFile: (fileName: string) => `/vendor/${fileName}` } });

  const common = createCommonAdapters(apiUrl);
  return {
    ...common,
    http: addHttpFaults(common.http),
    network: addAirplaneMode(common.network),
    sqlite: addDiskFaults(addExclusiveLocking(common.sqlite)),
    secureStorage: common.settingsStorage,
    files: indexedDbFiles,
    location: browserLocation,
    shareSheet: dialogShareSheet,
    datePicker: { presentation: 'inline', Component: CalendarPicker },
    MapSurface: LeafletMapSurface,
    pickImage,
    recognizeText,
    readAssetAsBase64,
    subscribeToLinks,
    openSystemSettings: () =>
      dialogShareSheet.shareText(
        'A phone opens its settings here. In a browser, use the site settings beside the address.',
      ),
  };
}
