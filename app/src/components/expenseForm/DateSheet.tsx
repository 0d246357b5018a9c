import { clampDay, countDays, type Day, shiftDay } from '@waypurse/core/calendar';
import type { Pacing, Trip } from '@waypurse/core/ledger/types';
import type { ReactElement } from 'react';

import { describeDay } from '../../i18n/describeDay';
import { useI18n } from '../../i18n/useI18n';
import { useToday } from '../../stores/useToday';
import { Button } from '../ui/Button';
import { ChoiceChip } from '../ui/Chip';
import { DateField } from '../ui/DateField';
import { Row } from '../ui/Layout';
import { OptionCard } from '../ui/OptionCard';
import { SectionLabel } from '../ui/SectionLabel';
import { Sheet } from '../ui/Sheet';

interface DateSheetProps {
  trip: Trip;
  spentOn: Day;
  pacing: Pacing;
  onChangeDay(day: Day): void;
  onChangePacing(pacing: Pacing): void;
  onClose(): void;
}

export function DateSheet({
  trip,
  spentOn,
  pacing,
  onChangeDay,
  onChangePacing,
  onClose,
}: DateSheetProps): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const today = useToday();
  const spread =
    pacing.kind === 'spread'
      ? pacing
      : ({ kind: 'spread', startDate: clampDay(spentOn, trip), endDate: trip.endDate } as const);
  const options: Pacing[] = [{ kind: 'daily' }, { kind: 'one_off' }, spread];

  function selectShortcut(day: Day): void {
    onClose();
    onChangeDay(day);
  }

  return (
    <Sheet title={t('field.date')} onClose={onClose}>
      <Row wrap>
        {[0, -1, -2]
          .map((offset) => shiftDay(today, offset))
          .map((day) => (
            <ChoiceChip
              key={day}
              role="radio"
              label={describeDay(i18n, day, today)}
              isSelected={day === spentOn}
              onPress={() => selectShortcut(day)}
            />
          ))}
      </Row>
      <DateField label={t('expense.paidOn')} value={spentOn} onChange={onChangeDay} />
      <SectionLabel label={t('pacing.title')} />
      {options.map((option) => (
        <OptionCard
          key={option.kind}
          title={t(`pacing.${option.kind}.title`)}
          subtitle={t(`pacing.${option.kind}.hint`)}
          isSelected={option.kind === pacing.kind}
          onSelect={() => onChangePacing(option)}
        >
          {option === pacing ? (
            <Row align="flex-start">
              <DateField
                fill
                isShort
                label={t('pacing.firstDay')}
                value={spread.startDate}
                minimum={trip.startDate}
                maximum={trip.endDate}
                onChange={(startDate) =>
                  onChangePacing({
                    ...spread,
                    startDate,
                    endDate: startDate > spread.endDate ? startDate : spread.endDate,
                  })
                }
              />
              <DateField
                fill
                isShort
                label={t('pacing.lastDay')}
                caption={t('common.days', { count: countDays(spread) })}
                value={spread.endDate}
                minimum={clampDay(spread.startDate, trip)}
                maximum={trip.endDate}
                onChange={(endDate) =>
                  onChangePacing({ ...spread, startDate: clampDay(spread.startDate, trip), endDate })
                }
              />
            </Row>
          ) : null}
        </OptionCard>
      ))}
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
