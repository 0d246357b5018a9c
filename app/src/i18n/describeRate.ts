import type { CurrencyTotal } from '@waypurse/core/ledger/totals';
import type { DecimalString } from '@waypurse/core/money/amount';
import type { CurrencyCode } from '@waypurse/core/money/currencies';
import { computeMarkupPercent, type CurrencyPair, quoteRate } from '@waypurse/core/rates/conversion';
import type { ExpenseRate } from '@waypurse/core/rates/expenseRate';

import type { I18n } from './i18n';

/** Returns the rate in the direction people read it, such as "1 EUR = 160.20 JPY". */
export function describeRate({ t, format }: I18n, rate: DecimalString, pair: CurrencyPair): string {
  const quote = quoteRate(rate, pair);
  return t('rate.quote', { ...quote, value: format.formatQuotedRate(quote.value) });
}

/** Returns where a rate came from, such as "ECB, 7 Apr 2026". */
export function describeRateOrigin({ t, format }: I18n, { source, origin, date }: ExpenseRate): string {
  const name = t(`rate.origin.${origin ?? (source === 'manual' ? 'typed' : 'reference')}`);
  return source === 'manual' || date === null ? name : `${name}, ${format.formatDay(date, 'withYear')}`;
}

export function describeMarkup(
  { t, format }: I18n,
  rate: DecimalString,
  referenceRate: DecimalString,
): string {
  const markup = computeMarkupPercent(rate, referenceRate);
  if (Math.abs(markup) < 0.05) return t('rate.sameAsReference');
  return t(markup > 0 ? 'rate.aboveReference' : 'rate.belowReference', {
    percent: format.formatNumber(Math.abs(markup), 1),
  });
}

export function describeAverageRate(
  i18n: I18n,
  { currency, averageRate }: CurrencyTotal,
  homeCurrency: CurrencyCode,
): string {
  if (currency === homeCurrency) return i18n.t('field.homeCurrency');
  return averageRate
    ? i18n.t('rate.average', { rate: describeRate(i18n, averageRate, { currency, homeCurrency }) })
    : i18n.t('rate.noneYet');
}
