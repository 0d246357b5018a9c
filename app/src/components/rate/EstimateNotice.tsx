import type { Total } from '@waypurse/core/ledger/totals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useManualSync } from '../sync/useSyncTriggers';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Says that a total includes estimates, or leaves out expenses that have no rate yet. */
export function EstimateNotice({ total }: { total: Total }): ReactElement | null {
  const { t } = useTranslation();
  const retry = useManualSync('toast');
  if (!total.isEstimate) return null;
  const message =
    total.unconvertedCount > 0
      ? t('rate.unconverted', { count: total.unconvertedCount })
      : t('rate.includesEstimates');
  return (
    <Notice tone="warning" icon="time" message={message}>
      <Button variant="link" label={t('common.retry')} isBusy={retry.isRunning} onPress={retry.run} />
    </Notice>
  );
}
