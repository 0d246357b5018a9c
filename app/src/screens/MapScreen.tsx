import { useNavigation } from '@react-navigation/native';
import type { CategoryKey } from '@waypurse/core/ledger/types';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { CategoryChips } from '../components/category/CategoryChips';
import { ExpenseMap } from '../components/map/ExpenseMap';
import { LocationPermissionNotice } from '../components/map/LocationPermissionNotice';
import { hasLocation } from '../components/map/pinIndex';
import { useOpenLedger } from '../components/trip/OpenLedgerContext';
import { TabScrollView } from '../components/trip/TabScrollView';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Column } from '../components/ui/Layout';
import { SPACING } from '../theme/tokens';

export function MapScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ledger = useOpenLedger();
  const [categories, setCategories] = useState<CategoryKey[]>([]);
  const located = useMemo(() => ledger.expenses.filter(hasLocation), [ledger.expenses]);
  const visible = useMemo(
    () => located.filter(({ category }) => categories.length === 0 || categories.includes(category)),
    [categories, located],
  );

  return (
    <Column fill>
      <LocationPermissionNotice hasPins={located.length > 0} />
      {located.length > 0 ? (
        <Column fill>
          <ExpenseMap ledger={ledger} expenses={visible} />
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.filters}
            contentContainerStyle={styles.filterContent}
          >
            <CategoryChips
              expenses={located}
              customCategories={ledger.categories}
              selection={categories}
              onChange={setCategories}
            />
          </ScrollView>
        </Column>
      ) : (
        <TabScrollView>
          <EmptyState icon="map" title={t('map.emptyTitle')} message={t('map.emptyMessage')}>
            <Button
              variant="link"
              icon="add"
              label={t('map.addLocated')}
              onPress={() => navigation.navigate('Expense', { tripId: ledger.trip.id })}
            />
          </EmptyState>
        </TabScrollView>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  filters: { position: 'absolute', top: SPACING.md, left: 0, right: 0 },
  filterContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
