import type { Expense, Trip } from '@waypurse/core/ledger/types';
import { computeShares } from '@waypurse/core/splits/shares';
import { decodeExpense } from '@waypurse/core/wire/expenseRow';
import { decodeParticipant } from '@waypurse/core/wire/participantRow';
import { isRowOf } from '@waypurse/core/wire/rows';
import { decodeSettlement } from '@waypurse/core/wire/settlementRow';
import { decodeTrip } from '@waypurse/core/wire/tripRow';

import {
  describePacing,
  describeParticipant,
  describeSplit,
  describeTransfer,
  getCategoryInfo,
  getExpenseTitle,
} from '../../i18n/describeLedger';
import { describeRate } from '../../i18n/describeRate';
import { type I18n, joinParts } from '../../i18n/i18n';
import type { RowCopy } from '../../services/decisions';
import type { Ledger } from '../../services/ledger';
import { findSwatchName } from '../../theme/colors';

type Names = Pick<Ledger, 'participants' | 'selfId' | 'categories'>;

/** A row in words. Copies of one row list the same fields in the same order, so they compare field by field. */
export interface RowDescription {
  title: string;
  fields: { label: string; value: string | null }[];
}

const NO_NAMES: Names = { participants: [], selfId: '', categories: [] };

function describeColor({ t }: I18n, color: string): string {
  const name = findSwatchName(color);
  return name ? t(`color.${name}`) : color;
}

function describeExpenseRow(i18n: I18n, expense: Expense, names: Names): RowDescription {
  const { t, format } = i18n;
  const { currency, location, pacing, rate } = expense;
  const shares = computeShares(expense.amountLocal, expense)
    .filter((share) => share.amount > 0)
    .map(({ participantId, amount }) =>
      joinParts(
        describeParticipant(t, names, participantId),
        expense.split.mode !== 'equal' && format.formatMoney(amount, currency),
      ),
    );
  const items = expense.lineItems.map((item) => `${item.label} ${format.formatMoney(item.amount, currency)}`);
  return {
    title: getExpenseTitle(t, expense, names.categories),
    fields: [
      { label: t('field.amount'), value: format.formatMoney(expense.amountLocal, currency) },
      { label: t('field.date'), value: format.formatDay(expense.spentOn, 'withYear') },
      { label: t('field.merchant'), value: expense.merchant },
      { label: t('field.category'), value: getCategoryInfo(t, expense.category, names.categories).label },
      {
        label: t('field.rate'),
        value:
          rate.source === 'manual' && rate.value
            ? describeRate(i18n, rate.value, expense)
            : t('rate.origin.reference'),
      },
      { label: t('field.payer'), value: describeParticipant(t, names, expense.payerId) },
      { label: t('field.split'), value: describeSplit(t, names, expense.split) },
      { label: t('field.sharedBy'), value: shares.sort().join(', ') },
      {
        label: t('field.pacing'),
        value: joinParts(
          describePacing(t, pacing),
          pacing.kind === 'spread' && format.formatDayRange(pacing),
        ),
      },
      { label: t('field.note'), value: expense.note },
      {
        label: t('field.place'),
        value: location && `${location.latitude.toFixed(5)}, ${location.longitude.toFixed(5)}`,
      },
      { label: t('field.items'), value: items.join(', ') },
    ],
  };
}

function describeTripRow(i18n: I18n, trip: Trip, names: Names): RowDescription {
  const { t, format } = i18n;
  const budgets = trip.categoryBudgets.map(
    ({ category, amount }) =>
      `${getCategoryInfo(t, category, names.categories).label} ${format.formatMoney(amount, trip.homeCurrency)}`,
  );
  return {
    title: trip.name,
    fields: [
      { label: t('field.dates'), value: format.formatDayRange(trip) },
      {
        label: t('field.budget'),
        value: trip.totalBudget === null ? null : format.formatMoney(trip.totalBudget, trip.homeCurrency),
      },
      { label: t('field.name'), value: trip.name },
      { label: t('field.emoji'), value: trip.emoji },
      { label: t('common.color'), value: describeColor(i18n, trip.color) },
      { label: t('field.homeCurrency'), value: trip.homeCurrency },
      { label: t('field.localCurrency'), value: trip.defaultCurrency },
      { label: t('budget.categoryBudgets'), value: budgets.join(', ') },
    ],
  };
}

/** `ledger` supplies the names of people and categories. It is absent when the trip is gone. */
export function describeRow(i18n: I18n, row: RowCopy, ledger?: Names | null): RowDescription {
  const { t, format } = i18n;
  const names = ledger ?? NO_NAMES;
  if (isRowOf(row, 'expenses')) return describeExpenseRow(i18n, decodeExpense(row.rowId, row.data), names);
  if (isRowOf(row, 'trips')) return describeTripRow(i18n, decodeTrip(row.rowId, row.data), names);
  if (isRowOf(row, 'settlements')) {
    const settlement = decodeSettlement(row.rowId, row.data);
    const amount = format.formatMoney(settlement.amount, settlement.homeCurrency);
    return {
      title: describeTransfer(t, names, settlement, 'paid'),
      fields: [{ label: t('field.amount'), value: amount }],
    };
  }
  if (isRowOf(row, 'categories')) {
    const { label, icon, color } = row.data;
    return {
      title: label,
      fields: [
        { label: t('field.name'), value: label },
        { label: t('field.icon'), value: icon },
        { label: t('common.color'), value: describeColor(i18n, color) },
      ],
    };
  }
  const name = isRowOf(row, 'participants') ? decodeParticipant(row.rowId, row.data).name : row.rowId;
  return { title: name, fields: [{ label: t('field.name'), value: name }] };
}
