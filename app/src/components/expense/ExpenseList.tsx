import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Day } from '@waypurse/core/calendar';
import { groupBy } from '@waypurse/core/collections';
import { findLikelyDuplicates } from '@waypurse/core/ledger/duplicates';
import type { ExpenseFilter } from '@waypurse/core/ledger/filter';
import { computeTotal } from '@waypurse/core/ledger/totals';
import type { Expense } from '@waypurse/core/ledger/types';
import { type ReactElement, useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { showDeletedToast } from './expenseToasts';
import { SwipeableExpenseRow } from './SwipeableExpenseRow';
import { describeDay } from '../../i18n/describeDay';
import { describeTotal } from '../../i18n/describeLedger';
import { useI18n } from '../../i18n/useI18n';
import { deleteExpense } from '../../services/expenses';
import type { Ledger, Tracked } from '../../services/ledger';
import { useAccount } from '../../stores/accountHooks';
import { useToday } from '../../stores/useToday';
import { SPACING } from '../../theme/tokens';
import { useRefreshControl } from '../sync/useSyncTriggers';
import { useTabBarInset } from '../trip/TripTabBar';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { showErrorToast } from '../ui/toast';

/** A day stands for its heading. */
type ListItem = Day | Tracked<Expense>;

/** New expenses appear at the top, where the default of holding the scroll position would hide them. */
const SCROLL_ANCHORING = { disabled: true };

interface ExpenseListProps {
  ledger: Ledger;
  filter: ExpenseFilter;
  /** The expenses that match `filter`, newest first. */
  expenses: Tracked<Expense>[];
}

/** Expenses under a heading and total for each day. */
export function ExpenseList({ ledger, filter, expenses }: ExpenseListProps): ReactElement {
  const i18n = useI18n();
  const account = useAccount();
  const navigation = useNavigation();
  const today = useToday();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const paddingBottom = useTabBarInset() + SPACING.lg;
  const refreshControl = useRefreshControl();
  const { id: tripId, homeCurrency } = ledger.trip;

  const expensesByDay = useMemo(() => groupBy(expenses, (expense) => expense.spentOn), [expenses]);
  const items = useMemo(
    () => [...expensesByDay].flatMap(([day, dayExpenses]): ListItem[] => [day, ...dayExpenses]),
    [expensesByDay],
  );
  const duplicateIds = useMemo(() => findLikelyDuplicates(ledger.expenses), [ledger.expenses]);
  const rowActions = useMemo(
    () => ({
      onOpen: ({ id }: Expense) => navigation.navigate('Expense', { tripId, expenseId: id }),
      onRepeat: ({ id }: Expense) => navigation.navigate('Expense', { tripId, repeatedExpenseId: id }),
      onDelete: (expense: Tracked<Expense>) =>
        deleteExpense(account, tripId, expense).then(
          (restoreExpense) => showDeletedToast(i18n, restoreExpense),
          (error: unknown) => showErrorToast(i18n.t, error),
        ),
    }),
    [account, i18n, navigation, tripId],
  );

  // A new filter, or an expense just logged on this phone, starts the list from its top.
  const scrollToTop = useEffectEvent(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }));
  const loggedExpenseId = expenses[0]?.isQueued ? expenses[0].id : null;
  useEffect(() => {
    scrollToTop();
  }, [filter]);
  useEffect(() => {
    if (loggedExpenseId) scrollToTop();
  }, [loggedExpenseId]);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (typeof item !== 'string') {
      const { categories, participants, selfId } = ledger;
      return (
        <SwipeableExpenseRow
          expense={item}
          isLikelyDuplicate={duplicateIds.has(item.id)}
          {...{ categories, participants, selfId }}
          {...rowActions}
        />
      );
    }
    return (
      <Row justify="space-between" style={styles.dayHeading}>
        <Text role="heading" size="sm" weight="bold" shrink>
          {describeDay(i18n, item, today, 'long')}
        </Text>
        <Text size="sm" color="secondary" align="right" shrink>
          {describeTotal(i18n, computeTotal(expensesByDay.get(item) ?? []), homeCurrency)}
        </Text>
      </Row>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  dayHeading: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
});
