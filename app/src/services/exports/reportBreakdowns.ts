import { computeCategoryUsage, getBudgetLevel } from '@waypurse/core/budget/categoryUsage';
import { computeCurrencyTotals } from '@waypurse/core/ledger/totals';
import type { MinorUnits } from '@waypurse/core/money/amount';

import { describeBudgetUse } from '../../i18n/describeBudget';
import { describeTotal, getCategoryInfo, getParticipantName } from '../../i18n/describeLedger';
import { describeAverageRate } from '../../i18n/describeRate';
import { BUDGET_BAR_COLORS, LIGHT_THEME } from '../../theme/tokens';
import { computeLedgerBalances } from '../settlements';
import { html, type Markup } from './html';
import { formatHomeMoney, type ReportContext } from './reportSummary';
import { isolateText, renderCategory, renderTableSection } from './reportTable';

function renderBudgetBar(spent: MinorUnits, budget: MinorUnits): Markup {
  const color = LIGHT_THEME.colors[BUDGET_BAR_COLORS[getBudgetLevel(spent, budget)]];
  return html`<div class="bar">
    <div style="width: ${Math.min(spent / budget, 1) * 100}%; background: ${color}"></div>
  </div>`;
}

export function renderCategories(context: ReportContext): Markup | null {
  const { t, ledger } = context;
  const rows = computeCategoryUsage(ledger.trip.categoryBudgets, ledger.expenses).map(
    ({ category, spent, budget }) => [
      renderCategory(getCategoryInfo(t, category, ledger.categories)),
      budget !== null && renderBudgetBar(spent.amount, budget),
      budget !== null && describeBudgetUse(context, spent, budget, ledger.trip.homeCurrency),
      budget !== null && formatHomeMoney(context, budget, false),
      formatHomeMoney(context, spent.amount, spent.isEstimate),
    ],
  );
  const columns = [
    { label: t('field.category') },
    { label: '' },
    { label: '' },
    { label: t('field.budget'), isNumeric: true },
    { label: t('figure.spent'), isNumeric: true },
  ];
  return renderTableSection(t('chart.byCategory'), columns, rows);
}

export function renderCurrencies(context: ReportContext): Markup | null {
  const { t, format, ledger } = context;
  const { homeCurrency } = ledger.trip;
  const rows = computeCurrencyTotals(ledger.expenses, homeCurrency).map((row) => [
    row.currency,
    describeAverageRate(context, row, homeCurrency),
    format.formatMoney(row.amountLocal, row.currency),
    describeTotal(context, row.total, homeCurrency),
  ]);
  const columns = [
    { label: t('field.currency') },
    { label: t('field.rate') },
    { label: t('figure.spent'), isNumeric: true },
    { label: homeCurrency, isNumeric: true },
  ];
  return renderTableSection(t('chart.byCurrency'), columns, rows);
}

export function renderBalances(context: ReportContext): Markup {
  const { t, format, ledger } = context;
  const { balances, transfers } = computeLedgerBalances(ledger);
  const renderName = (participantId: string): Markup =>
    isolateText(getParticipantName(t, ledger, participantId));

  const amountLabels = [t('balances.paid'), t('balances.share'), t('balances.settled'), t('report.net')];
  const balanceRows = balances.map(({ participantId, paid, owed, sent, received, net }) => [
    renderName(participantId),
    formatHomeMoney(context, paid),
    formatHomeMoney(context, owed),
    formatHomeMoney(context, sent - received, false),
    html`<b
      >${format.formatMoney(net, ledger.trip.homeCurrency, { ...context.pace.spent, showPlusSign: true })}</b
    >`,
  ]);
  const transferColumns = [
    { label: t('payment.fromId') },
    { label: t('payment.toId') },
    { label: t('report.status') },
    { label: t('field.amount'), isNumeric: true },
  ];
  const transferRows = [
    ...transfers.map(({ fromId, toId, amount }) => [
      renderName(fromId),
      renderName(toId),
      html`<b>${t('report.toPay')}</b>`,
      formatHomeMoney(context, amount),
    ]),
    ...ledger.settlements.map(({ fromId, toId, amount }) => [
      renderName(fromId),
      renderName(toId),
      t('balances.settled'),
      formatHomeMoney(context, amount, false),
    ]),
  ];

  return html`${[
    renderTableSection(
      t('tabs.Balances'),
      [{ label: t('field.name') }, ...amountLabels.map((label) => ({ label, isNumeric: true }))],
      balanceRows,
    ),
    renderTableSection(t('report.transfers'), transferColumns, transferRows),
  ]}`;
}
