import { computeTotal } from '@waypurse/core/ledger/totals';
import type { Transfer } from '@waypurse/core/ledger/types';

import { getParticipantName } from '../../i18n/describeLedger';
import type { I18n } from '../../i18n/i18n';
import type { Ledger } from '../ledger';

/** Builds a text of who pays whom, for a group chat. It names the user, since others will read it. */
export function buildTransferMessage(
  { t, format }: I18n,
  ledger: Ledger,
  transfers: readonly Transfer[],
): string {
  const total = computeTotal(ledger.expenses);
  const lines = transfers.map(({ fromId, toId, amount }) => {
    const names = { from: getParticipantName(t, ledger, fromId), to: getParticipantName(t, ledger, toId) };
    return `${t('transfer.pays.others', names)} ${format.formatMoney(amount, ledger.trip.homeCurrency, total)}`;
  });
  if (total.isEstimate) lines.push(t('export.estimateMark'));
  return [t('balances.messageTitle', { name: ledger.trip.name }), ...lines].join('\n');
}
