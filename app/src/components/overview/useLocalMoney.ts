import type { MinorUnits } from '@waypurse/core/money/amount';
import { convertToLocal } from '@waypurse/core/rates/conversion';

import { useI18n } from '../../i18n/useI18n';
import { findCashRate, findLatestRate, getLocalCurrency } from '../../services/expenseDraft';
import type { Ledger } from '../../services/ledger';
import { useToday } from '../../stores/useToday';
import { useReferenceRate } from '../rate/useReferenceRate';

export type LocalMoneyFormatter = (amountHome: MinorUnits) => string | null;

/** Formats a home amount in the currency last used, at the cash rate or today's. Returns null without one. */
export function useLocalMoney(ledger: Ledger): LocalMoneyFormatter {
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
  return (amountHome) =>
    isForeign && rate ? format.formatMoney(convertToLocal(amountHome, rate, key), key.currency) : null;
}
