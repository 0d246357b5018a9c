import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenSyncSheet, useSyncSummary } from './useSyncSummary';
import { IconButton } from '../ui/Button';
import { Notice } from '../ui/Notice';

const OFFLINE_BANNER_MS = 6000;

/** Returns whether `condition` has held for `delayMs`. */
function useHasLasted(condition: boolean, delayMs: number): boolean {
  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => {
    if (!condition) return undefined;
    const timer = setTimeout(() => setHasLasted(true), delayMs);
    return () => {
      clearTimeout(timer);
      setHasLasted(false);
    };
  }, [condition, delayMs]);
  return hasLasted;
}

/** Being offline is normal on a trip, so its banner soon shrinks to a header button. Decisions keep their banner. */
export function useSyncIndicators(tripId?: string): {
  banner: ReactElement | null;
  headerButton: ReactElement | null;
} {
  const { t } = useTranslation();
  const openSyncSheet = useOpenSyncSheet();
  const { connection, queuedCount, decisionCount } = useSyncSummary(tripId);
  const isCollapsed = useHasLasted(connection === 'offline', OFFLINE_BANNER_MS);
  const showsOfflineBanner = connection === 'offline' && !isCollapsed;

  let banner: ReactElement | null = null;
  if (showsOfflineBanner) {
    const message = queuedCount > 0 ? t('sync.offlineQueued', { count: queuedCount }) : t('sync.offlineIdle');
    banner = <Notice tone="warning" icon="cloud-offline" message={message} onPress={openSyncSheet} />;
  } else if (decisionCount > 0) {
    banner = (
      <Notice
        tone="bad"
        message={t('sync.decisionBanner', { count: decisionCount })}
        onPress={openSyncSheet}
      />
    );
  }

  const headerButton =
    connection === 'connected' || showsOfflineBanner ? null : (
      <IconButton
        icon="cloud-offline"
        color="warning"
        label={t(`sync.connection.${connection}`)}
        onPress={openSyncSheet}
      />
    );
  return { banner, headerButton };
}
