import { type ReactElement, useState } from 'react';

import { ConflictSheet } from './ConflictSheet';
import { describeRow } from './describeRow';
import { RejectionNotice } from './RejectionNotice';
import { useSyncSummary } from './useSyncSummary';
import { useManualSync } from './useSyncTriggers';
import { describeInstant } from '../../i18n/describeDay';
import { useI18n } from '../../i18n/useI18n';
import { type Conflict, isConflict } from '../../services/decisions';
import { useAccountState, useLedger } from '../../stores/accountHooks';
import { useToday } from '../../stores/useToday';
import { SWATCHES } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { DetailRow } from '../ui/DetailRow';
import { IconTile } from '../ui/Icon';
import { ListRow, MenuRow } from '../ui/ListRow';
import { ErrorNotice } from '../ui/Notice';
import { SectionLabel } from '../ui/SectionLabel';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

/** Later decisions appear as these are settled. */
const MAX_VISIBLE_DECISIONS = 20;

function ConflictRow({ conflict }: { conflict: Conflict }): ReactElement {
  const i18n = useI18n();
  const ledger = useLedger(conflict.tripId);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <MenuRow
        icon="git-compare"
        color={SWATCHES.coral}
        title={describeRow(i18n, conflict.current, ledger).title}
        subtitle={i18n.t('conflict.choose')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? <ConflictSheet conflict={conflict} onClose={() => setIsOpen(false)} /> : null}
    </>
  );
}

export function SyncSheet({ onClose }: { onClose(): void }): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const today = useToday();
  const { connection, queuedCount } = useSyncSummary();
  const { trips, decisions, queuedRowCounts, lastSyncedAt } = useAccountState((state) => state);
  const sync = useManualSync('inline');
  const isConnected = connection === 'connected';

  return (
    <Sheet title={t('sync.title')} onClose={onClose}>
      <ListRow
        leading={
          <IconTile
            icon={isConnected ? 'cloud-done' : 'cloud-offline'}
            color={isConnected ? SWATCHES.green : SWATCHES.coral}
          />
        }
        title={t(`sync.connection.${connection}`)}
        subtitle={
          lastSyncedAt === null
            ? t('sync.neverSynced')
            : t('sync.lastSynced', { time: describeInstant(i18n, lastSyncedAt, today) })
        }
      />

      {decisions.length > 0 ? <SectionLabel label={t('sync.needsDecision')} /> : null}
      {decisions
        .slice(0, MAX_VISIBLE_DECISIONS)
        .map((decision) =>
          isConflict(decision) ? (
            <ConflictRow key={decision.editId} conflict={decision} />
          ) : (
            <RejectionNotice key={decision.editId} rejection={decision} onNavigate={onClose} />
          ),
        )}
      {decisions.length > MAX_VISIBLE_DECISIONS ? (
        <Text color="secondary">
          {t('common.andMore', { count: decisions.length - MAX_VISIBLE_DECISIONS })}
        </Text>
      ) : null}

      {queuedCount > 0 ? <SectionLabel label={t('sync.waiting')} /> : null}
      {queuedRowCounts.map(({ tripId, table, rowCount }) => (
        <DetailRow
          key={tripId + table}
          label={trips.find((trip) => trip.id === tripId)?.name ?? t('sync.deletedTrip')}
          value={t(`sync.queued.${table}`, { count: rowCount })}
        />
      ))}
      <Text size="sm" color="secondary">
        {t(queuedCount > 0 ? 'sync.queuedExplanation' : 'sync.nothingQueued')}
      </Text>

      <ErrorNotice message={isConnected ? null : sync.errorMessage} />
      <Button label={t('sync.syncNow')} icon="sync" isBusy={sync.isRunning} onPress={sync.run} />
    </Sheet>
  );
}
