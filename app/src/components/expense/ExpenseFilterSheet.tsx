import { toggleItem } from '@waypurse/core/collections';
import { EMPTY_FILTER, type ExpenseFilter } from '@waypurse/core/ledger/filter';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeParticipant } from '../../i18n/describeLedger';
import { isSharedTrip, type Ledger } from '../../services/ledger';
import { CategoryChips } from '../category/CategoryChips';
import { Button } from '../ui/Button';
import { ChoiceChip } from '../ui/Chip';
import { Row } from '../ui/Layout';
import { SectionLabel } from '../ui/SectionLabel';
import { Sheet } from '../ui/Sheet';

interface ExpenseFilterSheetProps {
  ledger: Ledger;
  filter: ExpenseFilter;
  matchCount: number;
  onChange(filter: ExpenseFilter): void;
  onClose(): void;
}

export function ExpenseFilterSheet({
  ledger,
  filter,
  matchCount,
  onChange,
  onClose,
}: ExpenseFilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const currencies = [...new Set(ledger.expenses.map((expense) => expense.currency))];

  function renderChip(group: 'currencies' | 'payerIds', value: string, label: string): ReactElement {
    return (
      <ChoiceChip
        key={value}
        label={label}
        isSelected={filter[group].includes(value)}
        onPress={() => onChange({ ...filter, [group]: toggleItem(filter[group], value) })}
      />
    );
  }

  return (
    <Sheet title={t('expenses.filter')} onClose={onClose}>
      <SectionLabel label={t('field.category')} />
      <Row wrap>
        <CategoryChips
          expenses={ledger.expenses}
          customCategories={ledger.categories}
          selection={filter.categories}
          onChange={(categories) => onChange({ ...filter, categories })}
        />
      </Row>
      <SectionLabel label={t('field.currency')} />
      <Row wrap>{currencies.map((currency) => renderChip('currencies', currency, currency))}</Row>
      {isSharedTrip(ledger) ? (
        <>
          <SectionLabel label={t('field.payer')} />
          <Row wrap>
            {ledger.participants.map(({ id }) =>
              renderChip('payerIds', id, describeParticipant(t, ledger, id)),
            )}
          </Row>
        </>
      ) : null}
      <Button label={t('expenses.show', { count: matchCount })} onPress={onClose} />
      <Button variant="link" label={t('expenses.clearFilters')} onPress={() => onChange(EMPTY_FILTER)} />
    </Sheet>
  );
}
