import type { Transfer } from '@waypurse/core/ledger/types';
import type { ReactElement } from 'react';

import { describeTransfer, getParticipantName } from '../../i18n/describeLedger';
import { useI18n } from '../../i18n/useI18n';
import type { Ledger } from '../../services/ledger';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { RowAmount } from '../ui/RowAmount';
import { Text } from '../ui/Text';

interface TransferCardProps {
  ledger: Ledger;
  transfer: Transfer;
  isEstimate: boolean;
  isDisabled: boolean;
  onSettle(): void;
}

export function TransferCard({
  ledger,
  transfer,
  isEstimate,
  isDisabled,
  onSettle,
}: TransferCardProps): ReactElement {
  const { t, format } = useI18n();
  const description = describeTransfer(t, ledger, transfer, 'pays');
  const amount = format.formatMoney(transfer.amount, ledger.trip.homeCurrency, { isEstimate });
  return (
    <Card>
      <Row gap="md">
        <Row gap="xs">
          <Avatar name={getParticipantName(t, ledger, transfer.fromId)} size={36} />
          <Icon name="arrow-forward" size={16} color="secondary" />
          <Avatar name={getParticipantName(t, ledger, transfer.toId)} size={36} />
        </Row>
        <Row fill wrap justify="space-between" lineGap="none">
          <Text weight="medium" shrink>
            {description}
          </Text>
          <RowAmount>{amount}</RowAmount>
        </Row>
      </Row>
      <Button
        variant="good"
        icon="checkmark"
        label={t('balances.markSettled')}
        aria-label={`${t('balances.markSettled')}: ${description} ${amount}`}
        disabled={isDisabled}
        onPress={onSettle}
      />
    </Card>
  );
}
