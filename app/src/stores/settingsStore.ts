import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStorage } from '../platform/servicePlatform';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export interface Settings {
  appearance: (typeof APPEARANCES)[number];
  lastOpenTripId: string | null;
}

export async function createSettingsStore(storage: KeyValueStorage): Promise<StoreApi<Settings>> {
  const defaults: Settings = { appearance: 'system', lastOpenTripId: null };
  const store = createStore(
    persist(() => defaults, {
      name: 'settings',
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}
