import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { toggleItem } from '@waypurse/core/collections';
import type { Expense } from '@waypurse/core/ledger/types';
import { type ReactElement, useState } from 'react';

import {
  describeHomeAmount,
  describeSplit,
  getExpenseTitle,
  getParticipantName,
} from '../../i18n/describeLedger';
import { joinParts } from '../../i18n/i18n';
import { useI18n } from '../../i18n/useI18n';
import type { Ledger } from '../../services/ledger';
import { includeInEqualSplits, listEqualSplitsWithout } from '../../services/participants';
import { useAccount } from '../../stores/accountHooks';
import { Button } from '../ui/Button';
import { ChoiceRow } from '../ui/ListRow';
import { ErrorNotice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useAction } from '../ui/useAction';

interface EarlierSplitsSheetProps {
  ledger: Ledger;
  participantId: string;
  onClose(): void;
}

/** Offers to add a newcomer to the equal splits made before they joined. */
export function EarlierSplitsSheet({
  ledger,
  participantId,
  onClose,
}: EarlierSplitsSheetProps): ReactElement {
  const i18n = useI18n();
  const { t, format } = i18n;
  const account = useAccount();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const expenses = listEqualSplitsWithout(ledger, participantId);
  const selectedExpenses = expenses.filter((expense) => selectedIds.has(expense.id));
  const isAllSelected = selectedExpenses.length === expenses.length;

  const inclusion = useAction(async () => {
    await includeInEqualSplits(account, ledger.trip.id, selectedExpenses, participantId);
    onClose();
  });

  return (
    <Sheet title={t('members.earlierTitle')} isFullHeight onClose={onClose}>
      <Text size="sm" color="secondary">
        {t('members.earlierHint', { name: getParticipantName(t, ledger, participantId) })}
      </Text>
      <BottomSheetFlatList<Expense>
        data={expenses}
        keyExtractor={(expense) => expense.id}
        ListHeaderComponent={
          <ChoiceRow
            title={t('common.selectAll')}
            titleColor="accent"
            isSelected={isAllSelected}
            onPress={() => setSelectedIds(new Set(isAllSelected ? [] : expenses.map(({ id }) => id)))}
          />
        }
        renderItem={({ item }) => (
          <ChoiceRow
            title={getExpenseTitle(t, item, ledger.categories)}
            subtitle={joinParts(
              format.formatDay(item.spentOn),
              describeHomeAmount(i18n, item),
              describeSplit(t, ledger, item.split),
            )}
            isSelected={selectedIds.has(item.id)}
            onPress={() => setSelectedIds(new Set(toggleItem([...selectedIds], item.id)))}
          />
        )}
      />
      <ErrorNotice message={inclusion.errorMessage} />
      {selectedExpenses.length > 0 ? (
        <Button
          label={t('members.include', { count: selectedExpenses.length })}
          isBusy={inclusion.isRunning}
          onPress={inclusion.run}
        />
      ) : (
        <Button variant="secondary" label={t('members.includeNone')} onPress={onClose} />
      )}
    </Sheet>
  );
}
