import { sumBy } from '@waypurse/core/collections';
import { createContext, use } from 'react';

import { useAccountState, useIsOnline } from '../../stores/accountHooks';

export interface SyncSummary {
  connection: 'connected' | 'offline' | 'failing';
  queuedCount: number;
  decisionCount: number;
}

export const OpenSyncSheetContext = createContext<() => void>(() => undefined);

export function useOpenSyncSheet(): () => void {
  return use(OpenSyncSheetContext);
}

/** Summarizes the sync state of one trip, or of the account when `tripId` is omitted. */
export function useSyncSummary(tripId?: string): SyncSummary {
  const isOnline = useIsOnline();
  const isInScope = (item: { tripId: string }): boolean => tripId === undefined || item.tripId === tripId;
  const onlineConnection = useAccountState((state) => (state.syncError ? 'failing' : 'connected'));
  return {
    connection: isOnline ? onlineConnection : 'offline',
    queuedCount: useAccountState((state) =>
      sumBy(state.queuedRowCounts.filter(isInScope), (count) => count.rowCount),
    ),
    decisionCount: useAccountState((state) => state.decisions.filter(isInScope).length),
  };
}
