import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { toLocalDate, toLocalDay } from '@waypurse/core/calendar';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { DatePicker, DatePickerProps } from '../platform';

function toDateProps({ value, minimum, maximum }: DatePickerProps): {
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
} {
  return { value: toLocalDate(value), minimumDate: toLocalDate(minimum), maximumDate: toLocalDate(maximum) };
}

/** Uses the imperative API, because the declarative one reopens the dialog on every render. */
function AndroidDateDialog(props: DatePickerProps): null {
  const handleSelect = useEffectEvent((date: Date) => props.onSelect(toLocalDay(date)));
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...toDateProps(props),
      mode: 'date',
      onValueChange: (_event, date) => handleSelect(date),
      onDismiss: props.onDismiss,
      // A dialog that failed to open must unmount, or its field cannot open another.
      onError: props.onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

function IosCalendar(props: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...toDateProps(props)}
      mode="date"
      display="inline"
      accentColor={props.accentColor}
      themeVariant={props.isDark ? 'dark' : 'light'}
      onValueChange={(_event, date) => props.onSelect(toLocalDay(date))}
      style={{ alignSelf: 'center' }}
    />
  );
}

export const systemDatePicker: DatePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Component: AndroidDateDialog }
    : { presentation: 'inline', Component: IosCalendar };
