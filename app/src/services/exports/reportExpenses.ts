import { groupBy } from '@waypurse/core/collections';
import { computeTotal } from '@waypurse/core/ledger/totals';
import type { Expense } from '@waypurse/core/ledger/types';

import {
  describeHomeAmount,
  describeTotal,
  getCategoryInfo,
  getExpenseTitle,
  getParticipantName,
} from '../../i18n/describeLedger';
import { describeRate, describeRateOrigin } from '../../i18n/describeRate';
import { isSharedTrip } from '../ledger';
import { html, type HtmlValue, type Markup } from './html';
import type { ReportContext } from './reportSummary';
import { isolateText, renderCategory, renderTable, renderTableRow } from './reportTable';

function renderRate(context: ReportContext, expense: Expense): HtmlValue {
  const { rate } = expense;
  if (expense.currency === expense.homeCurrency) return null;
  const origin =
    rate.source === 'pending'
      ? html`<p class="pending">${context.t('rate.status.pending')}</p>`
      : html`<p class="muted">${describeRateOrigin(context, rate)}</p>`;
  return [rate.value && describeRate(context, rate.value, expense), origin];
}

function listExpenseCells(context: ReportContext, expense: Expense): HtmlValue[] {
  const { t, format, ledger } = context;
  return [
    [
      isolateText(getExpenseTitle(t, expense, ledger.categories)),
      expense.note && html`<p class="muted note">${isolateText(expense.note)}</p>`,
    ],
    renderCategory(getCategoryInfo(t, expense.category, ledger.categories)),
    isSharedTrip(ledger) && isolateText(getParticipantName(t, ledger, expense.payerId)),
    renderRate(context, expense),
    format.formatMoney(expense.amountLocal, expense.currency),
    html`<b
      >${expense.amountHome === null ? t('rate.notConverted') : describeHomeAmount(context, expense)}</b
    >`,
  ];
}

/** Renders every expense by day, oldest first, as one table whose head repeats on each page. */
export function renderExpenses(context: ReportContext): Markup {
  const { t, format, ledger } = context;
  const { homeCurrency } = ledger.trip;
  const columns = [
    { label: t('report.expense') },
    { label: t('field.category') },
    { label: isSharedTrip(ledger) ? t('field.payer') : '' },
    { label: t('field.rate'), isNumeric: true },
    { label: t('field.amount'), isNumeric: true },
    { label: homeCurrency, isNumeric: true },
  ];
  const rows = [...groupBy([...ledger.expenses].reverse(), (expense) => expense.spentOn)].flatMap(
    ([day, expenses]) => [
      html`<tr class="day">
        <td colspan="3">${format.formatDay(day, 'long')}</td>
        <td colspan="3" class="number">${describeTotal(context, computeTotal(expenses), homeCurrency)}</td>
      </tr>`,
      ...expenses.map((expense) => renderTableRow(columns, listExpenseCells(context, expense))),
    ],
  );
  return html`<h2>${t('tabs.Expenses')}</h2>
    ${rows.length > 0 ? renderTable(columns, rows) : html`<p>${t('expenses.emptyTitle')}</p>`}`;
}
