import type { MinorUnits } from '@waypurse/core/money/amount';
import { convertToHome } from '@waypurse/core/rates/conversion';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ReferenceRate } from './useReferenceRate';
import { describeRate, describeRateOrigin } from '../../i18n/describeRate';
import { useI18n } from '../../i18n/useI18n';
import type { ExpenseDraft } from '../../services/expenseDraft';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const STATUS_BADGES = {
  live: { tone: 'good', icon: 'checkmark' },
  manual: { tone: 'accent', icon: 'create' },
  pending: { tone: 'warning', icon: 'time' },
  unsupported: { tone: 'bad', icon: 'alert-circle' },
} as const;

interface RateLineProps {
  draft: ExpenseDraft;
  amountLocal: MinorUnits | null;
  reference: ReferenceRate;
  showsOrigin: boolean;
  onPress(): void;
}

/** The converted amount, the rate and its status, under the amount field. */
export function RateLine({
  draft,
  amountLocal,
  reference,
  showsOrigin,
  onPress,
}: RateLineProps): ReactElement {
  const i18n = useI18n();
  const { t, format } = i18n;
  const { source, value } = draft.rate;
  const isPending = source === 'pending';
  const status = isPending && reference.status === 'unsupported' ? 'unsupported' : source;

  return (
    <Row justify="center" gap="xs">
      <Touchable accessibilityHint={t('rate.openHint')} onPress={onPress} style={styles.summary}>
        <Row justify="center" wrap lineGap="none">
          {value && amountLocal ? (
            <Text size="lg" weight="bold">
              {format.formatMoney(convertToHome(amountLocal, value, draft), draft.homeCurrency, {
                isEstimate: isPending,
              })}
            </Text>
          ) : null}
          <Text size="sm" color="secondary">
            {value ? describeRate(i18n, value, draft) : t('rate.noneYet')}
          </Text>
          <Badge {...STATUS_BADGES[status]} label={t(`rate.status.${status}`)} />
        </Row>
        {showsOrigin && value ? (
          <Text size="xs" color="secondary" align="center">
            {describeRateOrigin(i18n, draft.rate)}
          </Text>
        ) : null}
      </Touchable>
      {status === 'pending' ? (
        <Button variant="link" label={t('common.retry')} onPress={reference.retry} />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { flexShrink: 1, justifyContent: 'center' },
});
