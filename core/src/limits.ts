/** Input limits. The app checks them first and the server enforces them. */
export const LIMITS = {
  tripsPerAccount: 500,
  participantsPerTrip: 100,
  expensesPerTrip: 100_000,
  categoriesPerTrip: 50,
  lineItemsPerExpense: 200,
  tripDays: 3660,
  nameLength: 60,
  categoryLabelLength: 30,
  merchantLength: 120,
  lineItemLabelLength: 120,
  noteLength: 2000,
  minPasswordLength: 8,
  maxPasswordLength: 200,
  entriesPerPush: 200,
  requestBytes: 2 * 1024 * 1024,
  /** Exclusive upper bound of an expense, in major units of its own currency. */
  expenseAmount: 10_000_000,
  manualRate: 1_000_000,
  /** Exclusive upper bound of any amount in minor units. Doubles are exact to 15 digits. */
  minorUnits: 1e15,
} as const;
