import { getCurrency } from '@waypurse/core/money/currencies';
import type { CurrencyPair } from '@waypurse/core/rates/conversion';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeFieldError } from '../../i18n/describeError';
import type { RateDraft, RateDraftError, RateTextField } from '../../services/rateDraft';
import { IconButton } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { TextField, type TextFieldProps } from '../ui/TextField';

interface ManualRateFieldsProps extends CurrencyPair {
  draft: RateDraft;
  error: RateDraftError | null;
  onChange(changes: Partial<RateDraft>): void;
}

/** The inputs of the draft's manual method: a typed rate, a cash exchange or a card charge. */
export function ManualRateFields({
  draft,
  error,
  currency,
  homeCurrency,
  onChange,
}: ManualRateFieldsProps): ReactElement {
  const { t } = useTranslation();

  function getFieldProps(field: RateTextField, fieldCurrency?: string): TextFieldProps {
    return {
      label: t(`rate.field.${field}`),
      prefix: fieldCurrency && getCurrency(fieldCurrency).symbol,
      inputMode: 'decimal',
      value: draft[field],
      error: error?.field === field ? describeFieldError(t, error.code, fieldCurrency) : undefined,
      onChangeText: (text) => onChange({ [field]: text }),
    };
  }

  if (draft.method === 'card')
    return <TextField {...getFieldProps('cardCharge', homeCurrency)} isLabelHidden />;
  if (draft.method === 'cash') {
    return (
      <Row align="flex-start">
        <TextField {...getFieldProps('cashReceived', currency)} fill />
        <TextField {...getFieldProps('cashPaid', homeCurrency)} fill />
      </Row>
    );
  }

  const [unitCurrency, valueCurrency] = draft.isPerHomeUnit
    ? [homeCurrency, currency]
    : [currency, homeCurrency];
  return (
    <TextField
      {...getFieldProps('typedRate')}
      isLabelHidden
      prefix={t('rate.unit', { currency: unitCurrency })}
    >
      <Text weight="medium" color="secondary">
        {valueCurrency}
      </Text>
      <IconButton
        icon="swap-horizontal"
        color="accent"
        surface="none"
        label={t('rate.swap')}
        onPress={() => onChange({ isPerHomeUnit: !draft.isPerHomeUnit })}
        style={{ marginRight: -10 }}
      />
    </TextField>
  );
}
