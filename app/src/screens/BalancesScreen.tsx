import { useNavigation } from '@react-navigation/native';
import { computeTotal } from '@waypurse/core/ledger/totals';
import { type ReactElement, useMemo, useState } from 'react';

import { BalanceTiles } from '../components/balances/BalanceTiles';
import { OwnCurrencyNotice } from '../components/balances/OwnCurrencyNotice';
import { PaymentSheet } from '../components/balances/PaymentSheet';
import { SettlementHistory } from '../components/balances/SettlementHistory';
import { TransferCard } from '../components/balances/TransferCard';
import { EstimateNotice } from '../components/rate/EstimateNotice';
import { useOpenLedger } from '../components/trip/OpenLedgerContext';
import { TabScrollView } from '../components/trip/TabScrollView';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { playLightHaptic } from '../components/ui/haptics';
import { Notice } from '../components/ui/Notice';
import { SectionLabel } from '../components/ui/SectionLabel';
import { useAction } from '../components/ui/useAction';
import { useI18n } from '../i18n/useI18n';
import { usePlatform } from '../platform/PlatformContext';
import { buildTransferMessage } from '../services/exports/transferMessage';
import { isSharedTrip } from '../services/ledger';
import { computeLedgerBalances, recordSettlement, undoSettlement } from '../services/settlements';
import { useAccount } from '../stores/accountHooks';

/** Settling moves the next button under the finger, so the buttons stay disabled for the length of a double tap. */
const DOUBLE_TAP_MS = 400;

export function BalancesScreen(): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const account = useAccount();
  const navigation = useNavigation();
  const { shareSheet } = usePlatform();
  const ledger = useOpenLedger();
  const { homeCurrency } = ledger.trip;
  const [isRecordingPayment, setIsRecordingPayment] = useState(false);
  const { balances, transfers } = useMemo(() => computeLedgerBalances(ledger), [ledger]);
  const total = computeTotal(ledger.expenses);

  const sharing = useAction(
    () => shareSheet.shareText(buildTransferMessage(i18n, ledger, transfers)),
    'toast',
  );
  const change = useAction(async (write: () => Promise<void>) => {
    await write();
    playLightHaptic();
    await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
  }, 'toast');

  if (!isSharedTrip(ledger)) {
    return (
      <TabScrollView>
        <EmptyState
          icon="swap-horizontal"
          title={t('balances.soloTitle')}
          message={t('balances.soloMessage')}
        >
          <Button
            variant="link"
            icon="people"
            label={t('balances.goToMembers')}
            onPress={() => navigation.navigate('Members')}
          />
        </EmptyState>
      </TabScrollView>
    );
  }

  return (
    <TabScrollView>
      <BalanceTiles ledger={ledger} balances={balances} isEstimate={total.isEstimate} />
      <OwnCurrencyNotice
        net={balances.find((balance) => balance.participantId === ledger.selfId)?.net ?? 0}
        tripCurrency={homeCurrency}
      />
      <EstimateNotice total={total} />
      {transfers.length > 0 ? (
        <SectionLabel label={t('balances.settleUp', { count: transfers.length })}>
          <Button variant="link" icon="share" label={t('common.share')} onPress={sharing.run} />
        </SectionLabel>
      ) : null}
      {transfers.length === 0 && total.unconvertedCount === 0 ? (
        <Notice tone="good" message={t('balances.allSettled')} />
      ) : null}
      {transfers.map((transfer) => (
        <TransferCard
          key={transfer.fromId + transfer.toId}
          ledger={ledger}
          transfer={transfer}
          isEstimate={total.isEstimate}
          isDisabled={change.isRunning}
          onSettle={() => change.run(() => recordSettlement(account, ledger, transfer))}
        />
      ))}
      <Button
        variant="dashed"
        icon="add"
        label={t('payment.add')}
        onPress={() => setIsRecordingPayment(true)}
      />
      <SettlementHistory
        balances={balances}
        ledger={ledger}
        isDisabled={change.isRunning}
        onUndo={(settlement) => change.run(() => undoSettlement(account, ledger.trip.id, settlement))}
      />
      {isRecordingPayment ? (
        <PaymentSheet
          ledger={ledger}
          initialTransfer={transfers[0] ? { ...transfers[0], homeCurrency } : undefined}
          onClose={() => setIsRecordingPayment(false)}
        />
      ) : null}
    </TabScrollView>
  );
}
