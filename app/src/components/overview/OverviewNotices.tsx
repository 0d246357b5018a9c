import { useNavigation } from '@react-navigation/native';
import type { Pace } from '@waypurse/core/budget/pace';
import { type PacingSuggestion, suggestPacing } from '@waypurse/core/budget/pacingSuggestion';
import { countDays } from '@waypurse/core/calendar';
import type { Expense } from '@waypurse/core/ledger/types';
import type { ReactElement } from 'react';

import { describeVerdict } from '../../i18n/describeBudget';
import { describeHomeAmount, getExpenseTitle } from '../../i18n/describeLedger';
import { useI18n } from '../../i18n/useI18n';
import { updateExpenses } from '../../services/expenses';
import type { Ledger, Tracked } from '../../services/ledger';
import { updateTripPreferences } from '../../services/trips';
import { useAccount } from '../../stores/accountHooks';
import { EstimateNotice } from '../rate/EstimateNotice';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { useAction } from '../ui/useAction';

function PacingOffer({
  ledger,
  expense,
  pacing,
}: PacingSuggestion<Tracked<Expense>> & { ledger: Ledger }): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const account = useAccount();
  const tripId = ledger.trip.id;
  const accept = useAction(() => updateExpenses(account, tripId, [expense], () => ({ pacing })), 'toast');
  const dismiss = useAction(
    () =>
      updateTripPreferences(account, tripId, {
        dismissedExpenseIds: [...ledger.preferences.dismissedExpenseIds, expense.id],
      }),
    'toast',
  );
  const message = t('pacing.offer', {
    title: getExpenseTitle(t, expense, ledger.categories),
    amount: describeHomeAmount(i18n, expense),
  });
  return (
    <Notice tone="accent" message={message}>
      <Button
        variant="link"
        label={
          pacing.kind === 'one_off'
            ? t('pacing.acceptOnce')
            : t('pacing.acceptSpread', { count: countDays(pacing) })
        }
        onPress={accept.run}
      />
      <Button variant="link" label={t('common.noThanks')} onPress={dismiss.run} />
    </Notice>
  );
}

/** The verdict when it is more than "on track", then estimates, the pacing offer and the way to set a budget. */
export function OverviewNotices({ ledger, pace }: { ledger: Ledger; pace: Pace }): ReactElement {
  const i18n = useI18n();
  const navigation = useNavigation();
  const { trip, expenses, preferences } = ledger;
  const verdict = describeVerdict(i18n, pace, trip.homeCurrency);
  const isUpcoming = pace.phase === 'upcoming';
  const showsVerdict =
    isUpcoming || (pace.budget !== null && (pace.phase === 'ended' || pace.budget.status !== 'on_track'));
  const suggestion = suggestPacing(trip, expenses, pace, preferences.dismissedExpenseIds);
  return (
    <>
      {showsVerdict ? (
        <Notice tone={verdict.tone} icon={isUpcoming ? 'hourglass' : undefined} message={verdict.sentence} />
      ) : null}
      <EstimateNotice total={pace.spent} />
      {suggestion ? <PacingOffer ledger={ledger} {...suggestion} /> : null}
      {pace.budget ? null : (
        <Button
          variant="dashed"
          icon="wallet"
          label={i18n.t('budget.set')}
          onPress={() => navigation.navigate('CategoryBudgets', { tripId: trip.id })}
        />
      )}
    </>
  );
}
