import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Text, View } from 'react-native';
import { PROVIDER_DEFAULT, PROVIDER_GOOGLE } from 'react-native-maps';

import { FONT_FAMILIES, FONT_SIZES, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import type { MapSurfaceProps } from '../platform';
import { NativeMap } from './NativeMap';

function GoogleMap(props: MapSurfaceProps): ReactElement {
  // Android reads the colour scheme only when it creates the map.
  return <NativeMap key={String(props.isDark)} provider={PROVIDER_GOOGLE} {...props} />;
}

function AppleMap(props: MapSurfaceProps): ReactElement {
  return <NativeMap provider={PROVIDER_DEFAULT} {...props} />;
}

function UnavailableMap({ bottomInset }: MapSurfaceProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.surface, { paddingBottom: bottomInset }]}>
      <Text style={styles.message}>{t('map.unavailable')}</Text>
    </View>
  );
}

/** Without a key, Google's map crashes the app on Android and is not linked on iOS. */
export function selectMapSurface(hasMapsKey: boolean): ComponentType<MapSurfaceProps> {
  if (hasMapsKey) return GoogleMap;
  return Platform.OS === 'ios' ? AppleMap : UnavailableMap;
}

const useStyles = createStylesHook(({ colors }) => ({
  surface: { flex: 1, justifyContent: 'center', paddingHorizontal: SPACING.xl, backgroundColor: colors.fill },
  message: {
    color: colors.secondary,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: FONT_SIZES.md,
    textAlign: 'center',
  },
}));
