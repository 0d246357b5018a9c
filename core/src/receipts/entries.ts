import { findAmounts, type PrintedAmount } from './amounts';
import { maskCurrencyMarks } from './currencyMarks';
import { isTotalKind, type LabelClass } from './labels';
import type { TextRow } from './rows';
import { extractLetters, hasWord } from './terms';
import type { MinorUnits } from '../money/amount';
import { type CurrencyCode, getCurrency } from '../money/currencies';

/** A row that ends in an amount. */
export interface Entry extends LabelClass {
  rowIndex: number;
  label: string;
  /** The rightmost amount. Negative for a discount. */
  amount: MinorUnits;
  isFormatted: boolean;
  hasOwnColumn: boolean;
  /** Whether the row has several different amounts, as in a tax table. */
  isTabular: boolean;
  /** Whether the amount directly follows a multiplication sign, as in "2 x 3.40". */
  isUnitPrice: boolean;
}

/** An amount may be followed by a tax code, but not by prose. */
const MAX_SUFFIX_LETTERS = 4;
const MIN_PLAIN_PRICE = 10;

function selectAmount(
  row: TextRow,
  amounts: PrintedAmount[],
  minPlainPrice: MinorUnits,
): PrintedAmount | undefined {
  const formatted = amounts.filter((amount) => amount.isFormatted).at(-1);
  if (formatted) {
    const [cellSuffix = ''] = formatted.suffix.split('\t');
    return row.isSummary || extractLetters(cellSuffix).length <= MAX_SUFFIX_LETTERS ? formatted : undefined;
  }
  const plain = amounts.at(-1);
  if (!plain || row.hasCountKeyword || extractLetters(plain.suffix).length > 1) return undefined;
  if (row.isSummary && (isTotalKind(row.kind) || row.kind === 'cash' || row.kind === 'change')) return plain;
  const isIdentifier = !row.isSummary && /(?:^|[#:]\s?|[a-z/.-])$/i.test(row.text.slice(0, plain.start));
  return !isIdentifier && Math.abs(plain.value) >= minPlainPrice ? plain : undefined;
}

/** Returns the smallest unformatted integer that counts as a price, which is none if prices have fractions. */
function getMinPlainPrice(rows: readonly TextRow[], currency: CurrencyCode): MinorUnits {
  const { decimals, hasWholePrices } = getCurrency(currency);
  const fractionRowCount = rows.filter(
    (row) => /\d[.,] ?\d\d(?![.,]?\d)/.test(row.text) && row.kind !== 'tax',
  ).length;
  const hasPlainTotal = fractionRowCount === 0 && rows.some((row) => row.isSummary && isTotalKind(row.kind));
  return hasWholePrices || hasPlainTotal ? MIN_PLAIN_PRICE * 10 ** decimals : Infinity;
}

function canLabelNextRow({ text, kind, hasCountKeyword }: TextRow): boolean {
  const isColumnHeader =
    kind !== null && kind !== 'count' && (hasCountKeyword || text.split('\t').filter(hasWord).length > 2);
  return hasWord(text) && !isColumnHeader;
}

/** Pairs each amount with its label, which is on the same row or alone on the row above. */
export function buildEntries(rows: readonly TextRow[], currency: CurrencyCode): Entry[] {
  const minPlainPrice = getMinPlainPrice(rows, currency);
  const entries: Entry[] = [];
  for (const [rowIndex, row] of rows.entries()) {
    const amounts = findAmounts(row, currency);
    const rowAbove = entries.at(-1)?.rowIndex === rowIndex - 1 ? undefined : rows[rowIndex - 1];
    const formattedAmounts = amounts.filter((amount) => amount.isFormatted);
    const firstPrice = formattedAmounts.find(({ suffix }) => !hasWord(suffix)) ?? amounts.at(-1);
    const ownLabel = row.text.slice(0, firstPrice?.start);
    const labelRow =
      row.kind === null && !hasWord(maskCurrencyMarks(ownLabel)) && rowAbove && canLabelNextRow(rowAbove)
        ? rowAbove
        : row;
    const amount = selectAmount(row, amounts, minPlainPrice);
    if (!amount) continue;

    const { kind, isSummary, hasCountKeyword } = labelRow;
    entries.push({
      kind,
      isSummary,
      hasCountKeyword,
      rowIndex,
      label: labelRow === row ? ownLabel : labelRow.text,
      amount: kind === 'discount' && isSummary ? 0 - Math.abs(amount.value) : amount.value,
      isFormatted: amount.isFormatted,
      hasOwnColumn: amount.start === 0 || row.text[amount.start - 1] === '\t',
      isTabular: formattedAmounts.some(({ value }) => value !== amount.value),
      isUnitPrice: /(?:\d\s?[x×*]|\s[x×]|@) ?$/i.test(row.text.slice(0, amount.start)),
    });
  }
  return entries;
}
