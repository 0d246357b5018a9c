import { sumBy } from '@waypurse/core/collections';
import { LIMITS } from '@waypurse/core/limits';
import type { MinorUnits } from '@waypurse/core/money/amount';
import type { CurrencyCode } from '@waypurse/core/money/currencies';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { describeFieldError } from '../../i18n/describeError';
import { useI18n } from '../../i18n/useI18n';
import { type LineItemDraft, parseLineItems } from '../../services/receiptDraft';
import { Button, IconButton } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { SectionLabel } from '../ui/SectionLabel';
import { TextField } from '../ui/TextField';

/** A discount needs a minus sign, which the numeric keyboard has on Android but not on iOS. */
const SIGNED_NUMBER_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface LineItemsEditorProps {
  drafts: LineItemDraft[];
  currency: CurrencyCode;
  /** The total that the items should add up to, if it is known. */
  total: MinorUnits | null;
  onChange(drafts: LineItemDraft[]): void;
}

export function LineItemsEditor({ drafts, currency, total, onChange }: LineItemsEditorProps): ReactElement {
  const { t, format } = useI18n();
  const { items, errors } = parseLineItems(drafts, currency, format.decimalMark);
  const itemSum = sumBy(items, (item) => item.amount);

  function changeItem(key: number, changes: Partial<LineItemDraft>): void {
    onChange(drafts.map((draft) => (draft.key === key ? { ...draft, ...changes } : draft)));
  }

  function addItem(): void {
    onChange([...drafts, { key: (drafts.at(-1)?.key ?? 0) + 1, label: '', amount: '' }]);
  }

  return (
    <Column gap="sm">
      <SectionLabel label={t('field.items')} />
      {drafts.map(({ key, label, amount }, index) => {
        const error = errors.get(key);
        const number = index + 1;
        return (
          <Row key={key} gap="xs" align="flex-start">
            <TextField
              fill
              isCompact
              isLabelHidden
              label={t('receipt.itemName', { number })}
              placeholder={t('receipt.itemHint')}
              maxLength={LIMITS.lineItemLabelLength}
              value={label}
              onChangeText={(text) => changeItem(key, { label: text })}
            />
            <Column style={{ width: 100 }}>
              <TextField
                isCompact
                isLabelHidden
                label={t('receipt.itemAmount', { number })}
                keyboardType={SIGNED_NUMBER_KEYBOARD}
                error={error ? describeFieldError(t, error, currency) : undefined}
                value={amount}
                onChangeText={(text) => changeItem(key, { amount: text })}
                style={{ textAlign: 'right' }}
              />
            </Column>
            <IconButton
              icon="close"
              color="secondary"
              surface="none"
              label={t('receipt.removeItem', { number })}
              onPress={() => onChange(drafts.filter((draft) => draft.key !== key))}
            />
          </Row>
        );
      })}
      {items.length > 0 && total !== null && itemSum !== total ? (
        <Notice
          tone="warning"
          message={t('receipt.itemsMismatch', {
            sum: format.formatMoney(itemSum, currency),
            total: format.formatMoney(total, currency),
          })}
        />
      ) : null}
      {drafts.length < LIMITS.lineItemsPerExpense ? (
        <Button variant="dashed" icon="add" label={t('receipt.addItem')} onPress={addItem} />
      ) : (
        <Notice tone="neutral" message={t('receipt.itemLimit', { count: LIMITS.lineItemsPerExpense })} />
      )}
    </Column>
  );
}
