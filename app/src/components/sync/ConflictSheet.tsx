import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { describeRow } from './describeRow';
import { describeInstant } from '../../i18n/describeDay';
import { joinParts } from '../../i18n/i18n';
import { useI18n } from '../../i18n/useI18n';
import { type Conflict, discardOwnCopy, keepOwnCopy, type RowCopy } from '../../services/decisions';
import { useAccount, useLedger } from '../../stores/accountHooks';
import { useToday } from '../../stores/useToday';
import { RADII, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { ErrorNotice } from '../ui/Notice';
import { OptionCard } from '../ui/OptionCard';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useAction } from '../ui/useAction';

/** Lists the fields in which `copy` differs from `otherCopy`. Against a deletion, the first field always shows. */
function Differences({ copy, otherCopy }: { copy: RowCopy; otherCopy: RowCopy }): ReactElement {
  const i18n = useI18n();
  const styles = useStyles();
  const ledger = useLedger(copy.tripId);
  if (copy.data.deleted) {
    return (
      <Row>
        <Badge tone="bad" icon="trash" label={i18n.t('conflict.deleted')} />
      </Row>
    );
  }

  const otherFields = describeRow(i18n, otherCopy, ledger).fields;
  const fields = describeRow(i18n, copy, ledger).fields.filter(
    (field, index) => field.value !== otherFields[index]?.value || (index === 0 && otherCopy.data.deleted),
  );
  return (
    <>
      {fields.map(({ label, value }) => (
        <Row key={label} gap="lg" justify="space-between">
          <Text size="sm" color="secondary">
            {label}
          </Text>
          <View style={styles.value}>
            <Text size="sm" weight="bold" color="warning">
              {value || i18n.t('common.none')}
            </Text>
          </View>
        </Row>
      ))}
    </>
  );
}

export function ConflictSheet({ conflict, onClose }: { conflict: Conflict; onClose(): void }): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const account = useAccount();
  const today = useToday();
  const ledger = useLedger(conflict.tripId);
  const [keepsOwn, setKeepsOwn] = useState(false);
  const { current } = conflict;

  const companion = ledger?.participants.find(
    ({ userId }) => userId !== null && userId === current.editedBy && userId !== account.userId,
  );
  const author = companion ? 'companion' : 'unknown';
  const values = { name: companion?.name ?? '', kind: t(`sync.rowKind.${conflict.table}`) };
  const resolution = useAction(async () => {
    await (keepsOwn ? keepOwnCopy(account, conflict) : discardOwnCopy(account, conflict));
    onClose();
  });

  return (
    <Sheet title={t('conflict.title', { title: describeRow(i18n, current, ledger).title })} onClose={onClose}>
      <Text size="sm" color="secondary">
        {t(`conflict.${author}.explanation`, values)}
      </Text>
      <OptionCard
        title={t(`conflict.${author}.version`, values)}
        subtitle={joinParts(t('conflict.newer'), describeInstant(i18n, current.data.updated_at, today))}
        isSelected={!keepsOwn}
        onSelect={() => setKeepsOwn(false)}
      >
        <Differences copy={current} otherCopy={conflict} />
      </OptionCard>
      <OptionCard
        title={t('conflict.own.version')}
        subtitle={describeInstant(i18n, conflict.data.updated_at, today)}
        isSelected={keepsOwn}
        onSelect={() => setKeepsOwn(true)}
      >
        <Differences copy={conflict} otherCopy={current} />
      </OptionCard>
      <ErrorNotice message={resolution.errorMessage} />
      <Button label={t(`conflict.${keepsOwn ? 'own' : author}.keep`, values)} onPress={resolution.run} />
    </Sheet>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  value: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.field,
    backgroundColor: colors.warningTint,
  },
}));
