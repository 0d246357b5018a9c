import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { EMPTY_FILTER, type ExpenseFilter, filterExpenses } from '@waypurse/core/ledger/filter';
import { computeTotal } from '@waypurse/core/ledger/totals';
import { dequal } from 'dequal/lite';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ExpenseFilterSheet } from '../components/expense/ExpenseFilterSheet';
import { ExpenseList } from '../components/expense/ExpenseList';
import { NoExpenses } from '../components/expense/NoExpenses';
import { useOpenLedger } from '../components/trip/OpenLedgerContext';
import { TabScrollView } from '../components/trip/TabScrollView';
import { Button, IconButton } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Column, Row } from '../components/ui/Layout';
import { ListRow } from '../components/ui/ListRow';
import { TextField } from '../components/ui/TextField';
import {
  describeParticipant,
  describeTotal,
  getCategoryInfo,
  listCategoryInfos,
} from '../i18n/describeLedger';
import { joinParts } from '../i18n/i18n';
import { useI18n } from '../i18n/useI18n';
import type { TripTabRoutes } from '../navigation/routes';
import { SPACING } from '../theme/tokens';

export function ExpensesScreen({ route }: BottomTabScreenProps<TripTabRoutes, 'Expenses'>): ReactElement {
  const i18n = useI18n();
  const { t, format } = i18n;
  const ledger = useOpenLedger();
  const [isChoosingFilter, setIsChoosingFilter] = useState(false);

  // A tap on the Overview passes a new filter as a route param, which replaces the one set here.
  const linkedFilter = route.params?.filter ?? EMPTY_FILTER;
  const [edited, setEdited] = useState({ linkedFilter, filter: linkedFilter });
  const filter = edited.linkedFilter === linkedFilter ? edited.filter : linkedFilter;
  const setFilter = (changedFilter: ExpenseFilter): void =>
    setEdited({ linkedFilter, filter: changedFilter });

  const isFiltered = !dequal(filter, EMPTY_FILTER);
  const { expenses, categories } = ledger;
  const matches = useMemo(
    () => (isFiltered ? filterExpenses(expenses, filter, listCategoryInfos(t, categories)) : expenses),
    [categories, expenses, filter, isFiltered, t],
  );

  if (expenses.length === 0) {
    return (
      <TabScrollView>
        <NoExpenses tripId={ledger.trip.id} />
      </TabScrollView>
    );
  }

  return (
    <Column fill>
      <Column style={styles.controls}>
        <Row>
          <TextField
            fill
            isCompact
            isLabelHidden
            icon="search"
            label={t('expenses.search')}
            placeholder={t('expenses.search')}
            returnKeyType="search"
            autoCorrect={false}
            value={filter.query}
            onChangeText={(query) => setFilter({ ...filter, query })}
          />
          <IconButton icon="options" label={t('expenses.filter')} onPress={() => setIsChoosingFilter(true)} />
        </Row>
        {isFiltered ? (
          <ListRow
            title={joinParts(
              t('common.expenses', { count: matches.length }),
              describeTotal(i18n, computeTotal(matches), ledger.trip.homeCurrency),
            )}
            subtitle={joinParts(
              filter.day && format.formatDay(filter.day, 'long'),
              ...filter.categories.map((key) => getCategoryInfo(t, key, categories).label),
              ...filter.currencies,
              ...filter.payerIds.map((id) => t('split.paid', { name: describeParticipant(t, ledger, id) })),
            )}
            trailing={
              <Button variant="link" label={t('common.clear')} onPress={() => setFilter(EMPTY_FILTER)} />
            }
            style={styles.summary}
          />
        ) : null}
      </Column>
      {matches.length > 0 ? (
        <ExpenseList ledger={ledger} filter={filter} expenses={matches} />
      ) : (
        <TabScrollView>
          <EmptyState
            icon="search"
            title={t('expenses.noMatchTitle')}
            message={t('expenses.noMatchMessage')}
          />
        </TabScrollView>
      )}
      {isChoosingFilter ? (
        <ExpenseFilterSheet
          ledger={ledger}
          filter={filter}
          matchCount={matches.length}
          onChange={setFilter}
          onClose={() => setIsChoosingFilter(false)}
        />
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  summary: { paddingLeft: SPACING.xs },
});
