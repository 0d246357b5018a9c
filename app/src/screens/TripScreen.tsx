import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ReactElement, useEffect } from 'react';

import { BalancesScreen } from './BalancesScreen';
import { ExpensesScreen } from './ExpensesScreen';
import { MapScreen } from './MapScreen';
import { MembersScreen } from './MembersScreen';
import { OverviewScreen } from './OverviewScreen';
import { usePolling } from '../components/sync/useSyncTriggers';
import { LedgerGate } from '../components/trip/LedgerGate';
import { OpenLedgerContext, TabLayout } from '../components/trip/OpenLedgerContext';
import { TripHeader } from '../components/trip/TripHeader';
import { TripTabBar } from '../components/trip/TripTabBar';
import { Screen } from '../components/ui/Screen';
import type { ScreenProps, TripTabRoutes } from '../navigation/routes';
import { useAccount } from '../stores/accountHooks';
import { useAppStores } from '../stores/appStores';
import { useToday } from '../stores/useToday';

const Tabs = createBottomTabNavigator<TripTabRoutes>();

export function TripScreen({ route }: ScreenProps<'Trip'>): ReactElement {
  const { tripId } = route.params;
  const { rates } = useAccount();
  const { settings } = useAppStores();
  const today = useToday();
  usePolling();

  useEffect(() => {
    settings.setState({ lastOpenTripId: tripId });
    void rates.prefetchTable(today);
  }, [rates, settings, today, tripId]);

  // Created outside the gate's callback, so that a change to the ledger does not re-render the navigator.
  const tabs = (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabLayout>{children}</TabLayout>}
      backBehavior="none"
      tabBar={(props) => <TripTabBar {...props} tripId={tripId} />}
    >
      <Tabs.Screen name="Overview" component={OverviewScreen} />
      <Tabs.Screen name="Expenses" component={ExpensesScreen} />
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="Balances" component={BalancesScreen} />
      <Tabs.Screen name="Members" component={MembersScreen} />
    </Tabs.Navigator>
  );

  return (
    <LedgerGate tripId={tripId}>
      {(ledger) => (
        <Screen>
          <TripHeader ledger={ledger} />
          <OpenLedgerContext value={ledger}>{tabs}</OpenLedgerContext>
        </Screen>
      )}
    </LedgerGate>
  );
}
