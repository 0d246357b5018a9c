import { getShare } from '@waypurse/core/ledger/expense';
import type { Expense } from '@waypurse/core/ledger/types';
import { isSameRateKey } from '@waypurse/core/rates/expenseRate';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  describeHomeAmount,
  describePacing,
  describeParticipant,
  getCategoryInfo,
  type Roster,
} from '../../i18n/describeLedger';
import { joinParts } from '../../i18n/i18n';
import { useI18n } from '../../i18n/useI18n';
import { isSharedTrip, type Ledger, type Tracked } from '../../services/ledger';
import { useAccountState } from '../../stores/accountHooks';
import { RADII, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { useOpenSyncSheet } from '../sync/useSyncSummary';
import { Badge, type BadgeProps } from '../ui/Badge';
import { IconButton } from '../ui/Button';
import { IconTile } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { RowAmount } from '../ui/RowAmount';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export interface ExpenseRowProps extends Roster, Pick<Ledger, 'categories'> {
  expense: Tracked<Expense>;
  isLikelyDuplicate?: boolean;
  onOpen(expense: Tracked<Expense>): void;
}

function describePayment(t: TFunction, roster: Roster, { payerId, split }: Expense): string {
  const name = describeParticipant(t, roster, payerId);
  return split.parts.length > 1
    ? t('split.paidFor', { name, count: split.parts.length })
    : t('split.paid', { name });
}

export function ExpenseRow({
  expense,
  isLikelyDuplicate,
  categories,
  onOpen,
  ...roster
}: ExpenseRowProps): ReactElement {
  const i18n = useI18n();
  const { t, format } = i18n;
  const styles = useStyles();
  const openSyncSheet = useOpenSyncSheet();
  const isPending = expense.rate.source === 'pending';
  const needsDecision = useAccountState((state) =>
    state.decisions.some((decision) => decision.rowId === expense.id),
  );
  const needsRate = useAccountState(
    (state) => isPending && state.unsupportedRateKeys.some((key) => isSameRateKey(key, expense)),
  );

  const category = getCategoryInfo(t, expense.category, categories);
  const isShared = isSharedTrip(roster);
  const subtitle = joinParts(
    expense.merchant && category.label,
    isShared && describePayment(t, roster, expense),
    describePacing(t, expense.pacing),
  );
  const localAmount =
    expense.currency === expense.homeCurrency
      ? null
      : format.formatMoney(expense.amountLocal, expense.currency);
  const amountCaption = expense.amountHome === null ? t('rate.notConverted') : localAmount;
  const ownShare = isShared ? getShare(expense, roster.selfId) : 0;

  const badges: BadgeProps[] = [];
  if (needsDecision) badges.push({ tone: 'bad', label: t('sync.needsDecision') });
  if (needsRate) badges.push({ tone: 'bad', label: t('rate.status.unsupported') });
  if (isLikelyDuplicate) badges.push({ tone: 'warning', label: t('expenses.duplicate') });
  const hasSyncButton = expense.isQueued || needsDecision;

  return (
    <View style={styles.card}>
      <Touchable
        onPress={needsDecision ? openSyncSheet : () => onOpen(expense)}
        style={[styles.content, hasSyncButton ? styles.besideButton : null]}
      >
        <Row gap="md">
          <IconTile icon={category.icon} color={category.color} />
          <Column fill>
            <Text weight="bold" numberOfLines={1}>
              {expense.merchant ?? category.label}
            </Text>
            {subtitle ? (
              <Text size="xs" color="secondary" numberOfLines={3}>
                {subtitle}
              </Text>
            ) : null}
            {ownShare > 0 ? (
              <Text size="xs" weight="medium" color="secondary">
                {t('split.yourShare', {
                  amount: format.formatMoney(ownShare, expense.homeCurrency, { isEstimate: isPending }),
                })}
              </Text>
            ) : null}
          </Column>
          <Column align="flex-end">
            <RowAmount>{describeHomeAmount(i18n, expense)}</RowAmount>
            {amountCaption ? (
              <Text size="xs" color="secondary">
                {amountCaption}
              </Text>
            ) : null}
          </Column>
        </Row>
        {badges.length > 0 ? (
          <Row wrap>
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </Row>
        ) : null}
      </Touchable>
      {hasSyncButton ? (
        <IconButton
          icon={needsDecision ? 'alert-circle' : 'cloud-upload'}
          color={needsDecision ? 'bad' : 'warning'}
          surface="none"
          label={t(needsDecision ? 'sync.decide' : 'sync.waiting')}
          onPress={openSyncSheet}
        />
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  card: {
    flexDirection: 'row',
    borderRadius: RADII.row,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  content: { flex: 1, gap: SPACING.sm, paddingHorizontal: 14, paddingVertical: SPACING.md },
  besideButton: { paddingRight: 0 },
}));
