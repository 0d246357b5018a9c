import { type CurrencyCode, getCurrency } from '@waypurse/core/money/currencies';
import { parseAmount } from '@waypurse/core/money/numberParser';
import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';
import { describeFieldError } from '../../i18n/describeError';
import { useI18n } from '../../i18n/useI18n';

export interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Makes it an amount field in this currency. */
  currency?: CurrencyCode;
}

/** A text field bound to react-hook-form. Its schema's issue messages are `fieldError` codes. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  currency,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const { t, format } = useI18n();
  const { field, fieldState } = useController({ control, name });
  const errorCode = fieldState.error?.message;

  function getAmountProps(code: CurrencyCode): Partial<TextFieldProps> {
    const { symbol, decimals } = getCurrency(code);
    const amount = parseAmount(field.value, code, format.decimalMark);
    // With three decimals "1,250" is ambiguous, so the field shows how it was read.
    const caption =
      decimals >= 3 && amount.ok
        ? t('common.readAs', { amount: format.formatMoney(amount.value, code) })
        : undefined;
    return { prefix: symbol, inputMode: 'decimal', caption };
  }

  return (
    <TextField
      value={field.value}
      onChangeText={field.onChange}
      error={errorCode ? describeFieldError(t, errorCode, currency) : undefined}
      {...(currency ? getAmountProps(currency) : null)}
      {...props}
    />
  );
}
