import type { TripFields } from '@waypurse/core/ledger/types';

export interface SampleExpense {
  /** Days after the trip's start. */
  day: number;
  merchant: string;
  category: string;
  amount: string;
  /** Defaults to the trip's local currency. */
  currency?: string;
  /** An index into the owner, the companion and the guests. Defaults to the owner. */
  payer?: number;
  /** Not split with anyone. */
  isPersonal?: boolean;
  isOneOff?: boolean;
  /** The first and last day to spread it over. */
  spread?: [number, number];
  position?: [number, number];
  note?: string;
}

export interface SampleTrip extends Omit<TripFields, 'startDate' | 'endDate'> {
  /** Days after today. */
  startOffset: number;
  dayCount: number;
  hasCompanion: boolean;
  guestNames: string[];
  expenses: SampleExpense[];
}

const japan: SampleTrip = {
  name: 'Japan',
  emoji: '⛩️',
  color: '#CC4A28',
  homeCurrency: 'EUR',
  defaultCurrency: 'JPY',
  startOffset: -3,
  dayCount: 10,
  totalBudget: 420_000,
  categoryBudgets: [
    { category: 'food', amount: 30_000 },
    { category: 'transport', amount: 60_000 },
    { category: 'activities', amount: 25_000 },
  ],
  hasCompanion: true,
  guestNames: ['Chris'],
  // prettier-ignore
  expenses: [
    { day: -21, merchant: 'Flights to Osaka', category: 'flights', amount: '1860', currency: 'EUR', isOneOff: true },
    { day: 0, merchant: 'Airport express', category: 'transport', amount: '10920', payer: 2, position: [34.9858, 135.7588] },
    { day: 0, merchant: 'Machiya guesthouse', category: 'accommodation', amount: '84000', payer: 1, spread: [0, 5], position: [34.9985, 135.7535] },
    { day: 0, merchant: 'Noodle bar', category: 'food', amount: '3600', position: [34.9921, 135.7668] },
    { day: 1, merchant: 'Morning coffee', category: 'coffee', amount: '1650', payer: 2 },
    { day: 1, merchant: 'Castle tickets', category: 'activities', amount: '3900', payer: 2, position: [35.0142, 135.7481] },
    { day: 1, merchant: 'Market snacks', category: 'food', amount: '5400', payer: 1, position: [35.005, 135.7649] },
    { day: 1, merchant: 'Sushi counter', category: 'food', amount: '14400', payer: 2, position: [35.0051, 135.7702] },
    { day: 2, merchant: 'Tea shop', category: 'shopping', amount: '5468', isPersonal: true, position: [35.0155, 135.7673] },
    { day: 2, merchant: 'Train to Nara', category: 'transport', amount: '4320', position: [34.9858, 135.7588] },
    { day: 2, merchant: 'Izakaya', category: 'food', amount: '12800', payer: 2, position: [35.0062, 135.7712] },
    { day: 3, merchant: 'Temple tickets', category: 'activities', amount: '4500', payer: 1, position: [34.9949, 135.785] },
    { day: 3, merchant: 'Ramen lunch', category: 'food', amount: '4200', position: [35.0115, 135.7832] },
    { day: 3, merchant: 'Station kiosk', category: 'coffee', amount: '500', isPersonal: true },
  ],
};

const lisbon: SampleTrip = {
  name: 'Lisbon',
  emoji: '🚋',
  color: '#0B7285',
  homeCurrency: 'EUR',
  defaultCurrency: 'EUR',
  startOffset: -55,
  dayCount: 5,
  totalBudget: 100_000,
  categoryBudgets: [{ category: 'food', amount: 12_000 }],
  hasCompanion: false,
  guestNames: [],
  // prettier-ignore
  expenses: [
    { day: -12, merchant: 'Return flight', category: 'flights', amount: '214', isOneOff: true },
    { day: 0, merchant: 'Alfama studio', category: 'accommodation', amount: '380', spread: [0, 4], position: [38.7118, -9.1301] },
    { day: 0, merchant: 'Transit pass', category: 'transport', amount: '27.20' },
    { day: 1, merchant: 'Custard tarts', category: 'coffee', amount: '7.80', position: [38.6975, -9.2032] },
    { day: 1, merchant: 'Seafood dinner', category: 'food', amount: '68.50', position: [38.7207, -9.1357] },
    { day: 2, merchant: 'Day in Sintra', category: 'activities', amount: '46', position: [38.7876, -9.3906] },
    { day: 3, merchant: 'Fado supper', category: 'food', amount: '72.70', position: [38.7109, -9.1279] },
    { day: 4, merchant: 'Painted tiles', category: 'gifts', amount: '58' },
  ],
};

const thailand: SampleTrip = {
  name: 'Thailand',
  emoji: '🌴',
  color: '#7048E8',
  homeCurrency: 'EUR',
  defaultCurrency: 'THB',
  startOffset: 24,
  dayCount: 21,
  totalBudget: 260_000,
  categoryBudgets: [],
  hasCompanion: false,
  guestNames: [],
  // prettier-ignore
  expenses: [
    { day: -29, merchant: 'Flight to Bangkok', category: 'flights', amount: '685', currency: 'EUR', isOneOff: true },
    { day: -28, merchant: 'Diving course deposit', category: 'activities', amount: '3500', isOneOff: true },
  ],
};

export const SAMPLE_TRIPS = { japan, lisbon, thailand };
