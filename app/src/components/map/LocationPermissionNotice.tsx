import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, View } from 'react-native';

import type { PermissionStatus } from '../../platform/platform';
import { usePlatform } from '../../platform/PlatformContext';
import { SPACING } from '../../theme/tokens';
import { PermissionNotice } from '../ui/PermissionNotice';
import { Text } from '../ui/Text';

/** Explains the map while the app has no location permission. It never prompts for it. */
export function LocationPermissionNotice({ hasPins }: { hasPins: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { location } = usePlatform();
  const [permission, setPermission] = useState<PermissionStatus>('granted');

  useFocusEffect(
    useCallback(() => {
      const refreshPermission = (): void => void location.getPermission().then(setPermission);
      refreshPermission();
      const subscription = AppState.addEventListener('change', refreshPermission);
      return () => subscription.remove();
    }, [location]),
  );

  if (permission === 'granted' || (permission === 'undetermined' && !hasPins)) return null;
  return (
    <View style={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm }}>
      {permission === 'denied' ? (
        <PermissionNotice message={t('map.permissionDenied')} />
      ) : (
        <Text size="xs" color="secondary">
          {t('map.permissionUnasked')}
        </Text>
      )}
    </View>
  );
}
