import { type ReactElement, type ReactNode, useCallback, useState } from 'react';

import { SyncSheet } from './SyncSheet';
import { OpenSyncSheetContext } from './useSyncSummary';

/** Owns the one sync sheet that every badge, icon and banner opens. */
export function SyncSheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = useCallback(() => setIsOpen(true), []);
  return (
    <OpenSyncSheetContext value={openSheet}>
      {children}
      {isOpen ? <SyncSheet onClose={() => setIsOpen(false)} /> : null}
    </OpenSyncSheetContext>
  );
}
