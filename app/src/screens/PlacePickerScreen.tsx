import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useExpenseForm } from '../components/expenseForm/ExpenseFormContext';
import { CategoryPin } from '../components/map/MapPin';
import { hasLocation } from '../components/map/pinIndex';
import { fitRegion } from '../components/map/regions';
import { Button } from '../components/ui/Button';
import { Column } from '../components/ui/Layout';
import { Notice } from '../components/ui/Notice';
import { FormHeader, Screen } from '../components/ui/Screen';
import { getCategoryInfo } from '../i18n/describeLedger';
import type { ScreenProps } from '../navigation/routes';
import { usePlatform } from '../platform/PlatformContext';
import { SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

export function PlacePickerScreen({ navigation }: ScreenProps<'PlacePicker'>): ReactElement {
  const { t } = useTranslation();
  const { MapSurface } = usePlatform();
  const { isDark } = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.md;
  const { ledger, draft, updateDraft } = useExpenseForm();
  const [location, setLocation] = useState(draft.location);
  const [initialRegion] = useState(() => {
    const center = draft.location ?? ledger.expenses.find(hasLocation)?.location;
    return fitRegion(center ? [center] : []);
  });
  const { icon, color } = getCategoryInfo(t, draft.category ?? 'other', ledger.categories);
  const markers = location
    ? [
        {
          key: 'picked',
          coordinates: location,
          label: t('place.picked'),
          content: <CategoryPin icon={icon} color={color} />,
        },
      ]
    : [];

  function applyLocation(): void {
    updateDraft({ location });
    navigation.goBack();
  }

  return (
    <Screen>
      <FormHeader title={t('place.pick')} />
      <MapSurface
        targetRegion={initialRegion}
        markers={markers}
        isDark={isDark}
        bottomInset={0}
        onPress={setLocation}
      />
      <Column style={{ paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom }}>
        {location ? (
          <Button label={t('place.use')} onPress={applyLocation} />
        ) : (
          <Notice tone="neutral" icon="location" message={t('place.instruction')} />
        )}
      </Column>
    </Screen>
  );
}
