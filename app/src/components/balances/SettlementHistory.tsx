import { toLocalDay } from '@waypurse/core/calendar';
import { isLikelyDuplicateSettlement } from '@waypurse/core/ledger/duplicates';
import type { Settlement } from '@waypurse/core/ledger/types';
import type { Balance } from '@waypurse/core/splits/balances';
import type { ReactElement } from 'react';

import { describeDay } from '../../i18n/describeDay';
import { describeTransfer } from '../../i18n/describeLedger';
import { useI18n } from '../../i18n/useI18n';
import type { Ledger, Tracked } from '../../services/ledger';
import { useToday } from '../../stores/useToday';
import { RADII, SPACING, SWATCHES } from '../../theme/tokens';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';

interface SettlementHistoryProps {
  ledger: Ledger;
  balances: Balance[];
  isDisabled: boolean;
  onUndo(settlement: Tracked<Settlement>): void;
}

export function SettlementHistory({
  ledger,
  balances,
  isDisabled,
  onUndo,
}: SettlementHistoryProps): ReactElement | null {
  const i18n = useI18n();
  const { t, format } = i18n;
  const today = useToday();
  if (ledger.settlements.length === 0) return null;
  return (
    <>
      <SectionLabel label={t('balances.settled')} />
      {[...ledger.settlements].reverse().map((settlement) => {
        const title = `${describeTransfer(t, ledger, settlement, 'paid')} ${format.formatMoney(settlement.amount, settlement.homeCurrency)}`;
        return (
          <Card key={settlement.id} style={{ gap: 0, paddingVertical: SPACING.xs, borderRadius: RADII.row }}>
            <ListRow
              leading={<IconTile icon="checkmark" color={SWATCHES.green} size={36} />}
              title={title}
              subtitle={describeDay(i18n, toLocalDay(new Date(settlement.settledAt)), today, 'long')}
              trailing={
                <Button
                  variant="link"
                  label={t('common.undo')}
                  aria-label={`${t('common.undo')}: ${title}`}
                  disabled={isDisabled}
                  onPress={() => onUndo(settlement)}
                />
              }
            />
            {isLikelyDuplicateSettlement(settlement, ledger.settlements, balances) ? (
              <Row style={{ paddingBottom: SPACING.sm }}>
                <Badge tone="warning" label={t('expenses.duplicate')} />
              </Row>
            ) : null}
          </Card>
        );
      })}
    </>
  );
}
