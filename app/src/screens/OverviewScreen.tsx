import { type ReactElement, useDeferredValue } from 'react';

import { OverviewDetails } from '../components/overview/OverviewDetails';
import { OverviewNotices } from '../components/overview/OverviewNotices';
import { PaceFigures } from '../components/overview/PaceFigures';
import { useOpenLedger } from '../components/trip/OpenLedgerContext';
import { TabScrollView } from '../components/trip/TabScrollView';
import { usePace } from '../components/trip/usePace';

export function OverviewScreen(): ReactElement {
  const ledger = useOpenLedger();
  const pace = usePace(ledger);
  // After a change the figures are drawn first, and the slower charts in a later frame.
  const deferredLedger = useDeferredValue(ledger);
  return (
    <TabScrollView>
      <PaceFigures ledger={ledger} pace={pace} />
      <OverviewNotices ledger={ledger} pace={pace} />
      <OverviewDetails ledger={deferredLedger} />
    </TabScrollView>
  );
}
