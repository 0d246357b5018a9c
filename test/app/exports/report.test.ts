import { computePace } from '@waypurse/core/budget/pace';
import { UNKNOWN_RATE } from '@waypurse/core/rates/expenseRate';
import { createEqualSplit } from '@waypurse/core/splits/shares';
import fc from 'fast-check';
import { type DefaultTreeAdapterTypes, parse as parseHtml } from 'parse5';
import { expect, it } from 'vitest';

import { getFormatter, i18next } from '../../../app/src/i18n/i18n';
import { buildReportHtml } from '../../../app/src/services/exports/report';
import { sharedExpenseArbitrary } from '../../core/arbitraries';
import { assertProperty, createExpense, createLiveRate, createSettlement } from '../../core/fixtures';
import { createLedger, createParticipant, type LedgerOptions, TODAY } from '../forms/fixtures';

const format = getFormatter('en-GB');

function renderReport(options: LedgerOptions, today = TODAY): string {
  return buildReportHtml({ t: i18next.t, format }, createLedger(options), today, { regular: '', bold: '' });
}

function listNodes(node: DefaultTreeAdapterTypes.Node): DefaultTreeAdapterTypes.Node[] {
  return [node, ...('childNodes' in node ? node.childNodes.flatMap(listNodes) : [])];
}

function extractText(html: string): string {
  return listNodes(parseHtml(html))
    .map((node) => ('value' in node ? node.value : ''))
    .join(' ')
    .replace(/\s+/g, ' ');
}

const TEXT_FIELDS: Record<string, (text: string) => LedgerOptions> = {
  'trip name': (name) => ({ trip: { name } }),
  merchant: (merchant) => ({ expenses: [createExpense({ merchant })] }),
  note: (note) => ({ expenses: [createExpense({ note })] }),
  'participant name': (name) => ({
    participants: [createParticipant('A'), createParticipant('B', { name })],
  }),
  'category label': (label) => ({
    categories: [{ id: 'custom', label, icon: 'boat', color: '#000000' }],
    expenses: [createExpense({ category: 'custom' })],
  }),
};

it.each(Object.entries(TEXT_FIELDS))('prints markup in a %s as typed', (_, createOptions) => {
  const text = `</title><img src=x> &amp; "'`;
  const html = renderReport(createOptions(text));
  expect(extractText(html)).toContain(text);
  expect(listNodes(parseHtml(html)).map((node) => node.nodeName)).not.toContain('img');
});

it("prints the overview's figures", () => {
  const { trip } = createLedger({ trip: { totalBudget: 100_000 } });
  assertProperty(
    fc.property(fc.array(sharedExpenseArbitrary), (expenses) => {
      const pace = computePace(trip, expenses, '2026-02-13');
      const text = extractText(renderReport({ trip, expenses }, '2026-02-13'));
      const figures = [
        [i18next.t('figure.groupSpent'), pace.spent.amount],
        [i18next.t('figure.remaining'), pace.budget!.remaining],
        [i18next.t('figure.dailyAverage'), pace.dailyAverage],
        [i18next.t('figure.safeDaily'), pace.budget!.safeDaily],
        [i18next.t('figure.projected'), pace.projected],
      ] as const;
      for (const [label, amount] of figures)
        expect(text).toContain(`${label} ${format.formatMoney(amount, 'EUR')} `);
    }),
    50,
  );
});

it("prints an expense's rate and its bank", () => {
  const expense = createExpense({ amountLocal: 2000, currency: 'GBP', rate: createLiveRate('1.14955742') });
  expect(extractText(renderReport({ expenses: [expense] }))).toMatch(
    /1 GBP = 1\.1496 EUR ECB.* £20\.00 €22\.99/,
  );
});

it('marks a pending rate', () => {
  const expense = createExpense({ amountLocal: 500, currency: 'JPY', rate: UNKNOWN_RATE });
  expect(extractText(renderReport({ expenses: [expense] }))).toContain('Pending ¥500 Not converted yet');
});

it('lists open and settled transfers', () => {
  const html = renderReport({
    expenses: [createExpense({ amountLocal: 9000, split: createEqualSplit(['A', 'B', 'C']) })],
    settlements: [createSettlement({ fromId: 'B', toId: 'A', amount: 3000 })],
  });
  expect(extractText(html)).toContain('C A To pay €30.00 B A Settled €30.00');
});

it('credits the banks', () => {
  expect(extractText(renderReport({}))).toContain(i18next.t('rate.credit'));
});

it.each(['2026-02-01', TODAY, '2026-03-01'])(
  'holds no missing value on %s for a one-day trip without a budget',
  (today) => {
    expect(renderReport({ trip: { endDate: TODAY }, expenses: [createExpense()] }, today)).not.toMatch(
      /NaN|Infinity|undefined|\{\{/,
    );
  },
);
