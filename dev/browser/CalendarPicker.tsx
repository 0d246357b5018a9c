import 'react-day-picker/style.css';

import type { DatePickerProps } from '@waypurse/app/src/platform/platform';
import { FONT_FAMILIES, NAVY, WHITE } from '@waypurse/app/src/theme/tokens';
import { toLocalDate, toLocalDay } from '@waypurse/core/calendar';
import type { ReactElement } from 'react';
import { DayPicker } from 'react-day-picker';

export function CalendarPicker({
  value,
  minimum,
  maximum,
  accentColor,
  isDark,
  onSelect,
}: DatePickerProps): ReactElement {
  const style = {
    alignSelf: 'center',
    color: isDark ? WHITE : NAVY,
    fontFamily: FONT_FAMILIES.medium,
    '--rdp-accent-color': accentColor,
    '--rdp-today-color': 'inherit',
    '--rdp-day-width': '40px',
    '--rdp-day_button-width': '38px',
    '--rdp-day-height': '40px',
    '--rdp-day_button-height': '38px',
  };
  return (
    <DayPicker
      mode="single"
      required
      fixedWeeks
      captionLayout="dropdown"
      weekStartsOn={1}
      selected={toLocalDate(value)}
      defaultMonth={toLocalDate(value)}
      startMonth={toLocalDate(minimum)}
      endMonth={toLocalDate(maximum)}
      disabled={[{ before: toLocalDate(minimum) }, { after: toLocalDate(maximum) }]}
      onSelect={(date) => onSelect(toLocalDay(date))}
      style={style}
    />
  );
}
