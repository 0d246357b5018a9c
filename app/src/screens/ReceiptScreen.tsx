import { type ReactElement, useState } from 'react';

import { useExpenseForm } from '../components/expenseForm/ExpenseFormContext';
import { LineItemsEditor } from '../components/receipt/LineItemsEditor';
import { ReceiptPreview } from '../components/receipt/ReceiptPreview';
import { ReceiptSourceSheet } from '../components/receipt/ReceiptSourceSheet';
import { Button } from '../components/ui/Button';
import { FormLayout } from '../components/ui/FormLayout';
import { Row } from '../components/ui/Layout';
import { Notice } from '../components/ui/Notice';
import { FormHeader, Screen } from '../components/ui/Screen';
import { useDiscardGuard } from '../components/ui/useDiscardGuard';
import { useI18n } from '../i18n/useI18n';
import type { ScreenProps } from '../navigation/routes';
import { evaluateDraftAmount } from '../services/expenseDraft';
import { createLineItemDrafts, parseLineItems } from '../services/receiptDraft';

/** The picture and line items that are attached to the expense. */
export function ReceiptScreen({ navigation }: ScreenProps<'Receipt'>): ReactElement {
  const { t, format } = useI18n();
  const { draft, updateDraft } = useExpenseForm();
  const [initialItems] = useState(() => createLineItemDrafts(draft.lineItems, draft.currency, format));
  const [itemDrafts, setItemDrafts] = useState(initialItems);
  const [isReplacing, setIsReplacing] = useState(false);
  const { discardSheet, saveAndLeave } = useDiscardGuard(itemDrafts !== initialItems);
  const amount = evaluateDraftAmount(draft, format.decimalMark);
  const { items, errors } = parseLineItems(itemDrafts, draft.currency, format.decimalMark);

  const applyItems = (): Promise<void> =>
    saveAndLeave(
      async () => updateDraft({ lineItems: items }),
      () => navigation.goBack(),
    );

  return (
    <Screen>
      <FormHeader title={t('receipt.title')} />
      <FormLayout
        footer={
          errors.size > 0 ? (
            <Notice tone="neutral" message={t('error.checkFields')} />
          ) : (
            <Button label={t('common.done')} onPress={applyItems} />
          )
        }
      >
        {draft.receipt ? (
          <ReceiptPreview image={draft.receipt} />
        ) : (
          <Notice tone="neutral" icon="image" message={t('receipt.noImage')} />
        )}
        <Row gap="lg" justify="center" wrap>
          <Button
            variant="link"
            icon="camera"
            label={t(draft.receipt ? 'receipt.replaceImage' : 'receipt.addImage')}
            onPress={() => setIsReplacing(true)}
          />
          {draft.receipt ? (
            <Button
              variant="link"
              icon="trash"
              label={t('receipt.removeImage')}
              onPress={() => updateDraft({ receipt: null })}
            />
          ) : null}
        </Row>
        <LineItemsEditor
          drafts={itemDrafts}
          currency={draft.currency}
          total={amount.ok ? amount.value : null}
          onChange={setItemDrafts}
        />
      </FormLayout>
      {discardSheet}
      {isReplacing ? <ReceiptSourceSheet onClose={() => setIsReplacing(false)} /> : null}
    </Screen>
  );
}
