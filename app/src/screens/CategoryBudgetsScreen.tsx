import { useNavigation } from '@react-navigation/native';
import { PRIMARY_CATEGORIES } from '@waypurse/core/ledger/categories';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AllocationSummary, CategoryBudgetFields } from '../components/budget/CategoryBudgetFields';
import { LedgerGate } from '../components/trip/LedgerGate';
import { useTripForm } from '../components/trip/useTripForm';
import { Button } from '../components/ui/Button';
import { FormLayout } from '../components/ui/FormLayout';
import { FormTextField } from '../components/ui/FormTextField';
import { ErrorNotice } from '../components/ui/Notice';
import { FormHeader, Screen } from '../components/ui/Screen';
import { SectionLabel } from '../components/ui/SectionLabel';
import type { ScreenProps } from '../navigation/routes';
import type { Ledger } from '../services/ledger';
import { updateTrip } from '../services/trips';
import { useAccount } from '../stores/accountHooks';

function BudgetEditor({ ledger }: { ledger: Ledger }): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useNavigation();
  const [original] = useState(ledger.trip);
  const { form, discardSheet, errorMessage, submitForm } = useTripForm({
    initialTrip: original,
    suggestedCategories: [...PRIMARY_CATEGORIES, ...ledger.expenses.map((expense) => expense.category)],
    async saveTrip(fields, hasChanges) {
      if (hasChanges) await updateTrip(account, original, fields);
    },
    onSaved: () => navigation.goBack(),
  });

  return (
    <Screen>
      <FormHeader title={t('budget.title')} />
      <FormLayout
        footer={
          <>
            <AllocationSummary form={form} />
            <ErrorNotice message={errorMessage} />
            <Button label={t('budget.save')} onPress={submitForm} />
          </>
        }
      >
        <FormTextField
          control={form.control}
          name="totalBudget"
          currency={original.homeCurrency}
          label={t('budget.total')}
          placeholder={t('budget.noLimit')}
        />
        <SectionLabel label={t('budget.categoryBudgets')} />
        <CategoryBudgetFields form={form} ledger={ledger} />
      </FormLayout>
      {discardSheet}
    </Screen>
  );
}

export function CategoryBudgetsScreen({ route }: ScreenProps<'CategoryBudgets'>): ReactElement {
  return <LedgerGate tripId={route.params.tripId}>{(ledger) => <BudgetEditor ledger={ledger} />}</LedgerGate>;
}
