import { toggleItem } from '@waypurse/core/collections';
import type { Participant } from '@waypurse/core/ledger/types';
import { getCurrency } from '@waypurse/core/money/currencies';
import { isSplitComplete, type Split, type SplitExpense, SPLIT_MODES } from '@waypurse/core/splits/shares';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeFieldError } from '../../i18n/describeError';
import { describeParticipant, describeUnallocated, type Roster } from '../../i18n/describeLedger';
import { useI18n } from '../../i18n/useI18n';
import { listCurrentParticipantIds } from '../../services/ledger';
import { createSplitDraft, parseSplitDraft, previewShares, type SplitDraft } from '../../services/splitDraft';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Column, Row } from '../ui/Layout';
import { ChoiceRow, ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { RowAmount } from '../ui/RowAmount';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

interface SplitSheetProps {
  roster: Roster;
  expense: SplitExpense & { payerId: string };
  /** Called on every change, so closing the sheet loses nothing. The form refuses to save an incomplete split. */
  onApply(split: Split): void;
  onClose(): void;
}

function SplitEditor({ roster, expense, onApply, onClose }: SplitSheetProps): ReactElement {
  const i18n = useI18n();
  const { t, format } = i18n;
  const { currency } = expense;
  const [draft, setDraft] = useState(() => createSplitDraft(expense.split, currency, format));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { mode } = draft;
  const { split, errors } = parseSplitDraft(draft, currency, format.decimalMark);
  const isComplete = errors.size === 0 && isSplitComplete({ ...expense, split });
  const shares = previewShares({ ...expense, split });
  const status =
    mode === 'amount' && expense.amountLocal === 0
      ? t('fieldError.amount_first')
      : describeUnallocated(i18n, { ...expense, split });

  function changeDraft(changes: Partial<SplitDraft>): void {
    const changedDraft = { ...draft, ...changes };
    setDraft(changedDraft);
    // A mode that is only being looked at has no parts yet, and must not replace the form's split.
    const changedSplit = parseSplitDraft(changedDraft, currency, format.decimalMark).split;
    if (changedSplit.parts.length > 0) onApply(changedSplit);
  }

  function renderParticipant({ id, name }: Participant): ReactElement {
    const title = describeParticipant(t, roster, id);
    const share = format.formatMoney(shares.get(id) ?? 0, currency);
    const avatar = <Avatar name={name} size={36} />;
    if (mode === 'equal') {
      const isSelected = draft.equal.includes(id);
      return (
        <ChoiceRow
          key={id}
          leading={avatar}
          title={title}
          trailing={isSelected ? <RowAmount>{share}</RowAmount> : null}
          isSelected={isSelected}
          onPress={() => changeDraft({ equal: toggleItem(draft.equal, id) })}
        />
      );
    }
    const error = errors.get(id);
    const input = (
      <Column style={{ width: mode === 'percent' ? 104 : 136 }}>
        <TextField
          label={t('split.shareOf', { name: title })}
          isLabelHidden
          isCompact
          inputMode="decimal"
          placeholder="0"
          prefix={mode === 'amount' ? getCurrency(currency).symbol : undefined}
          error={error ? describeFieldError(t, error, mode === 'amount' ? currency : undefined) : undefined}
          value={draft[mode][id] ?? ''}
          onChangeText={(text) => changeDraft({ [mode]: { ...draft[mode], [id]: text } })}
        >
          {mode === 'percent' ? <Text color="secondary">%</Text> : null}
        </TextField>
      </Column>
    );
    return <ListRow key={id} leading={avatar} title={title} subtitle={share} trailing={input} />;
  }

  return (
    <>
      <SegmentedControl
        label={t('field.split')}
        options={SPLIT_MODES}
        value={mode}
        getOptionLabel={(option) => t(`split.mode.${option}`)}
        onChange={(option) => changeDraft({ mode: option })}
      />
      {mode === 'equal' ? (
        <Row>
          <Chip
            icon="people"
            label={t('split.everyone')}
            onPress={() => changeDraft({ equal: listCurrentParticipantIds(roster) })}
          />
          <Chip
            icon="person"
            label={t('split.justMe')}
            onPress={() => changeDraft({ equal: [roster.selfId] })}
          />
        </Row>
      ) : null}
      <Column>{roster.participants.map(renderParticipant)}</Column>
      {errors.size > 0 ? null : (
        <Notice
          tone={isComplete ? 'good' : 'bad'}
          message={isSubmitted && !isComplete ? t('split.blocked', { reason: status }) : status}
        />
      )}
      <Button label={t('split.save')} onPress={() => (isComplete ? onClose() : setIsSubmitted(true))} />
    </>
  );
}

export function SplitSheet(props: SplitSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('field.split')} onClose={props.onClose}>
      <SplitEditor {...props} />
    </Sheet>
  );
}
