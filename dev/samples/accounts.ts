export const SAMPLE_PASSWORD = 'sample-traveller';

/** Fictional accounts that `npm run dev` creates in the development database. */
export const SAMPLE_ACCOUNTS = {
  owner: { email: 'alex@example.com', display_name: 'Alex', home_currency: 'EUR' },
  companion: { email: 'bea@example.com', display_name: 'Bea', home_currency: 'GBP' },
};
