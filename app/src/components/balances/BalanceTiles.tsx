import type { Balance } from '@waypurse/core/splits/balances';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { describeParticipant } from '../../i18n/describeLedger';
import { joinParts } from '../../i18n/i18n';
import { useI18n } from '../../i18n/useI18n';
import type { Ledger } from '../../services/ledger';
import { RADII, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { DetailRow } from '../ui/DetailRow';
import { FittedText } from '../ui/FittedText';
import { Row } from '../ui/Layout';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** With longer names or amounts, tiles stand two to a row instead of three. */
const MAX_NARROW_TEXT_LENGTH = 10;

const POSITION_TONES = { creditor: 'good', debtor: 'bad', even: 'neutral' } as const;

function getPosition({ net }: Balance): keyof typeof POSITION_TONES {
  if (net === 0) return 'even';
  return net > 0 ? 'creditor' : 'debtor';
}

interface BalanceTilesProps {
  ledger: Ledger;
  balances: Balance[];
  isEstimate: boolean;
}

/** Each participant's net. Tapping one shows what is behind it. */
export function BalanceTiles({ ledger, balances, isEstimate }: BalanceTilesProps): ReactElement {
  const { t, format } = useI18n();
  const { colors } = useTheme();
  const [openedId, setOpenedId] = useState<string | null>(null);
  const opened = balances.find((balance) => balance.participantId === openedId);
  const formatMoney = (amount: number): string =>
    format.formatMoney(amount, ledger.trip.homeCurrency, { isEstimate, showPlusSign: true });
  const describePosition = (balance: Balance): string =>
    t(`balances.${balance.participantId === ledger.selfId ? 'own' : 'other'}.${getPosition(balance)}`);

  const hasLongText =
    ledger.participants.some(
      ({ id, name }) => id !== ledger.selfId && name.length > MAX_NARROW_TEXT_LENGTH,
    ) || balances.some(({ net }) => formatMoney(net).length > MAX_NARROW_TEXT_LENGTH);
  const flexBasis = hasLongText || balances.length === 4 ? '45%' : '30%';

  return (
    <Row wrap align="stretch">
      {balances.map((balance) => {
        const { participantId } = balance;
        const tone = POSITION_TONES[getPosition(balance)];
        const isGuest = ledger.participants.some(({ id, role }) => id === participantId && role === 'guest');
        return (
          <Touchable
            key={participantId}
            onPress={() => setOpenedId(participantId)}
            style={[styles.tile, { flexBasis, backgroundColor: colors[`${tone}Tint`] }]}
          >
            <Text size="sm" weight="bold" numberOfLines={2} style={styles.name}>
              {joinParts(describeParticipant(t, ledger, participantId), isGuest && t('balances.guest'))}
            </Text>
            <Text size="xs" weight="medium" color={tone}>
              {describePosition(balance)}
            </Text>
            <FittedText size="lg" weight="bold" color={tone}>
              {formatMoney(balance.net)}
            </FittedText>
          </Touchable>
        );
      })}
      {opened ? (
        <Sheet title={describeParticipant(t, ledger, opened.participantId)} onClose={() => setOpenedId(null)}>
          <DetailRow label={t('balances.paid')} value={formatMoney(opened.paid)} />
          <DetailRow label={t('balances.share')} value={formatMoney(-opened.owed)} />
          {opened.sent > 0 ? <DetailRow label={t('balances.sent')} value={formatMoney(opened.sent)} /> : null}
          {opened.received > 0 ? (
            <DetailRow label={t('balances.received')} value={formatMoney(-opened.received)} />
          ) : null}
          <DetailRow isResult label={describePosition(opened)} value={formatMoney(opened.net)} />
        </Sheet>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1 },
  tile: {
    flexGrow: 1,

    gap: SPACING.xxs,
    padding: SPACING.md,
    paddingRight: SPACING.xs,
    borderRadius: RADII.row,
  },
});
