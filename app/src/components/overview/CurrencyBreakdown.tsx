import { computeCurrencyTotals } from '@waypurse/core/ledger/totals';
import { type CurrencyCode, getCurrency } from '@waypurse/core/money/currencies';
import { type ReactElement, useMemo } from 'react';

import { describeAverageRate } from '../../i18n/describeRate';
import { useI18n } from '../../i18n/useI18n';
import type { Ledger } from '../../services/ledger';
import { Card, CardHeading } from '../ui/Card';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { RowAmount } from '../ui/RowAmount';
import { Text } from '../ui/Text';

interface CurrencyBreakdownProps {
  ledger: Ledger;
  onSelectCurrency(currency: CurrencyCode): void;
}

export function CurrencyBreakdown({
  ledger: { trip, expenses },
  onSelectCurrency,
}: CurrencyBreakdownProps): ReactElement {
  const i18n = useI18n();
  const { t, format } = i18n;
  const { homeCurrency } = trip;
  const totals = useMemo(() => computeCurrencyTotals(expenses, homeCurrency), [expenses, homeCurrency]);
  return (
    <Card>
      <CardHeading title={t('chart.byCurrency')} />
      <Column>
        {totals.map((currencyTotal) => {
          const { currency, amountLocal, total } = currencyTotal;
          return (
            <ListRow
              key={currency}
              leading={
                <Text aria-hidden size="title">
                  {getCurrency(currency).flag}
                </Text>
              }
              title={currency}
              subtitle={describeAverageRate(i18n, currencyTotal, homeCurrency)}
              trailing={
                <Column align="flex-end">
                  <RowAmount>{format.formatMoney(amountLocal, currency)}</RowAmount>
                  {currency === homeCurrency || total.amount === 0 ? null : (
                    <Text size="xs" color="secondary">
                      {format.formatMoney(total.amount, homeCurrency, total)}
                    </Text>
                  )}
                </Column>
              }
              onPress={() => onSelectCurrency(currency)}
            />
          );
        })}
      </Column>
      <Text size="xs" color="secondary">
        {t('rate.credit')}
      </Text>
    </Card>
  );
}
