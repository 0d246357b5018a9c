import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { compareExpenses } from '@waypurse/core/ledger/expense';
import type { Expense } from '@waypurse/core/ledger/types';
import { dequal } from 'dequal/lite';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { CategoryPin, ClusterPin } from './MapPin';
import { createPinIndex, type Located, type Pin } from './pinIndex';
import { fitRegion } from './regions';
import { describeHomeAmount, getCategoryInfo, getExpenseTitle } from '../../i18n/describeLedger';
import { joinParts } from '../../i18n/i18n';
import { useI18n } from '../../i18n/useI18n';
import type { MapMarker, MapRegion } from '../../platform/platform';
import { usePlatform } from '../../platform/PlatformContext';
import type { Ledger, Tracked } from '../../services/ledger';
import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { ExpenseRow } from '../expense/ExpenseRow';
import { useTabBarInset } from '../trip/TripTabBar';
import { IconButton } from '../ui/Button';
import { Column } from '../ui/Layout';
import { Sheet } from '../ui/Sheet';
import { useMeasuredWidth } from '../ui/useMeasuredWidth';

type LocatedExpense = Tracked<Expense> & Located;

/** About 100 m, which separates every cluster that can be zoomed apart. */
const MIN_CLUSTER_DELTA = 0.001;

function fitExpenses(expenses: LocatedExpense[], minDelta?: number): MapRegion {
  return fitRegion(
    expenses.map((expense) => expense.location),
    minDelta,
  );
}

export function ExpenseMap({
  ledger,
  expenses,
}: {
  ledger: Ledger;
  expenses: LocatedExpense[];
}): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const { MapSurface } = usePlatform();
  const { isDark } = useTheme();
  const navigation = useNavigation();
  const bottomInset = useTabBarInset();
  const { width, onLayout } = useMeasuredWidth();
  const [listedExpenses, setListedExpenses] = useState<LocatedExpense[] | null>(null);
  const listPins = useMemo(() => createPinIndex(expenses), [expenses]);

  // The map refits when the extent of the pins changes, and otherwise stays where the user moved it.
  const fittedRegion = useMemo(() => fitExpenses(expenses), [expenses]);
  const [camera, setCamera] = useState({ fittedRegion, targetRegion: fittedRegion });
  if (expenses.length > 0 && !dequal(camera.fittedRegion, fittedRegion))
    setCamera({ fittedRegion, targetRegion: fittedRegion });
  const [visibleRegion, setVisibleRegion] = useState(fittedRegion);
  const moveTo = (region: MapRegion): void => setCamera({ fittedRegion, targetRegion: { ...region } });

  function openExpense({ id }: Expense): void {
    setListedExpenses(null);
    navigation.navigate('Expense', { tripId: ledger.trip.id, expenseId: id });
  }

  function toMarker(pin: Pin<LocatedExpense>): MapMarker {
    if (pin.kind === 'cluster') {
      return {
        key: `${pin.id} ${pin.count}`,
        coordinates: pin.coordinates,
        label: t('map.cluster', { count: pin.count }),
        content: <ClusterPin count={pin.count} />,
        onPress: () =>
          pin.canZoomApart
            ? moveTo(fitExpenses(pin.listItems(), MIN_CLUSTER_DELTA))
            : setListedExpenses(pin.listItems().sort(compareExpenses)),
      };
    }
    const { item: expense } = pin;
    const { icon, color } = getCategoryInfo(t, expense.category, ledger.categories);
    return {
      key: `${expense.id} ${icon} ${color}`,
      coordinates: expense.location,
      label: t('map.pin', {
        expense: joinParts(getExpenseTitle(t, expense, ledger.categories), describeHomeAmount(i18n, expense)),
      }),
      content: <CategoryPin icon={icon} color={color} />,
      onPress: () => openExpense(expense),
    };
  }

  const { categories, participants, selfId } = ledger;
  return (
    <Column fill onLayout={onLayout}>
      {width > 0 ? (
        <MapSurface
          targetRegion={camera.targetRegion}
          markers={listPins(visibleRegion, width).map(toMarker)}
          isDark={isDark}
          bottomInset={bottomInset}
          onRegionChange={setVisibleRegion}
        />
      ) : null}
      <IconButton
        icon="scan"
        label={t('map.showAll')}
        onPress={() => moveTo(fittedRegion)}
        style={[styles.fitButton, { bottom: bottomInset + SPACING.md }]}
      />
      {listedExpenses ? (
        <Sheet
          title={t('map.cluster', { count: listedExpenses.length })}
          isFullHeight
          onClose={() => setListedExpenses(null)}
        >
          <BottomSheetFlatList<LocatedExpense>
            data={listedExpenses}
            keyExtractor={(expense) => expense.id}
            contentContainerStyle={styles.list}
            renderItem={({ item }) => (
              <ExpenseRow expense={item} onOpen={openExpense} {...{ categories, participants, selfId }} />
            )}
          />
        </Sheet>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  fitButton: { position: 'absolute', right: 18 },
  list: { gap: SPACING.sm },
});
