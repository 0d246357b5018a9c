import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ExpenseFormScreen } from './ExpenseFormScreen';
import { PlacePickerScreen } from './PlacePickerScreen';
import { ReceiptImageScreen } from './ReceiptImageScreen';
import { ReceiptScanScreen } from './ReceiptScanScreen';
import { ReceiptScreen } from './ReceiptScreen';
import { ExpenseFormProvider } from '../components/expenseForm/ExpenseFormProvider';
import { usePolling } from '../components/sync/useSyncTriggers';
import { LedgerGate } from '../components/trip/LedgerGate';
import { renderWithErrorBoundary } from '../components/ui/ErrorBoundary';
import type { ExpenseRoutes, ScreenProps } from '../navigation/routes';

const Stack = createNativeStackNavigator<ExpenseRoutes>();

/** The expense form and the screens that fill it in, which share one draft. */
export function ExpenseScreen({ route: { params } }: ScreenProps<'Expense'>): ReactElement {
  usePolling();
  return (
    <LedgerGate tripId={params.tripId}>
      {(ledger) => (
        <ExpenseFormProvider ledger={ledger} params={params}>
          <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderWithErrorBoundary}>
            <Stack.Screen name="ExpenseForm" component={ExpenseFormScreen} />
            <Stack.Screen name="PlacePicker" component={PlacePickerScreen} />
            <Stack.Screen name="ReceiptScan" component={ReceiptScanScreen} />
            <Stack.Screen name="Receipt" component={ReceiptScreen} />
            <Stack.Screen
              name="ReceiptImage"
              component={ReceiptImageScreen}
              options={{ animation: 'fade' }}
            />
          </Stack.Navigator>
        </ExpenseFormProvider>
      )}
    </LedgerGate>
  );
}
