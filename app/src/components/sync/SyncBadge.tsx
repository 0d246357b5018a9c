import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type SyncSummary, useOpenSyncSheet, useSyncSummary } from './useSyncSummary';
import { Badge, type BadgeProps } from '../ui/Badge';
import { Touchable, type TouchableProps } from '../ui/Touchable';

function getBadgeProps(t: TFunction, { decisionCount, queuedCount }: SyncSummary): BadgeProps {
  if (decisionCount > 0)
    return { tone: 'bad', icon: 'alert-circle', label: t('sync.toDecide', { count: decisionCount }) };
  if (queuedCount > 0)
    return { tone: 'warning', icon: 'cloud-upload', label: t('sync.toSync', { count: queuedCount }) };
  return { tone: 'good', icon: 'checkmark', label: t('sync.synced') };
}

export function SyncBadge({ tripId, style, ...props }: TouchableProps & { tripId: string }): ReactElement {
  const { t } = useTranslation();
  const summary = useSyncSummary(tripId);
  return (
    <Touchable onPress={useOpenSyncSheet()} style={[{ justifyContent: 'center' }, style]} {...props}>
      <Badge {...getBadgeProps(t, summary)} />
    </Touchable>
  );
}
