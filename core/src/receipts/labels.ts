import { maskCurrencyMarks } from './currencyMarks';
import { createTermMatcher, listTerms, splitIntoWords } from './terms';
import type { KeywordKind, SummaryKind } from './vocabulary/types';

export interface LabelClass {
  /** Null for a row without a keyword, such as an item. */
  kind: SummaryKind | null;
  /** Whether keywords make up most of the label. False for "Total Care Toothpaste". */
  isSummary: boolean;
  /** Whether an integer on the row is a quantity, as in "Total items 3". */
  hasCountKeyword: boolean;
}

/** The first kind present wins, so "total discount" is a discount and "cash change" is change. */
const KIND_PRECEDENCE: readonly SummaryKind[] = [
  'change',
  'grandTotal',
  'subtotal',
  'discount',
  'tip',
  'tax',
  'rounding',
  'card',
  'cash',
  'total',
  'count',
];
const MIN_DISTINCTIVE_LENGTH = 5;
const MIN_CORRECTABLE_LENGTH = 7;
const MIN_SUMMARY_COVERAGE = 0.6;
const MAX_CORRECTED_WORD_COUNT = 5;

const matchKeywords = createTermMatcher<KeywordKind>(
  [...KIND_PRECEDENCE, 'inclusive', 'exclusive'],
  MIN_DISTINCTIVE_LENGTH,
);

/** Shorter keywords are one letter away from real words, as "resto" is from "pesto". */
const CORRECTABLE_KEYWORDS = listTerms(['total', 'grandTotal', 'subtotal', 'discount', 'rounding', 'change'])
  .map(({ text }) => text)
  .filter((text) => text.length >= MIN_CORRECTABLE_LENGTH || text === 'total');

/** Whether `word` is `keyword` with one letter replaced or dropped. */
function isMisreading(word: string, keyword: string): boolean {
  if (word.length !== keyword.length && word.length !== keyword.length - 1) return false;
  let index = 0;
  while (index < word.length && word[index] === keyword[index]) index += 1;
  return word.endsWith(keyword.slice(index + 1));
}

function correctWord(word: string): string {
  if (matchKeywords([word]).some(({ text }) => text === word)) return word;
  return CORRECTABLE_KEYWORDS.find((keyword) => isMisreading(word, keyword)) ?? word;
}

function resolveKind(kinds: ReadonlySet<KeywordKind>): SummaryKind | null {
  if (kinds.has('total') && kinds.has('exclusive')) return 'subtotal';
  if (kinds.has('total') && kinds.has('inclusive') && !kinds.has('grandTotal')) return 'total';
  return KIND_PRECEDENCE.find((kind) => kinds.has(kind)) ?? null;
}

export function isTotalKind(kind: SummaryKind | null): boolean {
  return kind === 'total' || kind === 'grandTotal';
}

/** Classifies a row by the keywords in its `text`. */
export function classifyLabel(text: string): LabelClass {
  const printedWords = splitIntoWords(maskCurrencyMarks(text));
  const words =
    printedWords.length <= MAX_CORRECTED_WORD_COUNT ? printedWords.map(correctWord) : printedWords;
  const matches = matchKeywords(words);
  const letters = words.join('').split('');
  const matchedLetters = letters.filter((_, index) =>
    matches.some(({ start, end }) => start <= index && index < end),
  );
  const kinds = new Set(matches.map((match) => match.kind));
  const kind = resolveKind(kinds);
  return {
    kind,
    hasCountKeyword: kinds.has('count'),
    isSummary: kind !== null && matchedLetters.length >= MIN_SUMMARY_COVERAGE * letters.length,
  };
}
