import { DarkTheme, DefaultTheme, type InitialState, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { getTripPhase } from '@waypurse/core/budget/pace';
import { type ReactElement, type ReactNode, useState } from 'react';

import type { RootRoutes } from './routes';
import { SyncSheetProvider } from '../components/sync/SyncSheetProvider';
import { renderWithErrorBoundary } from '../components/ui/ErrorBoundary';
import { SheetHost } from '../components/ui/SheetHost';
import { dismissToasts } from '../components/ui/toast';
import { CategoryBudgetsScreen } from '../screens/CategoryBudgetsScreen';
import { EnterCodeScreen } from '../screens/EnterCodeScreen';
import { ExpenseScreen } from '../screens/ExpenseScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { RequestCodeScreen } from '../screens/RequestCodeScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SignUpScreen } from '../screens/SignUpScreen';
import { TripEditorScreen } from '../screens/TripEditorScreen';
import { TripScreen } from '../screens/TripScreen';
import { TripsScreen } from '../screens/TripsScreen';
import { useAccount } from '../stores/accountHooks';
import { useAppStores } from '../stores/appStores';
import { useToday } from '../stores/useToday';
import { useTheme } from '../theme/useTheme';

const Stack = createNativeStackNavigator<RootRoutes>();

const NAVIGATOR_PROPS = { screenOptions: { headerShown: false }, screenLayout: renderWithErrorBoundary };

// A native modal would cover the sheets, so forms are ordinary screens that slide up. A toast would cover their controls.
const FORM_SCREEN_PROPS = {
  options: { animation: 'slide_from_bottom', animationDuration: 250 },
  listeners: { focus: dismissToasts },
} as const;

function ThemedNavigation({
  initialState,
  children,
}: {
  initialState?: InitialState;
  children: ReactNode;
}): ReactElement {
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      initialState={initialState}
      documentTitle={{ enabled: false }}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } }}
    >
      <SheetHost>{children}</SheetHost>
    </NavigationContainer>
  );
}

export function SignedOutNavigator(): ReactElement {
  return (
    <ThemedNavigation>
      <Stack.Navigator {...NAVIGATOR_PROPS}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignUp" component={SignUpScreen} />
        <Stack.Screen name="RequestCode" component={RequestCodeScreen} />
        <Stack.Screen name="EnterCode" component={EnterCodeScreen} />
      </Stack.Navigator>
    </ThemedNavigation>
  );
}

/** Opens on the trip that was last open, if that is under way. */
function useInitialState(): InitialState | undefined {
  const { store } = useAccount();
  const { settings } = useAppStores();
  const today = useToday();
  const [initialState] = useState(() => {
    const trip = store.getState().trips.find(({ id }) => id === settings.getState().lastOpenTripId);
    return trip && getTripPhase(trip, today) === 'active'
      ? { routes: [{ name: 'Trips' }, { name: 'Trip', params: { tripId: trip.id } }] }
      : undefined;
  });
  return initialState;
}

export function SignedInNavigator(): ReactElement {
  return (
    <ThemedNavigation initialState={useInitialState()}>
      <SyncSheetProvider>
        <Stack.Navigator {...NAVIGATOR_PROPS}>
          <Stack.Screen name="Trips" component={TripsScreen} />
          <Stack.Screen name="Trip" component={TripScreen} />
          <Stack.Screen name="Profile" component={ProfileScreen} />
          <Stack.Screen name="TripEditor" component={TripEditorScreen} {...FORM_SCREEN_PROPS} />
          <Stack.Screen name="CategoryBudgets" component={CategoryBudgetsScreen} {...FORM_SCREEN_PROPS} />
          <Stack.Screen name="Expense" component={ExpenseScreen} {...FORM_SCREEN_PROPS} />
        </Stack.Navigator>
      </SyncSheetProvider>
    </ThemedNavigation>
  );
}
