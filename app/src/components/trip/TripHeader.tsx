import { useNavigation } from '@react-navigation/native';
import { computePace } from '@waypurse/core/budget/pace';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { describePhase } from '../../i18n/describeBudget';
import { useI18n } from '../../i18n/useI18n';
import type { Ledger } from '../../services/ledger';
import { useToday } from '../../stores/useToday';
import { SPACING } from '../../theme/tokens';
import { ExportSheet } from '../export/ExportSheet';
import { useSyncIndicators } from '../sync/useSyncIndicators';
import { IconButton } from '../ui/Button';
import { Header } from '../ui/Screen';

export function TripHeader({ ledger }: { ledger: Ledger }): ReactElement {
  const i18n = useI18n();
  const navigation = useNavigation();
  const today = useToday();
  const { trip } = ledger;
  const { banner, headerButton } = useSyncIndicators(trip.id);
  const [isExporting, setIsExporting] = useState(false);
  return (
    <>
      <Header title={trip.name} subtitle={describePhase(i18n, computePace(trip, [], today))}>
        {headerButton}
        <IconButton icon="share" label={i18n.t('export.title')} onPress={() => setIsExporting(true)} />
        <IconButton
          icon="create"
          label={i18n.t('tripEditor.edit')}
          onPress={() => navigation.navigate('TripEditor', { tripId: trip.id })}
        />
      </Header>
      {banner ? (
        <View style={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md }}>{banner}</View>
      ) : null}
      {isExporting ? <ExportSheet ledger={ledger} onClose={() => setIsExporting(false)} /> : null}
    </>
  );
}
