import { cp, mkdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { execa, type Options, type ResultPromise } from 'execa';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const PUBLIC_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/public');

const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** Files that the browser stand-ins would otherwise load from a CDN. */
const VENDOR_FILES = [
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
  'zxing-wasm/reader/zxing_reader.wasm',
  'world-atlas/countries-50m.json',
  'leaflet/dist/leaflet.css',
];

const { resolve: resolveModule } = createRequire(import.meta.url);

export async function copyVendorFiles(): Promise<void> {
  const directory = path.join(PUBLIC_DIRECTORY, 'vendor');
  await mkdir(directory, { recursive: true });
  await Promise.all(
    VENDOR_FILES.map((file) => cp(resolveModule(file), path.join(directory, path.basename(file)))),
  );
}

/** Runs the Expo CLI in a workspace, without a network. */
export function runExpo(workspace: 'app' | 'dev', args: string[], options: Options = {}): ResultPromise {
  return execa(process.execPath, [resolveModule('expo/bin/cli'), ...args], {
    cwd: path.join(ROOT_DIRECTORY, workspace),
    stdio: ['ignore', 'inherit', 'inherit'],
    ...options,
    env: { ...OFFLINE_ENVIRONMENT, ...options.env },
  });
}
