import { useNavigation } from '@react-navigation/native';
import { LIMITS } from '@waypurse/core/limits';
import type { MinorUnits } from '@waypurse/core/money/amount';
import { isSplitComplete } from '@waypurse/core/splits/shares';
import { type ReactElement, useState } from 'react';

import { DateSheet } from './DateSheet';
import { useExpenseForm } from './ExpenseFormContext';
import { NoteSheet } from './NoteSheet';
import { PlaceChip } from './PlaceChip';
import { describeDay } from '../../i18n/describeDay';
import { describePacing, describeParticipant, describeSplit } from '../../i18n/describeLedger';
import { joinParts } from '../../i18n/i18n';
import { useI18n } from '../../i18n/useI18n';
import { isSharedTrip } from '../../services/ledger';
import { useToday } from '../../stores/useToday';
import { ParticipantSheet } from '../members/ParticipantSheet';
import { ReceiptThumbnail } from '../receipt/ReceiptPreview';
import { SplitSheet } from '../split/SplitSheet';
import { Chip } from '../ui/Chip';
import { Column, Row } from '../ui/Layout';
import { TextField } from '../ui/TextField';

/** Every field besides the amount and the category. Each chip opens a sheet. */
export function DetailChips({ amountLocal }: { amountLocal: MinorUnits | null }): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const navigation = useNavigation();
  const today = useToday();
  const { ledger, draft, updateDraft, updateRateKey } = useExpenseForm();
  const [openSheet, setOpenSheet] = useState<'date' | 'payer' | 'split' | 'note' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const dateLabel = joinParts(describeDay(i18n, draft.spentOn, today), describePacing(t, draft.pacing));
  const splitLabel = describeSplit(t, ledger, draft.split);
  const isSplitInvalid = amountLocal !== null && !isSplitComplete({ ...draft, amountLocal });
  const itemCount = draft.lineItems.length;

  return (
    <Column gap="sm">
      <Row justify="center" wrap>
        <Chip
          icon="calendar"
          label={dateLabel}
          aria-label={`${t('field.date')}: ${dateLabel}`}
          onPress={() => setOpenSheet('date')}
        />
        {isSharedTrip(ledger) ? (
          <>
            <Chip
              icon="person"
              label={t('split.paid', { name: describeParticipant(t, ledger, draft.payerId) })}
              onPress={() => setOpenSheet('payer')}
            />
            <Chip
              icon={isSplitInvalid ? 'alert-circle' : 'people'}
              variant={isSplitInvalid ? 'invalid' : 'filled'}
              label={splitLabel}
              aria-label={`${t('field.split')}: ${splitLabel}`}
              onPress={() => setOpenSheet('split')}
            />
          </>
        ) : null}
        {draft.receipt || itemCount > 0 ? (
          <Chip
            icon="receipt"
            label={joinParts(
              t('receipt.title'),
              itemCount > 0 && t('receipt.itemCount', { count: itemCount }),
            )}
            onPress={() => navigation.navigate('Receipt')}
          >
            {draft.receipt ? <ReceiptThumbnail image={draft.receipt} /> : null}
          </Chip>
        ) : null}
      </Row>
      <Row justify="center" wrap>
        <Column style={{ flexGrow: 1, flexBasis: 160 }}>
          <TextField
            label={t('expense.merchantHint')}
            placeholder={t('expense.merchantHint')}
            isLabelHidden
            isCompact
            icon="storefront"
            returnKeyType="done"
            maxLength={LIMITS.merchantLength}
            value={draft.merchant}
            onChangeText={(merchant) => updateDraft({ merchant })}
          />
        </Column>
        <Row>
          <Chip
            icon={draft.note ? 'checkmark' : 'create'}
            variant={draft.note ? 'filled' : 'empty'}
            label={t('field.note')}
            onPress={() => setOpenSheet('note')}
          />
          <PlaceChip />
        </Row>
      </Row>

      {openSheet === 'date' ? (
        <DateSheet
          trip={ledger.trip}
          spentOn={draft.spentOn}
          pacing={draft.pacing}
          onChangeDay={(spentOn) => updateRateKey({ spentOn })}
          onChangePacing={(pacing) => updateDraft({ pacing })}
          onClose={closeSheet}
        />
      ) : null}
      {openSheet === 'payer' ? (
        <ParticipantSheet
          title={t('split.whoPaid')}
          roster={ledger}
          value={draft.payerId}
          onSelect={(payerId) => updateDraft({ payerId })}
          onClose={closeSheet}
        />
      ) : null}
      {openSheet === 'split' ? (
        <SplitSheet
          roster={ledger}
          expense={{ ...draft, amountLocal: amountLocal ?? 0 }}
          onApply={(split) => updateDraft({ split })}
          onClose={closeSheet}
        />
      ) : null}
      {openSheet === 'note' ? (
        <NoteSheet note={draft.note} onChange={(note) => updateDraft({ note })} onClose={closeSheet} />
      ) : null}
    </Column>
  );
}
