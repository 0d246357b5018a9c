import { clampDay, type Day } from '@waypurse/core/calendar';
import { EARLIEST_DAY, LATEST_DAY } from '@waypurse/core/wire/primitives';
import { type ReactElement, useState } from 'react';

import { Button } from './Button';
import { type FieldProps, SelectField } from './Field';
import { Sheet } from './Sheet';
import { useI18n } from '../../i18n/useI18n';
import { usePlatform } from '../../platform/PlatformContext';
import { useTheme } from '../../theme/useTheme';

interface DateFieldProps extends FieldProps {
  value: Day;
  minimum?: Day;
  maximum?: Day;
  /** Omits the year. */
  isShort?: boolean;
  onChange(day: Day): void;
}

export function DateField({
  value,
  minimum = EARLIEST_DAY,
  maximum = LATEST_DAY,
  isShort,
  onChange,
  ...field
}: DateFieldProps): ReactElement {
  const { t, format } = useI18n();
  const { colors, isDark } = useTheme();
  const { presentation, Component: Picker } = usePlatform().datePicker;
  const [pickedDay, setPickedDay] = useState<Day | null>(null);
  const closePicker = (): void => setPickedDay(null);
  const pickerProps = { minimum, maximum, isDark, accentColor: colors.accentFill, onDismiss: closePicker };

  function applyDay(day: Day): void {
    closePicker();
    onChange(day);
  }

  return (
    <>
      <SelectField
        {...field}
        value={format.formatDay(value, isShort ? 'short' : 'withYear')}
        onPress={() => setPickedDay(clampDay(value, { startDate: minimum, endDate: maximum }))}
      />
      {pickedDay && presentation === 'dialog' ? (
        <Picker {...pickerProps} value={pickedDay} onSelect={applyDay} />
      ) : null}
      {/* The iOS calendar also reports a day when its month or year wheel turns, so a button confirms the choice. */}
      {pickedDay && presentation === 'inline' ? (
        <Sheet title={field.label} onClose={closePicker}>
          <Picker {...pickerProps} value={pickedDay} onSelect={setPickedDay} />
          <Button
            label={t('common.useDate', { date: format.formatDay(pickedDay, 'withYear') })}
            onPress={() => applyDay(pickedDay)}
          />
        </Sheet>
      ) : null}
    </>
  );
}
