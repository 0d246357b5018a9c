import { useNavigation } from '@react-navigation/native';
import { computeCategoryUsage } from '@waypurse/core/budget/categoryUsage';
import { computeDailySeries } from '@waypurse/core/budget/dailySeries';
import { EMPTY_FILTER, type ExpenseFilter } from '@waypurse/core/ledger/filter';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryBudgetCard } from '../components/budget/CategoryBudgetCard';
import { NoExpenses } from '../components/expense/NoExpenses';
import { CategoryChart } from '../components/overview/CategoryChart';
import { CurrencyBreakdown } from '../components/overview/CurrencyBreakdown';
import { DailyChart } from '../components/overview/DailyChart';
import { OverviewNotices } from '../components/overview/OverviewNotices';
import { PaceChart } from '../components/overview/PaceChart';
import { PaceFigures } from '../components/overview/PaceFigures';
import { useOpenLedger } from '../components/trip/OpenLedgerContext';
import { TabScrollView } from '../components/trip/TabScrollView';
import { usePace } from '../components/trip/usePace';
import { Button } from '../components/ui/Button';
import { SectionLabel } from '../components/ui/SectionLabel';
import { getCategoryInfo } from '../i18n/describeLedger';
import { useToday } from '../stores/useToday';

export function OverviewScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const ledger = useOpenLedger();
  const { trip, expenses } = ledger;
  const pace = usePace(ledger);
  const usage = useMemo(() => computeCategoryUsage(trip.categoryBudgets, expenses), [trip, expenses]);
  const series = useMemo(() => computeDailySeries(trip, expenses, today), [trip, expenses, today]);
  const hasDailyFigures = expenses.length > 0 && pace.phase !== 'upcoming';

  const openBudgets = (): void => navigation.navigate('CategoryBudgets', { tripId: trip.id });
  const openExpenses = (filter: Partial<ExpenseFilter>): void =>
    navigation.navigate('Expenses', { filter: { ...EMPTY_FILTER, ...filter } });

  return (
    <TabScrollView>
      <PaceFigures ledger={ledger} pace={pace} />
      <OverviewNotices ledger={ledger} pace={pace} />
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
    </TabScrollView>
  );
}
