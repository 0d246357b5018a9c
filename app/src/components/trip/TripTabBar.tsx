import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { TripTabRoutes } from '../../navigation/routes';
import { applyOpacity } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import { RADII, SPACING } from '../../theme/tokens';
import { createStylesHook, useTheme } from '../../theme/useTheme';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useMeasuredWidth } from '../ui/useMeasuredWidth';

const TAB_ICONS: Record<keyof TripTabRoutes, IconName> = {
  Overview: 'pie-chart',
  Expenses: 'receipt',
  Map: 'map',
  Balances: 'swap-horizontal',
  Members: 'people',
};
const TAB_BAR_HEIGHT = 60;
const NARROW_WIDTH = 360;

/** Returns the height that the floating tab bar covers at the bottom of a tab. */
export function useTabBarInset(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.md) + TAB_BAR_HEIGHT;
}

export function TripTabBar({
  state,
  navigation,
  tripId,
}: BottomTabBarProps & { tripId: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottom = useTabBarInset() - TAB_BAR_HEIGHT;
  const { width, onLayout } = useMeasuredWidth();
  const { colors } = useTheme();
  const isMapOpen = state.routes[state.index]?.name === 'Map';
  const isNarrow = width > 0 && width < NARROW_WIDTH;

  return (
    <Row
      onLayout={onLayout}
      gap={isNarrow ? 'xs' : 'sm'}
      style={[styles.bar, { bottom, paddingHorizontal: isNarrow ? SPACING.xs : SPACING.md }]}
    >
      {isMapOpen ? null : (
        <LinearGradient
          colors={[applyOpacity(colors.page, 0), colors.page]}
          locations={[0, 0.55]}
          style={[styles.fade, { bottom: -bottom }]}
        />
      )}
      <Row role="tablist" fill gap="none" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TripTabRoutes;
          const isActive = index === state.index;
          const color = isActive ? 'accent' : 'secondary';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isActive}
              onPress={() => navigation.navigate(name, route.params)}
              style={styles.tab}
            >
              <Icon name={TAB_ICONS[name]} size={22} color={color} isFilled={isActive} />
              <Text
                size="xxs"
                weight={isActive ? 'bold' : 'medium'}
                color={color}
                numberOfLines={1}
                allowFontScaling={false}
                style={isNarrow ? styles.narrowLabel : null}
              >
                {t(`tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      <Touchable
        aria-label={t('expense.add')}
        onPress={() => navigation.navigate('Expense', { tripId })}
        style={styles.addButton}
      >
        <Icon name="add" size={30} color="onFill" />
      </Touchable>
    </Row>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  bar: { position: 'absolute', left: 0, right: 0 },
  fade: { position: 'absolute', top: -SPACING.lg, left: 0, right: 0, pointerEvents: 'none' },
  tabs: {
    height: TAB_BAR_HEIGHT,
    paddingHorizontal: 6,
    borderRadius: RADII.pill,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
  },
  tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xxs, height: '100%' },
  narrowLabel: { fontSize: 10 },
  addButton: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accentFill,
    boxShadow: shadows.accent,
  },
}));
