import { tourProfile, tourSignIn } from './accountTours';
import { tourExpenseForm, tourRates, tourReceipts } from './expenseTours';
import { tourSharing, tourSync } from './sharingTours';
import { tourExpenses, tourExtremes, tourNewTrip, tourOverview } from './tripTours';

/** Each tour visits screens and sheets and calls `capture(phone, name)` on each. Together they cover the app. */
export const TOURS = {
  'sign-in': tourSignIn,
  profile: tourProfile,
  'new-trip': tourNewTrip,
  overview: tourOverview,
  expenses: tourExpenses,
  extremes: tourExtremes,
  'expense-form': tourExpenseForm,
  rates: tourRates,
  receipts: tourReceipts,
  sharing: tourSharing,
  sync: tourSync,
};

const QUIET_PERIOD_MS = 150;

/** Resolves once the page has not changed for a moment. */
export function waitForStablePage(page) {
  return page.evaluate(
    (quietPeriodMs) =>
      new Promise((resolve) => {
        let timer;
        const observer = new MutationObserver(restartTimer);
        function restartTimer() {
          clearTimeout(timer);
          timer = setTimeout(() => resolve(observer.disconnect()), quietPeriodMs);
        }
        observer.observe(document.body, { subtree: true, childList: true, attributes: true });
        restartTimer();
      }),
    QUIET_PERIOD_MS,
  );
}
