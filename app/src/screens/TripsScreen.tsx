import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useVerificationLink } from '../components/account/useMailedLinks';
import { useSyncIndicators } from '../components/sync/useSyncIndicators';
import { usePolling } from '../components/sync/useSyncTriggers';
import { TripList } from '../components/trip/TripList';
import { Avatar } from '../components/ui/Avatar';
import { Button } from '../components/ui/Button';
import { EmptyState, LoadingState } from '../components/ui/EmptyState';
import { Column, Row } from '../components/ui/Layout';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { useI18n } from '../i18n/useI18n';
import type { ScreenProps } from '../navigation/routes';
import { useAccountState } from '../stores/accountHooks';
import { useUser } from '../stores/appStores';
import { useToday } from '../stores/useToday';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/tokens';
import { createStylesHook } from '../theme/useTheme';

const BUTTON_HEIGHT = 56;

export function TripsScreen({ navigation }: ScreenProps<'Trips'>): ReactElement {
  const { t, format } = useI18n();
  const styles = useStyles();
  const user = useUser();
  const today = useToday();
  const bottom = useSafeAreaInsets().bottom + SPACING.lg;
  const trips = useAccountState((state) => state.trips);
  const isFirstSync = useAccountState((state) => state.lastSyncedAt === null && state.syncError === null);
  const { banner, headerButton } = useSyncIndicators();
  const openEditor = (): void => navigation.navigate('TripEditor', {});
  usePolling();
  useVerificationLink();

  function renderTrips(): ReactElement {
    if (trips.length > 0) {
      return (
        <>
          <TripList trips={trips} bottomInset={bottom + BUTTON_HEIGHT} />
          <Button
            icon="add"
            label={t('trips.new')}
            onPress={openEditor}
            style={[styles.newButton, { bottom }]}
          />
        </>
      );
    }
    if (isFirstSync) return <LoadingState message={t('trips.loading')} />;
    return (
      <EmptyState icon="airplane" title={t('trips.emptyTitle')} message={t('trips.emptyMessage')}>
        <Button icon="add" label={t('trips.createFirst')} onPress={openEditor} />
      </EmptyState>
    );
  }

  return (
    <Screen>
      <Row style={styles.header}>
        <Column fill>
          <Text size="sm" weight="medium" color="secondary">
            {format.formatDay(today, 'long')}
          </Text>
          <Text role="heading" size="display" weight="bold">
            {t('trips.title')}
          </Text>
        </Column>
        {headerButton}
        <Touchable aria-label={t('profile.title')} onPress={() => navigation.navigate('Profile')}>
          <Avatar name={user.display_name} size={MIN_TOUCH_SIZE} />
        </Touchable>
      </Row>
      {banner ? <View style={styles.banner}>{banner}</View> : null}
      {renderTrips()}
    </Screen>
  );
}

const useStyles = createStylesHook(({ shadows }) => ({
  header: { paddingLeft: 20, paddingRight: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  banner: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  newButton: {
    position: 'absolute',
    right: SPACING.lg,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 22,
    borderRadius: RADII.pill,
    boxShadow: shadows.accent,
  },
}));
