import { useNavigation } from '@react-navigation/native';
import { computeCategoryUsage } from '@waypurse/core/budget/categoryUsage';
import { computeDailySeries } from '@waypurse/core/budget/dailySeries';
import { EMPTY_FILTER, type ExpenseFilter } from '@waypurse/core/ledger/filter';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryChart } from './CategoryChart';
import { CurrencyBreakdown } from './CurrencyBreakdown';
import { DailyChart } from './DailyChart';
import { PaceChart } from './PaceChart';
import { getCategoryInfo } from '../../i18n/describeLedger';
import type { Ledger } from '../../services/ledger';
import { useToday } from '../../stores/useToday';
import { CategoryBudgetCard } from '../budget/CategoryBudgetCard';
import { NoExpenses } from '../expense/NoExpenses';
import { usePace } from '../trip/usePace';
import { Button } from '../ui/Button';
import { SectionLabel } from '../ui/SectionLabel';

/** The charts and the category budgets. */
export function OverviewDetails({ ledger }: { ledger: Ledger }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { trip, expenses } = ledger;
  const pace = usePace(ledger);
  const usage = useMemo(() => computeCategoryUsage(trip.categoryBudgets, expenses), [trip, expenses]);
  const series = useMemo(() => computeDailySeries(trip, expenses, today), [trip, expenses, today]);
  const hasDailyFigures = expenses.length > 0 && pace.phase !== 'upcoming';

  const openBudgets = (): void => navigation.navigate('CategoryBudgets', { tripId: trip.id });
  const openExpenses = (filter: Partial<ExpenseFilter>): void =>
    navigation.navigate('Expenses', { filter: { ...EMPTY_FILTER, ...filter } });

  return (
    <>
      {hasDailyFigures ? <PaceChart trip={trip} pace={pace} series={series} /> : null}

      {trip.categoryBudgets.length > 0 ? (
        <SectionLabel label={t('budget.categoryBudgets')}>
          <Button
            variant="link"
            label={t('common.edit')}
            aria-label={t('budget.edit')}
            onPress={openBudgets}
          />
        </SectionLabel>
      ) : null}
      {usage.map(({ category, spent, budget }) =>
        budget === null ? null : (
          <CategoryBudgetCard
            key={category}
            category={getCategoryInfo(t, category, ledger.categories)}
            spent={spent}
            budget={budget}
            homeCurrency={trip.homeCurrency}
            onPress={() => openExpenses({ categories: [category] })}
          />
        ),
      )}
      {trip.categoryBudgets.length === 0 && pace.budget ? (
        <Button variant="dashed" icon="add" label={t('budget.setCategories')} onPress={openBudgets} />
      ) : null}

      <CategoryChart
        ledger={ledger}
        usage={usage}
        onSelectCategory={(category) => openExpenses({ categories: [category] })}
      />
      {hasDailyFigures ? (
        <DailyChart
          series={series}
          pace={pace}
          homeCurrency={trip.homeCurrency}
          onSelectDay={(day) => openExpenses({ day })}
        />
      ) : null}
      {expenses.length > 0 ? (
        <CurrencyBreakdown
          ledger={ledger}
          onSelectCurrency={(currency) => openExpenses({ currencies: [currency] })}
        />
      ) : (
        <NoExpenses tripId={trip.id} />
      )}
    </>
  );
}
