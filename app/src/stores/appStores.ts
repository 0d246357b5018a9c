import type { User } from '@waypurse/core/wire/accounts';
import { createContext, use } from 'react';
import { type StoreApi, useStore } from 'zustand';

import { createSessionStore, type SessionState } from './sessionStore';
import { createSettingsStore, type Settings } from './settingsStore';
import type { ServicePlatform } from '../platform/servicePlatform';

/** The stores that exist whether or not someone is signed in. */
export interface AppStores {
  session: StoreApi<SessionState>;
  settings: StoreApi<Settings>;
}

export const AppStoresContext = createContext<AppStores | null>(null);

/** Provided above the signed-in screens, so that they keep a user while signing out unmounts them. */
export const UserContext = createContext<User | null>(null);

export async function createAppStores(platform: ServicePlatform): Promise<AppStores> {
  const [session, settings] = await Promise.all([
    createSessionStore(platform),
    createSettingsStore(platform.settingsStorage),
  ]);
  return { session, settings };
}

export function useAppStores(): AppStores {
  const stores = use(AppStoresContext);
  if (!stores) throw new Error('useAppStores requires an AppStoresContext provider');
  return stores;
}

export function useSession<Slice>(selector: (state: SessionState) => Slice): Slice {
  return useStore(useAppStores().session, selector);
}

export function useSettings<Slice>(selector: (settings: Settings) => Slice): Slice {
  return useStore(useAppStores().settings, selector);
}

export function useUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error('useUser requires a UserContext provider');
  return user;
}
