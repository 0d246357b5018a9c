import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Ledger } from '../../services/ledger';
import { useLedger } from '../../stores/accountHooks';
import { Button } from '../ui/Button';
import { EmptyState, LoadingState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

interface LedgerGateProps {
  tripId: string;
  children(ledger: Ledger): ReactElement;
}

/** Renders `children` once the trip has loaded, and an explanation if it is deleted or left while on screen. */
export function LedgerGate({ tripId, children }: LedgerGateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ledger = useLedger(tripId);
  if (ledger) return children(ledger);
  return (
    <Screen>
      {ledger === undefined ? (
        <LoadingState />
      ) : (
        <EmptyState icon="trail-sign" title={t('trips.goneTitle')} message={t('trips.goneMessage')}>
          <Button
            label={t('trips.backToTrips')}
            onPress={() => navigation.dispatch(StackActions.popToTop())}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
