import { type CodeLink, parseCodeLink } from '@waypurse/core/sharing/links';
import type { Session, User } from '@waypurse/core/wire/accounts';
import { createStore, type StoreApi } from 'zustand';

import type { ServicePlatform } from '../platform/servicePlatform';
import { clearSession, loadSession, storeSession } from '../services/session';

export interface SessionState {
  session: Session | null;
  /** The address of the account whose token the server refused, for the sign-in screen. */
  expiredEmail: string | null;
  /** A mailed link that opened the app and has not been handled yet. */
  pendingLink: CodeLink | null;
  startSession(session: Session): Promise<void>;
  setUser(user: User): Promise<void>;
  endSession(reason: 'signed_out' | 'expired'): Promise<void>;
  receiveLink(url: string): void;
  clearLink(): void;
}

export async function createSessionStore(platform: ServicePlatform): Promise<StoreApi<SessionState>> {
  const storedSession = await loadSession(platform);
  return createStore<SessionState>((set, get) => ({
    session: storedSession,
    expiredEmail: null,
    pendingLink: null,
    async startSession(session) {
      await storeSession(platform, session);
      set({ session, expiredEmail: null });
    },
    async setUser(user) {
      const { session, startSession } = get();
      if (session?.user.id === user.id) await startSession({ ...session, user });
    },
    async endSession(reason) {
      const { session } = get();
      if (!session) return;
      set({ session: null, expiredEmail: reason === 'expired' ? session.user.email : null });
      await clearSession(platform);
    },
    receiveLink: (url) => set({ pendingLink: parseCodeLink(url) }),
    clearLink: () => set({ pendingLink: null }),
  }));
}
