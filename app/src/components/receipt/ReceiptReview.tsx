import { useNavigation } from '@react-navigation/native';
import { LIMITS } from '@waypurse/core/limits';
import type { ParsedReceipt, ReceiptField } from '@waypurse/core/receipts/types';
import { type ReactElement, useState } from 'react';

import { LineItemsEditor } from './LineItemsEditor';
import { ReceiptPreview } from './ReceiptPreview';
import { describeFieldError } from '../../i18n/describeError';
import { useI18n } from '../../i18n/useI18n';
import { createAmountInput } from '../../services/expenseDraft';
import { parsePositiveAmount } from '../../services/formSchemas';
import { createReceiptDraft, parseLineItems, type ReceiptDraft } from '../../services/receiptDraft';
import { CurrencyField } from '../currency/CurrencyField';
import { useExpenseForm } from '../expenseForm/ExpenseFormContext';
import { Button } from '../ui/Button';
import { DateField } from '../ui/DateField';
import { FormLayout } from '../ui/FormLayout';
import { Row } from '../ui/Layout';
import { ErrorNotice } from '../ui/Notice';
import { TextField } from '../ui/TextField';
import { useDiscardGuard } from '../ui/useDiscardGuard';

/** The fields read from a receipt, for the user to correct and apply to the form. */
export function ReceiptReview({
  receipt,
  imageUri,
}: {
  receipt: ParsedReceipt;
  imageUri: string;
}): ReactElement {
  const { t, format } = useI18n();
  const navigation = useNavigation();
  const form = useExpenseForm();
  const [initialDraft] = useState(() => createReceiptDraft(receipt, form.draft, format));
  const [draft, setDraft] = useState(initialDraft);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { discardSheet, saveAndLeave } = useDiscardGuard(draft !== initialDraft);

  const { currency, merchant } = draft;
  const total = parsePositiveAmount(draft.total, currency, format.decimalMark);
  const { items: lineItems, errors: itemErrors } = parseLineItems(draft.items, currency, format.decimalMark);
  const isValid = total.ok && itemErrors.size === 0;
  const getWarning = (field: ReceiptField): string | undefined =>
    draft.uncertain.includes(field) ? t('receipt.uncertain') : undefined;

  function changeField<Name extends ReceiptField>(field: Name, value: ReceiptDraft[Name]): void {
    setDraft({ ...draft, [field]: value, uncertain: draft.uncertain.filter((other) => other !== field) });
  }

  async function applyReceipt(): Promise<void> {
    if (!isValid) return setIsSubmitted(true);
    const amount = createAmountInput(total.value, currency, format);
    await saveAndLeave(
      async () => form.updateRateKey({ currency, spentOn: draft.date }, { amount, merchant, lineItems }),
      () => navigation.goBack(),
    );
  }

  return (
    <FormLayout
      footer={
        <>
          <ErrorNotice message={isSubmitted && !isValid ? t('error.checkFields') : null} />
          <Button label={t('receipt.apply')} onPress={applyReceipt} />
        </>
      }
    >
      <ReceiptPreview image={{ kind: 'picked', uri: imageUri }} />
      <TextField
        label={t('field.merchant')}
        warning={getWarning('merchant')}
        maxLength={LIMITS.merchantLength}
        value={merchant}
        onChangeText={(text) => changeField('merchant', text)}
      />
      <Row align="flex-start">
        <TextField
          fill
          label={t('receipt.total')}
          inputMode="decimal"
          warning={getWarning('total')}
          error={
            !total.ok && (isSubmitted || draft.total !== '')
              ? describeFieldError(t, total.error, currency)
              : undefined
          }
          value={draft.total}
          onChangeText={(text) => changeField('total', text)}
        />
        <CurrencyField
          fill
          label={t('field.currency')}
          warning={getWarning('currency')}
          value={currency}
          onChange={(code) => changeField('currency', code)}
        />
      </Row>
      <DateField
        label={t('field.date')}
        warning={getWarning('date')}
        value={draft.date}
        onChange={(day) => changeField('date', day)}
      />
      <LineItemsEditor
        drafts={draft.items}
        currency={currency}
        total={total.ok ? total.value : null}
        onChange={(items) => changeField('items', items)}
      />
      {discardSheet}
    </FormLayout>
  );
}
