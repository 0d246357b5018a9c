import { createContext, type ReactElement, type ReactNode, use } from 'react';

import { useValueWhileFocused } from './useValueWhileFocused';
import type { Ledger } from '../../services/ledger';
import { ErrorBoundary } from '../ui/ErrorBoundary';

/** The current ledger of the open trip. */
export const OpenLedgerContext = createContext<Ledger | null>(null);

const TabLedgerContext = createContext<Ledger | null>(null);

/** Gives a tab its error boundary, and a ledger that changes only while the tab is on screen. */
export function TabLayout({ children }: { children: ReactNode }): ReactElement {
  const ledger = useValueWhileFocused(use(OpenLedgerContext));
  return (
    <TabLedgerContext value={ledger}>
      <ErrorBoundary>{children}</ErrorBoundary>
    </TabLedgerContext>
  );
}

export function useOpenLedger(): Ledger {
  const ledger = use(TabLedgerContext);
  if (!ledger) throw new Error('useOpenLedger requires a TabLayout inside an OpenLedgerContext provider');
  return ledger;
}
