import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { AppState, RefreshControl, type RefreshControlProps } from 'react-native';

import { useAccount } from '../../stores/accountHooks';
import { useTheme } from '../../theme/useTheme';
import { type Action, useAction } from '../ui/useAction';

/** Polls the server while the calling screen is focused and the app is in the foreground. */
export function usePolling(): void {
  const { syncLoop } = useAccount();
  useFocusEffect(
    useCallback(() => {
      let stopPolling: (() => void) | null = syncLoop.startPolling();
      const subscription = AppState.addEventListener('change', (state) => {
        stopPolling?.();
        stopPolling = state === 'active' ? syncLoop.startPolling() : null;
      });
      return () => {
        stopPolling?.();
        subscription.remove();
      };
    }, [syncLoop]),
  );
}

export function useManualSync(errorDisplay: 'inline' | 'toast'): Action<[]> {
  const account = useAccount();
  return useAction(async () => {
    account.retryPendingRates();
    const error = await account.syncLoop.restart();
    if (error) throw error;
  }, errorDisplay);
}

/** Returns a scroll view's pull-to-refresh control. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const sync = useManualSync('toast');
  return (
    <RefreshControl
      refreshing={sync.isRunning}
      onRefresh={sync.run}
      tintColor={colors.accent}
      colors={[colors.accentFill]}
    />
  );
}
