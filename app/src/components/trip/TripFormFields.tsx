import { countDays, type Day, shiftDay } from '@waypurse/core/calendar';
import { LIMITS } from '@waypurse/core/limits';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TripEmoji } from './TripEmoji';
import type { TripForm } from './useTripForm';
import { describeFieldError } from '../../i18n/describeError';
import { TRIP_EMOJIS } from '../../theme/categoryStyles';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { CurrencyField } from '../currency/CurrencyField';
import { DateField } from '../ui/DateField';
import { FormTextField } from '../ui/FormTextField';
import { Row } from '../ui/Layout';
import { ColorPicker, TilePicker } from '../ui/TilePicker';

export function TripFormFields({
  form: { control },
  isHomeCurrencyLocked,
}: {
  form: TripForm;
  isHomeCurrencyLocked: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const emoji = useController({ control, name: 'emoji' }).field;
  const color = useController({ control, name: 'color' }).field;
  const startDate = useController({ control, name: 'startDate' }).field;
  const { field: endDate, fieldState: endDateState } = useController({ control, name: 'endDate' });
  const homeCurrency = useController({ control, name: 'homeCurrency' }).field;
  const defaultCurrency = useController({ control, name: 'defaultCurrency' }).field;
  const dayCount = countDays({ startDate: startDate.value, endDate: endDate.value });
  const endDateError = endDateState.error?.message;

  function changeStartDate(day: Day): void {
    startDate.onChange(day);
    if (day > endDate.value) endDate.onChange(shiftDay(day, dayCount - 1));
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('tripEditor.name')}
        placeholder={t('tripEditor.nameHint')}
        maxLength={LIMITS.nameLength}
        autoCapitalize="words"
      />
      <Row align="flex-start">
        <DateField
          fill
          label={t('tripEditor.startDate')}
          value={startDate.value}
          onChange={changeStartDate}
        />
        <DateField
          fill
          label={t('tripEditor.endDate')}
          caption={t('common.days', { count: dayCount })}
          error={endDateError ? describeFieldError(t, endDateError) : undefined}
          value={endDate.value}
          minimum={startDate.value}
          onChange={endDate.onChange}
        />
      </Row>
      <CurrencyField
        label={t('field.homeCurrency')}
        caption={t(isHomeCurrencyLocked ? 'tripEditor.homeCurrencyLocked' : 'tripEditor.homeCurrencyHint')}
        isLocked={isHomeCurrencyLocked}
        value={homeCurrency.value}
        onChange={homeCurrency.onChange}
      />
      <CurrencyField
        label={t('field.localCurrency')}
        caption={t('tripEditor.localCurrencyHint')}
        value={defaultCurrency.value}
        onChange={defaultCurrency.onChange}
      />
      <FormTextField
        control={control}
        name="totalBudget"
        currency={homeCurrency.value}
        label={t('budget.total')}
        placeholder={t('common.optional')}
      />
      <TilePicker
        label={t('field.emoji')}
        options={TRIP_EMOJIS}
        value={emoji.value}
        getOptionLabel={(option) => option}
        renderOption={(option, isSelected) => (
          <TripEmoji
            emoji={option}
            size={MIN_TOUCH_SIZE}
            color={isSelected ? color.value : undefined}
            isOutlined
          />
        )}
        onChange={emoji.onChange}
      />
      <ColorPicker value={color.value} onChange={color.onChange} />
    </>
  );
}
