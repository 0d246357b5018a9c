import type { DecimalString, MinorUnits } from '@waypurse/core/money/amount';
import { convertToHome, isSuspiciousRate } from '@waypurse/core/rates/conversion';
import { createManualRate, type ExpenseRate } from '@waypurse/core/rates/expenseRate';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ManualRateFields } from './ManualRateFields';
import { describeMarkup, describeRate, describeRateOrigin } from '../../i18n/describeRate';
import { joinParts } from '../../i18n/i18n';
import { useI18n } from '../../i18n/useI18n';
import type { ExpenseDraft } from '../../services/expenseDraft';
import {
  createRateDraft,
  parseManualRate,
  type RateDraft,
  toTypedRate,
  updateCashRates,
} from '../../services/rateDraft';
import type { RateProgress } from '../../services/rates/rateWatch';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { ChoiceRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { OptionCard } from '../ui/OptionCard';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const OWN_RATE_METHODS = ['typed', 'cash'] as const;

interface RateSheetProps {
  expense: ExpenseDraft;
  amountLocal: MinorUnits | null;
  reference: RateProgress;
  /** The rate of the trip's latest expense in this currency. */
  latestTripRate: DecimalString | null;
  /** Input from an earlier visit that was closed without applying it. */
  unappliedDraft?: RateDraft;
  onDraftChange(draft: RateDraft): void;
  onApply(changes: Pick<ExpenseDraft, 'rate' | 'cashRates'>): void;
  onClose(): void;
}

function RateOptions({
  expense,
  amountLocal,
  reference,
  latestTripRate,
  unappliedDraft,
  onDraftChange,
  onApply,
  onClose,
}: RateSheetProps): ReactElement {
  const i18n = useI18n();
  const { t, format } = i18n;
  const { currency, homeCurrency } = expense;
  const isUnsupported = reference.status === 'unsupported';
  const referenceValue = reference.rate.value;
  const [draft, setDraft] = useState(
    () => unappliedDraft ?? createRateDraft(expense, amountLocal, isUnsupported, format),
  );
  const [isSubmitted, setIsSubmitted] = useState(false);

  const parsed =
    draft.method === 'reference'
      ? null
      : parseManualRate(draft, { currency, homeCurrency, amountLocal, decimalMark: format.decimalMark });
  const manualRate = parsed?.ok ? parsed.value : null;
  const isSuspicious =
    manualRate !== null && referenceValue !== null && isSuspiciousRate(manualRate, referenceValue);
  const ownMethod = OWN_RATE_METHODS.find((method) => method === draft.method);

  function changeDraft(changes: Partial<RateDraft>): void {
    const changedDraft = { ...draft, ...changes };
    setDraft(changedDraft);
    onDraftChange(changedDraft);
    setIsSubmitted(false);
  }

  function applyRate(rate: ExpenseRate): void {
    onApply({ rate, cashRates: updateCashRates(expense, draft, manualRate) });
    onClose();
  }

  function submitRate(): void {
    if (draft.method === 'reference') applyRate(reference.rate);
    else if (manualRate && (!isSuspicious || isSubmitted))
      applyRate(createManualRate(manualRate, draft.method, expense.spentOn));
    else setIsSubmitted(true);
  }

  const manualFields = (
    <>
      <ManualRateFields
        draft={draft}
        error={isSubmitted && parsed?.ok === false ? parsed.error : null}
        currency={currency}
        homeCurrency={homeCurrency}
        onChange={changeDraft}
      />
      {manualRate ? (
        <Text size="sm" color="secondary" aria-live="polite">
          {joinParts(
            ownMethod &&
              amountLocal !== null &&
              `${format.formatMoney(amountLocal, currency)} = ${format.formatMoney(convertToHome(amountLocal, manualRate, expense), homeCurrency)}`,
            describeRate(i18n, manualRate, expense),
            referenceValue && !isSuspicious && describeMarkup(i18n, manualRate, referenceValue),
          )}
        </Text>
      ) : null}
    </>
  );

  return (
    <>
      {isUnsupported ? (
        <Notice tone="warning" message={t('rate.unsupported', { currency })}>
          {latestTripRate ? (
            <Button
              variant="link"
              label={t('rate.useLatest', { rate: describeRate(i18n, latestTripRate, expense) })}
              onPress={() =>
                changeDraft({ method: 'typed', ...toTypedRate(latestTripRate, expense, format) })
              }
            />
          ) : null}
        </Notice>
      ) : (
        <OptionCard
          title={t('rate.origin.reference')}
          subtitle={
            referenceValue
              ? joinParts(
                  describeRate(i18n, referenceValue, expense),
                  describeRateOrigin(i18n, reference.rate),
                  reference.rate.source === 'pending' && t('rate.estimate'),
                )
              : t('rate.referencePending')
          }
          isSelected={draft.method === 'reference'}
          onSelect={() => changeDraft({ method: 'reference' })}
        />
      )}

      <OptionCard
        title={t('rate.own')}
        subtitle={t('rate.ownHint')}
        isSelected={ownMethod !== undefined}
        onSelect={() => changeDraft({ method: ownMethod ?? 'typed' })}
      >
        {ownMethod ? (
          <>
            <SegmentedControl
              label={t('rate.own')}
              options={OWN_RATE_METHODS}
              value={ownMethod}
              getOptionLabel={(method) => t(`rate.method.${method}`)}
              onChange={(method) => changeDraft({ method })}
            />
            {manualFields}
            <ChoiceRow
              title={t('rate.keep', { currency })}
              subtitle={t('rate.keepHint')}
              isSelected={draft.isKept}
              onPress={() => changeDraft({ isKept: !draft.isKept })}
            />
          </>
        ) : null}
      </OptionCard>

      <OptionCard
        title={t('rate.card')}
        subtitle={t('rate.cardHint')}
        isSelected={draft.method === 'card'}
        onSelect={() => changeDraft({ method: 'card' })}
      >
        {draft.method === 'card' ? manualFields : null}
      </OptionCard>

      {isSubmitted && isSuspicious ? (
        <Notice
          tone="warning"
          message={t(draft.method === 'card' ? 'rate.farFromReference' : 'rate.upsideDown')}
        >
          {draft.method === 'typed' ? (
            <Button
              variant="link"
              label={t('rate.flip')}
              onPress={() => changeDraft({ isPerHomeUnit: !draft.isPerHomeUnit })}
            />
          ) : null}
        </Notice>
      ) : null}
      <Row align="flex-start">
        <Icon name="lock-closed" size={16} color="secondary" />
        <Text size="xs" color="secondary" fill>
          {t('rate.frozenHint')} {t('rate.credit')}
        </Text>
      </Row>
      <Button label={t(isSubmitted && isSuspicious ? 'rate.useAnyway' : 'rate.use')} onPress={submitRate} />
    </>
  );
}

export function RateSheet(props: RateSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('rate.title')} onClose={props.onClose}>
      <RateOptions {...props} />
    </Sheet>
  );
}
