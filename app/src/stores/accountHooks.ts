import { createContext, use, useEffect, useSyncExternalStore } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';

import type { Account, AccountState } from './accountStore';
import { usePlatform } from '../platform/PlatformContext';
import type { Ledger } from '../services/ledger';

export const CurrentAccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(CurrentAccountContext);
  if (!account) throw new Error('useAccount requires a CurrentAccountContext provider');
  return account;
}

export function useAccountState<Slice>(selector: (state: AccountState) => Slice): Slice {
  return useStore(useAccount().store, selector);
}

/** Returns the trip's ledger: undefined while it loads, and null when the trip is not available. */
export function useLedger(tripId: string): Ledger | null | undefined {
  const account = useAccount();
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    account.loadLedger(tripId).catch(showBoundary);
  }, [account, showBoundary, tripId]);
  return useAccountState((state) => state.ledgers.get(tripId));
}

export function useIsOnline(): boolean {
  const { network } = usePlatform();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}
