import type { DayRange } from '../calendar';
import type { MinorUnits } from '../money/amount';
import type { CurrencyCode } from '../money/currencies';
import type { KeyedRate } from '../rates/expenseRate';
import type { Share, Split } from '../splits/shares';

/** A built-in category's lower-case key, or the id of a trip's own category. */
export type CategoryKey = string;

export interface CategoryBudget {
  category: CategoryKey;
  amount: MinorUnits;
}

export interface TripFields extends DayRange {
  name: string;
  emoji: string;
  color: string;
  homeCurrency: CurrencyCode;
  defaultCurrency: CurrencyCode;
  totalBudget: MinorUnits | null;
  categoryBudgets: CategoryBudget[];
}

export interface Trip extends TripFields {
  id: string;
  ownerId: string;
  ownerParticipantId: string;
}

export interface Participant {
  id: string;
  name: string;
  role: 'owner' | 'member' | 'guest';
  userId: string | null;
  /** Whether this guest was a member who left or was removed. */
  isFormerMember: boolean;
}

export interface CustomCategory {
  id: string;
  label: string;
  icon: string;
  color: string;
}

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface LineItem {
  label: string;
  /** In the expense's currency. Negative for a discount. */
  amount: MinorUnits;
}

/** How an expense counts toward the daily pace. */
export type Pacing = { kind: 'daily' } | { kind: 'one_off' } | ({ kind: 'spread' } & DayRange);

export interface ExpenseFields extends KeyedRate {
  amountLocal: MinorUnits;
  category: CategoryKey;
  merchant: string | null;
  note: string | null;
  location: Coordinates | null;
  pacing: Pacing;
  payerId: string;
  split: Split;
  lineItems: LineItem[];
}

export interface ExpenseIdentity {
  id: string;
  /** The id of the user who logged it. */
  createdBy: string;
  createdAt: string;
}

export interface Expense extends ExpenseFields, ExpenseIdentity {
  /** Null while the rate is pending with no estimate. */
  amountHome: MinorUnits | null;
  /** Sums to `amountHome`. Empty while that is null. */
  shares: Share[];
}

export interface Transfer {
  fromId: string;
  toId: string;
  amount: MinorUnits;
}

export interface Settlement extends Transfer {
  id: string;
  homeCurrency: CurrencyCode;
  settledAt: string;
}
