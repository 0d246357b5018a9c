import { useNavigation } from '@react-navigation/native';
import type { Trip } from '@waypurse/core/ledger/types';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TripEmoji } from './TripEmoji';
import { usePace } from './usePace';
import { useValueWhileFocused } from './useValueWhileFocused';
import { describeVerdict } from '../../i18n/describeBudget';
import { joinParts } from '../../i18n/i18n';
import { useI18n } from '../../i18n/useI18n';
import type { Ledger } from '../../services/ledger';
import { useLedger } from '../../stores/accountHooks';
import { useToday } from '../../stores/useToday';
import { RADII, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { BudgetBar } from '../budget/BudgetBar';
import { SyncBadge } from '../sync/SyncBadge';
import { TouchableCard } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { useMeasuredWidth } from '../ui/useMeasuredWidth';

function TripFigures({ ledger }: { ledger: Ledger }): ReactElement {
  const i18n = useI18n();
  const { t, format } = i18n;
  const pace = usePace(ledger);
  const { spent, budget } = pace;
  const { homeCurrency } = ledger.trip;
  const verdict = describeVerdict(i18n, pace, homeCurrency);
  return (
    <Column gap="sm">
      <Row align="baseline" wrap lineGap="none">
        <Text size="title" weight="bold">
          {format.formatMoney(spent.amount, homeCurrency, spent)}
        </Text>
        <Text size="sm" color="secondary">
          {budget
            ? t('budget.ofTotal', {
                amount: format.formatMoney(budget.total, homeCurrency, { trimZeroFraction: true }),
              })
            : t('trips.spent')}
        </Text>
      </Row>
      {budget ? <BudgetBar label={t('budget.used')} spent={spent.amount} budget={budget.total} /> : null}
      <Text size="sm" weight="medium" color={verdict.tone}>
        {joinParts(
          verdict.sentence,
          spent.unconvertedCount > 0 && t('rate.unconvertedShort', { count: spent.unconvertedCount }),
        )}
      </Text>
    </Column>
  );
}

export function TripCard({ trip }: { trip: Trip }): ReactElement {
  const { t, format } = useI18n();
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useToday();
  const ledger = useValueWhileFocused(useLedger(trip.id));
  const badge = useMeasuredWidth();

  // The badge is a sibling laid over the card, because a screen reader cannot reach a button inside a button.
  return (
    <View>
      <TouchableCard onPress={() => navigation.navigate('Trip', { tripId: trip.id })} style={styles.card}>
        <View style={styles.stripeMask}>
          <View style={[styles.stripe, { backgroundColor: trip.color }]} />
        </View>
        <Row gap="md" align="flex-start">
          <TripEmoji emoji={trip.emoji} color={trip.color} />
          <Column fill gap="xxs" style={styles.heading}>
            <Text size="lg" weight="bold" numberOfLines={3} style={{ marginRight: badge.width + SPACING.xs }}>
              {trip.name}
            </Text>
            <Text size="sm" color="secondary">
              {joinParts(
                format.formatDayRange(trip, today),
                ledger && t('trips.travellers', { count: ledger.participants.length }),
              )}
            </Text>
          </Column>
        </Row>
        {ledger ? <TripFigures ledger={ledger} /> : <View style={styles.placeholder} />}
      </TouchableCard>
      <SyncBadge tripId={trip.id} onLayout={badge.onLayout} style={styles.badge} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { paddingTop: 22 },
  stripeMask: { position: 'absolute', inset: 0, borderRadius: RADII.card, overflow: 'hidden' },
  stripe: { height: 6 },
  heading: { paddingTop: SPACING.xxs },
  badge: { position: 'absolute', top: 14, right: SPACING.lg },
  placeholder: { height: 72, borderRadius: RADII.field, backgroundColor: colors.fill },
}));
