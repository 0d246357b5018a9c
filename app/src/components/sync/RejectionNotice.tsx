import { useNavigation } from '@react-navigation/native';
import { isRowOf } from '@waypurse/core/wire/rows';
import { decodeSettlement } from '@waypurse/core/wire/settlementRow';
import { setStringAsync } from 'expo-clipboard';
import { type ReactElement, useState } from 'react';

import { describeRow } from './describeRow';
import { describeRejection } from '../../i18n/describeError';
import { joinParts } from '../../i18n/i18n';
import { useI18n } from '../../i18n/useI18n';
import { type Decision, discardOwnCopy, keepOwnCopy } from '../../services/decisions';
import { useAccount, useLedger } from '../../stores/accountHooks';
import { PaymentSheet } from '../balances/PaymentSheet';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { showToast } from '../ui/toast';
import { useAction } from '../ui/useAction';

/** A change that the server refused, or that belongs to a trip that is gone. */
export function RejectionNotice({
  rejection,
  onNavigate,
}: {
  rejection: Decision;
  onNavigate(): void;
}): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const account = useAccount();
  const navigation = useNavigation();
  const { tripId, table, editId: rejectionId } = rejection;
  const ledger = useLedger(tripId);
  const [isFixingPayment, setIsFixingPayment] = useState(false);
  const { title, fields } = describeRow(i18n, rejection, ledger);
  const hasEditor = !rejection.data.deleted && ['expenses', 'trips', 'settlements'].includes(table);
  const canRecreateTrip = table === 'trips' && hasEditor;

  const discard = useAction(() => discardOwnCopy(account, rejection), 'toast');
  const retry = useAction(() => keepOwnCopy(account, rejection), 'toast');
  const copy = useAction(async () => {
    await setStringAsync(
      [title, ...fields.filter(({ value }) => value).map(({ label, value }) => `${label}: ${value}`)].join(
        '\n',
      ),
    );
    showToast({ message: t('common.copied') });
  }, 'toast');

  function openEditor(): void {
    if (table === 'settlements') return setIsFixingPayment(true);
    onNavigate();
    if (table === 'trips') navigation.navigate('TripEditor', { tripId: ledger?.trip.id, rejectionId });
    else navigation.navigate('Expense', { tripId, rejectionId });
  }

  return (
    <Column gap="xs">
      <Text weight="bold">{joinParts(title, fields[0]?.value !== title && fields[0]?.value)}</Text>
      <Notice tone="bad" message={describeRejection(t, rejection.reason ?? 'not_member')}>
        {(ledger && hasEditor) || canRecreateTrip ? (
          <Button variant="link" label={t('sync.fix')} onPress={openEditor} />
        ) : null}
        {ledger && !hasEditor ? (
          <Button variant="link" label={t('common.tryAgain')} onPress={retry.run} />
        ) : null}
        <Button variant="link" label={t('common.copy')} onPress={copy.run} />
        <Button variant="link" label={t('common.discard')} onPress={discard.run} />
      </Notice>
      {isFixingPayment && ledger && isRowOf(rejection, 'settlements') ? (
        <PaymentSheet
          ledger={ledger}
          initialTransfer={decodeSettlement(rejection.rowId, rejection.data)}
          rejectionId={rejectionId}
          onClose={() => setIsFixingPayment(false)}
        />
      ) : null}
    </Column>
  );
}
