import { computePace } from '@waypurse/core/budget/pace';
import type { Day } from '@waypurse/core/calendar';

import type { I18n } from '../../i18n/i18n';
import { isSharedTrip, type Ledger } from '../ledger';
import { html } from './html';
import { renderBalances, renderCategories, renderCurrencies } from './reportBreakdowns';
import { renderExpenses } from './reportExpenses';
import { buildReportStyles, type ReportFonts } from './reportStyles';
import { renderFigures, renderHeader, renderPaceChart } from './reportSummary';

/** Builds the self-contained HTML that is printed to the PDF report. */
export function buildReportHtml(i18n: I18n, ledger: Ledger, today: Day, fonts: ReportFonts): string {
  const { t, format } = i18n;
  const context = { ...i18n, ledger, today, pace: computePace(ledger.trip, ledger.expenses, today) };
  const styleSheet = { markup: `<style>${buildReportStyles(fonts)}</style>` };
  const sections = [
    renderHeader(context),
    renderFigures(context),
    renderPaceChart(context),
    renderCategories(context),
    renderCurrencies(context),
    isSharedTrip(ledger) && renderBalances(context),
    renderExpenses(context),
  ];
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${ledger.trip.name}</title>
        ${styleSheet}
      </head>
      <body>
        ${sections}
        <footer class="muted">
          ${t('rate.credit')} ${t('report.madeOn', { date: format.formatDay(today, 'withYear') })}
        </footer>
      </body>
    </html>`.markup;
}
