import { computeDailySeries } from '@waypurse/core/budget/dailySeries';
import type { Pace } from '@waypurse/core/budget/pace';
import { samplePaceCurve } from '@waypurse/core/budget/paceCurve';
import type { Day } from '@waypurse/core/calendar';
import type { MinorUnits } from '@waypurse/core/money/amount';

import { describePhase, describeVerdict } from '../../i18n/describeBudget';
import { type I18n, joinParts } from '../../i18n/i18n';
import { LIGHT_THEME } from '../../theme/tokens';
import { isSharedTrip, type Ledger } from '../ledger';
import { html, type Markup } from './html';

export interface ReportContext extends I18n {
  ledger: Ledger;
  pace: Pace;
  today: Day;
}

const CHART = { width: 680, height: 130, headroom: 1.08 };

export function formatHomeMoney(
  { format, ledger, pace }: ReportContext,
  amount: MinorUnits,
  isEstimate = pace.spent.isEstimate,
): string {
  return format.formatMoney(amount, ledger.trip.homeCurrency, { isEstimate });
}

export function renderHeader(context: ReportContext): Markup {
  const { t, format, ledger, pace } = context;
  const { trip } = ledger;
  return html`<header style="background: ${trip.color}">
    <div class="emoji">${trip.emoji}</div>
    <div class="title">
      <p>${t('report.title')}</p>
      <h1><bdi>${trip.name}</bdi></h1>
      <p>
        ${joinParts(format.formatDayRange(trip), t('trips.travellers', { count: ledger.participants.length }), describePhase(context, pace))}
      </p>
    </div>
    <div class="number">
      ${t(isSharedTrip(ledger) ? 'figure.groupSpent' : 'figure.spent')}
      <strong>${formatHomeMoney(context, pace.spent.amount)}</strong>
      ${describeVerdict(context, pace, trip.homeCurrency).sentence}
    </div>
  </header>`;
}

export function renderFigures(context: ReportContext): Markup {
  const { t, pace } = context;
  const { budget, spent } = pace;
  const renderTile = (label: string, amount: MinorUnits, isEstimate?: boolean): Markup =>
    html`<div class="tile">
      <span class="muted">${label}</span><strong>${formatHomeMoney(context, amount, isEstimate)}</strong>
    </div>`;
  const tiles = [
    budget && [
      renderTile(t('field.budget'), budget.total, false),
      renderTile(t('figure.remaining'), budget.remaining),
    ],
    pace.phase !== 'upcoming' && renderTile(t('figure.dailyAverage'), pace.dailyAverage),
    budget &&
      pace.phase === 'active' && [
        renderTile(t('figure.safeDaily'), budget.safeDaily),
        renderTile(t('figure.projected'), pace.projected),
      ],
  ];
  const unconverted = spent.unconvertedCount > 0 && t('rate.unconverted', { count: spent.unconvertedCount });
  return html`<div class="tiles">${tiles}</div>
    ${spent.isEstimate && html`<p class="notice">${t('report.pendingNotice')} ${unconverted}</p>`}`;
}

export function renderPaceChart(context: ReportContext): Markup | null {
  const { t, format, ledger, pace, today } = context;
  const { budget } = pace;
  if (pace.phase === 'upcoming' || pace.spent.amount === 0) return null;

  const { colors } = LIGHT_THEME;
  const { values, todayIndex } = samplePaceCurve(
    computeDailySeries(ledger.trip, ledger.expenses, today),
    pace,
  );
  const maxValue = (budget ? Math.max(pace.projected, budget.total) : pace.spent.amount) * CHART.headroom;
  const toPoint = (value: number, index: number): string =>
    `${(index / (values.length - 1)) * CHART.width},${(1 - value / maxValue) * CHART.height}`;
  const points = values.map(toPoint);
  const spentPoints = points.slice(0, todayIndex + 1).join(' ');
  const budgetLines =
    budget &&
    html`<polyline
        points="${toPoint(budget.total, 0)} ${toPoint(budget.total, values.length - 1)}"
        stroke="${colors.outline}"
      />
      <polyline
        points="${points.slice(todayIndex).join(' ')}"
        fill="none"
        stroke="${colors.accentFill}"
        stroke-width="2"
        stroke-dasharray="3 5"
      />`;

  return html`<section>
    <h2>${t('report.runningTotal')}</h2>
    <p class="muted">
      ${budget && t('report.budgetLine', { amount: formatHomeMoney(context, budget.total, false) })}
    </p>
    <svg viewBox="0 0 ${CHART.width} ${CHART.height}">
      <polygon points="${spentPoints} ${toPoint(0, todayIndex)}" fill="${colors.accentTint}" />
      ${budgetLines}
      <polyline
        points="${spentPoints}"
        fill="none"
        stroke="${colors.accentFill}"
        stroke-width="3"
        stroke-linejoin="round"
      />
    </svg>
    <div class="axis muted">
      <span>${format.formatDay(ledger.trip.startDate)}</span
      ><span>${format.formatDay(ledger.trip.endDate)}</span>
    </div>
  </section>`;
}
