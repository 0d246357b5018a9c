import { isNearTrip } from '@waypurse/core/calendar';
import { LIMITS } from '@waypurse/core/limits';
import { countRequiredParts, divideEvenly } from '@waypurse/core/money/amount';
import { getCurrency } from '@waypurse/core/money/currencies';
import { isSplitComplete } from '@waypurse/core/splits/shares';
import type { ReactElement } from 'react';

import { useExpenseForm } from './ExpenseFormContext';
import { describeFieldError } from '../../i18n/describeError';
import { describeUnallocated } from '../../i18n/describeLedger';
import { useI18n } from '../../i18n/useI18n';
import { evaluateDraftAmount } from '../../services/expenseDraft';
import { ErrorNotice, Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

/** Under the amount: why it is invalid, or the value that a sum or an ambiguous number was read as. */
export function AmountFeedback(): ReactElement | null {
  const { t, format } = useI18n();
  const { draft, isSubmitted } = useExpenseForm();
  const amount = evaluateDraftAmount(draft, format.decimalMark);
  const { currency } = draft;

  if (!amount.ok) {
    const isStillTyping =
      !isSubmitted && (amount.error === 'number_empty' || amount.error === 'amount_not_positive');
    return isStillTyping ? null : (
      <Text role="alert" size="sm" weight="medium" color="bad" align="center">
        {describeFieldError(t, amount.error, currency)}
      </Text>
    );
  }

  const isShownAsTyped =
    format.formatAmount(amount.value, currency).startsWith(draft.amount.text) ||
    /^\d+$/.test(draft.amount.text);
  const isAmbiguous = getCurrency(currency).decimals >= 3 && /[.,]\d{3}$/.test(draft.amount.text);
  return isShownAsTyped && !isAmbiguous ? null : (
    <Text weight="bold" color="secondary" align="center">
      = {format.formatMoney(amount.value, currency)}
    </Text>
  );
}

/** Whatever the user should know before saving, and the reason a save failed. */
export function FormNotices(): ReactElement {
  const i18n = useI18n();
  const { t, format } = i18n;
  const { ledger, draft, remoteChange, errorMessage, isSubmitted } = useExpenseForm();
  const amount = evaluateDraftAmount(draft, format.decimalMark);
  const expense = amount.ok ? { ...draft, amountLocal: amount.value } : null;
  const parts = expense
    ? divideEvenly(expense.amountLocal, countRequiredParts(expense.amountLocal, draft.currency))
    : [];
  const excessNoteLength = draft.note.trim().length - LIMITS.noteLength;

  return (
    <>
      <ErrorNotice message={errorMessage} />
      {expense && isSubmitted && !isSplitComplete(expense) ? (
        <Notice tone="bad" message={t('split.blocked', { reason: describeUnallocated(i18n, expense) })} />
      ) : null}
      {excessNoteLength > 0 ? (
        <Notice tone="bad" message={t('expense.noteTooLong', { count: excessNoteLength })} />
      ) : null}
      {parts.length > 1 ? (
        <Notice
          tone="warning"
          message={t('expense.aboveLimit', {
            count: parts.length,
            amount: format.formatMoney(parts[0] ?? 0, draft.currency),
          })}
        />
      ) : null}
      {remoteChange ? <Notice tone="warning" message={t(`expense.remoteChange.${remoteChange}`)} /> : null}
      {isNearTrip(draft.spentOn, ledger.trip) ? null : (
        <Notice tone="warning" message={t('expense.farFromTrip')} />
      )}
    </>
  );
}
