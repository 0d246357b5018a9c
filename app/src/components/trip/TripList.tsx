import { FlashList } from '@shopify/flash-list';
import { getTripPhase, type TripPhase } from '@waypurse/core/budget/pace';
import type { Day } from '@waypurse/core/calendar';
import type { Trip } from '@waypurse/core/ledger/types';
import { compareStrings } from '@waypurse/core/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TripCard } from './TripCard';
import { useToday } from '../../stores/useToday';
import { SPACING } from '../../theme/tokens';
import { useRefreshControl } from '../sync/useSyncTriggers';
import { SectionLabel } from '../ui/SectionLabel';

const PHASE_ORDER: TripPhase[] = ['active', 'upcoming', 'ended'];

/** Lists each phase that has trips, followed by its trips, nearest to today first. */
function listByPhase(trips: readonly Trip[], today: Day): (TripPhase | Trip)[] {
  return PHASE_ORDER.flatMap((phase) => {
    const phaseTrips = trips
      .filter((trip) => getTripPhase(trip, today) === phase)
      .sort((left, right) => compareStrings(left.startDate, right.startDate));
    if (phase !== 'upcoming') phaseTrips.reverse();
    return phaseTrips.length > 0 ? [phase, ...phaseTrips] : [];
  });
}

export function TripList({
  trips,
  bottomInset,
}: {
  trips: readonly Trip[];
  bottomInset: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <FlashList
      data={listByPhase(trips, useToday())}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={useRefreshControl()}
      contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom: bottomInset }}
      renderItem={({ item }) => (
        <View style={{ paddingBottom: SPACING.md }}>
          {typeof item === 'string' ? (
            <SectionLabel label={t(`trips.phase.${item}`)} />
          ) : (
            <TripCard trip={item} />
          )}
        </View>
      )}
    />
  );
}
