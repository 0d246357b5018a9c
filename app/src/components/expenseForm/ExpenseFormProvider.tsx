import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { Expense } from '@waypurse/core/ledger/types';
import {
  applyRateLookup,
  preserveFrozenRate,
  type RateKey,
  UNKNOWN_RATE,
} from '@waypurse/core/rates/expenseRate';
import { dequal } from 'dequal/lite';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { type ExpenseForm, ExpenseFormContext } from './ExpenseFormContext';
import { useInitialDraft } from './useInitialDraft';
import { useI18n } from '../../i18n/useI18n';
import type { ExpenseParams } from '../../navigation/routes';
import {
  changeRateKey,
  createDraftSchema,
  dropsManualRate,
  type ExpenseDraft,
} from '../../services/expenseDraft';
import { deleteExpense, saveExpense } from '../../services/expenses';
import type { Ledger, Tracked } from '../../services/ledger';
import { useAccount } from '../../stores/accountHooks';
import { showDeletedToast, showSavedToast } from '../expense/expenseToasts';
import { useReferenceRate } from '../rate/useReferenceRate';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { useAction } from '../ui/useAction';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import { waitForPaint } from '../ui/waitForPaint';

interface ExpenseFormProviderProps {
  ledger: Ledger;
  params: ExpenseParams;
  children: ReactNode;
}

function findRemoteChange(ledger: Ledger, original: Tracked<Expense>): ExpenseForm['remoteChange'] {
  const current = ledger.expenses.find((expense) => expense.id === original.id);
  if (!current) return 'deleted';
  return current.revision.editId === original.revision.editId ? null : 'edited';
}

export function ExpenseFormProvider({ ledger, params, children }: ExpenseFormProviderProps): ReactElement {
  const i18n = useI18n();
  const { t, format } = i18n;
  const account = useAccount();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { initialDraft, original, rejection } = useInitialDraft(ledger, params);
  const [draftWithoutManualRate, setDraftWithoutManualRate] = useState<ExpenseDraft | null>(null);

  // The draft is one form field, because its parts change together: a new currency also resets the rate.
  const form = useForm({
    resolver: zodResolver(z.object({ draft: createDraftSchema(format.decimalMark) })),
    defaultValues: { draft: initialDraft },
  });
  const { value: enteredDraft, onChange: setDraft } = useController({
    control: form.control,
    name: 'draft',
  }).field;
  const hasChanges = !dequal(enteredDraft, initialDraft);
  const { discardSheet, saveAndLeave } = useDiscardGuard(hasChanges);

  const frozenRate = original
    ? preserveFrozenRate(original, { ...enteredDraft, rate: UNKNOWN_RATE })
    : UNKNOWN_RATE;
  const isFrozen = frozenRate.source === 'live';
  const lookup = useReferenceRate(
    enteredDraft,
    !isFrozen && enteredDraft.currency !== enteredDraft.homeCurrency,
  );
  const reference = isFrozen ? ({ ...lookup, status: 'live', rate: frozenRate } as const) : lookup;
  const draft = {
    ...enteredDraft,
    rate: applyRateLookup(enteredDraft, { ...enteredDraft, rate: reference.rate }),
  };

  const save = useAction(
    form.handleSubmit(({ draft: fields }) =>
      saveAndLeave(
        () =>
          saveExpense(
            account,
            ledger,
            { ...fields, rate: draft.rate },
            { original, rejection, receipt: draft.receipt, cashRates: draft.cashRates },
          ),
        (saved) => {
          navigation.goBack();
          void waitForPaint().then(() => showSavedToast(i18n, ledger, saved));
          if (draft.rate.source === 'pending') account.retryPendingRates();
        },
      ),
    ),
  );

  const deletion = useAction(async () => {
    if (!original) return;
    await saveAndLeave(
      () => deleteExpense(account, ledger.trip.id, original),
      (restoreExpense) => {
        navigation.goBack();
        showDeletedToast(i18n, restoreExpense);
      },
    );
  });

  function updateRateKey(changes: Partial<RateKey>, otherChanges?: Partial<ExpenseDraft>): void {
    const changedDraft = { ...changeRateKey(enteredDraft, changes, original), ...otherChanges };
    if (dropsManualRate(enteredDraft, changedDraft, !original)) setDraftWithoutManualRate(changedDraft);
    else setDraft(changedDraft);
  }

  // While the form saves or closes, a change to the row is its own.
  const isEditing = isFocused && !save.isRunning && !deletion.isRunning;
  // Saving an untouched copy would undo an edit that someone else has made since.
  const isUntouchedCopy = original !== undefined && !rejection && !hasChanges;

  const expenseForm: ExpenseForm = {
    ledger,
    original,
    draft,
    reference,
    remoteChange: original && isEditing ? findRemoteChange(ledger, original) : null,
    isSubmitted: form.formState.isSubmitted,
    errorMessage: save.errorMessage ?? deletion.errorMessage,
    updateDraft: (changes) => setDraft({ ...form.getValues('draft'), ...changes }),
    updateRateKey,
    saveExpense: () => (isUntouchedCopy ? navigation.goBack() : void save.run()),
    deleteExpense: () => void deletion.run(),
  };

  return (
    <ExpenseFormContext value={expenseForm}>
      {children}
      {discardSheet}
      {draftWithoutManualRate ? (
        <ConfirmSheet
          title={t('rate.dropTitle')}
          message={t('rate.dropMessage')}
          confirmLabel={t('rate.dropConfirm')}
          cancelLabel={t('rate.dropCancel')}
          onConfirm={() => setDraft(draftWithoutManualRate)}
          onClose={() => setDraftWithoutManualRate(null)}
        />
      ) : null}
    </ExpenseFormContext>
  );
}
