import { countRequiredParts } from '@waypurse/core/money/amount';
import type { CurrencyCode } from '@waypurse/core/money/currencies';
import { type ReactElement, useRef, useState } from 'react';
import { ScrollView, StyleSheet, TextInput } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { CategoryGrid } from '../components/category/CategoryGrid';
import { AmountField } from '../components/expenseForm/AmountField';
import { DetailChips } from '../components/expenseForm/DetailChips';
import { useExpenseForm } from '../components/expenseForm/ExpenseFormContext';
import { AmountFeedback, FormNotices } from '../components/expenseForm/FormNotices';
import { KeypadPanel } from '../components/expenseForm/KeypadPanel';
import { RateLine } from '../components/rate/RateLine';
import { RateSheet } from '../components/rate/RateSheet';
import { ReceiptSourceSheet } from '../components/receipt/ReceiptSourceSheet';
import { Chip } from '../components/ui/Chip';
import { Column } from '../components/ui/Layout';
import { FormHeader, Screen } from '../components/ui/Screen';
import { useI18n } from '../i18n/useI18n';
import { evaluateDraftAmount, findLatestRate } from '../services/expenseDraft';
import type { RateDraft } from '../services/rateDraft';
import { SPACING } from '../theme/tokens';

export function ExpenseFormScreen(): ReactElement {
  const { t, format } = useI18n();
  const { ledger, draft, original, reference, updateDraft, saveExpense } = useExpenseForm();
  const amountInputRef = useRef<TextInput>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const [openSheet, setOpenSheet] = useState<'rate' | 'receipt' | null>(null);
  const [rateDrafts, setRateDrafts] = useState<Record<CurrencyCode, RateDraft>>({});
  const amount = evaluateDraftAmount(draft, format.decimalMark);
  const amountLocal = amount.ok ? amount.value : null;
  const partCount = amountLocal === null ? 1 : countRequiredParts(amountLocal, draft.currency);
  const focusAmount = (): void => amountInputRef.current?.focus();

  function submitForm(): void {
    // Errors appear under the amount, which a small screen may have scrolled away.
    scrollViewRef.current?.scrollTo({ y: 0 });
    const needsManualRate =
      amount.ok && draft.rate.source === 'pending' && reference.status === 'unsupported';
    if (needsManualRate) setOpenSheet('rate');
    else saveExpense();
  }

  /** The merchant is the last field and the only one with a system keyboard, which shrinks the scroll view. */
  function revealMerchantField(): void {
    const focusedInput = TextInput.State.currentlyFocusedInput();
    if (focusedInput && !amountInputRef.current?.isFocused())
      scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Screen>
        <FormHeader title={t(original ? 'expense.edit' : 'expense.add')}>
          <Chip icon="scan" label={t('receipt.scan')} onPress={() => setOpenSheet('receipt')} />
        </FormHeader>
        <ScrollView
          ref={scrollViewRef}
          onLayout={revealMerchantField}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.fields}
        >
          <Column>
            <AmountField inputRef={amountInputRef} onSubmit={submitForm} />
            <AmountFeedback />
            {draft.currency === draft.homeCurrency ? null : (
              <RateLine
                draft={draft}
                amountLocal={amountLocal}
                reference={reference}
                showsOrigin={original !== undefined}
                onPress={() => setOpenSheet('rate')}
              />
            )}
          </Column>
          <FormNotices />
          <CategoryGrid
            ledger={ledger}
            value={draft.category}
            onChange={(category) => {
              updateDraft({ category });
              focusAmount();
            }}
          />
          <DetailChips amountLocal={amountLocal} />
        </ScrollView>
        <KeypadPanel
          saveLabel={partCount > 1 ? t('expense.saveInParts', { count: partCount }) : t('common.save')}
          onKeyPress={focusAmount}
          onSave={submitForm}
        />

        {openSheet === 'rate' ? (
          <RateSheet
            expense={draft}
            amountLocal={amountLocal}
            reference={reference}
            latestTripRate={findLatestRate(ledger, draft.currency)}
            unappliedDraft={rateDrafts[draft.currency]}
            onDraftChange={(rateDraft) => setRateDrafts({ [draft.currency]: rateDraft })}
            onApply={(changes) => {
              setRateDrafts({});
              updateDraft(changes);
            }}
            onClose={() => setOpenSheet(null)}
          />
        ) : null}
        {openSheet === 'receipt' ? <ReceiptSourceSheet onClose={() => setOpenSheet(null)} /> : null}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  fields: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});
