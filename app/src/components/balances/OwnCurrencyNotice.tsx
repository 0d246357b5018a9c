import type { MinorUnits } from '@waypurse/core/money/amount';
import type { CurrencyCode } from '@waypurse/core/money/currencies';
import { convertToHome } from '@waypurse/core/rates/conversion';
import type { ReactElement } from 'react';

import { useI18n } from '../../i18n/useI18n';
import { useUser } from '../../stores/appStores';
import { useToday } from '../../stores/useToday';
import { useReferenceRate } from '../rate/useReferenceRate';
import { Notice } from '../ui/Notice';

/** Shows the user's net in their own home currency, when that is not the trip's. */
export function OwnCurrencyNotice({
  net,
  tripCurrency,
}: {
  net: MinorUnits;
  tripCurrency: CurrencyCode;
}): ReactElement | null {
  const { t, format } = useI18n();
  const key = { currency: tripCurrency, homeCurrency: useUser().home_currency, spentOn: useToday() };
  const { rate } = useReferenceRate(key, key.currency !== key.homeCurrency);
  if (rate.value === null || net === 0) return null;
  const amount = format.formatMoney(convertToHome(Math.abs(net), rate.value, key), key.homeCurrency, {
    isEstimate: true,
  });
  return (
    <Notice
      tone="neutral"
      icon="swap-horizontal"
      message={t(net > 0 ? 'balances.ownCurrencyCredit' : 'balances.ownCurrencyDebt', { amount })}
    />
  );
}
