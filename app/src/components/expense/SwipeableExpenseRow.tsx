import type { Expense } from '@waypurse/core/ledger/types';
import { memo, type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { ExpenseRow, type ExpenseRowProps } from './ExpenseRow';
import type { Tracked } from '../../services/ledger';
import { RADII, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ACTION_WIDTH = 68;

interface SwipeableExpenseRowProps extends ExpenseRowProps {
  onRepeat(expense: Tracked<Expense>): void;
  onDelete(expense: Tracked<Expense>): void;
}

/** An expense row that reveals Repeat and Delete when swiped to the left. */
export const SwipeableExpenseRow = memo(function SwipeableExpenseRow({
  onRepeat,
  onDelete,
  onOpen,
  ...rowProps
}: SwipeableExpenseRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const { expense } = rowProps;
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const isSwiped = swipedId === expense.id;

  // The list recycles rows, and one that was left open must not stay open for another expense.
  useEffect(() => {
    if (swipedId !== null && !isSwiped) swipeableRef.current?.reset();
  }, [swipedId, isSwiped]);

  const actions = [
    { label: t('expense.repeat'), icon: 'repeat', tone: 'good', perform: onRepeat },
    { label: t('common.delete'), icon: 'trash', tone: 'bad', perform: onDelete },
  ] as const;

  function renderActions(): ReactElement {
    return (
      <Row align="stretch" style={styles.actions}>
        {(isSwiped ? actions : []).map(({ label, icon, tone, perform }) => (
          <Touchable
            key={icon}
            style={[styles.action, { backgroundColor: colors[`${tone}Tint`] }]}
            onPress={() => {
              swipeableRef.current?.close();
              perform(expense);
            }}
          >
            <Icon name={icon} color={tone} />
            <Text size="xs" weight="bold" color={tone}>
              {label}
            </Text>
          </Touchable>
        ))}
      </Row>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setSwipedId(expense.id)}
      onSwipeableClose={() => setSwipedId(null)}
      containerStyle={styles.container}
    >
      <ExpenseRow {...rowProps} onOpen={isSwiped ? () => undefined : onOpen} />
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  container: { marginBottom: SPACING.sm, overflow: 'visible' },
  actions: { width: 2 * (ACTION_WIDTH + SPACING.sm), paddingLeft: SPACING.sm },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.row },
});
