import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useTabBarInset } from './TripTabBar';
import { SPACING } from '../../theme/tokens';
import { useRefreshControl } from '../sync/useSyncTriggers';

/** A tab's scrolling content, with pull to refresh and room for the tab bar. */
export function TabScrollView({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = useTabBarInset() + SPACING.lg;
  return (
    <ScrollView
      refreshControl={useRefreshControl()}
      contentContainerStyle={{ flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom }}
    >
      {children}
    </ScrollView>
  );
}
