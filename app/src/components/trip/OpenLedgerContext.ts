import { createContext, use } from 'react';

import type { Ledger } from '../../services/ledger';

export const OpenLedgerContext = createContext<Ledger | null>(null);

/** Returns the ledger of the trip whose tabs are on screen. */
export function useOpenLedger(): Ledger {
  const ledger = use(OpenLedgerContext);
  if (!ledger) throw new Error('useOpenLedger requires an OpenLedgerContext provider');
  return ledger;
}
