import { isRowOf } from '@waypurse/core/wire/rows';
import { decodeTrip } from '@waypurse/core/wire/tripRow';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AllocationSummary, CategoryBudgetFields } from '../components/budget/CategoryBudgetFields';
import { LedgerGate } from '../components/trip/LedgerGate';
import { TripFormFields } from '../components/trip/TripFormFields';
import { useTripForm } from '../components/trip/useTripForm';
import { Button } from '../components/ui/Button';
import { ConfirmSheet } from '../components/ui/ConfirmSheet';
import { FormLayout } from '../components/ui/FormLayout';
import { ErrorNotice } from '../components/ui/Notice';
import { FormHeader, Screen } from '../components/ui/Screen';
import { SectionLabel } from '../components/ui/SectionLabel';
import type { ScreenProps } from '../navigation/routes';
import type { Ledger } from '../services/ledger';
import { createDefaultTrip } from '../services/tripDraft';
import { createTrip, deleteTrip, isHomeCurrencyLocked, updateTrip } from '../services/trips';
import { useAccount } from '../stores/accountHooks';
import { useUser } from '../stores/appStores';
import { useToday } from '../stores/useToday';

function TripEditor({
  navigation,
  route,
  ledger,
}: ScreenProps<'TripEditor'> & { ledger?: Ledger }): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const user = useUser();
  const today = useToday();
  const { rejectionId } = route.params;
  const [original] = useState(ledger?.trip);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const [rejectedTrip] = useState(() => {
    const rejection = account.store.getState().decisions.find((decision) => decision.editId === rejectionId);
    return rejection && isRowOf(rejection, 'trips') ? decodeTrip(rejection.rowId, rejection.data) : null;
  });
  const isLocked = ledger !== undefined && isHomeCurrencyLocked(ledger);
  const initialTrip = rejectedTrip ?? original ?? createDefaultTrip(user.home_currency, today);

  const { form, discardSheet, errorMessage, submitForm } = useTripForm({
    initialTrip: isLocked ? { ...initialTrip, homeCurrency: ledger.trip.homeCurrency } : initialTrip,
    async saveTrip(fields, hasChanges) {
      if (!original)
        return createTrip(
          account,
          fields,
          user.display_name,
          rejectedTrip && { ...rejectedTrip, decisionId: rejectionId },
        );
      if (hasChanges || rejectionId) await updateTrip(account, original, fields, rejectionId);
      return original.id;
    },
    onSaved: (tripId) => (original ? navigation.goBack() : navigation.replace('Trip', { tripId })),
  });

  return (
    <Screen>
      <FormHeader title={t(original ? 'tripEditor.edit' : 'trips.new')} />
      <FormLayout
        footer={
          <>
            <ErrorNotice message={errorMessage} />
            <Button label={t('tripEditor.save')} onPress={submitForm} />
          </>
        }
      >
        <TripFormFields form={form} isHomeCurrencyLocked={isLocked} />
        <SectionLabel label={t('budget.categoryBudgets')} />
        <CategoryBudgetFields form={form} ledger={ledger} />
        <AllocationSummary form={form} />
        {ledger?.trip.ownerId === user.id ? (
          <Button
            variant="link"
            icon="trash"
            label={t('tripEditor.delete')}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        ) : null}
      </FormLayout>
      {discardSheet}
      {isConfirmingDeletion && ledger ? (
        <ConfirmSheet
          title={t('tripEditor.deleteTitle', { name: ledger.trip.name })}
          message={t('tripEditor.deleteMessage')}
          confirmLabel={t('tripEditor.delete')}
          isDestructive
          onConfirm={() => deleteTrip(account, ledger.trip).then(() => navigation.popToTop())}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      ) : null}
    </Screen>
  );
}

export function TripEditorScreen(props: ScreenProps<'TripEditor'>): ReactElement {
  const { tripId } = props.route.params;
  return tripId ? (
    <LedgerGate tripId={tripId}>{(ledger) => <TripEditor {...props} ledger={ledger} />}</LedgerGate>
  ) : (
    <TripEditor {...props} />
  );
}
