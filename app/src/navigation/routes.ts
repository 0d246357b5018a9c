import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ExpenseFilter } from '@waypurse/core/ledger/filter';

import type { CodeRequest, SignInPurpose } from '../services/session';

export type TripTabRoutes = {
  Overview: undefined;
  Expenses: { filter?: ExpenseFilter } | undefined;
  Map: undefined;
  Balances: undefined;
  Members: undefined;
};

export type ExpenseRoutes = {
  ExpenseForm: undefined;
  PlacePicker: undefined;
  ReceiptScan: { imageUri: string };
  Receipt: undefined;
  ReceiptImage: { imageUri: string };
};

export interface ExpenseParams {
  tripId: string;
  /** The expense to edit. */
  expenseId?: string;
  /** The expense to start a new one from. */
  repeatedExpenseId?: string;
  /** The rejected entry to fix. */
  rejectionId?: string;
}

export type RootRoutes = {
  SignIn: undefined;
  SignUp: undefined;
  RequestCode: { purpose: SignInPurpose; email: string };
  EnterCode: { request: CodeRequest; code?: string };
  Trips: undefined;
  TripEditor: { tripId?: string; rejectionId?: string };
  CategoryBudgets: { tripId: string };
  Trip: { tripId: string } & Partial<NavigatorScreenParams<TripTabRoutes>>;
  Expense: ExpenseParams;
  Profile: undefined;
};

type AllRoutes = RootRoutes & TripTabRoutes & ExpenseRoutes;

export type ScreenProps<Name extends keyof AllRoutes> = NativeStackScreenProps<AllRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads route types from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- It merges into the library's interface.
    interface RootParamList extends AllRoutes {}
  }
}
