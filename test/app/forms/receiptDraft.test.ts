import { expect, it } from 'vitest';

import { createDraft, ENGLISH, TODAY } from './fixtures';
import {
  createLineItemDrafts,
  createReceiptDraft,
  parseLineItems,
} from '../../../app/src/services/receiptDraft';

it("keeps the form's merchant and date when the scan found none", () => {
  const receipt = { merchant: null, total: 187_050, currency: 'EUR', date: null, items: [], uncertain: [] };
  expect(createReceiptDraft(receipt, createDraft('', { merchant: 'Café Sol' }), ENGLISH)).toMatchObject({
    merchant: 'Café Sol',
    date: TODAY,
    total: '1870.50',
  });
});

it('reads unedited items and discounts back', () => {
  const items = [
    { label: 'Mansaf', amount: 1_250_000 },
    { label: 'Discount', amount: -1250 },
  ];
  expect(parseLineItems(createLineItemDrafts(items, 'JOD', ENGLISH), 'JOD', '.').items).toEqual(items);
});

it('skips a blank row', () => {
  expect(parseLineItems([{ key: 0, label: ' ', amount: '' }], 'EUR', '.')).toEqual({
    items: [],
    errors: new Map(),
  });
});

it('reports a named row without an amount by its key', () => {
  expect(parseLineItems([{ key: 7, label: 'Tea', amount: '' }], 'EUR', '.').errors).toEqual(
    new Map([[7, 'number_empty']]),
  );
});
