import type { MinorUnits } from '@waypurse/core/money/amount';
import { getCurrency } from '@waypurse/core/money/currencies';
import { convertToLocal } from '@waypurse/core/rates/conversion';

import { useI18n } from '../../i18n/useI18n';
import { findCashRate, findLatestRate, getLocalCurrency } from '../../services/expenseDraft';
import type { Ledger } from '../../services/ledger';
import { useToday } from '../../stores/useToday';
import { useReferenceRate } from '../rate/useReferenceRate';

export type LocalMoneyFormatter = (amountHome: MinorUnits) => string | null;

/** Formats a home amount in the currency last used, at the cash rate or today's. Returns null without one. */
export function useLocalMoney(ledger: Ledger, isEstimate: boolean): LocalMoneyFormatter {
  const { format } = useI18n();
  const key = {
    currency: getLocalCurrency(ledger),
    homeCurrency: ledger.trip.homeCurrency,
    spentOn: useToday(),
  };
  const isForeign = key.currency !== key.homeCurrency;
  const reference = useReferenceRate(key, isForeign);
  const rate =
    findCashRate(ledger.preferences.cashRates, key)?.value ??
    reference.rate.value ??
    findLatestRate(ledger, key.currency);
  const { decimals, hasWholePrices } = getCurrency(key.currency);
  const roundingStep = hasWholePrices ? 10 ** decimals : 1;

  return (amountHome) => {
    if (!isForeign || !rate) return null;
    const amountLocal = Math.round(convertToLocal(amountHome, rate, key) / roundingStep) * roundingStep;
    return format.formatMoney(amountLocal, key.currency, { isEstimate });
  };
}
